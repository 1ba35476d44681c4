import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';

import { SPACING } from '@/constants/theme';

/** The keyboard shrinks a sheet, so this scrolls the focused field back into view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<HostInstance>(null);

  function revealFocusedField(event: LayoutChangeEvent): void {
    if (!content.current) return;
    const visibleHeight = event.nativeEvent.layout.height;

    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + SPACING.xl - visibleHeight);
      scrollView.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      style={styles.scroll}
    >
      <View
        ref={content}
        collapsable={false}
        onFocus={(event) => (focusedField.current = event.target)}
        onBlur={() => (focusedField.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
