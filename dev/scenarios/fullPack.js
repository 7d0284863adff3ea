import chunk from 'lodash/chunk';
import range from 'lodash/range';

import {findMessageByMsgId} from '../../src/database/messages';
import {encodeJoinCard} from '../../src/protocol/joinCard';
import {generateIdentity} from '../../src/protocol/keys';
import {JOIN_CARD_LIFETIME_MS} from '../../src/protocol/limits';
import {createRanking} from '../../src/protocol/ranks';
import {decodeWelcomePart, openWelcome} from '../../src/protocol/welcome';
import {SECOND_MS} from '../../src/timeUnits';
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
const RECEIPTS_PER_STATUS = 6;

const deliverFrame = (receivers, frame) =>
  receivers.forEach(({services}) => services.radioLink.injectFrame(frame));

const admitScriptedMembers = async ({clock, commander, callsigns}) => {
  const {packId} = await commander.getThread();
  const expiresAt = clock.getTime() + JOIN_CARD_LIFETIME_MS;
  const members = [];
  let packKey = null;
  for (const callsign of callsigns) {
    const identity = generateIdentity();
    const qrText = encodeJoinCard({...identity, callsign, expiresAt});
    const qrTexts = await commander.messaging.admitMember({packId, qrText});
    packKey ??= openWelcome(qrTexts.map(decodeWelcomePart), identity).packKey;
    members.push(createScriptedMember({packId, packKey, nodeId: identity.nodeId, clock}));
  }
  return members;
};

const playConversation = async ({clock, commander, speakers, receivers}) => {
  let reportCount = 0;
  for (const waypoint of WAYPOINTS) {
    await commander.sendText(`Next stop: ${waypoint}.`);
    for (const report of REPORTS) {
      await clock.advanceTime(MESSAGE_INTERVAL_MS);
      const speaker = speakers[reportCount % speakers.length];
      deliverFrame(receivers, speaker.sealText(report.replace('{waypoint}', waypoint)));
      reportCount += 1;
    }
  }
};

/** Each speaker confirms the commander's texts, and the first POSITION_COUNT share a position. */
const sendStatuses = async ({commander, speakers, receivers}) => {
  const {id: packId, ownNodeId: senderNodeId, members} = await commander.getPack();
  const ranking = createRanking(members.map(member => member.nodeId));
  const texts = range(1, 2 * WAYPOINTS.length + 1).map(msgId =>
    findMessageByMsgId(commander.services.database, {packId, senderNodeId, msgId}),
  );
  speakers.forEach((speaker, index) => {
    for (const messages of chunk(texts, RECEIPTS_PER_STATUS)) {
      deliverFrame([commander], speaker.sealStatus({ranking, messages, position: null}));
    }
    if (index < POSITION_COUNT) {
      const position = getInitialPosition(receivers.length + index);
      deliverFrame(receivers, speaker.sealStatus({ranking, messages: [], position}));
    }
  });
};

/** With the radios off, no timer has to be simulated on the way to `time`. */
const skipToTime = async ({clock, mesh}, time) => {
  mesh.getRadios().forEach(radio => radio.setPower(false));
  await advanceToTime(clock, time);
  mesh.getRadios().forEach(radio => radio.setPower(true));
};

/** Four members run the real core. The other 60 are scripted, which keeps the start quick. */
export const buildFullPack = async simulation => {
  const {clock} = simulation;
  const members = await startMembers(simulation, ['Mara']);
  const receivers = Object.values(members);
  const [commander, ...joiners] = receivers;

  await commander.messaging.createPack({name: 'Alpine club', callsign: commander.callsign});
  const callsigns = CALLSIGNS.filter(callsign => !members[callsign]);
  const scriptedMembers = await admitScriptedMembers({clock, commander, callsigns});
  const speakers = scriptedMembers.slice(0, -SILENT_MEMBER_COUNT);
  // The admissions use most of an hour's budget. Later joiners get them with their welcome.
  await advanceToTime(clock, getLocalTime('09:05', {daysAgo: 1}));
  for (const joiner of joiners) {
    await joinPack(joiner, commander);
  }

  await playConversation({clock, commander, speakers, receivers});
  await skipToTime(simulation, getLocalTime('09:02'));
  await playConversation({clock, commander, speakers, receivers});

  await sendStatuses({commander, speakers, receivers});
  await advanceToTime(clock, getLocalTime('09:41'));
  await Promise.all(receivers.map(member => markThreadRead(member)));
};
