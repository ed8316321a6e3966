import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import { playSelectionHaptic } from '@/hooks/haptics';
import type { TabParamList } from '@/hooks/routes';
import { usePalette } from '@/hooks/useTheme';

import { CommunityScreen } from '../tabs/CommunityScreen';
import { HistoryScreen } from '../tabs/HistoryScreen';
import { SettingsScreen } from '../tabs/SettingsScreen';
import { TodayScreen } from '../tabs/TodayScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Today: 'sunny',
  History: 'time',
  Community: 'people',
  Settings: 'settings',
} as const;

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.tab,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'primary' : 'textMuted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
