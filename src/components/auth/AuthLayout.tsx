import { FormikProvider } from 'formik';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import type { AuthForm } from '../../hooks/auth/useAuthForm';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { LightStatusBar } from '../layout/LightStatusBar';
import { AuthHeader } from './AuthHeader';

/** With less room than this, as above a keyboard, the header shrinks so that the fields fit. */
const MIN_FULL_LAYOUT_HEIGHT = 630;

interface AuthLayoutProps<Values> extends PropsWithChildren {
  form: AuthForm<Values>;
  title: string;
  message?: string;
  submitLabel: string;
  /** Shown under the submit button. */
  links?: ReactNode;
}

/** The layout of every form that is shown while nobody is signed in. */
export function AuthLayout<Values>({
  form,
  title,
  message,
  submitLabel,
  links,
  children,
}: AuthLayoutProps<Values>) {
  const { colors, headerGradient } = useTheme();
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  const surfaceStyle = { backgroundColor: colors.surface };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, surfaceStyle]}>
      <LightStatusBar />
      <View style={{ height: insets.top, backgroundColor: headerGradient[0] }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT)
        }
      >
        <AuthHeader isCompact={isCompact} />
        <View
          style={[
            styles.panel,
            surfaceStyle,
            { paddingBottom: Math.max(insets.bottom, spacing.margin) },
          ]}
        >
          <View style={styles.titles}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
          </View>
          {form.errorMessage ? (
            <Banner tone="danger" icon="alert-circle-outline" title={form.errorMessage} />
          ) : null}
          <FormikProvider value={form}>{children}</FormikProvider>
          <View style={styles.actions}>
            <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
            {links}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.card,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.section,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  titles: { gap: spacing.tight },
  actions: { marginTop: 2 },
});
