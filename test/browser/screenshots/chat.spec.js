import {MessageKind} from '../../../src/protocol/messageKinds';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openChat} from '../support/chatSteps';
import {pressTab} from '../support/commonSteps';
import {expect, test} from '../support/preview';

const LONG_TEXT =
  'The bridge below the larches is out, so take the upper path past the spring and keep left at the fork. We will wait for you at the saddle.';
const TOO_LONG_TEXT = `${LONG_TEXT} Bring the rope and the spare gas.`;
const HISTORY_SCREEN_COUNT = 5;

test('the timeline of a trip', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await expect(chat.phone.getByText('Meet at the hut at noon')).toBeInViewport();
  await chat.capture('chat/trip');

  await chat.timeline.getByText('Bridge is out.').click();
  await expect(chat.phone.getByText('Not confirmed yet')).toBeVisible();
  await chat.capture('chat/delivery-details');
  await chat.closeSheet();

  await chat.longPressText('Bridge is out.');
  await chat.capture('chat/message-actions');
  await chat.pressButton('Reply');
  await chat.input.fill('It starts behind the chapel.');
  await chat.capture('chat/reply');
  await chat.pressButton('Send');
  await chat.capture('chat/reply-sent');

  for (let screenNumber = 1; screenNumber <= HISTORY_SCREEN_COUNT; screenNumber++) {
    await chat.scrollBy(-500);
    await chat.capture(`chat/history-${screenNumber}`);
  }
  await chat.runAsMember('Mara', 'sendText', 'We are at the hut.');
  await expect(chat.phone.getByLabel('1 unread message').first()).toBeVisible();
  await chat.capture('chat/jump-to-newest');
});

test('the composer', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.pressButton('Attach');
  await chat.capture('chat/attachment-menu');
  await chat.closeSheet();

  await chat.input.fill(LONG_TEXT);
  await chat.capture('chat/near-byte-limit');
  await chat.input.fill(TOO_LONG_TEXT);
  await expect(chat.getButton('Send')).toBeDisabled();
  await chat.capture('chat/over-byte-limit');

  await chat.setRadioPower(false);
  await chat.sendText('Waiting at the fork');
  await chat.capture('chat/radio-banner');
  await chat.pressButton('Stickers');
  await chat.capture('chat/sticker-sheet');
  await chat.pressButton('Wait');
  await chat.capture('chat/wait-minutes');
  await chat.pressButton('10 min');

  await chat.exhaustBudget(5 * MINUTE_MS);
  await chat.setRadioPower(true);
  await chat.advanceTime(MINUTE_MS);
  await chat.capture('chat/budget-countdown');

  await chat.restartAfterSql("UPDATE members SET status = 'refused' WHERE callsign = 'Lena'");
  await chat.capture('chat/pack-was-full');
  await chat.restartAfterSql('UPDATE packs SET ownNodeId = 1');
  await chat.capture('chat/keys-missing');
  await chat.openThread('Teo');
  await expect(chat.phone.getByText('No messages here')).toBeVisible();
  await chat.capture('chat/read-only-empty');
});

test('unusual messages', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await pressTab(chat.phone, 'Settings');
  await chat.runAsMember('Jonas', 'sendText', 'Heading down. Have a good tour!');
  await chat.advanceTime(10 * SECOND_MS);
  await chat.runAsMember('Jonas', 'leavePack');
  await chat.advanceTime(10 * MINUTE_MS);

  const senderNodeId = 7;
  const messages = [
    {content: {type: 'text', text: 'On my way'}, replyNodeId: 8, replyMsgId: 1},
    {kind: MessageKind.STICKER, body: Uint8Array.of(200, 0, 0, 0)},
    {kind: MessageKind.TEXT, body: Uint8Array.of(0xff)},
    {kind: 99, body: Uint8Array.of(1), ageMs: 3 * MINUTE_MS},
  ];
  for (const [index, fields] of messages.entries()) {
    await chat.receiveMessage({senderNodeId, msgId: index + 1, ...fields});
  }
  await pressTab(chat.phone, 'Chat');
  await expect(chat.phone.getByText('Update Ridgecall')).toBeInViewport();
  await chat.capture('chat/unusual-messages');

  const content = {type: 'text', text: 'Rockfall in the east gully'};
  const ageMs = 70 * MINUTE_MS;
  await chat.receiveMessage({senderNodeId: 9, msgId: 1, content, ageMs, isRepair: true});
  await expect(chat.getButton('1 new message above')).toBeVisible();
  await chat.capture('chat/late-message-above');
  await chat.pressButton('1 new message above');
  await expect(chat.phone.getByText(content.text)).toBeInViewport();
  await chat.capture('chat/late-message');
});

test('direct threads', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.openThread('Teo');
  await chat.capture('chat/direct-empty');

  await chat.openThread('Ilka');
  await chat.sendText('Yes, in my top pocket.');
  await chat.advanceTime(3 * MINUTE_MS);
  await chat.capture('chat/direct');

  await chat.exhaustBudget(10 * MINUTE_MS);
  await chat.openThread('Ilka');
  await chat.sendText('Is the knee any better?');
  await chat.runAsMember('Ilka', 'leavePack');
  await chat.advanceTime(11 * MINUTE_MS);
  await expect(chat.phone.getByText('Not sent: this member has left')).toBeInViewport();
  await chat.capture('chat/member-has-left');
});

test('a new pack', async ({openPreview}) => {
  const chat = await openChat(openPreview, {scenario: 'alone'});
  await expect(chat.getButton('Add member')).toBeVisible();
  await chat.capture('chat/alone');

  await chat.runInHost(({addMember}) => addMember().then(() => null));
  await chat.advanceTime(MINUTE_MS);
  await chat.capture('chat/empty');

  await chat.sendText('Radio check');
  await chat.runInHost(({members}) => members[0].leavePack());
  await chat.advanceTime(MINUTE_MS);
  await chat.capture('chat/no-recipients');
});

test('a full pack', async ({openPreview}) => {
  const chat = await openChat(openPreview, {scenario: 'full-pack'});
  await chat.scrollBy(-700);
  const meter = chat.timeline.getByText('Next stop: the hut.');
  await meter.scrollIntoViewIfNeeded();
  await chat.capture('chat/full-pack');

  await meter.click();
  await expect(chat.phone.getByText('Not confirmed yet')).toBeVisible();
  await chat.capture('chat/full-pack-delivery-details');
});

test('a small phone with large text', async ({openPreview}) => {
  const chat = await openChat(openPreview, {width: 320, height: 640, fontScale: 2});
  await expect(chat.phone.getByText('Meet at the hut at noon')).toBeInViewport();
  await chat.capture('chat/small');

  await chat.longPressText('Meet at the hut at noon');
  await chat.pressButton('Delivery details');
  await chat.capture('chat/small-delivery-details');
  await chat.closeSheet();

  await chat.pressButton('Stickers');
  await chat.capture('chat/small-sticker-sheet');
  await chat.closeSheet();

  await chat.longPressText('Meet at the hut at noon');
  await chat.pressButton('Reply');
  await chat.input.fill(TOO_LONG_TEXT);
  await chat.capture('chat/small-over-byte-limit');

  await chat.openThread('Teo');
  await chat.capture('chat/small-direct-empty');
});
