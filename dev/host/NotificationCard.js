import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {applyOpacity, radius} from '../../src/assets/theme';
import AppText from '../../src/components/AppText';
import Touchable from '../../src/components/Touchable';
import AppIcon from './AppIcon';

const NotificationCard = ({notification, onPress}) => (
  <Touchable style={[styles.card, notification.channel === 'sos' && styles.sos]} onPress={onPress}>
    <AppIcon />
    <View style={styles.texts}>
      <AppText variant="bodyBold" color={DARK_PALETTE.white} numberOfLines={1}>
        {notification.title}
      </AppText>
      <AppText variant="caption" color={DARK_PALETTE.white} numberOfLines={2}>
        {notification.body}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    padding: 12,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: DARK_PALETTE.outline,
    boxShadow: `0 8px 24px ${applyOpacity(DARK_PALETTE.black, 0.45)}`,
  },
  sos: {backgroundColor: DARK_PALETTE.sos},
  texts: {flex: 1},
});

export default NotificationCard;
