import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { EmptyState } from './EmptyState';

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.screen, { backgroundColor: useTheme().colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
