import {NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {navigationTheme, paperTheme} from '../assets/theme';
import NoticeBar from '../components/NoticeBar';
import {selectAlarmingSos} from '../redux/sos';
import SosAlarmOverlay from '../views/sos/SosAlarmOverlay';
import RootNavigator from './RootNavigator';

/** The screens, and above them and their dialogs an incoming SOS and the notice bar. */
const AppShell = ({initialRouteName, children}) => {
  const alarmingSos = useSelector(selectAlarmingSos);
  const isAlarming = alarmingSos !== null;

  useEffect(() => {
    if (isAlarming) {
      Keyboard.dismiss();
    }
  }, [isAlarming]);

  return (
    <View style={styles.fill}>
      <NavigationContainer theme={navigationTheme}>
        <View style={styles.fill} aria-hidden={isAlarming}>
          <PaperProvider theme={paperTheme}>
            <RootNavigator initialRouteName={initialRouteName} />
            {children}
          </PaperProvider>
        </View>
        {isAlarming && <SosAlarmOverlay key={alarmingSos.localId} sos={alarmingSos} />}
      </NavigationContainer>
      <NoticeBar />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default AppShell;
