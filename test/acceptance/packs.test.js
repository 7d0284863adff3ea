import {MINUTE_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {
  deletePackKeys,
  chooseTripSharing,
  getMemberRow,
  openPacks,
  openPackTab,
  renderPackTab,
} from '../support/membershipScreens';
import {renderPhones} from '../support/renderPhones';
import {createLegacyTestPack, createTestWorld} from '../support/testWorld';
import {createAppPack} from './commonSteps';

const renderEmptyPacks = async () => {
  const simulation = createTestWorld();
  const phone = await simulation.addPhone({type: APP_PHONE});
  const [view] = await renderPhones(simulation, [phone]);
  await openPacks(view);
  return {phone, view};
};

const submitPack = async (view, {name, callsign}) => {
  await view.pressButton('Create pack');
  await view.typeText('Pack name', name);
  await view.typeText('Your callsign', callsign);
  await view.pressButton('Create pack');
};

/** Ana's open pack is Valley, and Ben has written one message in Ridge. */
const renderTwoPacks = async () => {
  const simulation = await createAppPack(2);
  const [ana, ben] = simulation.phones;
  await ana.messaging.createPack({name: 'Valley', callsign: 'Annie'});
  await ben.sendText('At the hut');
  await simulation.advanceTime(MINUTE_MS);
  return renderPackTab(simulation);
};

describe('creating', () => {
  test('explains packs to a phone that has none', async () => {
    const {view} = await renderEmptyPacks();

    expect(view.getByText('No packs yet')).toBeOnTheScreen();
  });

  test('check 2: the creator of a pack is its commander and only member', async () => {
    const {view} = await renderEmptyPacks();

    await submitPack(view, {name: 'Ridge', callsign: 'Ana'});
    await chooseTripSharing(view);

    expect(view.getByRole('tab', {name: 'Chat'})).toBeSelected();
    await view.pressTab('Pack');
    expect(view.getByText('Ridge')).toBeOnTheScreen();
    expect(view.getByText('Members · 1 of 64')).toBeOnTheScreen();
    expect(getMemberRow(view, 'Ana').getByText('Commander')).toBeOnTheScreen();
  });

  test('refuses a blank name and a callsign over the limit', async () => {
    const {phone, view} = await renderEmptyPacks();

    await submitPack(view, {name: '   ', callsign: 'Thirteen char'});

    expect(view.getByText('Enter a name.')).toBeOnTheScreen();
    expect(view.getByText('Too long. The limit is 12.')).toBeOnTheScreen();
    expect(await phone.messaging.listPacks()).toEqual([]);
  });

  test('prefills the callsign of the newest pack', async () => {
    const view = await renderTwoPacks();

    await view.pressButton(/^Valley/);
    await view.pressButton('Create pack');

    expect(view.getByLabelText('Your callsign')).toHaveDisplayValue('Annie');
  });
});

describe('switching', () => {
  test('lists another pack with the role, member count and unread count', async () => {
    const view = await renderTwoPacks();

    await view.pressButton(/^Valley/);

    const row = view.getByRole('button', {name: /^Ridge/});
    expect(row).toHaveTextContent(/Ridge.*Commander2 members1/);
  });

  test('opens the chosen pack', async () => {
    const view = await renderTwoPacks();

    await view.pressButton(/^Valley/);
    await view.pressButton(/^Ridge/);

    expect(view.getByText('Members · 2 of 64')).toBeOnTheScreen();
    expect(view.queryByText('Valley')).toBeNull();
  });

  test('marks a legacy pack in the list of packs', async () => {
    const view = await renderPackTab(await createLegacyTestPack({memberCount: 2, type: APP_PHONE}));

    await view.pressButton(/^Ridge/);
    await view.pressButton('All packs');

    expect(view.getByRole('button', {name: /^Ridge/})).toHaveTextContent(/legacy2 members/);
  });
});

describe('leaving', () => {
  test('returns to the empty list, with no way back, after the only pack is left', async () => {
    const view = await renderPackTab(await createAppPack(1));

    await view.pressButton('Leave pack');
    await view.pressButton('Leave pack');

    expect(view.getByText('No packs yet')).toBeOnTheScreen();
    expect(view.queryByRole('button', {name: 'Back'})).toBeNull();
    expect(view.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  });

  test('warns about the deleted history and undelivered messages', async () => {
    const simulation = await createAppPack(2);
    const [ana, ben] = simulation.phones;
    ana.radio.setInRange(false);
    await ben.sendText('Anyone there?');
    const view = await renderPackTab(simulation, ben);

    await view.pressButton('Leave pack');

    expect(view.getByText(/all its messages are deleted/)).toBeOnTheScreen();
    expect(view.getByText(/^1 of your messages has not reached everyone/)).toBeOnTheScreen();
  });

  test('requires ending the own SOS first', async () => {
    const simulation = await createAppPack(1);
    const view = await renderPackTab(simulation);
    await view.runAction(simulation.phones[0].startSos);

    await view.pressButton('Leave pack');

    expect(view.getByText('End your SOS before you leave the pack.')).toBeOnTheScreen();
    expect(view.queryByText('Leave Ridge?')).toBeNull();
  });

  test('keeps the last commander from leaving until a successor is chosen', async () => {
    const view = await renderPackTab(await createAppPack(2));

    await view.pressButton('Leave pack');

    expect(view.getAllByRole('button', {name: 'Leave pack'}).at(-1)).toBeDisabled();
  });

  test('makes the chosen successor the commander', async () => {
    const simulation = await createAppPack(3);
    const [anaView, benView] = await renderPhones(simulation, simulation.phones.slice(0, 2));
    await openPackTab(anaView);
    await openPackTab(benView);

    await anaView.pressButton('Leave pack');
    await anaView.pressElement(anaView.getByRole('radio', {name: /Cleo/}));
    await anaView.pressButton('Leave pack');
    await benView.advanceTime(MINUTE_MS);

    expect(benView.getByText('Members · 2 of 64')).toBeOnTheScreen();
    expect(getMemberRow(benView, 'Cleo').getByText('Commander')).toBeOnTheScreen();
  });

  test('needs no successor from a last commander whose keys are missing', async () => {
    const simulation = await createAppPack(2);
    const [ana] = simulation.phones;
    await deletePackKeys(ana);
    const view = await renderPackTab(simulation);

    await view.pressButton('Leave pack');
    await view.pressButton('Leave pack');

    expect(view.getByText('No packs yet')).toBeOnTheScreen();
  });
});
