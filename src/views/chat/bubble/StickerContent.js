import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import {getStickerIcons} from '../stickerIcons';
import {useContentSummary} from '../useContentSummary';

const StickerContent = ({message: {content}}) => {
  const {colors} = useTheme();
  const label = useContentSummary(content);
  return (
    <View style={styles.sticker}>
      <IconTile {...getStickerIcons(colors)[content.sticker]} />
      <AppText variant="heading" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  sticker: {marginTop: 2, flexDirection: 'row', alignItems: 'center', gap: 10},
  label: {flexShrink: 1},
});

export default StickerContent;
