import {Image, ScrollView, StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import {SAMPLE_PHOTO_URI} from '../assets';
import {formatClockTime} from '../panel/labels';
import NotificationCard from './NotificationCard';

const DATE_FORMAT = {weekday: 'long', day: 'numeric', month: 'long'};

const LockScreen = ({phone, time}) => {
  const service = phone.services?.backgroundService.getState().service;
  const unlockPhone = () => phone.setControls({isLocked: false});
  const openNotification = notification => {
    unlockPhone();
    phone.services.notifications.pressNotification(notification);
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <Image source={{uri: SAMPLE_PHOTO_URI}} style={[StyleSheet.absoluteFill, styles.wallpaper]} />
      <AppText isCentered>{new Date(time).toLocaleDateString('en-GB', DATE_FORMAT)}</AppText>
      <AppText isCentered style={styles.time}>
        {formatClockTime(time)}
      </AppText>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.notifications}>
        {phone.system.notifications.toReversed().map(notification => (
          <NotificationCard
            key={notification.id}
            notification={notification}
            onPress={() => openNotification(notification)}
            onAction={actionId => phone.services.notifications.pressAction(notification, actionId)}
          />
        ))}
        {service && <NotificationCard notification={service.texts} onPress={unlockPhone} />}
      </ScrollView>
      <Button
        label="Unlock"
        icon="lock-open-outline"
        variant="light"
        style={styles.button}
        onPress={unlockPhone}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {paddingTop: 88, paddingBottom: 40, backgroundColor: DARK_PALETTE.black},
  wallpaper: {opacity: 0.4},
  time: {fontSize: 76, lineHeight: 88, fontWeight: '300'},
  notifications: {padding: 16, gap: 8},
  button: {marginHorizontal: 16},
});

export default LockScreen;
