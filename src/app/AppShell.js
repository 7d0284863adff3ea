import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../assets/theme';
import CoverableView from '../components/CoverableView';
import {SosButtonContext} from '../components/Header';
import {ScreenTopContext} from '../components/KeyboardAvoidingArea';
import ModalHost from '../components/ModalHost';
import NoticeBar from '../components/NoticeBar';
import {selectActivePackId} from '../redux/packs';
import {selectAlarmingSos} from '../redux/sos';
import SosAlarmOverlay from '../views/sos/SosAlarmOverlay';
import SosButton from '../views/sos/SosButton';
import UnstoredSosDialog from '../views/sos/UnstoredSosDialog';
import RepairReportDialog from '../views/start/RepairReportDialog';
import RootNavigator from './RootNavigator';

const SOS_BUTTON = <SosButton />;

/** The screens, and above them and their dialogs an incoming SOS and the notice bar. */
const AppShell = ({initialRouteName, children}) => {
  const {navigationTheme} = useTheme();
  const alarmingSos = useSelector(selectAlarmingSos);
  const hasPack = useSelector(state => selectActivePackId(state) !== null);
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
          <SosButtonContext value={hasPack ? SOS_BUTTON : null}>
            <CoverableView isCovered={isAlarming}>
              <ModalHost>
                <RootNavigator initialRouteName={initialRouteName} />
                {children}
                <RepairReportDialog />
                <UnstoredSosDialog />
              </ModalHost>
            </CoverableView>
            {isAlarming && <SosAlarmOverlay sos={alarmingSos} />}
          </SosButtonContext>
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
