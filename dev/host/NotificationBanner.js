import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SECOND_MS} from '../../src/timeUnits';
import NotificationCard from './NotificationCard';

const BANNER_DURATION_MS = 4 * SECOND_MS;

/** Shows the newest notification for a moment, unless the app has cancelled it. */
const NotificationBanner = ({phone, topInset, isHidden}) => {
  const notification = phone.services?.notifications.listHistory().at(-1);
  const [expiredNotification, setExpiredNotification] = useState(null);

  useEffect(() => {
    const timerId = setTimeout(() => setExpiredNotification(notification), BANNER_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [notification]);

  const isShown = phone.system.notifications.includes(notification);
  if (isHidden || !isShown || notification === expiredNotification) {
    return null;
  }
  return (
    <View testID="notification-banner" style={[styles.banner, {top: topInset}]}>
      <NotificationCard
        notification={notification}
        onPress={() => phone.services.notifications.pressNotification(notification)}
        onAction={actionId => phone.services.notifications.pressAction(notification, actionId)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {position: 'absolute', left: 8, right: 8, marginTop: 6},
});

export default NotificationBanner;
