import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {listFlaggedNodeIds} from '../../../src/watch/concerns';
import {createTestPack} from '../../support/testWorld';

/** Each step lets two minutes pass. */
const createHelpPack = async () => {
  const simulation = await createTestPack({memberCount: 3});
  const {ana, advanceTime} = simulation;
  const sendContent = async (phone, content) => {
    await phone.sendContent(content);
    await advanceTime(2 * MINUTE_MS);
  };
  return {
    ...simulation,
    sendSticker: (phone, sticker) => sendContent(phone, {type: 'sticker', sticker}),
    sendRollCall: () => sendContent(ana, {type: 'rollCall'}),
    answerRollCall: async (phone, answer) => {
      const messages = await phone.listMessages();
      const {localId} = messages.findLast(({content}) => content.type === 'rollCall');
      await phone.messaging.answerMessage({localId, answer});
      await advanceTime(2 * MINUTE_MS);
    },
    listFlaggedIds: async (sosEvents = []) =>
      listFlaggedNodeIds(await ana.messaging.getPack(ana.packId), sosEvents),
  };
};

test('the answer "Need help" flags its member', async () => {
  const {ben, sendRollCall, answerRollCall, listFlaggedIds} = await createHelpPack();
  await sendRollCall();

  await answerRollCall(ben, 'needHelp');

  expect(await listFlaggedIds()).toEqual([ben.nodeId]);
});

test('changing that answer to OK removes the flag', async () => {
  const {ben, sendRollCall, answerRollCall, listFlaggedIds} = await createHelpPack();
  await sendRollCall();
  await answerRollCall(ben, 'needHelp');

  await answerRollCall(ben, 'ok');

  expect(await listFlaggedIds()).toEqual([]);
});

describe('the flag of a "Need help" sticker', () => {
  test('is removed by OK to a later roll call', async () => {
    const {ben, sendSticker, sendRollCall, answerRollCall, listFlaggedIds} = await createHelpPack();
    await sendSticker(ben, 'needHelp');
    await sendRollCall();

    await answerRollCall(ben, 'ok');

    expect(await listFlaggedIds()).toEqual([]);
  });

  test('outlasts OK to an earlier roll call', async () => {
    const {ben, sendSticker, sendRollCall, answerRollCall, listFlaggedIds} = await createHelpPack();
    await sendRollCall();
    await sendSticker(ben, 'needHelp');

    await answerRollCall(ben, 'ok');

    expect(await listFlaggedIds()).toEqual([ben.nodeId]);
  });

  test('outlasts an OK sticker', async () => {
    const {ben, sendSticker, listFlaggedIds} = await createHelpPack();
    await sendSticker(ben, 'needHelp');

    await sendSticker(ben, 'ok');

    expect(await listFlaggedIds()).toEqual([ben.nodeId]);
  });

  test('is raised for a snoozed member', async () => {
    const {ana, ben, clock, sendSticker, listFlaggedIds} = await createHelpPack();
    const endsAt = clock.getTime() + HOUR_MS;
    await ana.messaging.setWatchOn({packId: ana.packId, isOn: true});
    await ana.messaging.saveSnooze({packId: ana.packId, nodeId: ben.nodeId, endsAt});

    await sendSticker(ben, 'needHelp');

    expect(await listFlaggedIds()).toEqual([ben.nodeId]);
  });

  test('is raised again after it was dismissed', async () => {
    const {ana, ben, sendSticker, listFlaggedIds} = await createHelpPack();
    await sendSticker(ben, 'needHelp');
    await ana.messaging.deleteHelpRequest({packId: ana.packId, nodeId: ben.nodeId});

    await sendSticker(ben, 'needHelp');

    expect(await listFlaggedIds()).toEqual([ben.nodeId]);
  });

  test('comes after that of an SOS', async () => {
    const {ana, ben, cleo, sendSticker, listFlaggedIds} = await createHelpPack();
    await sendSticker(ben, 'needHelp');

    const nodeIds = await listFlaggedIds([{packId: ana.packId, senderNodeId: cleo.nodeId}]);

    expect(nodeIds).toEqual([cleo.nodeId, ben.nodeId]);
  });

  test('expires after 12 hours', async () => {
    const {ben, advanceTime, sendSticker, listFlaggedIds} = await createHelpPack();
    await sendSticker(ben, 'needHelp');

    await advanceTime(12 * HOUR_MS);

    expect(await listFlaggedIds()).toEqual([]);
  });
});
