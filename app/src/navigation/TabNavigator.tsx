import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { Icon, type IconName } from '../components/Icon';
import type { AdminTabName, WorkerTabName } from './types';

export interface TabDefinition {
  name: WorkerTabName | AdminTabName;
  icon: IconName;
  /** Called when the tab first opens, so that its code does not run at launch. */
  getComponent: () => ComponentType;
}

const Tab = createBottomTabNavigator();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

/** Memoised, because its parents run background work that renders often. */
export const TabNavigator = memo(function TabNavigator({ tabs }: { tabs: TabDefinition[] }) {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, icon, getComponent }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused, size }) => (
              <Icon name={icon} size={size} color={focused ? 'primaryText' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
});
