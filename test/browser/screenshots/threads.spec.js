import {TRANSLATIONS} from '../../../src/locales/translations';
import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {openChat} from '../support/chatSteps';
import {pressButtons, pressTab} from '../support/commonSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {expect, test} from '../support/preview';

const {de, en} = TRANSLATIONS;
const SMALL_GERMAN_PHONE = {...SMALL_PHONE_WITH_LARGE_TEXT, locale: 'de'};
const VARIANTS = [
  {suffix: '', texts: en, menuButtons: [], options: {}},
  {suffix: '-small-de', texts: de, menuButtons: [de.chat.menu], options: SMALL_GERMAN_PHONE},
];

for (const {suffix, texts, menuButtons, options} of VARIANTS) {
  test(`urgent stickers, search, direct threads and appearance${suffix}`, async ({openPreview}) => {
    const chat = await openChat(openPreview, options);
    const capture = name => chat.capture(`threads-${name}${suffix}`);

    await chat.runAsMember('Mara', 'sendSticker', 'ok');
    await chat.runAsMember('Mara', 'sendSticker', 'stop');
    await chat.advanceTime(MINUTE_MS);
    await chat.runAsMember('Jonas', 'sendSticker', 'needHelp');
    await chat.advanceTime(MINUTE_MS);
    await capture('need-help');
    await chat.pressButton(texts.stickers.comingToYou);
    await chat.advanceTime(MINUTE_MS);
    await capture('need-help-answered');

    const content = {type: 'sticker', sticker: 'danger'};
    await chat.receiveMessage({
      senderNodeId: 7,
      msgId: 1,
      content,
      ageMs: 2 * HOUR_MS,
      isRepair: true,
    });
    const urgentChip = chat.phone.getByRole('button', {name: `${texts.stickers.danger} · `});
    await expect(urgentChip).toBeVisible();
    await capture('urgent-unseen');
    await urgentChip.click();
    await capture('urgent-late');

    await pressButtons(chat.phone, ...menuButtons, texts.search.title);
    await capture('search-start');
    await chat.phone.getByRole('searchbox').fill('the');
    await expect(chat.phone.getByText(texts.search.hint)).toBeHidden();
    await capture('search-results');
    await chat.phone.getByRole('searchbox').fill('glacier');
    await expect(chat.phone.getByText(texts.search.noneTitle)).toBeVisible();
    await capture('search-none');
    await chat.pressButton(texts.common.back);

    await pressButtons(chat.phone, ...menuButtons, new RegExp(texts.directThreads.title));
    await capture('direct-list');
    await chat.pressButton(/^Mara/);
    await capture('direct-thread');

    await chat.openThread();
    await pressTab(chat.phone, texts.tabs.settings);
    await chat.runAsMember('Mara', 'sendSticker', 'danger');
    await chat.advanceTime(MINUTE_MS);
    await capture('urgent-banner');
    await chat.pressButton(new RegExp(texts.appearance.title));
    await capture('appearance');
  });
}

test('the menu of a narrow header', async ({openPreview}) => {
  const chat = await openChat(openPreview, SMALL_GERMAN_PHONE);
  await chat.pressButton(de.chat.menu);
  await chat.capture('threads-menu-small-de');
});

test('the notifications of a locked phone', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.setControls({isLocked: true});
  await chat.runInHost(({getMember}) => getMember('Mara').radio.setInRange(false));
  await chat.runAsMember('Mara', 'sendSticker', 'stop');
  await chat.advanceTime(5 * MINUTE_MS);
  await chat.runInHost(({getMember}) => getMember('Mara').radio.setInRange(true));
  await chat.runAsMember('Mara', 'sendText', 'Storm, turn back');
  await chat.runAsMember('Jonas', 'sendSticker', 'needHelp', {to: 'Lena'});
  await chat.advanceTime(2 * MINUTE_MS);
  await expect(chat.systems[0].getByText(/^Written .*: Stop$/)).toBeVisible();
  await chat.capture('threads-notifications');
});

test("yesterday's messages and system lines in a full pack", async ({openPreview}) => {
  const chat = await openChat(openPreview, {scenario: 'full-pack'});
  await chat.scrollUpTo(chat.phone.getByText('Yesterday'));
  await chat.capture('threads-earlier-day');
  await chat.scrollUpTo(chat.getButton('62 earlier updates'));
  await chat.capture('threads-updates-collapsed');
  await chat.pressButton('62 earlier updates');
  await chat.capture('threads-updates-expanded');
});

test('the direct threads and the search of a full pack', async ({openPreview}) => {
  const chat = await openChat(openPreview, {scenario: 'full-pack'});
  await chat.pressButton(/Direct messages/);
  await chat.capture('threads-direct-list-crowded');

  await pressButtons(chat.phone, 'Back', en.search.title);
  await chat.phone.getByRole('searchbox').fill('hut');
  await expect(chat.phone.getByText(en.search.hint)).toBeHidden();
  await chat.capture('threads-search-crowded');
});

test('direct threads and search without members, and when they cannot load', async ({
  openPreview,
  pageErrors,
}) => {
  const chat = await openChat(openPreview, {scenario: 'alone'});
  await chat.pressButton(/Direct messages/);
  await chat.capture('threads-direct-list-empty');
  await chat.pressButton('Back');

  await chat.runInPhone(({runtime}) => {
    const rejectQuery = () => Promise.reject(new Error('disk I/O error'));
    Object.assign(runtime.core.messaging, {
      listDirectThreads: rejectQuery,
      searchMessages: rejectQuery,
    });
  });
  await chat.pressButton(/Direct messages/);
  await expect(chat.phone.getByText(en.chat.loadFailed)).toBeVisible();
  await chat.capture('threads-direct-list-failed');
  await chat.pressButton('Back');
  await chat.pressButton(en.search.title);
  await chat.phone.getByRole('searchbox').fill('hut');
  await expect(chat.phone.getByText(en.chat.loadFailed)).toBeVisible();
  await chat.capture('threads-search-failed');
  expect(pageErrors.splice(0).join()).toContain('disk I/O error');
});

test('a photo whose repair waits for sending time', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.queuePhoto();
  await chat.advanceTime(2 * MINUTE_MS);
  await chat.exhaustBudget(20 * MINUTE_MS);
  await expect(chat.phone.getByText(/^Resending waits/).last()).toBeVisible();
  await chat.capture('threads-repair-wait');
});
