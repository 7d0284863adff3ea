import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../../components/Button';
import StatusMessage from '../../../components/StatusMessage';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {Route} from '../../../navigation/routes';
import {PACK_THREAD_ID} from '../../../protocol/threads';
import {selectPack} from '../../../redux/packs';

const selectIsAlone = (state, packId) => {
  const pack = selectPack(state, packId);
  return pack?.memberCount === 1 && pack.ownRole === 'commander';
};

const EmptyThread = ({thread: {packId, threadId}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callsign, color} = useMemberLabel(packId, threadId);
  const isAlone = useSelector(state => selectIsAlone(state, packId));

  if (threadId !== PACK_THREAD_ID) {
    return (
      <StatusMessage
        icon="lock"
        color={color}
        title={t('chat.empty.directTitle')}
        message={t('chat.empty.directMessage', {callsign})}
      />
    );
  }
  if (isAlone) {
    return (
      <StatusMessage
        icon="account-group"
        title={t('chat.empty.aloneTitle')}
        message={t('chat.empty.aloneMessage')}>
        <Button
          icon="account-plus"
          label={t('chat.empty.addMember')}
          style={styles.button}
          onPress={() => navigation.navigate(Route.ADD_MEMBER)}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="message-text"
      title={t('chat.empty.packTitle')}
      message={t('chat.empty.packMessage')}
    />
  );
};

const styles = StyleSheet.create({
  button: {paddingHorizontal: 32},
});

export default EmptyThread;
