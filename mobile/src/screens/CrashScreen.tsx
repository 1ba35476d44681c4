import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FixedScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { ThemeContext, useSystemTheme } from '@/hooks/useTheme';

/** Replaces the root layout when a render throws, so it provides its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useAppServices().adapters;

  useEffect(() => {
    crashReporter.recordError(error);
    void hideAsync();
  }, [crashReporter, error]);

  return (
    <ThemeContext value={useSystemTheme()}>
      <FixedScreen>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="error"
            tone="error"
            title={t('errors.crashTitle')}
            message={t('errors.crashMessage')}
            action={{ label: t('common.tryAgain'), icon: 'retry', onPress: retry }}
          />
        </ScrollView>
      </FixedScreen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
