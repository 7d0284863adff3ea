import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openChat} from '../support/chatSteps';
import {expect, test} from '../support/preview';

const openOutbox = async (chat, messageText) => {
  await chat.longPressText(messageText);
  await chat.pressButton('Show in outbox');
};

test('the outbox', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.setRadioPower(false);
  await chat.openThread('Ilka');
  await chat.sendText('The tape is in my top pocket.');
  await chat.openThread();
  await chat.queuePhoto();
  await chat.queuePhoto();
  await chat.sendText('Waiting at the fork');
  await openOutbox(chat, 'Waiting at the fork');
  await chat.capture('outbox/radio-not-connected');

  await chat.pressButton('Cancel sending');
  await chat.capture('outbox/cancel');
  await chat.pressButton('Keep waiting');

  await chat.pauseTime();
  await chat.exhaustBudget(5 * MINUTE_MS);
  await chat.setRadioPower(true);
  await chat.advanceTime(MINUTE_MS);
  await openOutbox(chat, 'Waiting at the fork');
  await chat.capture('outbox/budget-countdown');

  await chat.advanceTime(4 * MINUTE_MS + 6 * SECOND_MS);
  await chat.capture('outbox/sending');

  await chat.advanceTime(60 * MINUTE_MS);
  await expect(chat.phone.getByText('Nothing is waiting')).toBeVisible();
  await chat.capture('outbox/empty');
});

test('ten photos in the outbox', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  for (let photoNumber = 1; photoNumber <= 10; photoNumber++) {
    await chat.queuePhoto();
  }
  await chat.advanceTime(2 * MINUTE_MS);
  await chat.pressButton(/^Sending time is short/);
  await chat.capture('outbox/ten-photos');
});

test('the outbox on a small phone with large text', async ({openPreview}) => {
  const chat = await openChat(openPreview, {width: 320, height: 640, fontScale: 2});
  await chat.setRadioPower(false);
  await chat.sendText('Waiting at the fork');
  await openOutbox(chat, 'Waiting at the fork');
  await expect(chat.getButton('Check radio')).toBeInViewport();
  await chat.capture('outbox/small');
});
