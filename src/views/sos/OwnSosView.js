import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {selectIsGranted} from '../../redux/permissions';
import ConfirmerRow from './ConfirmerRow';
import EmergencyCallButton from './EmergencyCallButton';
import EndSosButton from './EndSosButton';
import OtherPacksRow from './OtherPacksRow';
import OwnPositionRow from './OwnPositionRow';
import RadioProblemRow from './RadioProblemRow';
import ReachRow from './ReachRow';
import SosLayout from './SosLayout';
import SosRow from './SosRow';
import {useOwnSosStatus} from './useOwnSosStatus';

const TONES_BY_STATUS = {
  unsent: 'problem',
  paused: 'problem',
  sending: 'alert',
  confirmed: 'confirmed',
};

/** An own SOS that has not ended. */
const OwnSosView = ({sos, header}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {status, title, detail, radioProblem} = useOwnSosStatus(sos);
  const hasLocationPermission = useSelector(state => selectIsGranted(state, 'location'));
  const isRepeating = sos.state === 'active';
  // Only location updates keep a locked iPhone from suspending the repeat timer.
  const slowsWhenLocked = isRepeating && Platform.OS === 'ios' && !hasLocationPermission;

  return (
    <SosLayout
      header={header}
      tone={TONES_BY_STATUS[status]}
      title={title}
      subtitle={detail}
      note={t('sos.disclaimer')}
      footer={
        <>
          <EmergencyCallButton />
          <EndSosButton sos={sos} />
        </>
      }>
      {radioProblem && <RadioProblemRow radioProblem={radioProblem} />}
      <OtherPacksRow packId={sos.packId} />
      {sos.confirmerNodeIds.map(nodeId => (
        <ConfirmerRow key={nodeId} packId={sos.packId} nodeId={nodeId} />
      ))}
      {isRepeating && status !== 'unsent' && (
        <SosRow
          icon="account-clock"
          title={t('sos.confirmers.noneTitle')}
          subtitle={status === 'sending' && t('sos.confirmers.noneMessage')}
        />
      )}
      <OwnPositionRow sos={sos} />
      {slowsWhenLocked && (
        <SosRow
          icon="cellphone-lock"
          iconColor={colors.warning}
          title={t('sos.own.lockedIphoneTitle')}
          subtitle={t('sos.own.lockedIphoneMessage')}
        />
      )}
      {status !== 'unsent' && <ReachRow sos={sos} />}
    </SosLayout>
  );
};

export default OwnSosView;
