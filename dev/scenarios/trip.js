import {insertTrackPoint} from '../../src/database/trackPoints';
import {SCREE_POSITION, TRAILHEAD_POSITION} from '../../src/demo/samplePositions';
import {createSampleRoute, createSampleTrack} from '../../src/demo/sampleRoute';
import {createMaps} from '../../src/maps/maps';
import {HOUR_MS} from '../../src/timeUnits';
import {createFakeMapProvider} from '../../test/fakes/fakeMapProvider';
import {BASE_POSITION, offsetPosition} from '../simulation/positions';
import {
  advanceToTime,
  getLocalTime,
  joinPack,
  markThreadRead,
  PHONE_CALLSIGNS,
  startMembers,
} from './scenarioSteps';

const PLAN = {
  routes: [createSampleRoute('Up to the hut')],
  places: [
    {kind: 'rallyPoint', name: 'Car park', ...TRAILHEAD_POSITION},
    {kind: 'hazard', name: 'Loose scree', ...SCREE_POSITION},
  ],
};
const HUT = {kind: 'hut', name: 'Planika hut', ...offsetPosition(BASE_POSITION, 1550, 8)};
const POSITIONS = {
  Lena: BASE_POSITION,
  Mara: {...offsetPosition(BASE_POSITION, 1200, 38), accuracyM: 8},
  Jonas: offsetPosition(BASE_POSITION, 910, 322),
  Ilka: offsetPosition(BASE_POSITION, 640, 225),
  Noor: offsetPosition(BASE_POSITION, 35, 190),
  Teo: {...offsetPosition(BASE_POSITION, 1100, 115), accuracyM: 14},
};

const SHARING_CHOICES = {
  Lena: 'trips',
  Mara: 'trips',
  Jonas: 'trips',
  Ilka: 'trips',
  Teo: 'trips',
  Noor: 'onRequest',
  Piet: 'manual',
};

/** Puts the members `remainingM` south of their POSITIONS, so that the watch sees them walking. */
const moveMembers = (members, remainingM) =>
  members.forEach(({device, callsign}) =>
    device.setControls({position: offsetPosition(POSITIONS[callsign], remainingM, 180)}),
  );

const answerNewest = (members, type, answer) =>
  Promise.all(members.map(member => member.answerNewest(type, answer)));

const listEvents = ({Lena, Mara, Jonas, Ilka, Teo, Noor, Piet}) => ({
  '07:53': () => Lena.changeMember('promote', 'Mara'),
  '07:55': () => Lena.sendText('Morning, all. A quick SOS drill before we set off.'),
  '07:56': () => Lena.startSos(),
  '07:57': () => Mara.confirmSos(),
  '07:58': () => Lena.endSos(),
  '07:59': () => Piet.startSos(),
  '08:00': () => Lena.confirmSos(),
  '08:01': () => Piet.endSos(),
  '08:03': async () => Lena.messaging.sendImport({...(await Lena.getThread()), ...PLAN}),
  '08:05': () => Lena.sendMorse('GO'),
  '08:06': () => Piet.sendMorse('OK'),
  '08:14': () => Lena.sendPhoto(),
  '08:20': () => Lena.sendText('Can you lead the fast group?', {to: 'Mara'}),
  '08:21': () => Mara.sendText('Sure. We will wait at the bridge.', {to: 'Lena'}),
  '08:22': () => markThreadRead(Lena, 'Mara'),
  '08:26': () => Lena.sendVoice(),
  '08:33': () => Teo.sendText('Taking the east gully. I may lose you behind the ridge.'),
  '08:34': () => Teo.sharePosition(),
  '08:35': () => Lena.sendSticker('ok'),
  '08:38': () => Teo.radio.setInRange(false),
  '08:52': () => Noor.sendText('Is there water before the saddle?'),
  '08:54': () => Lena.sendReply('Yes, a spring just after the larches.'),
  '08:55': () => Noor.sendReply('Perfect, thanks!'),
  '09:02': () => Piet.sendContent({type: 'sticker', sticker: 'wait', argument: 10}),
  '09:05': () => Lena.sharePosition(),
  '09:08': async () => Mara.messaging.addPlace({...(await Mara.getThread()), place: HUT}),
  '09:10': () => moveMembers([Mara, Jonas], 600),
  '09:11': () => Lena.startTrip(12 * HOUR_MS),
  '09:12': () => Jonas.sendPhoto(),
  '09:20': () => Mara.sendVoice(),
  '09:21': () => moveMembers([Mara, Jonas], 300),
  '09:24': () => Lena.sendContent({type: 'rollCall'}),
  '09:25': () => answerNewest([Mara, Jonas, Noor, Piet], 'rollCall', 'ok'),
  '09:30': () => moveMembers([Mara, Jonas], 150),
  '09:31': () => Lena.sendText('Bridge is out. Take the upper path.'),
  '09:32': () => answerNewest([Mara, Jonas, Noor], 'text', 'gotIt'),
  '09:33': () => Ilka.sendText('My knee is playing up a little.', {to: 'Lena'}),
  '09:34': () => Ilka.sendText('Do you have the tape?', {to: 'Lena'}),
  '09:35': () => moveMembers([Mara, Jonas], 0),
  '09:37': () => Ilka.sendSticker('comingToYou'),
  '09:39': () => Lena.sendText('Meet at the hut at noon'),
});

const downloadMap = async ({core, services: {clock}}) => {
  const maps = createMaps({...core, clock, mapProvider: createFakeMapProvider({clock})});
  await maps.start();
  await maps.downloadCountry('SI');
};

/** The tracks are stored directly, because hours of live sharing would slow the scenario's start. */
const preparePhone = async member => {
  const {id: packId, members} = await member.getPack();
  await member.core.connection.runTransaction(transaction => {
    for (const {nodeId, fix} of members.filter(other => other.fix)) {
      createSampleTrack(fix).forEach(point =>
        insertTrackPoint(transaction, {packId, nodeId}, point),
      );
    }
  });
  await markThreadRead(member);
};

export const buildTrip = async simulation => {
  const {clock} = simulation;
  const members = await startMembers(simulation, ['Mara', 'Jonas', 'Ilka', 'Teo']);
  const {Lena, Mara, Jonas, Ilka, Teo, Noor, Piet} = members;
  for (const [callsign, position] of Object.entries(POSITIONS)) {
    members[callsign].device.setControls({position});
  }

  await Lena.messaging.createPack({name: 'Ridge', callsign: Lena.callsign});
  for (const joiner of [Mara, Jonas, Ilka, Teo, Noor, Piet]) {
    await joinPack(joiner, Lena);
  }
  for (const [callsign, sharingChoice] of Object.entries(SHARING_CHOICES)) {
    await members[callsign].setSharingChoice(sharingChoice);
  }
  Jonas.device.setControls({alertProblems: ['doNotDisturb'], batteryPct: 44});
  Jonas.radio.setBatteryPct(12);
  const phoneOwners = PHONE_CALLSIGNS.map(callsign => members[callsign]);
  await Promise.all(phoneOwners.map(downloadMap));

  for (const [timeOfDay, runEvent] of Object.entries(listEvents(members))) {
    await advanceToTime(clock, getLocalTime(timeOfDay));
    await runEvent();
  }
  await advanceToTime(clock, getLocalTime('09:41'));

  await Promise.all(phoneOwners.map(preparePhone));
};
