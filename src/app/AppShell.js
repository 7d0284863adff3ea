import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../assets/theme';
import CoverableView from '../components/CoverableView';
import {ScreenTopContext} from '../components/KeyboardAvoidingArea';
import ModalHost from '../components/ModalHost';
import NoticeBar from '../components/NoticeBar';
import {selectAlarmingSos} from '../redux/sos';
import SosAlarmOverlay from '../views/sos/SosAlarmOverlay';
import RootNavigator from './RootNavigator';

/** The screens, and above them and their dialogs an incoming SOS and the notice bar. */
const AppShell = ({initialRouteName, children}) => {
  const {navigationTheme} = useTheme();
  const alarmingSos = useSelector(selectAlarmingSos);
  const [screenTop, setScreenTop] = useState(0);
  const isAlarming = alarmingSos !== null;

  useEffect(() => {
    if (isAlarming) {
      Keyboard.dismiss();
    }
  }, [isAlarming]);

  return (
    <View style={styles.fill} onLayout={event => setScreenTop(event.nativeEvent.layout.y)}>
      <ScreenTopContext value={screenTop}>
        <NavigationContainer theme={navigationTheme}>
          <CoverableView isCovered={isAlarming}>
            <ModalHost>
              <RootNavigator initialRouteName={initialRouteName} />
              {children}
            </ModalHost>
          </CoverableView>
          {isAlarming && <SosAlarmOverlay key={alarmingSos.localId} sos={alarmingSos} />}
        </NavigationContainer>
      </ScreenTopContext>
      <NoticeBar />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default AppShell;
