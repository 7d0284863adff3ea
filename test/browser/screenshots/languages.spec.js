import {createI18n, LANGUAGE_NAMES} from '../../../src/locales/i18n';
import {SECOND_MS} from '../../../src/timeUnits';
import {
  getButton,
  pressButtons,
  pressElement,
  pressTab,
  readWarnings,
} from '../support/commonSteps';
import {startHold} from '../support/holdSteps';
import {scanCard} from '../support/membershipSteps';
import {SMALL_PHONE} from '../support/phoneSizes';
import {test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

const SOS_DELIVERY_MS = 20 * SECOND_MS;
const SETUP_MS = 45 * SECOND_MS;
const TRANSLATED_LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(language => language !== 'en');
const VARIANTS = [
  ...TRANSLATED_LANGUAGES.map(locale => ({variantName: locale, locale, fontScale: 1})),
  {variantName: 'de-large-text', locale: 'de', fontScale: 2},
];

/** Opens `scenario` on a small phone, with steps that take translation keys in place of texts. */
const openVariant = async (openPreview, scenario, {variantName, locale, fontScale}) => {
  const app = await openStart(openPreview, {scenario, locale, fontScale, ...SMALL_PHONE});
  const t = createI18n().getFixedT(locale);
  return {
    ...app,
    t,
    pressTranslatedButton: key => pressButtons(app.phone, t(key)),
    pressTab: key => pressTab(app.phone, t(key)),
    closeSheet: () => app.page.mouse.click(10, 50),
    captureScreen: (screenName, expectedKey) =>
      app.captureState(`languages/${variantName}/${screenName}`, t(expectedKey)),
  };
};

const captureChat = async app => {
  await app.openThread();
  await app.captureScreen('chat', 'tabs.chat');

  await app.phone.getByText('Bridge is out.').click();
  await app.captureScreen('delivery-details', 'chat.delivery.awaited');
  await app.closeSheet();

  await app.pressTranslatedButton('chat.composer.stickers');
  await app.captureScreen('sticker-sheet', 'chat.composer.stickersTitle');
  await app.closeSheet();
};

const captureOtherTabs = async app => {
  await app.pressTab('tabs.map');
  await app.captureScreen('map', 'map.sharePositionShort');

  await app.pressTab('tabs.pack');
  await app.captureScreen('pack', 'members.add');

  await app.pressTab('tabs.settings');
  await app.captureScreen('settings', 'radio.budget.title');
};

const captureSos = async app => {
  await startHold(app.page, getButton(app.phone, 'SOS'));
  await getButton(app.phone, app.t('sos.ending.cancelLabel')).waitFor();
  await app.page.mouse.up();
  await app.captureScreen('own-sos', 'sos.confirmers.noneTitle');
  await app.pressTranslatedButton('common.back');

  await app.runInHost(({getMember}) => getMember('Mara').startSos());
  await app.advanceTime(SOS_DELIVERY_MS);
  await app.captureScreen('incoming-sos', 'sos.incoming.silence');
};

const capturePairing = async app => {
  await app.captureScreen('start', 'start.openDemo');

  await app.pressTranslatedButton('start.pairRadio');
  await app.captureScreen('pairing-results', 'pairing.scan.nearby');

  await app.pressButton('Meshtastic_4f2a');
  await app.captureScreen('pairing-consent', 'pairing.consent.titles.member');

  await readWarnings(app.phone, app.t('pairing.consent.accept.member'));
  await app.pressTranslatedButton('pairing.consent.accept.member');
  await app.advanceTime(SETUP_MS);
  await app.captureScreen('pairing-ready', 'pairing.ready.titles.member');
  await app.pressTranslatedButton('common.done');
};

const captureJoining = async app => {
  await app.pressTranslatedButton('packs.join');
  await app.phone.getByLabel(app.t('packs.callsign')).fill('Lena');
  await app.pressTranslatedButton('joining.showCard');
  await app.captureScreen('join-card', 'joining.scanWelcome');
  await app.pressTranslatedButton('common.back');

  await app.pressTranslatedButton('packs.create');
  await app.phone.getByLabel(app.t('packs.name')).fill('Ridge');
  await app.phone.getByLabel(app.t('packs.callsign')).fill('Lena');
  await app.pressTranslatedButton('packs.create');
  await pressElement(app.phone.getByRole('radio').first());
  await app.pressTranslatedButton('members.add');
  await scanCard(app, 'Noor');
  await app.captureScreen('card-review', 'admission.accept');
};

for (const variant of VARIANTS) {
  test(`set-up in ${variant.variantName}`, async ({openPreview}) => {
    const app = await openVariant(openPreview, 'fresh', variant);
    await capturePairing(app);
    await captureJoining(app);
  });

  test(`a trip in ${variant.variantName}`, async ({openPreview}) => {
    const app = await openVariant(openPreview, 'trip', variant);
    await captureChat(app);
    await captureOtherTabs(app);
    await captureSos(app);
  });
}
