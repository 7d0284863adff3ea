import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../../../assets/theme';
import ConfirmDialog from '../../../components/ConfirmDialog';
import {LOCATION_STATUS_ICONS, useLocationStatus} from './useLocationStatus';

/** Tracks the location while it is open, and calls `onFix` once there is a current fix. */
const WaitingForFixDialog = ({onFix, onCancel}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const status = useLocationStatus();
  const reportFix = useEffectEvent(onFix);

  useEffect(() => {
    if (status === 'ready') {
      reportFix();
    }
  }, [status]);

  return (
    status !== 'ready' && (
      <ConfirmDialog
        icon={LOCATION_STATUS_ICONS[status]}
        title={t(`map.location.${status}.title`)}
        message={t(`map.location.${status}.message`)}
        onCancel={onCancel}>
        {status === 'waiting' && <ActivityIndicator size="large" color={colors.primary} />}
      </ConfirmDialog>
    )
  );
};

export default WaitingForFixDialog;
