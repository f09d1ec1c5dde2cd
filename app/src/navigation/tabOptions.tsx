import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { Icon, type IconName } from '../components/Icon';

export function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'primaryText' : 'textMuted'} />
    ),
  };
}
