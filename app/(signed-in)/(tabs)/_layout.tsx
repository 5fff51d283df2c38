import { formatCount, hasRole } from '@home-care-clock/domain';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/atoms/icon';
import { FONT_FAMILIES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { usePalette } from '@/contexts/color-scheme-context';
import { useProfile } from '@/contexts/profile-context';
import { useInbox, useNotificationPresses } from '@/hooks/use-inbox';

const TAB_BAR_HEIGHT = 62;

function getTabOptions(
  title: string,
  icon: IconName,
): { title: string; tabBarIcon: (props: { focused: boolean }) => ReactElement } {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={22} color={focused ? 'text' : 'textMuted'} />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCoordinator = hasRole(useProfile().user.role, 'coordinator');
  const { unreadCount } = useInbox();
  useNotificationPresses();
  // A coordinator reaches their own schedule and hours from Today.
  const caregiverTabOptions = isCoordinator ? { href: null } : {};

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TEXT_STYLES.tab,
        tabBarBadgeStyle: {
          end: -SPACING.sm,
          fontSize: TEXT_STYLES.tab.fontSize,
          backgroundColor: palette.info,
          color: palette.onPrimary,
          fontFamily: FONT_FAMILIES.semiBold,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACING.xs,
          borderTopWidth: 0,
          elevation: 0,
          backgroundColor: palette.surfaceInset,
        },
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions('Today', 'clock')} />
      <Tabs.Screen
        name="schedule"
        options={{ ...getTabOptions('Schedule', 'calendar'), ...caregiverTabOptions }}
      />
      <Tabs.Screen
        name="hours"
        options={{ ...getTabOptions('Hours', 'list'), ...caregiverTabOptions }}
      />
      <Tabs.Protected guard={isCoordinator}>
        <Tabs.Screen name="shifts" options={getTabOptions('Shifts', 'calendar')} />
        <Tabs.Screen name="review" options={getTabOptions('Review', 'check-square')} />
      </Tabs.Protected>
      <Tabs.Screen
        name="inbox"
        options={{
          ...getTabOptions('Inbox', 'bell'),
          ...(unreadCount > 0 && {
            tabBarBadge: unreadCount,
            tabBarAccessibilityLabel: `${formatCount(unreadCount, 'inbox message')} unread`,
          }),
        }}
      />
      <Tabs.Screen name="settings" options={getTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
