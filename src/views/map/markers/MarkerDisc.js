import {Text, View} from 'react-native';

import {createStyleHook, THEMES, useTheme} from '../../../assets/theme';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {getPlaceStyle} from '../../routes/placeStyles';

const RIM_WIDTH = 2;

/** The round symbol of one marker, or the count of several, on the map and the elevation profile. */
const MarkerDisc = ({markers, size}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const [{kind, packId, nodeId, point, needsLook}] = markers;
  const memberColor = useMemberLabel(packId, nodeId).color;
  const isStale = markers.every(marker => marker.isStale);
  const innerSize = size - 2 * RIM_WIDTH;

  const getStyle = () => {
    const stylesByKind = {
      sos: {icon: 'alert', color: colors.sos, iconColor: colors.onSos},
      own: {color: isStale ? colors.textSecondary : colors.ownPosition},
      member: {color: isStale ? colors.textSecondary : memberColor},
      point: {
        icon: point.fixedAt === undefined ? 'map-marker' : 'history',
        color: colors.primaryText,
      },
    };
    // A downloaded map is light in both themes.
    return (
      stylesByKind[kind] ?? {
        ...getPlaceStyle(THEMES.daylight.colors, point.kind),
        iconColor: colors.white,
      }
    );
  };
  const {icon, color, iconColor = colors.surface} = getStyle();

  const renderContent = () => {
    if (markers.length > 1) {
      return (
        <Text
          allowFontScaling={false}
          style={[styles.count, {color: iconColor, fontSize: 0.46 * innerSize}]}>
          {markers.length}
        </Text>
      );
    }
    return kind === 'member' ? (
      <Avatar packId={packId} nodeId={nodeId} size={innerSize} fillColor={color} />
    ) : (
      icon && <Icon name={icon} size={Math.round(0.58 * innerSize)} color={iconColor} />
    );
  };

  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        needsLook && styles.attentionRing,
        {width: size, height: size, backgroundColor: color},
      ]}>
      {renderContent()}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  disc: {
    borderRadius: 999,
    borderWidth: RIM_WIDTH,
    borderColor: colors.white,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  attentionRing: {boxShadow: `0 0 0 2.5px ${colors.attentionRing}`},
  count: {fontWeight: '700'},
}));

export default MarkerDisc;
