import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {convertCodeToText} from '../../../codecs/morse';
import ActionRow from '../../../components/ActionRow';
import Sheet from '../../../components/Sheet';
import {useCommand} from '../../../components/useCommand';
import {Route} from '../../../navigation/routes';
import {copyText} from '../../../redux/app';
import {answerMessage} from '../../../redux/watch';
import Quote from '../Quote';

// A member has one answer per message, and these types have answers of their own.
const TYPES_WITHOUT_GOT_IT = ['sos', 'rollCall', 'locate'];

const getCopyableText = (content, language) =>
  content.type === 'morse'
    ? convertCodeToText(content.code, content.alphabetId ?? language)
    : content.text;

/** Without `onReply` the thread is read-only. */
const MessageActionsSheet = ({message, onReply, onOpenDelivery, onOpenCancel, onClose}) => {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const copyableText = getCopyableText(message.content, i18n.language);
  const canAnswer =
    message.status === 'received' && !TYPES_WITHOUT_GOT_IT.includes(message.content.type);
  const hasAnswered = message.ownAnswer !== null;
  const toggleGotIt = () =>
    runCommand(answerMessage({localId: message.localId, answer: hasAnswered ? null : 'gotIt'}));

  const closeAndRun = action => () => {
    onClose();
    action();
  };

  return (
    <Sheet onClose={onClose}>
      <Quote message={message} style={styles.quote} />
      {onReply && canAnswer && (
        <ActionRow
          icon={hasAnswered ? 'thumb-up' : 'thumb-up-outline'}
          label={t(hasAnswered ? 'gotIt.withdraw' : 'gotIt.action')}
          onPress={closeAndRun(toggleGotIt)}
        />
      )}
      {onReply && message.msgId !== null && (
        <ActionRow
          icon="reply"
          label={t('chat.actions.reply')}
          onPress={closeAndRun(() => onReply(message))}
        />
      )}
      {Boolean(copyableText) && (
        <ActionRow
          icon="content-copy"
          label={t('common.copy')}
          onPress={closeAndRun(() => runCommand(copyText(copyableText)))}
        />
      )}
      {message.status === 'sent' && (
        <ActionRow icon="check-all" label={t('chat.delivery.title')} onPress={onOpenDelivery} />
      )}
      {message.status === 'queued' && message.content.type !== 'sos' && (
        <ActionRow
          icon="tray-full"
          label={t('chat.actions.showOutbox')}
          onPress={closeAndRun(() => navigation.navigate(Route.OUTBOX))}
        />
      )}
      {message.canCancel && (
        <ActionRow
          icon="close-circle-outline"
          label={t('chat.actions.cancel')}
          onPress={onOpenCancel}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  quote: {marginHorizontal: 16, marginBottom: 8},
});

export default MessageActionsSheet;
