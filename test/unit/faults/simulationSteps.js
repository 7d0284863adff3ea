import {getLog} from '../../../src/database/logs';
import {ANSWERS} from '../../../src/protocol/answers';
import {MAX_SEQUENCE, Stream} from '../../../src/protocol/messageId';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {HUT_POSITION, PHOTO_CONTENT, VOICE_CONTENT} from '../../support/testContents';
import {injectMessage, injectStatus} from '../../support/testFrames';
import {replaceDatabase} from '../../support/testStorage';
import {TOPOLOGIES} from './simulationTopologies';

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

const changeTopology = step => step.pickItem(TOPOLOGIES)(step);

const answerMessage = async ({phone, pickItem}) => {
  const message = pickItem(
    (await phone.listMessages()).filter(
      ({status, isSystemLine}) => status === 'received' && !isSystemLine,
    ),
  );
  return (
    message &&
    phone.messaging.answerMessage({localId: message.localId, answer: pickItem([null, ...ANSWERS])})
  );
};

const dropBluetooth = ({phone, pickItem}) => {
  phone.services.radioLink.setConnectDelay(pickItem([0, 2 * SECOND_MS, MINUTE_MS]));
  phone.services.radioLink.dropConnection();
};

/** `peer` receives a text that claims the next id of `phone`. */
const forgeNextId = ({phone, peer}) => {
  const {packId, nodeId, services} = phone;
  const msgId =
    getLog(services.database, {packId, nodeId, stream: Stream.MESSAGE}).highestKnown + 1;
  return injectMessage(peer, {
    senderNodeId: nodeId,
    msgId,
    content: {type: 'text', text: 'Forged'},
  });
};

const forgeStatusNumber = ({phone, peer, pickItem}) =>
  injectStatus(peer, {senderNodeId: phone.nodeId, sequence: pickItem([5000, MAX_SEQUENCE])});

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

/** `phone` sends two texts, returns to the database from before them, and sends a third. */
export const restoreBackup = async ({phone, advanceTime}) => {
  phone.runtime.killAfterSteps(Infinity);
  const backupBytes = phone.services.database.exportFile();
  await phone.sendText('First lost text');
  await phone.sendText('Second lost text');
  await advanceTime(10 * SECOND_MS);
  phone.lostDatabase = phone.services.database;
  await replaceDatabase(phone, backupBytes);
  phone.acceptedLocalIds.push(await phone.sendText('After the restore'));
};

/** Each takes the simulation with {phone, peer, stepIndex, pickItem}. Repetition sets the weights. */
export const STEPS = [
  sendPackMessage,
  sendPackMessage,
  sendDirectMessage,
  changeRole,
  changeRole,
  advanceSos,
  startSos,
  closeSos,
  answerMessage,
  moveRadio,
  changeTopology,
  dropBluetooth,
  forgeNextId,
  forgeStatusNumber,
  togglePower,
  refuseWrites,
  jumpClock,
  replayFrames,
  crashWhileSending,
  crashWhileSending,
];
