import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Column, Row } from './Stack';
import { LIMITED_FONT_SCALE, Text } from './Text';

const SLIDE_DISTANCE = 240;
const SLIDE_TIMING = { duration: 180 };
const CLOSE_DRAG_DISTANCE = 80;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, a drag down and Android's Back. */
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetFrame({ title, subtitle, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / SLIDE_DISTANCE }));

  useAndroidBack(onClose);
  // A sheet is no native modal, so no screen reader notices it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.md)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>

      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row align="flex-start">
              <Column grow gap="xs" style={styles.titles}>
                <Text role="heading" variant="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text
                    variant="label"
                    color="textSecondary"
                    numberOfLines={3}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton
                variant="plain"
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>

        <SheetScrollView>{children}</SheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  titles: { paddingTop: 11, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
