import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has no trait for `tab` or `tablist`; VoiceOver announces the children of a `tabbar` as tabs.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The container of controls whose role is `tab`. */
export function TabList(props: ViewProps): ReactNode {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
