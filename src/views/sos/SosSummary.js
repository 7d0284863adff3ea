import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {BUBBLE_CONTENT_WIDTH} from '../../components/bubbleContent';
import SosDisc from './SosDisc';

const DISC_SIZE = 48;

/** The layout of an SOS in a chat bubble. */
const SosSummary = ({title, detail, isEnded}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {isEnded ? (
        <SosDisc size={DISC_SIZE} color={colors.textSecondary} icon="alarm-light-off" />
      ) : (
        <SosDisc size={DISC_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyBold" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.5}>
          {detail}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    maxWidth: BUBBLE_CONTENT_WIDTH,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: {flexShrink: 1},
});

export default SosSummary;
