import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {useErrorText} from '../../components/useErrorText';
import {showFailure} from '../../redux/app';

const LIMIT_CODES = ['MAP_LIMIT_REACHED', 'MAP_TOO_LARGE'];

/** `startDownload(thunk, onSuccess)` adds a region. Render `limitDialog`, which explains a refusal. */
export const useRegionDownload = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  const [limitError, setLimitError] = useState(null);
  const errorText = useErrorText(limitError);

  const onError = error =>
    LIMIT_CODES.includes(error.code) ? setLimitError(error) : dispatch(showFailure(error));

  const limitDialog = limitError && (
    <ConfirmDialog
      icon="map-minus"
      title={t(`offlineMaps.refusalTitles.${limitError.code}`)}
      message={errorText}
      cancelLabel={t('common.close')}
      onCancel={() => setLimitError(null)}
    />
  );
  return {
    startDownload: (thunk, onSuccess) => runCommand(thunk, {onSuccess, onError}),
    isPending,
    limitDialog,
  };
};
