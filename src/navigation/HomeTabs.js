import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import HomeTabBar from './HomeTabBar';
import PacketListScreen from '../screens/PacketListScreen';
import SettingsScreen from '../screens/SettingsScreen';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <HomeTabBar {...tabBarProps} />;

const HomeTabs = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
    <Tabs.Screen name="Active" component={PacketListScreen} />
    <Tabs.Screen name="Archived" component={PacketListScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default HomeTabs;
