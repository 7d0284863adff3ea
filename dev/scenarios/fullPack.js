import {encodeJoinCard} from '../../src/protocol/joinCard';
import {generateIdentity} from '../../src/protocol/keys';
import {JOIN_CARD_LIFETIME_MS} from '../../src/protocol/limits';
import {decodeWelcomePart, openWelcome} from '../../src/protocol/welcome';
import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {CALLSIGNS} from '../simulation/callsigns';
import {getInitialPosition} from '../simulation/positions';
import {advanceToTime, getLocalTime, joinPack, markThreadRead, startMembers} from './scenarioSteps';
import {createScriptedMember} from './scriptedMember';

const WAYPOINTS = ['the bridge', 'the spring', 'the fork', 'the saddle', 'the lake', 'the hut'];
const REPORTS = [
  'Just reached {waypoint}.',
  'About ten minutes below {waypoint}.',
  'Anyone else at {waypoint}?',
  'Loose rock on the path to {waypoint}. Keep your distance and put your helmets on.',
  'Short break at {waypoint}.',
  'Found a blue glove near {waypoint}.',
  'Four of us are leaving {waypoint} now.',
  'Windy at {waypoint}, but the view is worth it.',
  'Who has the spare water? We are waiting at {waypoint}.',
  'Chamois above {waypoint}!',
  'I can see you from {waypoint}.',
  'The last group has passed {waypoint}.',
];
const MESSAGE_INTERVAL_MS = 30 * SECOND_MS;
const SILENT_MEMBER_COUNT = 5;
const POSITION_COUNT = 24;

/** Admits `callsigns` from their cards. Their frames go straight to each of `receivers`. */
const admitScriptedMembers = async ({commander, callsigns, receivers, clock}) => {
  const {packId} = await commander.getThread();
  const expiresAt = clock.getTime() + JOIN_CARD_LIFETIME_MS;
  const deliverFrame = frame =>
    receivers.forEach(({services}) => services.radioLink.injectFrame(frame));

  const members = [];
  let packKey = null;
  for (const callsign of callsigns) {
    const identity = generateIdentity();
    const qrText = encodeJoinCard({...identity, callsign, expiresAt});
    const qrTexts = await commander.messaging.admitMember({packId, qrText});
    packKey ??= openWelcome(qrTexts.map(decodeWelcomePart), identity).packKey;
    members.push(createScriptedMember({...identity, packId, packKey, clock, deliverFrame}));
  }
  return members;
};

/** Four members run the real core. Starting all 64 would take far too long. */
export const buildFullPack = async simulation => {
  const {clock, mesh} = simulation;
  const members = await startMembers(simulation, ['Mara']);
  const {Lena, Mara, Noor, Piet} = members;
  const receivers = Object.values(members);

  await Lena.messaging.createPack({name: 'Alpine club', callsign: Lena.callsign});
  const {ownNodeId} = await Lena.getPack();
  const callsigns = CALLSIGNS.filter(callsign => !members[callsign]);
  const scriptedMembers = await admitScriptedMembers({
    commander: Lena,
    callsigns,
    receivers,
    clock,
  });
  const speakers = scriptedMembers.slice(0, -SILENT_MEMBER_COUNT);
  for (const joiner of [Mara, Noor, Piet]) {
    await joinPack(joiner, Lena);
  }

  let ownMessageCount = 0;
  let reportCount = 0;
  const playDay = async () => {
    for (const waypoint of WAYPOINTS) {
      await Lena.sendText(`Next stop: ${waypoint}.`);
      ownMessageCount += 1;
      for (const report of REPORTS) {
        await clock.advanceTime(MESSAGE_INTERVAL_MS);
        speakers[reportCount % speakers.length].sendText(report.replace('{waypoint}', waypoint));
        reportCount += 1;
      }
    }
    speakers.forEach(speaker => speaker.sendAck(ownNodeId, ownMessageCount));
    await clock.advanceTime(MINUTE_MS);
  };
  const setRadioPower = isPowered => mesh.getRadios().forEach(radio => radio.setPower(isPowered));

  // The 63 admissions use most of an hour's budget.
  await advanceToTime(clock, getLocalTime('09:05', {daysAgo: 1}));
  await playDay();
  setRadioPower(false);
  await advanceToTime(clock, getLocalTime('09:02'));
  setRadioPower(true);
  await playDay();
  speakers
    .slice(0, POSITION_COUNT)
    .forEach((speaker, index) =>
      speaker.sendLivePosition(getInitialPosition(receivers.length + index)),
    );
  await advanceToTime(clock, getLocalTime('09:41'));

  for (const member of receivers) {
    await markThreadRead(member);
  }
};
