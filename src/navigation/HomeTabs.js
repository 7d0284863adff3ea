import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import ChatScreen from '../views/chat/ChatScreen';
import MapScreen from '../views/map/MapScreen';
import PackScreen from '../views/members/PackScreen';
import SettingsScreen from '../views/settings/SettingsScreen';
import {Route} from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const HomeTabs = () => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
    <Tab.Screen name={Route.CHAT_TAB} component={ChatScreen} />
    <Tab.Screen name={Route.MAP_TAB} component={MapScreen} />
    <Tab.Screen name={Route.PACK_TAB} component={PackScreen} />
    <Tab.Screen name={Route.SETTINGS_TAB} component={SettingsScreen} />
  </Tab.Navigator>
);

export default HomeTabs;
