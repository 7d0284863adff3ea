import upperFirst from 'lodash/upperFirst';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {MAX_SOS_PEOPLE_COUNT} from '../../protocol/sosBody';
import {selectPack} from '../../redux/packs';
import {selectHasPairedRadio, selectIsRadioConnected} from '../../redux/radio';
import {SECOND_MS} from '../../timeUnits';

// The texts that the screens, the banner and the bubble of an SOS share.

// A working radio accepts an attempt well within this time after `nextAttemptAt`.
const WRITE_TIMEOUT_MS = 2 * SECOND_MS;

export const usePackNames = packIds =>
  useSelector(state => packIds.map(packId => selectPack(state, packId)?.name).join(', '));

/** Returns, for example, "Injury · 1 person · since 14:37". */
export const useSosSummary = ({cause, peopleCount, startedAt, isOpen}) => {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const now = useNow();
  const peopleKey =
    peopleCount === MAX_SOS_PEOPLE_COUNT ? 'sos.details.peopleOrMore' : 'sos.details.people';
  const parts = [
    cause && t(`sos.details.causes.${cause}`),
    peopleCount && t(peopleKey, {count: peopleCount, minimum: peopleCount}),
    isOpen && t('sos.details.since', {time: formatTimestamp(startedAt, now)}),
  ];
  return upperFirst(parts.filter(Boolean).join(' · '));
};

const selectRadioProblem = state => {
  if (selectIsRadioConnected(state)) {
    return state.outbox.radioProblem;
  }
  return selectHasPairedRadio(state) ? 'disconnected' : 'unpaired';
};

const getOwnStatus = ({state, attemptCount}, radioProblem) => {
  if (attemptCount === 0) {
    return 'unsent';
  }
  if (radioProblem) {
    return 'paused';
  }
  return state === 'confirmed' ? 'confirmed' : 'sending';
};

/**
 * Returns {status, title, detail, radioProblem} for an own open SOS. `status` is 'unsent', 'paused',
 * 'sending' or 'confirmed'. `radioProblem` is null, 'unpaired', 'disconnected', 'dutyCycle' or 'busy'.
 */
export const useOwnSosStatus = sos => {
  const {t} = useTranslation();
  const now = useNow(SECOND_MS);
  const reportedProblem = useSelector(selectRadioProblem);
  const remainingMs = sos.nextAttemptAt - now;
  const radioProblem = reportedProblem ?? (remainingMs < -WRITE_TIMEOUT_MS ? 'busy' : null);
  const status = getOwnStatus(sos, radioProblem);
  const details = {
    unsent: t('sos.own.notAlerted'),
    paused: t('sos.own.attemptsSent', {count: sos.attemptCount}),
    sending: t('sos.own.nextAttempt', {count: Math.max(0, Math.ceil(remainingMs / SECOND_MS))}),
    confirmed: t(sos.fix ? 'sos.own.updating' : 'sos.own.repeating'),
  };
  const title = t(`sos.status.${status}`, {attempt: sos.attemptCount});
  return {status, title, detail: details[status], radioProblem};
};

/** Returns {title, detail, explanation} for an SOS that is not open. */
export const useEndedSosStatus = sos => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(sos.packId, sos.endedByNodeId);
  const isCancelled = sos.isOwn && sos.confirmations.length === 0;
  return {
    title: t(isCancelled ? 'sos.status.cancelled' : 'sos.status.ended'),
    detail: t(`sos.endStatus.${sos.endStatus}.title`, {callsign}),
    explanation: t(`sos.endStatus.${sos.endStatus}.message`),
  };
};
