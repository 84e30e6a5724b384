import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  header: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
