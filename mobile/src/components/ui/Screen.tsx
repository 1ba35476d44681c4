import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyles } from '@/hooks/useTheme';

/** The padding of a list that fills a `FixedScreen`. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.xl,
} as const;

/** From the caret: the rest of the field and its error. */
const FIELD_CLEARANCE = 56;

interface FixedScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** A page below the status bar, for content that scrolls by itself. */
export function FixedScreen({ header, children }: FixedScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {children}
    </View>
  );
}

interface ScreenProps extends FixedScreenProps {
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** The height below the focused field's caret that stays above the keyboard and the footer. */
  keyboardClearance?: number;
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling page that keeps the focused field above the keyboard. */
export function Screen({
  header,
  footer,
  keyboardClearance = FIELD_CLEARANCE,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <FixedScreen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance + (footer ? footerHeight - bottom : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>

      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: SPACING.md + bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </FixedScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
