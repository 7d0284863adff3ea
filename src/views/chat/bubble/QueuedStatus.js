import pick from 'lodash/pick';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import CountdownLabel from '../CountdownLabel';
import StatusLabel from '../StatusLabel';

const selectWaitState = (state, localId) => {
  const entry = state.outbox.entries.find(({message}) => message.localId === localId);
  return pick(entry, 'reason', 'sendableAt');
};

const QueuedStatus = ({message: {localId, fragmentCount, transferredFragmentCount}, color}) => {
  const {t} = useTranslation();
  const {reason, sendableAt} = useSelector(state => selectWaitState(state, localId), shallowEqual);

  if (sendableAt) {
    return <CountdownLabel textKey={`chat.status.${reason}`} endsAt={sendableAt} color={color} />;
  }
  if (transferredFragmentCount > 0 && reason !== 'disconnected') {
    const percent = Math.floor((100 * transferredFragmentCount) / fragmentCount);
    const text = t('chat.status.progress', {percent});
    return <StatusLabel icon="access-point" text={text} color={color} />;
  }
  return <StatusLabel icon="clock-outline" text={t('chat.status.queued')} color={color} />;
};

export default QueuedStatus;
