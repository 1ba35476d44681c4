import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { DARK_THEME, SPACING } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

// Any tint around a picture changes how its colours look.
const BACKGROUND_COLOR = '#000000';

interface DarkScreenProps {
  /** Follows the close button. */
  header?: ReactNode;
  footer?: ReactNode;
  onClose: () => unknown;
  children: ReactNode;
}

/** The page of the camera, the scanner and the viewer, which is dark in both themes. */
export function DarkScreen({ header, footer, onClose, children }: DarkScreenProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar style="light" />
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="md" style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          {header}
        </Row>
        <View style={styles.content}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ThemeContext>
  );
}

/** Centres a message where the picture would be. It scrolls when large text needs more room. */
export function DarkScreenMessage({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.message}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: BACKGROUND_COLOR },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: 96,
  },
});
