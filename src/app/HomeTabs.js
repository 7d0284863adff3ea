import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../assets/theme';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import UnreadBadge from '../components/UnreadBadge';
import {Route} from '../navigation/routes';
import {getUnreadCount, selectActivePack} from '../redux/packs';
import ChatScreen from '../views/chat/ChatScreen';
import MapScreen from '../views/map/MapScreen';
import PackScreen from '../views/members/PackScreen';
import AlertsWarningMark from '../views/settings/AlertsWarningMark';
import SettingsScreen from '../views/settings/SettingsScreen';
import {renderScreenBoundary} from '../views/start/FailureScreens';

const TABS = {
  [Route.CHAT_TAB]: {labelKey: 'tabs.chat', icon: 'message-text'},
  [Route.MAP_TAB]: {labelKey: 'tabs.map', icon: 'map'},
  [Route.PACK_TAB]: {labelKey: 'tabs.pack', icon: 'account-group'},
  [Route.SETTINGS_TAB]: {labelKey: 'tabs.settings', icon: 'cog'},
};

const selectUnreadCount = state => {
  const pack = selectActivePack(state);
  return pack ? getUnreadCount(pack) : 0;
};

const TabBar = ({state, navigation, insets}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const unreadCount = useSelector(selectUnreadCount);

  const renderTab = ({key, name}, index) => {
    const {labelKey, icon} = TABS[name];
    const isSelected = index === state.index;
    const color = isSelected ? colors.primaryText : colors.textSecondary;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isSelected}
        style={styles.tab}
        onPress={() => navigation.navigate(name)}>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        </View>
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.barLabel}>
          {t(labelKey)}
        </AppText>
        {name === Route.CHAT_TAB && <UnreadBadge count={unreadCount} style={styles.badge} />}
        {name === Route.SETTINGS_TAB && <AlertsWarningMark style={styles.badge} />}
      </Touchable>
    );
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(renderTab)}
    </View>
  );
};

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const HomeTabs = () => (
  <Tab.Navigator
    screenOptions={{headerShown: false}}
    screenLayout={renderScreenBoundary}
    tabBar={renderTabBar}>
    <Tab.Screen name={Route.CHAT_TAB} component={ChatScreen} />
    <Tab.Screen name={Route.MAP_TAB} component={MapScreen} />
    <Tab.Screen name={Route.PACK_TAB} component={PackScreen} />
    <Tab.Screen name={Route.SETTINGS_TAB} component={SettingsScreen} />
  </Tab.Navigator>
);

const useStyles = createStyleHook(colors => ({
  bar: {flexDirection: 'row', backgroundColor: colors.surface},
  tab: {flex: 1, paddingVertical: 8, alignItems: 'center', gap: 2},
  indicator: {
    width: 60,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
  barLabel: {fontWeight: '500'},
  badge: {position: 'absolute', top: 3, left: '56%'},
}));

export default HomeTabs;
