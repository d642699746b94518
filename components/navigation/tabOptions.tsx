import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/core/Icon';
import type { IconName } from '@/constants/icons';
import { fontFamilies, palette, spacing, textStyles } from '@/constants/theme';

const TAB_BAR_HEIGHT = 60;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.gold,
    tabBarInactiveTintColor: palette.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: textStyles.caption,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
    tabBarBadgeStyle: {
      backgroundColor: palette.gold,
      color: palette.background,
      fontFamily: fontFamilies.bold,
    },
  };
}

export function createTabOptions(
  title: string,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'gold' : 'textMuted'} />
    ),
  };
}
