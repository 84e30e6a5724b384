import palette from './palette.json';

export type Tone = 'success' | 'info' | 'warning' | 'danger' | 'suggestion' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

/** The gradient header is dark in both themes, so whatever is drawn on it does not change. */
const fixedColors = {
  accent: palette.dew,
  onAccent: palette.deepForest,
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#E3F3EA',
  headerPanel: '#FFFFFF1A',
  headerStripe: '#FFFFFF0A',
  headerTrack: '#FFFFFF38',
  photoBackdrop: '#000000',
  photoScrim: '#000000A6',
  turf: '#2C9A69',
  turfStripe: '#177A50',
};

const lightColors = {
  ...fixedColors,
  background: '#F3F6F4',
  surface: '#FFFFFF',
  border: '#DCE4DF',
  inputBorder: '#87988F',
  text: '#12201A',
  textSecondary: '#4C5D55',
  primary: '#0F6B4A',
  onPrimary: '#FFFFFF',
  backdrop: '#06140E80',
  chartGood: '#279665',
  chartMarginal: '#F0AC33',
  chartUnsuitable: '#A9B7AF',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#0C1511',
  surface: '#16221D',
  border: '#2A3A33',
  inputBorder: '#5C7167',
  text: '#EAF3EE',
  textSecondary: '#9FB3A9',
  primary: '#5FD39B',
  onPrimary: '#06231A',
  backdrop: '#000000A6',
  chartGood: '#5FD39B',
  chartMarginal: '#FFC766',
  chartUnsuitable: '#5A6D64',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  headerGradient: readonly [string, string, string];
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    success: { foreground: '#13703F', background: '#E2F5E9' },
    info: { foreground: '#1A56C0', background: '#E6EFFD' },
    warning: { foreground: '#824D00', background: '#FFF2D9' },
    danger: { foreground: '#B42318', background: '#FDEAE8' },
    suggestion: { foreground: '#5B32CC', background: '#F0EBFE' },
    neutral: { foreground: '#4C5D55', background: '#E6ECE8' },
  },
  headerGradient: ['#12704D', palette.forest, palette.deepForest],
  shadows: { card: '0 1px 4px #12201A14', floating: '0 6px 20px #12201A38' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: {
    success: { foreground: '#6FDCA0', background: '#12331F' },
    info: { foreground: '#8DB8FF', background: '#16294A' },
    warning: { foreground: '#FFC766', background: '#3B2A0B' },
    danger: { foreground: '#FF9C92', background: '#43191A' },
    suggestion: { foreground: '#C0A9FF', background: '#2A1F52' },
    neutral: { foreground: '#9FB3A9', background: '#22302A' },
  },
  headerGradient: [palette.forest, '#0B412F', palette.deepForest],
  shadows: { card: '0 1px 4px #00000040', floating: '0 6px 20px #00000099' },
};

export type ColorName = keyof Colors | Tone;

function isTone(name: ColorName): name is Tone {
  return name in lightTheme.tones;
}

/** A tone's name resolves to its foreground colour. */
export function resolveColor(theme: Theme, name: ColorName): string {
  return isTone(name) ? theme.tones[name].foreground : theme.colors[name];
}
