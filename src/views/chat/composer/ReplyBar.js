import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../../assets/theme';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import {selectMessage} from '../../../redux/messages';
import Quote from '../Quote';

const ReplyBar = ({localId, onCancel}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const message = useSelector(state => selectMessage(state, localId));
  return (
    message && (
      <View style={styles.bar}>
        <Icon name="reply" color={colors.primaryText} style={styles.icon} />
        <Quote message={message} numberOfLines={1} style={styles.quote} />
        <IconButton
          icon="close"
          label={t('chat.composer.cancelReply')}
          color={colors.textSecondary}
          onPress={onCancel}
        />
      </View>
    )
  );
};

const useStyles = createStyleHook(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8},
  icon: {marginHorizontal: 12},
  quote: {flex: 1, backgroundColor: colors.surface},
}));

export default ReplyBar;
