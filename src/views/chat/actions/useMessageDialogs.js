import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectMessage} from '../../../redux/messages';
import CancelMessageDialog from './CancelMessageDialog';
import DeliverySheet from './DeliverySheet';
import MessageActionsSheet from './MessageActionsSheet';

/** The sheets and dialogs of a thread's messages, one at a time. Render `messageDialog`. */
export const useMessageDialogs = ({onReply}) => {
  const [dialog, setDialog] = useState(null);
  const message = useSelector(state => selectMessage(state, dialog?.localId));

  const openActions = useCallback(localId => setDialog({name: 'actions', localId}), []);
  const openDelivery = useCallback(localId => setDialog({name: 'delivery', localId}), []);

  const dialogProps = {message, onClose: () => setDialog(null)};
  const dialogsByName = {
    actions: (
      <MessageActionsSheet
        {...dialogProps}
        onReply={onReply}
        onOpenDelivery={() => setDialog({...dialog, name: 'delivery'})}
        onOpenCancel={() => setDialog({...dialog, name: 'cancel'})}
      />
    ),
    delivery: <DeliverySheet {...dialogProps} />,
    cancel: <CancelMessageDialog {...dialogProps} />,
  };

  return {openActions, openDelivery, messageDialog: message && dialogsByName[dialog.name]};
};
