import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {useMemberLabel} from '../../components/useMemberLabel';
import PhotoThumbnail from '../media/PhotoThumbnail';
import {useContentSummary} from './useContentSummary';

/** The sender and summary of `message`. Its `content` is null if it has not arrived. */
const Quote = ({message: {packId, localId, senderNodeId, content}, numberOfLines = 2, style}) => {
  const {colors} = useTheme();
  const styles = useStyles();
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
          color={content ? colors.text : colors.textSecondary}
          numberOfLines={numberOfLines}>
          {summary ?? t('chat.quote.missing')}
        </AppText>
      </View>
      {content?.type === 'photo' && (
        <PhotoThumbnail key={localId} content={content} style={styles.thumbnail} />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  quote: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: 10,
    overflow: 'hidden',
    flexDirection: 'row',
    backgroundColor: colors.bubbleInset,
  },
  thumbnail: {marginLeft: 'auto', alignSelf: 'center'},
  stripe: {width: 3},
  texts: {flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6},
}));

export default Quote;
