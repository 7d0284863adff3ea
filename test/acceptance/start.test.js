import {restartApp} from '../../src/redux/app';
import {APP_PHONE} from '../support/appPhone';
import {renderPhones} from '../support/renderPhones';
import {breakMethod} from '../support/testStorage';
import {createTestPack, createTestWorld} from '../support/testWorld';
import {takeUnexpectedErrors} from '../support/unexpectedErrors';

const renderPhoneWithoutPack = async options => {
  const simulation = createTestWorld();
  await simulation.addPhone({type: APP_PHONE, ...options});
  const [view] = await renderPhones(simulation, simulation.phones);
  return view;
};

const renderPhoneWithPack = async () => {
  const simulation = await createTestPack({memberCount: 1, type: APP_PHONE, isPaired: false});
  const [view] = await renderPhones(simulation, simulation.phones);
  return {phone: simulation.phones[0], view};
};

describe('the Start screen', () => {
  test('offers pairing, joining, preparation and the demo on the first run', async () => {
    const view = await renderPhoneWithoutPack({isPaired: false});

    const labels = view.getAllByRole('button').map(button => button.props.accessibilityLabel);

    expect(labels).toEqual([
      'Settings',
      'Language',
      'Pair radio',
      'Join pack',
      'Offline maps',
      'Prepare a route',
      'Look around without a device',
    ]);
  });

  test('"Continue" opens a stored pack without a radio', async () => {
    const {view} = await renderPhoneWithPack();

    await view.pressButton('Continue');

    expect(view.getByRole('tab', {name: 'Chat'})).toBeSelected();
  });

  test('leads to Packs when a radio is paired and there is no pack', async () => {
    const view = await renderPhoneWithoutPack({isPaired: true});

    await view.pressButton('Create or join a pack');

    expect(view.getByRole('button', {name: 'Create pack'})).toBeOnTheScreen();
  });

  test('leads through Packs to Settings without tabs when there is no pack', async () => {
    const view = await renderPhoneWithoutPack({isPaired: true});

    await view.pressButton('Create or join a pack');
    await view.pressButton('Settings');

    expect(view.getByRole('button', {name: 'Delete all data'})).toBeOnTheScreen();
    expect(view.queryByRole('tab')).toBeNull();
  });

  test('is preceded by a loading indicator while the database opens', async () => {
    const {phone, view} = await renderPhoneWithPack();
    phone.services.database.open = () => new Promise(() => {});

    await view.runAction(() => {
      phone.runtime.store.dispatch(restartApp());
    });

    expect(view.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('a database that does not open', () => {
  const renderFailedStart = async () => {
    const {phone, view} = await renderPhoneWithPack();
    const restoreDatabase = breakMethod(phone.services.database, 'open');
    await view.runAction(() => phone.runtime.store.dispatch(restartApp()));
    return {view, restoreDatabase};
  };

  test('is named as the cause of the failed start', async () => {
    const {view} = await renderFailedStart();

    expect(view.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(view.getByText(/could not read or save its data/)).toBeOnTheScreen();
  });

  test('still has its pack when "Try again" succeeds', async () => {
    const {view, restoreDatabase} = await renderFailedStart();
    restoreDatabase();

    await view.pressButton('Try again');

    expect(view.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
  });

  test('can be deleted after a confirmation', async () => {
    const {view, restoreDatabase} = await renderFailedStart();
    restoreDatabase();

    await view.pressButton('Delete all data');
    await view.pressButton('Delete everything');

    expect(view.getByRole('button', {name: 'Pair radio'})).toBeOnTheScreen();
    expect(view.queryByRole('button', {name: 'Continue'})).toBeNull();
  });
});

describe('a rendering error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('offers a restart, which keeps the stored pack', async () => {
    const {phone, view} = await renderPhoneWithPack();
    const getVersion = jest.spyOn(phone.services.appInfo, 'getVersion').mockImplementation(() => {
      throw new Error('getVersion failed');
    });
    await view.pressButton('Continue');
    await view.pressTab('Settings');
    getVersion.mockRestore();
    takeUnexpectedErrors();

    await view.pressButton('Restart Ridgecall');

    expect(view.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
  });
});
