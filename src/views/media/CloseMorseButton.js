import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import {useBackButton} from '../../components/useBackButton';

/**
 * Leaves Morse mode, as Android's back button also does. With `hasDraft` it asks first, and also
 * before the header's back arrow closes the thread.
 */
const CloseMorseButton = ({hasDraft, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // {onDiscard} while the dialog is open
  const [request, setRequest] = useState(null);
  const requestClose = () => (hasDraft ? setRequest({onDiscard: onClose}) : onClose());
  useBackButton(requestClose);

  // usePreventRemove would also block the navigation from an SOS to the map.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const {action} = event.data;
        if (hasDraft && action.type === CommonActions.goBack().type) {
          event.preventDefault();
          setRequest({onDiscard: () => navigation.dispatch(action)});
        }
      }),
    [hasDraft, navigation],
  );

  return (
    <>
      <IconButton icon="close" label={t('morse.close')} onPress={requestClose} />
      {request && (
        <ConfirmDialog
          isDestructive
          title={t('morse.discardTitle')}
          confirmLabel={t('morse.discard')}
          cancelLabel={t('morse.keep')}
          onConfirm={request.onDiscard}
          onCancel={() => setRequest(null)}
        />
      )}
    </>
  );
};

export default CloseMorseButton;
