import clamp from 'lodash/clamp';

import {countActiveMembers} from '../../database/members';
import {packTable} from '../../database/packs';
import {encodeEnvelope} from '../../protocol/envelope';
import {encodeContent} from '../../protocol/messageContent';
import {createPosition} from '../../protocol/positionBody';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {getRemainingMs} from '../elapsedTime';
import {sealTransientFrame} from '../messageLog';
import {TrafficClass} from './trafficClasses';

/** At the shortest interval, live sharing uses about a quarter of the budget. */
export const getLiveSharingIntervalMs = memberCount =>
  clamp(15 * SECOND_MS * memberCount, 2 * MINUTE_MS, 15 * MINUTE_MS);

/** The frame source for live sharing. It sends only a fix that it has not sent before. */
export const createLivePositionSource = ({keyring, getLatestFix}) => {
  const lastSentByPackId = new Map();

  const preparePosition = (transaction, packId, fix) => {
    const {now} = transaction;
    const {kind, body} = encodeContent({type: 'position', position: createPosition(fix, now)});
    const payload = encodeEnvelope({sentAt: now, body});
    return {
      frame: sealTransientFrame(transaction, keyring.getMembership(packId), {kind, payload}),
      recordSent: () => lastSentByPackId.set(packId, {sentAt: now, fixedAt: fix.fixedAt}),
    };
  };

  const listCandidates = transaction => {
    const {now} = transaction;
    const fix = getLatestFix();
    if (!fix) {
      return [];
    }
    return packTable
      .listRows(transaction)
      .filter(pack => pack.liveSharingUntil > now && keyring.findMembership(pack.id))
      .filter(pack => lastSentByPackId.get(pack.id)?.fixedAt !== fix.fixedAt)
      .map(pack => ({
        trafficClass: TrafficClass.LIVE_POSITION,
        delayMs: getRemainingMs({
          startedAt: lastSentByPackId.get(pack.id)?.sentAt ?? null,
          intervalMs: getLiveSharingIntervalMs(countActiveMembers(transaction, pack.id)),
          now,
        }),
        prepareFrame: () => preparePosition(transaction, pack.id, fix),
      }));
  };

  return {listCandidates};
};
