import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import {useNow} from '../../components/useNow';
import {FRAGMENT_TIMEOUT_MS} from '../../protocol/limits';
import {SECOND_MS} from '../../timeUnits';

const TITLE_KEYS = {
  voice: {arriving: 'voice.arriving', partial: 'voice.partial'},
  photo: {arriving: 'photo.arriving', partial: 'photo.partial'},
};
const MAX_FONT_SCALE = 1.3;

/** How much of a pending voice note or photo is here. After FRAGMENT_TIMEOUT_MS it is partial. */
const ArrivalProgress = ({message, style}) => {
  const {colors} = useTheme();
  const {content, storedAt, fragmentCount, transferredFragmentCount} = message;
  const {t} = useTranslation();
  const isPartial = useNow(SECOND_MS) - storedAt >= FRAGMENT_TIMEOUT_MS;
  const title = t(TITLE_KEYS[content.type][isPartial ? 'partial' : 'arriving']);
  const counts = {transferredCount: transferredFragmentCount, count: fragmentCount};
  return (
    <View style={[styles.column, style]}>
      <AppText variant="captionBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
      <ProgressBar
        label={title}
        fraction={transferredFragmentCount / fragmentCount}
        color={isPartial ? colors.warning : colors.primaryText}
        trackColor={applyOpacity(colors.text, 0.2)}
        style={styles.bar}
      />
      <AppText variant="small" color={colors.textSecondary} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(isPartial ? 'media.partialProgress' : 'media.fragmentProgress', counts)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {gap: 3},
  bar: {height: 4},
});

export default ArrivalProgress;
