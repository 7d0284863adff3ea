import {findUnreportedConflict, recordConflictReport} from '../../database/idConflicts';
import {encodeIdConflict} from '../../protocol/idConflict';
import {getHeadSequence} from '../../protocol/logState';
import {createMsgId} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {SECOND_MS} from '../../timeUnits';
import {getMessageLog, sealTransientFrame} from '../log/messageLog';
import {TrafficClass} from '../transmission/trafficClasses';

// All holders notice a conflict at once. The first report cancels the others.
const MIN_DELAY_MS = 2 * SECOND_MS;
const DELAY_SPREAD_MS = 6 * SECOND_MS;
// Bounds the airtime that a replay of the conflicting frame can cost.
const MAX_REPORT_COUNT = 12;

/** The FrameSource that tells an author that this phone holds another message under one of its ids. */
export const createConflictSource = ({keyring, random, getMonotonicTime}) => {
  let dueAt = null;

  const prepareReport = (transaction, membership, message) => {
    const log = getMessageLog(transaction, message);
    const headMsgId = createMsgId(log.stream, getHeadSequence(log));
    const payload = encodeIdConflict({...message, headMsgId});
    const recordSent = sentTransaction => {
      dueAt = null;
      recordConflictReport(sentTransaction, message);
    };
    return {
      frame: sealTransientFrame(transaction, membership, {kind: MessageKind.ID_CONFLICT, payload}),
      recordSent,
    };
  };

  const listCandidates = transaction => {
    const message = findUnreportedConflict(transaction, MAX_REPORT_COUNT);
    const membership = message && keyring.findMembership(message.packId);
    if (!membership) {
      dueAt = null;
      return [];
    }
    dueAt ??= getMonotonicTime() + MIN_DELAY_MS + random.getFloat() * DELAY_SPREAD_MS;
    return [
      {
        trafficClass: TrafficClass.TEXT,
        delayMs: dueAt - getMonotonicTime(),
        prepareFrame: () => prepareReport(transaction, membership, message),
      },
    ];
  };

  return {listCandidates};
};
