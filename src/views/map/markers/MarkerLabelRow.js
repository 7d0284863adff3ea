import sumBy from 'lodash/sumBy';
import {Text, View} from 'react-native';

import {createStyleHook, typography, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {MAX_MAP_FONT_SCALE} from '../mapTheme';
import {useMarkerStyle} from './useMarkerStyle';

const HORIZONTAL_PADDING = 8;
const VERTICAL_PADDING = 2;
const ICON_SIZE = 16;
// Labels are laid out before they are measured, from these generous averages.
const NARROW_CHARACTER_WIDTH = 6.5;
const WIDE_CHARACTER_WIDTH = 11;
const NARROW_CHARACTER = /[\p{Ll}\p{P}\d ]/u;

const getAgeSuffix = ({shortAge}) => (shortAge ? ` · ${shortAge}` : '');

export const estimateRowHeight = fontScale =>
  typography.caption.lineHeight * fontScale + 2 * VERTICAL_PADDING;

export const estimateRowWidth = (marker, fontScale) => {
  const textWidth = sumBy([...(marker.title + getAgeSuffix(marker))], character =>
    NARROW_CHARACTER.test(character) ? NARROW_CHARACTER_WIDTH : WIDE_CHARACTER_WIDTH,
  );
  const iconWidth = marker.kind === 'member' ? 0 : ICON_SIZE + HORIZONTAL_PADDING;
  return textWidth * fontScale + iconWidth + 2 * HORIZONTAL_PADDING;
};

const getLabelColors = (colors, {kind, isStale}, markerColor) => {
  if (kind === 'sos') {
    return {icon: colors.onSos, title: colors.onSos, age: colors.onSos};
  }
  return {
    icon: markerColor,
    title: kind === 'rallyPoint' ? colors.text : markerColor,
    age: isStale ? colors.textSecondary : colors.text,
  };
};

const MarkerLabelRow = ({marker}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {icon, color} = useMarkerStyle(marker);
  const labelColors = getLabelColors(colors, marker, color);
  return (
    <View style={[styles.row, marker.kind === 'sos' && styles.sosRow]}>
      {icon && <Icon name={icon} size={ICON_SIZE} color={labelColors.icon} />}
      <AppText
        variant="caption"
        color={labelColors.age}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
        <Text style={[styles.title, {color: labelColors.title}]}>{marker.title}</Text>
        {getAgeSuffix(marker)}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  sosRow: {borderRadius: 13, backgroundColor: colors.sos},
  title: {fontWeight: '700'},
}));

export default MarkerLabelRow;
