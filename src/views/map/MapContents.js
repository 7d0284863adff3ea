// The chat bubbles' contents that lead to the map.
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {BUBBLE_CONTENT_WIDTH} from '../../components/bubbleContent';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import {useFormatters} from '../../components/useFormatters';
import {getEnclosingBounds} from '../../maps/geometry/bounds';
import {splitAtCoordinates} from '../../maps/geometry/coordinateFinder';
import {formatDecimalDegrees} from '../../maps/geometry/geodesy';
import {showOnMap} from '../../navigation/routes';
import {getRouteGeometry, selectMapItem} from '../../redux/mapItems';
import MapSketch from '../routes/MapSketch';
import {getPlaceStyle} from '../routes/placeStyles';
import {useRouteSummary} from '../routes/useRouteTexts';

/** A press shows the MapFocus `focus`, unless it is null. */
const MapLink = ({message, focus, tile, title, subtitle, note, onLongPress, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const color = message.isOwn ? colors.onOutgoingBubble : colors.textSecondary;
  return (
    <Touchable
      accessibilityHint={focus ? t('map.showOnMap') : undefined}
      style={styles.content}
      onPress={focus ? () => showOnMap(navigation, focus) : undefined}
      onLongPress={onLongPress}>
      {children}
      <View style={styles.line}>
        <IconTile {...tile} />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color={color} numberOfLines={3}>
            {subtitle}
          </AppText>
        </View>
        {focus && <Icon name="chevron-right" size={20} color={color} />}
      </View>
      {note && (
        <AppText variant="caption" color={color}>
          {note}
        </AppText>
      )}
    </Touchable>
  );
};

export const PositionContent = props => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {content, senderNodeId} = props.message;
  return (
    <MapLink
      {...props}
      focus={{type: 'point', nodeId: senderNodeId, point: content.fix}}
      tile={{icon: 'map-marker-radius'}}
      title={t('content.position')}
      subtitle={t('map.marker.accuracy', {distance: formatDistance(content.fix.accuracyM)})}
      note={formatDecimalDegrees(content.fix)}
    />
  );
};

/** Shows the place's current name, or that it has been removed. */
export const PlaceContent = props => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {content, packId, senderNodeId} = props.message;
  const {itemId, kind} = content;
  const place = useSelector(state => selectMapItem(state, packId, itemId));
  const kindName = t(`places.kinds.${kind}`);
  const {name} = place ?? content;
  const description = name === kindName ? t('map.showOnMap') : kindName;
  return (
    <MapLink
      {...props}
      focus={place ? {type: 'item', itemId} : {type: 'point', nodeId: senderNodeId, point: content}}
      tile={getPlaceStyle(colors, kind)}
      title={name}
      subtitle={place ? description : t('places.removed')}
      note={formatDecimalDegrees(content)}
    />
  );
};

export const PlaceListContent = props => {
  const {t} = useTranslation();
  const {places} = props.message.content;
  return (
    <MapLink
      {...props}
      focus={{type: 'bounds', bounds: getEnclosingBounds(places)}}
      tile={{icon: 'map-marker-multiple'}}
      title={t('places.count', {count: places.length})}
      subtitle={places.map(place => place.name).join(', ')}
    />
  );
};

export const RouteContent = props => {
  const {t} = useTranslation();
  const getRouteSummary = useRouteSummary();
  const {content, packId} = props.message;
  const route = useSelector(state => selectMapItem(state, packId, content.itemId));
  return (
    <MapLink
      {...props}
      focus={route && {type: 'item', itemId: route.itemId}}
      tile={{icon: 'map-marker-path'}}
      title={(route ?? content).name}
      subtitle={route ? getRouteSummary(route) : t('places.removed')}>
      {route && (
        <View style={styles.sketch}>
          <MapSketch height={112} segments={getRouteGeometry(route).segments} />
        </View>
      )}
    </MapLink>
  );
};

/** A text in which each position can be pressed. */
export const TextContent = ({message, onLongPress}) => {
  const navigation = useNavigation();
  const {content, senderNodeId: nodeId} = message;
  const parts = useMemo(() => splitAtCoordinates(content.text), [content.text]);

  const renderPart = ({text, point}, index) =>
    point ? (
      <Text
        key={index}
        role="link"
        style={styles.link}
        onPress={() => showOnMap(navigation, {type: 'point', nodeId, point})}
        onLongPress={onLongPress}>
        {text}
      </Text>
    ) : (
      text
    );

  return <AppText>{parts.map(renderPart)}</AppText>;
};

const styles = StyleSheet.create({
  content: {maxWidth: BUBBLE_CONTENT_WIDTH, gap: 6},
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flexGrow: 1, flexShrink: 1},
  sketch: {marginTop: 4, borderRadius: 12, overflow: 'hidden'},
  link: {fontWeight: '700', textDecorationLine: 'underline'},
});
