import {TRANSLATIONS} from '../../src/locales/translations';
import {MINUTE_MS} from '../../src/timeUnits';
import {openChat} from './support/chatSteps';
import {SMALL_PHONE} from './support/phoneSizes';
import {expect, test} from './support/preview';

const {de} = TRANSLATIONS;
const URGENT_TITLE = `${de.stickers.needHelp} · Jonas`;

/** Live sharing, an unread direct "Need help" and a lost radio, on a small phone in German. */
const openMergedBanners = async openPreview => {
  const chat = await openChat(openPreview, {...SMALL_PHONE, locale: 'de'});
  await chat.runAsMember('Jonas', 'sendSticker', 'needHelp', {to: 'Lena'});
  await chat.advanceTime(MINUTE_MS);
  await chat.setRadioPower(false);
  return chat;
};

test('merged banners show the whole title of the most urgent', async ({openPreview}) => {
  const chat = await openMergedBanners(openPreview);

  const overflow = await chat.phone
    .getByText(URGENT_TITLE)
    .evaluate(text => [text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight]);

  expect(overflow).toEqual([0, 0]);
});

test('one tap on merged banners leads to the urgent message', async ({openPreview}) => {
  const chat = await openMergedBanners(openPreview);

  await chat.pressButton(URGENT_TITLE);

  await expect(chat.getButton(de.stickers.comingToYou)).toBeInViewport();
});

test('merged banners expand to show the others', async ({openPreview}) => {
  const chat = await openMergedBanners(openPreview);

  await chat.pressButton(de.chat.showAllBanners);

  await expect(chat.phone.getByText(de.common.radioNotConnected)).toBeInViewport({ratio: 1});
});
