import {saveSetting} from '../../src/redux/settings';
import {SECOND_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {openTab} from '../support/openScreens';
import {renderPhones} from '../support/renderPhones';
import {createTestPack, createTestWorld} from '../support/testWorld';

const DELIVERY_MS = 10 * SECOND_MS;

describe('the screens', () => {
  const openStart = async locale => {
    const simulation = createTestWorld();
    const phone = await simulation.addPhone({type: APP_PHONE, isPaired: false, locale});
    const [view] = await renderPhones(simulation, [phone]);
    return view;
  };

  test.each([
    ['de-AT', 'Funkgerät koppeln'],
    ['fr-CH', 'Associer une radio'],
    ['es-419', 'Vincular radio'],
    ['it', 'Associa radio'],
    ['pl-PL', 'Sparuj radio'],
    ['uk-Cyrl-UA', 'Прив’язати рацію'],
  ])('start in the language of a phone set to %s', async (locale, expectedLabel) => {
    const view = await openStart(locale);

    expect(view.getByRole('button', {name: expectedLabel})).toBeOnTheScreen();
  });

  test("start in English when the phone's language has no translation", async () => {
    const view = await openStart('sl-SI');

    expect(view.getByRole('button', {name: 'Pair radio'})).toBeOnTheScreen();
  });

  test('change as soon as a language is selected', async () => {
    const {view} = await openTab('Settings');
    await view.pressButton(/Language/);

    await view.pressElement(view.getByRole('radio', {name: 'Polski'}));

    expect(view.getByRole('heading', {name: 'Język'})).toBeOnTheScreen();
  });
});

describe('on a locked German phone', () => {
  const createLockedPack = async () => {
    const simulation = await createTestPack({memberCount: 2, type: APP_PHONE, locale: 'de-DE'});
    const [ana, ben] = simulation.phones;
    ben.services.appState.setForeground(false);
    return {simulation, ana, ben};
  };

  const selectLanguage = (phone, language) =>
    phone.runtime.store.dispatch(saveSetting('language', language));

  test("a message notification is in the phone's language", async () => {
    const {simulation, ana, ben} = await createLockedPack();

    await ana.sendContent({type: 'sticker', sticker: 'needHelp', argument: 0});
    await simulation.advanceTime(DELIVERY_MS);

    expect(ben.services.notifications.listShown()).toMatchObject([
      {title: 'Ana in „Ridge“', body: 'Brauche Hilfe'},
    ]);
  });

  test('an SOS notification follows the selected language', async () => {
    const {simulation, ana, ben} = await createLockedPack();
    await selectLanguage(ben, 'it');

    await ana.startSos();
    await simulation.advanceTime(DELIVERY_MS);

    expect(ben.services.notifications.listShown()).toMatchObject([{title: 'SOS da Ana'}]);
  });

  test('the notification channels follow the selected language', async () => {
    const {ben} = await createLockedPack();
    const nameChannels = jest.spyOn(ben.services.notifications, 'nameChannels');

    await selectLanguage(ben, 'uk');

    expect(nameChannels).toHaveBeenCalledWith(expect.objectContaining({message: 'Повідомлення'}));
  });

  test("the radio service's notification follows the selected language", async () => {
    const {ben} = await createLockedPack();

    await selectLanguage(ben, 'fr');

    expect(ben.services.backgroundService.getState().service.texts.title).toBe('Radio connectée');
  });
});
