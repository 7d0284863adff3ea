import {decode as decodePng} from 'fast-png';
import range from 'lodash/range';
import decodeQR from 'qr/decode.js';

import {decodeJoinCard, encodeJoinCard} from '../../src/protocol/joinCard';
import {generateIdentity} from '../../src/protocol/keys';
import {decodeWelcomePart, openWelcome} from '../../src/protocol/welcome';
import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {openTab, pressButtons, pressElement, readWarnings} from './support/commonSteps';
import {
  openMember,
  admitMembers,
  openJoinCard,
  scanCard,
  WIDEST_CALLSIGN,
} from './support/membershipSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from './support/phoneSizes';
import {expect, test} from './support/preview';
import {waitUntilSettled} from './support/settling';

// The pixel density of the smallest iPhone, which is 320 dp wide.
test.use({deviceScaleFactor: 2});

/** Decodes a picture of the whole screen, so the code needs its own margin on the dark page. */
const decodeScreen = async preview => {
  await preview.runInPhone(waitUntilSettled);
  return decodeQR(decodePng(await preview.page.screenshot()), {timeLimit: Infinity});
};

/** Returns the texts of `row` that leave it or intersect another text. It runs in the browser. */
const listOverlappingTexts = row => {
  const TOLERANCE_PX = 1;
  const rowBox = row.getBoundingClientRect();
  const texts = [...row.querySelectorAll('[dir=auto]')].map(element => {
    const textRange = document.createRange();
    textRange.selectNodeContents(element);
    return {content: element.textContent, box: textRange.getBoundingClientRect()};
  });
  const hasIntersection = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;
  const isOverlapping = ({box}) =>
    box.right > rowBox.right ||
    texts.some(other => other.box !== box && hasIntersection(box, other.box));
  return texts.filter(isOverlapping).map(text => text.content);
};

/** The commander has the widest callsign, and the member a distance and an unread message. */
const openLargeTextPackTab = async openPreview => {
  const preview = await openPreview({scenario: 'paired', ...SMALL_PHONE_WITH_LARGE_TEXT});
  const [phone] = preview.phones;
  await preview.runInPhone(
    ({runtime}, callsign) => runtime.core.messaging.createPack({name: 'Ridge', callsign}),
    WIDEST_CALLSIGN,
  );
  await openTab(phone, 'Pack');
  await preview.runInHost(async ({addMember}, commanderCallsign) => {
    const member = await addMember();
    await member.sharePosition();
    await member.sendText('Hello', {to: commanderCallsign});
  }, WIDEST_CALLSIGN);
  await preview.advanceTime(MINUTE_MS);
  return {preview, phone};
};

test('the join card decodes from a screenshot at 320 dp with large text', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'paired', ...SMALL_PHONE_WITH_LARGE_TEXT});

  await openJoinCard(preview.phones[0], WIDEST_CALLSIGN);

  await expect(preview.phones[0].getByTestId('qr-code')).toBeVisible();
  expect(decodeJoinCard(await decodeScreen(preview)).callsign).toBe(WIDEST_CALLSIGN);
});

test("the 64th member's welcome decodes from screenshots at 320 dp with large text", async ({
  openPreview,
}) => {
  const preview = await openPreview({scenario: 'alone', ...SMALL_PHONE_WITH_LARGE_TEXT});
  const [phone] = preview.phones;
  await preview.pauseTime();
  await admitMembers(
    preview,
    range(62).map(index => `Hiker no. ${index}`),
  );
  const identity = generateIdentity();
  const expiresAt = (await preview.runInHost(({clock}) => clock.getTime())) + MINUTE_MS;
  await openTab(phone, 'Pack');
  await pressButtons(phone, 'Add member');
  await preview.scanText(encodeJoinCard({...identity, callsign: 'Noor', expiresAt}));
  await readWarnings(phone, 'Accept');
  await pressButtons(phone, 'Accept');

  const parts = [];
  do {
    await expect(phone.getByText(`Part ${parts.length + 1} of`)).toBeAttached();
    parts.push(decodeWelcomePart(await decodeScreen(preview)));
    await preview.advanceTime(SECOND_MS);
  } while (parts.length < parts[0].partCount);

  expect(openWelcome(parts, identity).operations).toHaveLength(64);
});

test.describe(`at 320 dp and font scale 2, for a commander named ${WIDEST_CALLSIGN}`, () => {
  test('no text of a member row overlaps', async ({openPreview}) => {
    const {phone} = await openLargeTextPackTab(openPreview);

    const rows = phone.getByTestId('member-row');

    await expect(rows).toHaveText([/Commander/, /\d k?m/]);
    for (const row of await rows.all()) {
      expect(await row.evaluate(listOverlappingTexts)).toEqual([]);
    }
  });

  test('every action is reachable', async ({openPreview}) => {
    const {preview, phone} = await openLargeTextPackTab(openPreview);

    await pressButtons(phone, 'Add member');
    await scanCard(preview, 'Zoe');
    await readWarnings(phone, 'Accept');
    await pressButtons(phone, 'Accept', 'Done');
    await openMember(phone, 'Zoe', 'Show welcome', 'Add another member', 'Back');
    await openMember(phone, 'Mara', 'Role and removal', 'Promote to commander', 'Promote');
    await openMember(phone, WIDEST_CALLSIGN, 'Role and removal', 'Demote yourself', 'Cancel');
    await openMember(phone, 'Mara', 'Role and removal', 'Demote to member', 'Demote');
    await openMember(phone, 'Zoe', 'Role and removal', 'Remove from pack');
    await readWarnings(phone, 'Remove');
    await pressButtons(phone, 'Remove', 'Leave pack');
    await pressElement(phone.getByRole('radio'));
    await readWarnings(phone, 'Leave pack');
    await pressButtons(phone, 'Leave pack');

    await expect(phone.getByText('No packs yet')).toBeVisible();
  });
});
