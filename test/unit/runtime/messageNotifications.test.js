import map from 'lodash/map';

import {HOUR_MS, SECOND_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {injectMessage} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

const createLockedPhone = async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2, type: APP_PHONE});
  ana.services.appState.setForeground(false);

  const receiveMessage = async ({msgId, content, ageMs = 0}) => {
    const sentAt = ana.services.clock.getTime() - ageMs;
    await injectMessage(ana, {senderNodeId: ben.nodeId, msgId, content, sentAt, ageMs});
    await advanceTime(SECOND_MS);
  };
  const listBodies = () => map(ana.services.notifications.listShown(), 'body');
  return {ana, advanceTime, receiveMessage, listBodies};
};

const createText = text => ({type: 'text', text});
const createSticker = sticker => ({type: 'sticker', sticker});

test('a repaired older text does not replace the notification of a newer one', async () => {
  const {receiveMessage, listBodies} = await createLockedPhone();
  await receiveMessage({msgId: 2, content: createText('Storm, turn back')});

  await receiveMessage({msgId: 1, content: createText('Go to the summit'), ageMs: HOUR_MS});

  expect(listBodies()).toEqual(['Storm, turn back']);
});

test('the notification of a late sticker begins with its age', async () => {
  const {receiveMessage, listBodies} = await createLockedPhone();

  await receiveMessage({msgId: 1, content: createSticker('stop'), ageMs: 2.1 * HOUR_MS});

  expect(listBodies()).toEqual([expect.stringMatching(/^Written 2 hours ago \(.+\): Stop$/)]);
});

test('each urgent sticker keeps its own notification', async () => {
  const {receiveMessage, listBodies} = await createLockedPhone();

  await receiveMessage({msgId: 1, content: createSticker('needHelp')});
  await receiveMessage({msgId: 2, content: createSticker('stop')});

  expect(listBodies()).toEqual(['Need help', 'Stop']);
});

test('reading an urgent sticker ends a notification from before a restart', async () => {
  const {ana, advanceTime, receiveMessage, listBodies} = await createLockedPhone();
  await receiveMessage({msgId: 1, content: createSticker('danger')});
  await ana.core.stop();
  await ana.start();

  await ana.messaging.markThreadRead(ana.getThread());
  await advanceTime(0);

  expect(listBodies()).toEqual([]);
});
