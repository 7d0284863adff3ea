import {HOUR_MS, MINUTE_MS} from '../../src/timeUnits';
import {openChat} from './support/chatSteps';
import {expect, test} from './support/preview';

// Jest has no layout, so the scroll positions of the timeline are tested here.

const openScrolledChat = async openPreview => {
  const chat = await openChat(openPreview);
  await expect(async () => {
    await chat.scrollBy(-1000);
    await expect(chat.getButton('Jump to the newest message')).toBeVisible({timeout: 1000});
  }).toPass();
  return chat;
};

test('the timeline follows a burst of messages', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await expect(chat.phone.getByText('Meet at the hut at noon')).toBeInViewport();

  await chat.runAsMember('Jonas', 'sendPhoto');
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    await chat.runAsMember('Mara', 'sendText', text);
  }
  await chat.advanceTime(MINUTE_MS);

  await expect(chat.phone.getByText('Four')).toBeInViewport({ratio: 1});
});

test('the newest message stays in view while the composer grows', async ({openPreview}) => {
  const chat = await openChat(openPreview);

  await chat.input.fill('One\nTwo\nThree\nFour\nFive\nSix');

  await expect(chat.phone.getByText('Meet at the hut at noon')).toBeInViewport({ratio: 1});
});

test('a new message is counted, and shown only after a jump', async ({openPreview}) => {
  const chat = await openScrolledChat(openPreview);
  await chat.runAsMember('Mara', 'sendText', 'We are at the hut.');
  await expect(chat.phone.getByLabel('1 unread message')).toBeVisible();
  await expect(chat.phone.getByText('We are at the hut.')).not.toBeInViewport();

  await chat.pressButton('Jump to the newest message');

  await expect(chat.phone.getByText('We are at the hut.')).toBeInViewport();
  await expect(chat.phone.getByLabel('1 unread message')).toBeHidden();
});

test('sending scrolls to the end', async ({openPreview}) => {
  const chat = await openScrolledChat(openPreview);

  await chat.sendText('On my way');

  await expect(chat.timeline.getByText('On my way')).toBeInViewport({ratio: 1});
});

test('a late message can be reached several pages back', async ({openPreview}) => {
  const chat = await openChat(openPreview, {scenario: 'full-pack'});
  const content = {type: 'text', text: 'Rockfall in the east gully'};
  const ageMs = 24.2 * HOUR_MS;
  await chat.receiveMessage({senderNodeId: 7, msgId: 1, content, ageMs, isRepair: true});

  await chat.pressButton('1 new message above');

  await expect(chat.getButton('1 new message above')).toBeHidden();
  await expect(chat.phone.getByText(content.text)).toBeInViewport();
});

test('scrolling up loads every page of the history', async ({openPreview}) => {
  const chat = await openChat(openPreview, {scenario: 'full-pack'});

  await expect(async () => {
    await chat.scrollBy(-3000);
    await expect(chat.phone.getByText('Yesterday')).toBeInViewport({timeout: 500});
  }).toPass({intervals: [0]});
});
