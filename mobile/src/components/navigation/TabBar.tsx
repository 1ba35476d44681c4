import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TabList } from '@/components/ui/TabList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { useUnreadNoticeCount } from '@/hooks/useNotices';
import { createStyles, useTheme } from '@/hooks/useTheme';

const MAX_BADGE_COUNT = 99;

interface Tab {
  name: 'orders' | 'vehicles' | 'notifications' | 'admin' | 'profile';
  icon: IconName;
  activeIcon: IconName;
}

const TABS_BY_ROUTE: Record<string, Tab> = {
  index: { name: 'orders', icon: 'ordersOutline', activeIcon: 'orders' },
  vehicles: { name: 'vehicles', icon: 'vehicleOutline', activeIcon: 'vehicle' },
  notifications: {
    name: 'notifications',
    icon: 'notificationsOutline',
    activeIcon: 'notifications',
  },
  admin: { name: 'admin', icon: 'facilityOutline', activeIcon: 'facility' },
  profile: { name: 'profile', icon: 'personOutline', activeIcon: 'person' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadNoticeCount();

  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      {state.routes.map((route, index) => {
        const tab = TABS_BY_ROUTE[route.name];

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        }

        return (
          tab && (
            <TabButton
              key={route.key}
              tab={tab}
              isActive={index === state.index}
              badgeCount={tab.name === 'notifications' ? unreadCount : 0}
              onPress={selectTab}
            />
          )
        );
      })}
    </TabList>
  );
}

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ tab, isActive, badgeCount, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorName = isActive ? 'link' : 'textSecondary';
  const color = useTheme().colors[colorName];
  const label = t(`common.tabs.${tab.name}`);

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.tabs.unread', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
        <Icon name={isActive ? tab.activeIcon : tab.icon} size={22} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={colorName}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  // Tabs grow from their own width, so the longest label fits when five share a narrow screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: RADIUS.pill,
  },
  activePill: { backgroundColor: tones.primary.fill },
  label: { minWidth: 58, textAlign: 'center', fontFamily: FONTS.medium },
  badge: {
    position: 'absolute',
    top: -4,
    left: 28,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
