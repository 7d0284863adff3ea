import {createI18n} from '../../src/locales/i18n';
import {
  getButton,
  getScrollHint,
  pressButtons,
  pressTab,
  readWarnings,
} from './support/commonSteps';
import {scanCard} from './support/membershipSteps';
import {SMALL_PHONE, SMALL_PHONE_WITH_LARGE_TEXT} from './support/phoneSizes';
import {expect, test} from './support/preview';
import {openStart} from './support/settingsSteps';

const t = createI18n().getFixedT('de');

const openGermanPhone = (openPreview, scenario, size = SMALL_PHONE) =>
  openStart(openPreview, {scenario, locale: 'de', ...size});

const openHomeTab = async (phone, tabKey) => {
  await pressButtons(phone, t('common.continue'));
  await pressTab(phone, t(tabKey));
};

const expectInView = locator => expect(locator).toBeInViewport({ratio: 0.95});

const openConsent = async openPreview => {
  const app = await openGermanPhone(openPreview, 'fresh');
  await pressButtons(app.phone, t('start.pairRadio'));
  await app.pressButton('Meshtastic_4f2a');
  await app.phone.getByText(t('pairing.consent.titles.member')).waitFor();
  return app.phone;
};

test('the pairing consent shows its button and its first warning', async ({openPreview}) => {
  const phone = await openConsent(openPreview);

  await expectInView(getButton(phone, t('pairing.consent.accept.member')));
  await expectInView(phone.getByText(t('pairing.consent.channel')));
});

test('the pairing consent cannot be given before its last warning was in view', async ({
  openPreview,
}) => {
  const phone = await openConsent(openPreview);

  await expect(getButton(phone, t('pairing.consent.accept.member'))).toBeDisabled();
  await expectInView(getButton(phone, t('common.readOn')));
});

test('the pairing consent is enabled when its last warning comes into view', async ({
  openPreview,
}) => {
  const phone = await openConsent(openPreview);

  await readWarnings(phone, t('pairing.consent.accept.member'));

  await expectInView(phone.getByText(t('settings.disclaimer.summary')));
});

test('the pairing consent stays enabled after scrolling back', async ({openPreview}) => {
  const phone = await openConsent(openPreview);
  await readWarnings(phone, t('pairing.consent.accept.member'));

  await phone.getByText(t('pairing.consent.titles.member')).click();

  await expect(getButton(phone, t('pairing.consent.accept.member'))).toBeEnabled();
});

const openJoinCard = async (openPreview, size) => {
  const {phone} = await openGermanPhone(openPreview, 'paired', size);
  await pressButtons(phone, t('start.openPacks'), t('packs.join'));
  await phone.getByRole('textbox').fill('Noor');
  await pressButtons(phone, t('joining.showCard'));
  await phone.getByTestId('qr-code').waitFor();
  return phone;
};

for (const [sizeName, size] of [
  ['on a small phone', SMALL_PHONE],
  ['with large text', SMALL_PHONE_WITH_LARGE_TEXT],
  ['in the lowest tall layout', {width: 360, height: 660}],
]) {
  test(`the join card and its title are in view ${sizeName}`, async ({openPreview}) => {
    const phone = await openJoinCard(openPreview, size);

    await expect(phone.getByTestId('qr-code')).toBeInViewport({ratio: 1});
    await expectInView(phone.getByText(t('joining.cardTitle')));
  });
}

test('the scroll hint leads to the end of the join card, and disappears', async ({openPreview}) => {
  const phone = await openJoinCard(openPreview, SMALL_PHONE);

  await getScrollHint(phone).click();

  await expectInView(getButton(phone, t('joining.makeNewCard')));
  await expect(getScrollHint(phone)).toHaveCount(0);
});

test('a form brings its invalid field into view', async ({openPreview}) => {
  const {phone} = await openGermanPhone(openPreview, 'paired', SMALL_PHONE_WITH_LARGE_TEXT);
  await pressButtons(phone, t('start.openPacks'), t('packs.create'));
  await phone.getByLabel(t('packs.name')).fill('Ridge');

  await pressButtons(phone, t('packs.create'));

  await expectInView(phone.getByLabel(t('packs.callsign')));
});

test('a new pack has Add member in view', async ({openPreview}) => {
  const {phone} = await openGermanPhone(openPreview, 'alone');

  await openHomeTab(phone, 'tabs.pack');

  await expectInView(getButton(phone, t('members.add')));
});

test('the scroll hint of the Pack tab leads to the members', async ({openPreview}) => {
  const {phone} = await openGermanPhone(openPreview, 'trip');
  await openHomeTab(phone, 'tabs.pack');

  await getScrollHint(phone).click();

  await expectInView(phone.getByTestId('member-row').getByText('Ilka', {exact: true}));
});

const openCardReview = async (openPreview, size) => {
  const app = await openGermanPhone(openPreview, 'alone', size);
  await openHomeTab(app.phone, 'tabs.pack');
  await pressButtons(app.phone, t('members.add'));
  await scanCard(app, 'Zoe');
  return app.phone;
};

test('Accept is in view together with its warning', async ({openPreview}) => {
  const phone = await openCardReview(openPreview, SMALL_PHONE);

  await expectInView(getButton(phone, t('admission.accept')));
  await expectInView(phone.getByText(t('admission.reviewMessage')));
  await expect(getButton(phone, t('admission.accept'))).toBeEnabled();
});

test('Accept is disabled while large text keeps its warning out of view', async ({openPreview}) => {
  const phone = await openCardReview(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);

  await expect(getButton(phone, t('admission.accept'))).toBeDisabled();
});

const openDeletionDialog = async openPreview => {
  const app = await openGermanPhone(openPreview, 'alone', SMALL_PHONE_WITH_LARGE_TEXT);
  await openHomeTab(app.phone, 'tabs.settings');
  await app.pressButton(t('settings.deleteAll.action'));
  return app.phone.getByRole('dialog');
};

test('a dialog that scrolls keeps its buttons in view', async ({openPreview}) => {
  const dialog = await openDeletionDialog(openPreview);

  await expectInView(getButton(dialog, t('common.cancel')));
  await expectInView(getScrollHint(dialog));
});

test('a deletion cannot be confirmed before its whole dialog was in view', async ({
  openPreview,
}) => {
  const dialog = await openDeletionDialog(openPreview);

  await expect(getButton(dialog, t('settings.deleteAll.confirm'))).toBeDisabled();
});

test('a sheet that scrolls keeps its button in view', async ({openPreview}) => {
  const app = await openGermanPhone(openPreview, 'alone', SMALL_PHONE_WITH_LARGE_TEXT);
  await openHomeTab(app.phone, 'tabs.map');

  await app.pressButton(t('map.liveSharing.title'));

  const sheet = app.phone.getByRole('dialog');
  await expectInView(getButton(sheet, t('map.liveSharing.start')));
  await expectInView(getScrollHint(sheet));
});

for (const [title, size, expectedCount] of [
  ['a drawing fills the free space of a tall phone', {}, 1],
  ['a drawing gives way to large text on a small phone', SMALL_PHONE_WITH_LARGE_TEXT, 0],
]) {
  test(title, async ({openPreview}) => {
    const {phone} = await openGermanPhone(openPreview, 'paired', size);

    await pressButtons(phone, t('start.openPacks'));

    await expectInView(phone.getByText(t('packs.emptyTitle')));
    await expect(phone.getByTestId('illustration-camp')).toHaveCount(expectedCount);
  });
}
