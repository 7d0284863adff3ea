import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {openChat} from './support/chatSteps';
import {expect, test} from './support/preview';

test('a voice note, a photo, a sticker and Morse reach a second phone', async ({openPreview}) => {
  const chat = await openChat(openPreview, {phoneCount: 2});
  // Unlike the pack chat, this direct thread has none of the four kinds yet.
  await chat.openThread('Noor');
  await chat.openThread('Lena', {phoneIndex: 1});
  const receivedTimeline = chat.phones[1].getByTestId('timeline').last();

  await chat.getButton('Hold to talk').click({delay: 2 * SECOND_MS});
  for (const label of ['Attach', 'Camera', 'Take photo', 'Send', 'Stickers', 'Arrived']) {
    await chat.pressButton(label);
  }
  for (const label of ['Attach', 'Morse', 'Type instead']) {
    await chat.pressButton(label);
  }
  await chat.phone.getByLabel('Text to send as Morse').fill('hut');
  await chat.pressButton('Send Morse');
  await chat.advanceTime(10 * MINUTE_MS);

  await expect(receivedTimeline.getByLabel('Play voice note')).toBeVisible();
  await expect(receivedTimeline.getByLabel('Open photo')).toBeVisible();
  await expect(receivedTimeline.getByText('Arrived', {exact: true})).toBeVisible();
  await expect(receivedTimeline.getByText('HUT', {exact: true})).toBeVisible();
});
