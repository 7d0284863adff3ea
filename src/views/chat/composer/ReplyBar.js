import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {palette} from '../../../assets/palette';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import {selectMessage} from '../../../redux/messages';
import Quote from '../Quote';

const ReplyBar = ({localId, onCancel}) => {
  const {t} = useTranslation();
  const message = useSelector(state => selectMessage(state, localId));
  return (
    message && (
      <View style={styles.bar}>
        <Icon name="reply" color={palette.primaryText} style={styles.icon} />
        <Quote message={message} numberOfLines={1} style={styles.quote} />
        <IconButton
          icon="close"
          label={t('chat.composer.cancelReply')}
          color={palette.textSecondary}
          onPress={onCancel}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8},
  icon: {marginHorizontal: 12},
  quote: {flex: 1, backgroundColor: palette.surface},
});

export default ReplyBar;
