import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import ConfirmDialog from '../../components/ConfirmDialog';
import {selectIsUnstoredSosAlarming, stopUnstoredSosAlarm} from '../../redux/unstoredSos';

/** Explains and silences the alarm of an SOS that could not be stored. */
const UnstoredSosDialog = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isAlarming = useSelector(selectIsUnstoredSosAlarming);
  return (
    isAlarming && (
      <ConfirmDialog
        icon="alarm-light"
        iconColor={colors.sosText}
        title={t('content.sos')}
        message={t('errors.SOS_NOT_STORED')}
        cancelLabel={t('notifications.silenceSos')}
        isCancelPreferred
        onCancel={() => dispatch(stopUnstoredSosAlarm())}
      />
    )
  );
};

export default UnstoredSosDialog;
