import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {Route} from '../../navigation/routes';
import {selectHasPairedRadio} from '../../redux/radio';
import CancelMessageDialog from './actions/CancelMessageDialog';
import OutboxEntry from './OutboxEntry';

const OutboxScreen = ({navigation}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const entries = useSelector(state => state.outbox.entries);
  const isDisconnected = useSelector(state => state.outbox.radioProblem === 'disconnected');
  const hasRadio = useSelector(selectHasPairedRadio);
  const [messageToCancel, setMessageToCancel] = useState(null);

  const radioButton = hasRadio ? (
    <Button
      icon="radio-handheld"
      label={t('outbox.checkRadio')}
      onPress={() => navigation.navigate(Route.RADIO)}
    />
  ) : (
    <Button
      icon="bluetooth"
      label={t('outbox.pairRadio')}
      onPress={() => navigation.navigate(Route.PAIRING, {role: 'member'})}
    />
  );

  return (
    <Screen header={<Header title={t('outbox.title')} />} footer={isDisconnected && radioButton}>
      {entries.length === 0 ? (
        <StatusMessage
          icon="send-check"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <>
          <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
            {t('outbox.summary', {count: entries.length})}
          </AppText>
          <View role="list" style={styles.list}>
            {entries.map(entry => (
              <OutboxEntry
                key={entry.message.localId}
                entry={entry}
                onCancel={setMessageToCancel}
              />
            ))}
          </View>
        </>
      )}
      {messageToCancel && (
        <CancelMessageDialog message={messageToCancel} onClose={() => setMessageToCancel(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {gap: 8},
});

export default OutboxScreen;
