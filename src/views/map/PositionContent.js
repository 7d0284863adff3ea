import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {BUBBLE_CONTENT_WIDTH} from '../../components/bubbleContent';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../components/useFormatters';
import {formatDecimalDegrees} from '../../maps/geometry/geodesy';
import {openHomeTab, Route} from '../../navigation/routes';

const getFocus = ({content, senderNodeId: nodeId, sentAt}) => {
  const {fix, name, latitude, longitude} = content;
  return fix ? {nodeId, ...fix} : {nodeId, name, latitude, longitude, fixedAt: sentAt};
};

/** The chat bubble's content for a position or a rally point. A press shows it on the map. */
const PositionContent = ({message, onLongPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const navigation = useNavigation();
  const focus = getFocus(message);
  const isRallyPoint = message.content.type === 'rallyPoint';
  // The map moves only for a new `focus` object, so each press creates one.
  const showOnMap = () => openHomeTab(navigation, Route.MAP_TAB, {focus: {...focus}});
  const secondaryColor = message.isOwn ? colors.onOutgoingBubble : colors.textSecondary;

  return (
    <Touchable
      accessibilityHint={t('map.showOnMap')}
      style={styles.content}
      onPress={showOnMap}
      onLongPress={onLongPress}>
      <View style={styles.line}>
        <IconTile
          icon={isRallyPoint ? 'flag-variant' : 'map-marker-radius'}
          color={isRallyPoint ? colors.warning : colors.primaryText}
        />
        <View style={styles.texts}>
          <AppText variant="heading">{isRallyPoint ? focus.name : t('content.position')}</AppText>
          <AppText variant="caption" color={secondaryColor}>
            {isRallyPoint
              ? t('stickers.rallyPoint')
              : t('map.marker.accuracy', {distance: formatDistance(focus.accuracyM)})}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color={secondaryColor} />
      </View>
      <AppText variant="caption" color={secondaryColor}>
        {formatDecimalDegrees(focus)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  content: {maxWidth: BUBBLE_CONTENT_WIDTH, gap: 6},
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flexGrow: 1, flexShrink: 1},
});

export default PositionContent;
