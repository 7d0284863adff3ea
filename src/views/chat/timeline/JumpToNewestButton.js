import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../../assets/palette';
import IconButton from '../../../components/IconButton';
import UnreadBadge from '../../../components/UnreadBadge';

const JumpToNewestButton = ({unseenCount, onPress}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.corner}>
      <IconButton
        icon="chevron-double-down"
        label={t('chat.jumpToNewest')}
        backgroundColor={palette.outline}
        style={styles.button}
        onPress={onPress}
      />
      <UnreadBadge count={unseenCount} style={styles.badge} />
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 12, bottom: 8},
  button: {boxShadow: `0 2px 10px ${applyOpacity(palette.black, 0.6)}`},
  badge: {position: 'absolute', top: -8, right: -4, pointerEvents: 'none'},
});

export default JumpToNewestButton;
