import {createThunk} from './createThunk';
import {activatePack, selectMember, selectPacks, setPack} from './packs';
import {saveSetting} from './settings';

// The roster appends this to a callsign that two members have.
const DUPLICATE_SUFFIX = / \(\d+\)$/;

/** The callsign that the user last entered or else has in the newest pack, or ''. */
export const selectLatestCallsign = state => {
  const pack = selectPacks(state).at(-1);
  const ownMember = selectMember(state, pack?.id, pack?.ownNodeId);
  return state.settings.callsign ?? ownMember?.callsign.replace(DUPLICATE_SUFFIX, '') ?? '';
};

/** Returns 'keysMissing', 'refused' or 'left', or null if this phone is a working member. */
export const getMembershipProblem = ({hasKeys, ownStatus}) => {
  if (!hasKeys) {
    return 'keysMissing';
  }
  return ownStatus === 'active' ? null : ownStatus;
};

export const selectPacksWithoutKeys = state => selectPacks(state).filter(pack => !pack.hasKeys);

export const canManageMembers = pack =>
  pack.ownRole === 'commander' && getMembershipProblem(pack) === null;

const openNewPack = createThunk(async ({messaging, dispatch}, packId) => {
  dispatch(setPack(await messaging.getPack(packId)));
  await dispatch(activatePack(packId));
});

/** Takes {name, callsign}. The new pack becomes the active one. */
export const createPack = createThunk(async ({messaging, dispatch}, input) => {
  await dispatch(openNewPack(await messaging.createPack(input)));
  await dispatch(saveSetting('callsign', input.callsign));
});

/** Resolves with a valid card, {callsign, expiresAt, qrText}, or null if no callsign is known. */
export const openJoinCard = createThunk(async ({messaging, clock, getState}) => {
  const card = await messaging.getJoinCard();
  if (card && card.expiresAt > clock.getTime()) {
    return card;
  }
  const callsign = card?.callsign ?? selectLatestCallsign(getState());
  return callsign ? messaging.createJoinCard({callsign}) : null;
});

/** Takes {callsign, needsNewKey} and resolves with the card. */
export const createJoinCard = createThunk(async ({messaging, dispatch}, input) => {
  const card = await messaging.createJoinCard(input);
  await dispatch(saveSetting('callsign', card.callsign));
  return card;
});

/** Resolves with {packId, partCount, partIndices}. `packId` is null until every part is scanned. */
export const scanWelcome = createThunk(async ({messaging, dispatch}, qrTexts) => {
  const progress = await messaging.scanWelcome(qrTexts);
  if (progress.packId) {
    await dispatch(openNewPack(progress.packId));
  }
  return progress;
});

/** Takes {packId, qrText} and resolves with {nodeId, callsign, isAdmitted}. */
export const inspectJoinCard = createThunk(({messaging}, scan) => messaging.inspectJoinCard(scan));

/** Takes {packId, qrText} and resolves with the welcome's QR texts. */
export const admitMember = createThunk(({messaging}, scan) => messaging.admitMember(scan));

/** Takes {packId, nodeId}. */
export const getWelcomeQrTexts = createThunk(({messaging}, member) =>
  messaging.getWelcomeQrTexts(member),
);

/** Takes {packId, nodeId, type}, where `type` is 'promote', 'demote' or 'markLeft'. */
export const changeMember = createThunk(({messaging}, change) => messaging.changeMember(change));

/** Resolves with {hasOpenSos, needsSuccessor, undeliveredCount}. */
export const getLeaveStatus = createThunk(({messaging}, packId) =>
  messaging.getLeaveStatus(packId),
);

/** Takes {packId, successorNodeId}. */
export const leavePack = createThunk(({messaging}, request) => messaging.leavePack(request));

export const discardDeparture = createThunk(({messaging}, packId) =>
  messaging.discardDeparture(packId),
);
