import {useSelector} from 'react-redux';

import {selectBudget} from '../../../redux/outbox';
import CountdownLabel from '../CountdownLabel';

/** Says that a sent message, which a recipient may lack, cannot be repaired yet. */
const RepairWaitLabel = ({meter, ...labelProps}) => {
  const isIncomplete = meter.ackCount < meter.recipientCount;
  const endsAt = useSelector(state =>
    isIncomplete ? selectBudget(state)?.repairSendableAt : null,
  );
  return endsAt ? (
    <CountdownLabel textKey="chat.status.repairWait" endsAt={endsAt} {...labelProps} />
  ) : null;
};

export default RepairWaitLabel;
