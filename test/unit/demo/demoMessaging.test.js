import difference from 'lodash/difference';
import partition from 'lodash/partition';

import {createDemoMessaging} from '../../../src/demo/demoMessaging';
import {createSampleRoute} from '../../../src/demo/sampleRoute';
import {SAMPLE_PACK_ID} from '../../../src/demo/sampleTrips';
import {createI18n} from '../../../src/locales/i18n';
import {PACK_THREAD_ID} from '../../../src/protocol/threads';
import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {createVirtualClock} from '../../fakes/virtualClock';
import {HUT_POSITION, PHOTO_CONTENT, VOICE_CONTENT} from '../../support/testContents';
import {injectMessage} from '../../support/testFrames';
import {setUsedBudget} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';
import {chooseSharing} from '../../support/watchSteps';

// The user of the demo is the guide.
const GUIDE_CONTENT_TYPES = ['trip', 'rollCall', 'locate'];

const createDemo = (clock = createVirtualClock()) =>
  createDemoMessaging({clock, i18n: createI18n()});

/** Returns the messages of every thread of `pack`. */
const listPackMessages = async (messaging, pack) => {
  const threadIds = [PACK_THREAD_ID, ...pack.members.map(member => member.nodeId)];
  const pages = await Promise.all(
    threadIds.map(threadId => messaging.listMessages({packId: pack.id, threadId})),
  );
  return pages.flatMap(page => page.messages);
};

/** Returns everything that the queries of `messaging` answer, as arrays by kind of object. */
const collectObjects = async messaging => {
  const packs = await messaging.listPacks();
  const members = packs.flatMap(pack => pack.members);
  const messages = (await Promise.all(packs.map(pack => listPackMessages(messaging, pack)))).flat();
  const contents = messages.map(message => message.content);
  const sosEvents = contents.flatMap(content => content.sos ?? []);
  const outbox = await messaging.getOutbox();
  return {
    pack: packs,
    member: members,
    mapItem: packs.flatMap(pack => [...pack.places, ...pack.routes]),
    message: messages,
    content: contents,
    quote: messages.flatMap(message => message.quote ?? []),
    meter: messages.flatMap(message => message.meter ?? []),
    delivery: await messaging.listDeliveries(messages.findLast(({meter}) => meter).localId),
    sos: sosEvents,
    fix: [...members, ...contents, ...sosEvents].flatMap(owner => owner.fix ?? []),
    outbox: [outbox],
    outboxEntry: outbox.entries,
    budget: [outbox.budget],
    leaveStatus: [await messaging.getLeaveStatus(packs[0].id)],
    joinCard: [await messaging.getJoinCard()],
  };
};

/** Returns a real phone that has sent every type of content, and has one message queued. */
const createBusyPhone = async () => {
  const simulation = await createTestPack({memberCount: 2});
  const [ana, ben] = simulation.phones;
  const fix = {...HUT_POSITION, accuracyM: 5, fixedAt: simulation.clock.getTime()};
  const replyToLocalId = await ana.sendContent({type: 'sticker', sticker: 'ok'});
  const steps = [
    () => ana.sendText('Hello', {replyToLocalId}),
    () => ana.sendContent(PHOTO_CONTENT),
    () => ana.sendContent(VOICE_CONTENT),
    () => ana.sendContent({type: 'morse', code: '.-'}),
    () => ben.sendContent({type: 'place', itemId: 1, kind: 'hut', name: 'Hut', ...HUT_POSITION}),
    () => ben.sendContent({type: 'route', itemId: 2, ...createSampleRoute('Day 1')}),
    () => ben.sendContent({type: 'position', fix}),
    () => ana.messaging.startTrip({packId: ana.packId, durationMs: HOUR_MS}),
    () => ana.sendContent({type: 'rollCall'}),
    () => ben.setFix(HUT_POSITION).then(() => chooseSharing(ben, 'onRequest')),
    () => ana.sendContent({type: 'locate'}, {to: ben}),
    () => ben.startSos(),
    () => ana.confirmSos(),
    () => ben.endSos(),
    // The skipped msgIds leave a gap.
    () =>
      injectMessage(ana, {
        senderNodeId: ben.nodeId,
        msgId: 20,
        content: {type: 'text', text: 'Hi'},
      }),
    () => ana.radio.setPower(false),
    () => ana.sendText('Queued'),
    () => ana.messaging.createJoinCard({callsign: 'Ana'}),
  ];
  for (const runStep of steps) {
    await simulation.advanceTime(MINUTE_MS);
    await runStep();
  }
  return ana;
};

const listDefinedKeys = object => Object.keys(object).filter(key => object[key] !== undefined);

/** The distinct key lists of `objects`, each after the object's `type` if it has one. */
const getShapes = objects =>
  new Set(objects.map(object => [object.type, ...listDefinedKeys(object).sort()].join(' ')));

describe('compared with real messaging', () => {
  let realPhone;
  let realObjects;
  beforeAll(async () => {
    realPhone = await createBusyPhone();
    realObjects = await collectObjects(realPhone.messaging);
  });

  test.each([
    'pack',
    'member',
    'mapItem',
    'message',
    'content',
    'quote',
    'meter',
    'delivery',
    'sos',
    'fix',
    'outbox',
    'outboxEntry',
    'budget',
    'leaveStatus',
    'joinCard',
  ])('every %s has the same keys', async kind => {
    const demoObjects = await collectObjects(createDemo());

    expect(demoObjects[kind]).not.toHaveLength(0);
    expect(getShapes(demoObjects[kind])).toEqual(getShapes(realObjects[kind]));
  });

  test('only what no screen calls is missing', () => {
    const missingNames = difference(Object.keys(realPhone.messaging), Object.keys(createDemo()));

    expect(missingNames).toEqual([
      'start',
      'stop',
      'listBuzzerKeys',
      'findTrigger',
      'hasTriggeredSos',
    ]);
  });

  test('a real commander refuses the sample card', async () => {
    const {qrText} = await createDemo().getJoinCard();

    const inspection = realPhone.messaging.inspectJoinCard({packId: realPhone.packId, qrText});

    await expect(inspection).rejects.toMatchObject({code: 'CODE_FOREIGN'});
  });

  test('a real joiner refuses the sample welcome', async () => {
    const qrTexts = await createDemo().getWelcomeQrTexts();

    const scan = realPhone.messaging.scanWelcome(qrTexts);

    await expect(scan).rejects.toMatchObject({code: 'CODE_FOREIGN'});
  });
});

test('the sample budget promises what a real one of that size allows', async () => {
  const {totalMs, remainingMs, textCount, photoCount} = (await createDemo().getOutbox()).budget;
  const [ana] = (await createTestPack({memberCount: 1})).phones;

  await setUsedBudget(ana, {usedMs: totalMs - remainingMs, releaseInMs: HOUR_MS});

  expect((await ana.messaging.getOutbox()).budget).toMatchObject({textCount, photoCount});
});

test('the sample pack has each type of content but the guide’s in both directions', async () => {
  const demo = createDemo();

  const messages = await listPackMessages(demo, await demo.getPack(SAMPLE_PACK_ID));

  const [ownTypes, incomingTypes] = partition(messages, 'isOwn').map(
    group =>
      new Set(
        difference(
          group.map(message => message.content.type),
          GUIDE_CONTENT_TYPES,
        ),
      ),
  );
  expect(ownTypes).toEqual(incomingTypes);
});

test('the sample chat ends minutes before the demo is opened', async () => {
  const clock = createVirtualClock();
  await clock.advanceTime(1000 * HOUR_MS);
  const thread = {packId: SAMPLE_PACK_ID, threadId: PACK_THREAD_ID};

  const {messages} = await createDemo(clock).listMessages(thread);

  expect(clock.getTime() - messages.at(-1).sentAt).toBeLessThan(15 * MINUTE_MS);
});
