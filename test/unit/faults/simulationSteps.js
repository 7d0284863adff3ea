import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {HUT_POSITION, PHOTO_CONTENT, VOICE_CONTENT} from '../../support/testContents';

const CLOCK_JUMPS_MS = [MINUTE_MS, HOUR_MS, DAY_MS].flatMap(jumpMs => [jumpMs, -jumpMs]);
const REFUSAL_CODES = [null, null, 'RADIO_WRITE_FAILED', 'RADIO_QUEUE_FULL', 'RADIO_DUTY_CYCLE'];

const listContents = ({phone, stepIndex}) => [
  {type: 'text', text: `Step ${stepIndex}`},
  {type: 'text', text: `Step ${stepIndex}`.padEnd(160, '!')},
  {type: 'sticker', sticker: 'wait', argument: stepIndex},
  {type: 'morse', code: '--- -.-'},
  {type: 'position', fix: {...HUT_POSITION, accuracyM: 5, fixedAt: phone.services.clock.getTime()}},
  {type: 'rallyPoint', name: `Point ${stepIndex}`, ...HUT_POSITION},
  VOICE_CONTENT,
  PHOTO_CONTENT,
];

const sendContent = async (step, options) => {
  const localId = await step.phone.sendContent(step.pickItem(listContents(step)), options);
  step.phone.acceptedLocalIds.push(localId);
};

const sendPackMessage = step => sendContent(step);

const sendDirectMessage = step => sendContent(step, {to: step.peer});

const changeRole = ({phones, phone, peer, pickItem}) =>
  pickItem([phones[0], phone]).changeMember(
    pickItem(['promote', 'promote', 'demote', 'markLeft']),
    peer,
  );

/** Starts an SOS, or confirms or ends the one that this phone knows. */
const advanceSos = async ({phone}) => {
  const sos = await phone.getSos();
  if (!sos) {
    return phone.startSos();
  }
  return sos.isOwn ? phone.endSos() : phone.confirmSos();
};

const startSos = ({phone}) => phone.startSos();

/** The first commander closes an SOS, whose sender then has to reopen it. */
const closeSos = async ({phones: [commander]}) => {
  const sos = await commander.getSos();
  return sos && commander.messaging.closeSos(sos.localId);
};

const moveRadio = ({phone, pickItem}) => phone.radio.setCluster(pickItem([0, 1, 2, 10, 20]));

const togglePower = ({phone}) => phone.radio.setPower(!phone.radio.getState().isPowered);

const refuseWrites = ({phone, pickItem}) =>
  phone.services.radioLink.refuseWrites(pickItem(REFUSAL_CODES));

const jumpClock = ({phone, pickItem}) => phone.services.clock.shiftTime(pickItem(CLOCK_JUMPS_MS));

/** Delivers old frames again and out of order. */
const replayFrames = ({phone, peer, pickItem}) => {
  const frames = peer.services.radioLink.getWrittenFrames();
  frames.slice(-5).forEach(() => phone.services.radioLink.injectFrame(pickItem(frames)));
};

const crashWhileSending = step => {
  step.phone.runtime.killAfterSteps(Math.floor(step.random.getFloat() * 60));
  return sendPackMessage(step);
};

/** Each takes {phones, phone, peer, stepIndex, random, pickItem}. Repetition sets the weights. */
export const STEPS = [
  sendPackMessage,
  sendPackMessage,
  sendDirectMessage,
  changeRole,
  changeRole,
  advanceSos,
  startSos,
  closeSos,
  moveRadio,
  togglePower,
  refuseWrites,
  jumpClock,
  replayFrames,
  crashWhileSending,
  crashWhileSending,
];
