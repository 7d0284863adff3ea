import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import UnreadBadge from '../../components/UnreadBadge';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {isUrgentSticker} from '../../protocol/stickers';
import {MINUTE_MS} from '../../timeUnits';
import PhotoThumbnail from '../media/PhotoThumbnail';

const TimeOrStatus = ({message: {sentAt, status}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDay, formatTime, isSameDay} = useFormatters();
  const now = useNow(MINUTE_MS);
  const isUnsent = status === 'queued' || status === 'failed';
  const time = isSameDay(sentAt, now) ? formatTime(sentAt) : formatDay(sentAt, now);
  return (
    <AppText
      variant="small"
      color={isUnsent ? colors.warning : colors.textSecondary}
      maxFontSizeMultiplier={1.5}>
      {isUnsent ? t(`chat.status.${status}`) : time}
    </AppText>
  );
};

/** A message in a list outside its thread. `children` is its summary, and `nodeId` the avatar's. */
const MessageRow = ({message, nodeId, title, unreadCount = 0, children, onPress}) => {
  const {colors} = useTheme();
  const {packId, localId, content} = message;
  const textColor = unreadCount > 0 ? colors.text : colors.textSecondary;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Avatar packId={packId} nodeId={nodeId} />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyBold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.title}>
            {title}
          </AppText>
          <TimeOrStatus message={message} />
        </View>
        <View style={styles.summaryLine}>
          <AppText
            color={isUrgentSticker(content) ? colors.warning : textColor}
            maxFontSizeMultiplier={1.5}
            style={styles.fill}>
            {children}
          </AppText>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
      {content.type === 'photo' && <PhotoThumbnail key={localId} content={content} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 10, flexDirection: 'row', gap: 12},
  fill: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: {maxWidth: '100%'},
  summaryLine: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
});

export default MessageRow;
