import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import {STICKER_ICONS} from '../stickerIcons';
import {useContentSummary} from '../useContentSummary';

const StickerContent = ({message: {content}}) => {
  const label = useContentSummary(content);
  return (
    <View style={styles.sticker}>
      <IconTile {...STICKER_ICONS[content.sticker]} />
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
