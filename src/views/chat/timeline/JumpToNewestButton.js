import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, useTheme} from '../../../assets/theme';
import IconButton from '../../../components/IconButton';
import UnreadBadge from '../../../components/UnreadBadge';

const JumpToNewestButton = ({unseenCount, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.corner}>
      <IconButton
        icon="chevron-double-down"
        label={t('chat.jumpToNewest')}
        backgroundColor={colors.outline}
        style={styles.button}
        onPress={onPress}
      />
      <UnreadBadge count={unseenCount} style={styles.badge} />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  corner: {position: 'absolute', right: 12, bottom: 8},
  button: {boxShadow: `0 2px 10px ${colors.shadow}`},
  badge: {position: 'absolute', top: -8, right: -4, pointerEvents: 'none'},
}));

export default JumpToNewestButton;
