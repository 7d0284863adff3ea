import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useNow} from '../../components/useNow';
import {SOS_REPEAT_INTERVAL_MS} from '../../protocol/limits';
import {selectIsRadioConnected} from '../../redux/radio';
import {SECOND_MS} from '../../timeUnits';

// A working radio accepts an attempt well within this time.
const WRITE_TIMEOUT_MS = 2 * SECOND_MS;

const selectRadioProblem = state => {
  if (selectIsRadioConnected(state)) {
    return state.outbox.radioProblem;
  }
  return state.radio.radio ? 'disconnected' : 'unpaired';
};

const getNextAttemptTime = ({attemptCount, startedAt, lastAttemptAt}) =>
  attemptCount === 0 ? startedAt : lastAttemptAt + SOS_REPEAT_INTERVAL_MS;

const describeAttempts = (t, {attemptCount, radioProblem, remainingMs}) => {
  if (attemptCount === 0) {
    return {status: 'unsent', detail: t('sos.own.notAlerted')};
  }
  if (radioProblem) {
    return {status: 'paused', detail: t('sos.own.attemptsSent', {count: attemptCount})};
  }
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return {status: 'sending', detail: t('sos.own.nextAttempt', {count: seconds})};
};

/**
 * Describes an own SOS that has not ended. Returns {status, title, detail, radioProblem}:
 * `status` is 'unsent', 'sending', 'paused' or 'confirmed', and
 * `radioProblem` is null, 'unpaired', 'disconnected', 'dutyCycle' or 'busy'.
 */
export const useOwnSosStatus = sos => {
  const {t} = useTranslation();
  const now = useNow(SECOND_MS);
  const reportedProblem = useSelector(selectRadioProblem);

  if (sos.state === 'confirmed') {
    const detail = t('sos.own.seenBy', {count: sos.confirmerNodeIds.length});
    return {status: 'confirmed', title: t('sos.status.confirmed'), detail, radioProblem: null};
  }

  const {attemptCount} = sos;
  const remainingMs = getNextAttemptTime(sos) - now;
  const radioProblem = reportedProblem ?? (remainingMs < -WRITE_TIMEOUT_MS ? 'busy' : null);
  const {status, detail} = describeAttempts(t, {attemptCount, radioProblem, remainingMs});
  return {status, title: t(`sos.status.${status}`, {attempt: attemptCount}), detail, radioProblem};
};
