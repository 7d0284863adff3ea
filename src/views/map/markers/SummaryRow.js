import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import {MAX_MAP_FONT_SCALE} from '../mapTheme';

export const SUMMARY_ICON_SIZE = 44;

/** Like ListRow, but without padding and with a limited height, because it stands below the map. */
const SummaryRow = ({leading, title, caption, isWarning, children}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={1} maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isWarning ? colors.warning : colors.textSecondary}
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});

export default SummaryRow;
