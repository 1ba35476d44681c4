import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInForm } from '@/components/signIn/SignInForm';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useHasSessionExpired } from '@/hooks/useSession';

import appIcon from '../../assets/icon.png';

/** Fits a field's hint, an error banner and the button. */
const KEYBOARD_CLEARANCE = 190;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasSessionExpired = useHasSessionExpired();
  const isNarrow = useIsNarrow();

  return (
    <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
      <Column align="center" gap="xs" style={!isNarrow && styles.brand}>
        <Image source={appIcon} aria-hidden style={styles.icon} />
        <Text role="heading" variant="display" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('common.appName')}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {t('signIn.tagline')}
        </Text>
      </Column>

      {hasSessionExpired && (
        <Banner tone="warning" icon="info" message={t('signIn.sessionEnded')} />
      )}
      <SignInForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 56, paddingBottom: SPACING.xl },
  icon: { width: 80, height: 80, marginBottom: SPACING.sm, borderRadius: 22 },
});
