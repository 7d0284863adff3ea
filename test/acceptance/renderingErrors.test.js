import {updateMessages} from '../../src/redux/messages';
import {SECOND_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {renderPhones} from '../support/renderPhones';
import {breakMethod} from '../support/testStorage';
import {createTestWorld} from '../support/testWorld';
import {takeUnexpectedErrors} from '../support/unexpectedErrors';
import {holdSosButton, renderSosPack, runAndDeliver} from './sos/sosSteps';

// React reports each error that a boundary catches on the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

const renderFailedTab = async () => {
  const pack = await renderSosPack();
  const getVersion = jest.spyOn(pack.ana.services.appInfo, 'getVersion').mockImplementation(() => {
    throw new TypeError('the version is missing');
  });
  await pack.view.pressTab(/Settings/);
  getVersion.mockRestore();
  takeUnexpectedErrors();
  return pack;
};

test('a bubble that throws shows a placeholder between the other messages', async () => {
  const {view, ana} = await renderSosPack();
  await view.runAction(() => ana.sendText('At the hut'));
  const localId = await view.runAction(() => ana.sendText('At the saddle'));
  await view.advanceTime(20 * SECOND_MS);
  const message = {...(await ana.getMessage(localId)), content: {type: 'text', text: {}}};

  await view.runAction(() =>
    ana.runtime.store.dispatch(updateMessages({localIds: [localId], messages: [message]})),
  );

  expect(takeUnexpectedErrors()).not.toEqual([]);
  expect(view.getByText('This message cannot be shown')).toBeOnTheScreen();
  expect(view.getByText('At the hut')).toBeOnTheScreen();
});

describe('a tab that throws', () => {
  test('keeps the SOS button', async () => {
    const {view} = await renderFailedTab();

    await holdSosButton(view);

    expect(view.getByRole('heading', {name: 'Sending, attempt 1'})).toBeOnTheScreen();
  });

  test('keeps the alarm', async () => {
    const {view, ben} = await renderFailedTab();

    await runAndDeliver(view, ben.startSos);

    expect(view.getByRole('heading', {name: 'Ben needs help'})).toBeOnTheScreen();
  });

  test('shares diagnostics that name the component', async () => {
    const {view, ana} = await renderFailedTab();

    await view.pressButton('Share diagnostics');

    expect(ana.services.sharing.getSharedItem().text).toMatch(/TypeError.*SettingsScreen/s);
  });

  test('renders again with "Try again"', async () => {
    const {view} = await renderFailedTab();

    await view.pressButton('Try again');

    expect(view.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });
});

test('Settings shares the diagnostics', async () => {
  const {view, ana} = await renderSosPack();
  await view.pressTab(/Settings/);

  await view.pressButton(/Share diagnostics/);

  expect(ana.services.sharing.getSharedItem().name).toBe('ridgecall-diagnostics.txt');
});

test('a failed start shares diagnostics with its cause', async () => {
  const simulation = createTestWorld();
  const prepareServices = ({database}) => breakMethod(database, 'open');
  const phone = await simulation.addPhone({type: APP_PHONE, isPaired: false, prepareServices});
  const [view] = await renderPhones(simulation, [phone]);

  await view.pressButton('Share diagnostics');

  expect(phone.services.sharing.getSharedItem().text).toContain('AppError STORAGE_FAILED');
});
