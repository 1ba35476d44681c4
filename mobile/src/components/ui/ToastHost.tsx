import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 6_000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const setToast = useOverlayStore((state) => state.setToast);

  useEffect(() => {
    if (!toast) return;

    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  const colorName = toast.isError ? 'onPrimary' : 'background';

  return (
    <View style={[styles.container, { top: top + SPACING.sm }]}>
      <Animated.View
        entering={FadeInUp.duration(160)}
        style={[styles.toast, toast.isError && styles.error]}
      >
        <Icon name={toast.isError ? 'error' : 'selected'} color={colors[colorName]} />
        <Text variant="label" color={colorName}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.textPrimary,
    boxShadow: '0 6px 20px rgba(15, 23, 42, 0.25)',
  },
  error: { backgroundColor: colors.danger },
}));
