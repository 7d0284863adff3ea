import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {LABEL_OFFSET_PX} from '../../../maps/geometry/labelLayout';
import {getFloatingStyle, MAX_MAP_FONT_SCALE} from '../mapTheme';
import MarkerLabelRow from './MarkerLabelRow';

/** Names one marker, or several that are close together, on one `side` of the dot. */
const MarkerLabel = ({markers, side, rowCount, isSelected, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  // If there are more markers than rows, the last row counts the rest.
  const namedCount = markers.length > rowCount ? rowCount - 1 : rowCount;
  const hiddenCount = markers.length - namedCount;
  const isSos = markers.every(marker => marker.kind === 'sos');
  return (
    <Touchable
      accessibilityHint={t('map.marker.openHint')}
      style={[styles.target, styles[side]]}
      onPress={onPress}>
      <View style={[styles.label, isSos && styles.sos, isSelected && !isSos && styles.selected]}>
        {markers.slice(0, namedCount).map(marker => (
          <MarkerLabelRow key={marker.id} marker={marker} />
        ))}
        {hiddenCount > 0 && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            style={styles.more}>
            {t('map.marker.moreCount', {count: hiddenCount})}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  target: {minHeight: TOUCH_TARGET_SIZE},
  above: {paddingBottom: LABEL_OFFSET_PX, justifyContent: 'flex-end'},
  below: {paddingTop: LABEL_OFFSET_PX},
  right: {paddingLeft: LABEL_OFFSET_PX, justifyContent: 'center'},
  left: {paddingRight: LABEL_OFFSET_PX, justifyContent: 'center'},
  label: {
    ...getFloatingStyle(colors),
    padding: 1,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  sos: {backgroundColor: colors.sos, borderColor: colors.sos},
  selected: {borderColor: colors.primary},
  more: {paddingHorizontal: 8, paddingVertical: 2},
}));

export default MarkerLabel;
