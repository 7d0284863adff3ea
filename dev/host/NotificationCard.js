import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {applyOpacity, radius} from '../../src/assets/theme';
import AppText from '../../src/components/AppText';
import Touchable from '../../src/components/Touchable';
import AppIcon from '../panel/AppIcon';

const NotificationCard = ({notification, onPress, onAction}) => (
  <View style={[styles.card, notification.channel === 'sos' && styles.sos]}>
    <Touchable style={styles.content} onPress={onPress}>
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
    <View style={styles.actions}>
      {notification.actions?.map(({id, title}) => (
        <Touchable key={id} style={styles.action} onPress={() => onAction(id)}>
          <AppText variant="captionBold" color={DARK_PALETTE.white} isCentered>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.outline,
    boxShadow: `0 8px 24px ${applyOpacity(DARK_PALETTE.black, 0.45)}`,
  },
  content: {padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12},
  actions: {flexDirection: 'row', gap: 1},
  action: {flex: 1, padding: 13, backgroundColor: applyOpacity(DARK_PALETTE.black, 0.2)},
  sos: {backgroundColor: DARK_PALETTE.sos},
  texts: {flex: 1},
});

export default NotificationCard;
