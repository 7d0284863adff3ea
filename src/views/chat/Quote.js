import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../assets/palette';
import {TOUCH_TARGET_SIZE} from '../../assets/theme';
import AppText from '../../components/AppText';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useContentSummary} from './useContentSummary';

/** A message in short. The `content` of one that has not arrived is null. */
const Quote = ({message: {packId, senderNodeId, content}, numberOfLines = 2, style}) => {
  const {t} = useTranslation();
  const {callsign, color, isOwn} = useMemberLabel(packId, senderNodeId);
  const summary = useContentSummary(content);
  return (
    <View style={[styles.quote, style]}>
      <View style={[styles.stripe, {backgroundColor: color}]} />
      <View style={styles.texts}>
        <AppText variant="captionBold" color={color} numberOfLines={1}>
          {isOwn ? t('common.you') : callsign}
        </AppText>
        <AppText
          variant="caption"
          color={content ? palette.text : palette.textSecondary}
          numberOfLines={numberOfLines}>
          {summary ?? t('chat.quote.missing')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  quote: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: 10,
    overflow: 'hidden',
    flexDirection: 'row',
    backgroundColor: applyOpacity(palette.black, 0.28),
  },
  stripe: {width: 3},
  texts: {flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6},
});

export default Quote;
