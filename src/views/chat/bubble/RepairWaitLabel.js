import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import {MEDIA_REPAIR_WINDOW_MS} from '../../../protocol/limits';
import {selectBudget} from '../../../redux/outbox';
import CountdownLabel from '../CountdownLabel';

// The types that the budget's `repairSendableAt` applies to.
const LARGE_CONTENT_TYPES = ['photo', 'voice', 'route', 'placeList'];

const selectRepairSendableAt = (state, {content, meter, sentAt}) => {
  const sendableAt = selectBudget(state)?.repairSendableAt;
  const awaitsRepair =
    LARGE_CONTENT_TYPES.includes(content.type) &&
    meter.ackCount < meter.recipientCount &&
    sendableAt - sentAt < MEDIA_REPAIR_WINDOW_MS;
  return awaitsRepair ? sendableAt : null;
};

/** Says that a sent `message`, which a recipient may lack, cannot be repaired yet. */
const RepairWaitLabel = ({message, ...labelProps}) => {
  const {colors} = useTheme();
  const endsAt = useSelector(state => selectRepairSendableAt(state, message));
  return endsAt ? (
    <CountdownLabel
      textKey="chat.status.repairWait"
      endsAt={endsAt}
      color={colors.warning}
      {...labelProps}
    />
  ) : null;
};

export default RepairWaitLabel;
