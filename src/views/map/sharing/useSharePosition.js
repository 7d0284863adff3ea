import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDispatch} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import ConfirmDialog from '../../../components/ConfirmDialog';
import {useCommand} from '../../../components/useCommand';
import {usePermission} from '../../../components/usePermission';
import {getCurrentFix, sendPosition} from '../../../redux/positions';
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

/**
 * `runWithFix(action)` asks for the permission and waits for a current fix as needed, then calls
 * `action(fix)`. Render `fixDialogs`.
 */
export const useCurrentFix = () => {
  const dispatch = useDispatch();
  const {runWithPermission, permissionDialog} = usePermission('location');
  const [request, setRequest] = useState(null);

  const runOrWait = action => {
    const fix = dispatch(getCurrentFix());
    setRequest(fix ? null : {action});
    if (fix) {
      action(fix);
    }
  };

  const waitingDialog = request && (
    <WaitingForFixDialog
      onFix={() => runOrWait(request.action)}
      onCancel={() => setRequest(null)}
    />
  );
  return {
    runWithFix: action => runWithPermission(() => runOrWait(action)),
    fixDialogs: permissionDialog || waitingDialog,
  };
};

/** `sharePosition()` queues this phone's current position in `thread`. Render `sharingDialogs`. */
export const useSharePosition = (thread, {onQueued} = {}) => {
  const {runCommand} = useCommand();
  const {runWithFix, fixDialogs} = useCurrentFix();
  const queuePosition = fix => runCommand(sendPosition(thread, fix), {onSuccess: onQueued});
  return {sharePosition: () => runWithFix(queuePosition), sharingDialogs: fixDialogs};
};
