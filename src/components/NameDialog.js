import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';
import NameField from './NameField';
import {findNameError, normalizeName} from '../protocol/userText';

/** Asks for a name, and calls `onSubmit(name)` only with a valid one. */
const NameDialog = ({initialName = '', placeholder, maxNameLength, onSubmit, ...dialogProps}) => {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setSubmitted] = useState(false);

  const submitName = () => {
    setSubmitted(true);
    if (!findNameError(name, maxNameLength) && !dialogProps.isPending) {
      onSubmit(normalizeName(name));
    }
  };

  return (
    <ConfirmDialog {...dialogProps} onConfirm={submitName}>
      <NameField
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        label={t('map.nameLabel')}
        placeholder={placeholder}
        value={name}
        maxNameLength={maxNameLength}
        isSubmitted={isSubmitted}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
};

export default NameDialog;
