import { MAX_UNREAD_COUNT } from '@fillway/core';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { radii, sizes, typography } from '../constants/theme';
import { useUnreadAlertCount } from '../hooks/useAlerts';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { AlertsScreen } from '../screens/AlertsScreen';
import { DueScreen } from '../screens/DueScreen';
import { MapScreen } from '../screens/MapScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function TabIcon({ icon, color, isFocused }: { icon: IconName; color: string; isFocused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isFocused && styles.focusedPill]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => <TabIcon icon={icon} color={color} isFocused={focused} />,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadAlertCount();
  const unreadText = unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadText,
    tabBarAccessibilityLabel: t('common.tabs.unreadAlerts', { unreadCount: unreadText }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // A hidden tab would otherwise render on every position fix and container change.
        freezeOnBlur: true,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        // Five scaled labels do not fit the width of a phone.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
        tabBarIconStyle: styles.pill,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tab.Screen name="Due" component={DueScreen} options={buildTabOptions(t('common.tabs.due'), 'list')} />
      <Tab.Screen name="Map" component={MapScreen} options={buildTabOptions(t('common.tabs.map'), 'map')} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ ...buildTabOptions(t('common.tabs.alerts'), 'bell'), ...unreadOptions }}
      />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        // Mounting at start caches the list, so that it opens offline even if it was never viewed.
        options={{ ...buildTabOptions(t('common.tabs.reports'), 'clipboard'), lazy: false }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  focusedPill: { backgroundColor: tones.primary.tint },
  label: { ...typography.caption, marginTop: 2 },
  badge: { fontSize: 11, fontWeight: '700', color: colors.onFill },
}));
