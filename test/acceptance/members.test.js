import {DARK_PALETTE} from '../../src/assets/palette';
import {HOUR_MS, MINUTE_MS} from '../../src/timeUnits';
import {APP_PHONE} from '../support/appPhone';
import {
  deletePackKeys,
  getMemberRow,
  openPackTab,
  renderPackTab,
} from '../support/membershipScreens';
import {renderPhones} from '../support/renderPhones';
import {createLegacyTestPack, createTestPack} from '../support/testWorld';
import {createAppPack} from './commonSteps';

const OWN_POSITION = {latitude: 46, longitude: 8};

/** Ben shares a position 1.1 km north of OWN_POSITION. */
const createPackWithPosition = async () => {
  const simulation = await createAppPack(2);
  const fix = {latitude: 46.01, longitude: 8, accuracyM: 6, fixedAt: simulation.clock.getTime()};
  await simulation.phones[1].sendContent({type: 'position', fix});
  await simulation.advanceTime(MINUTE_MS);
  return simulation;
};

const openRoleActions = async (view, callsign) => {
  await view.pressButton(new RegExp(`^${callsign}`));
  await view.pressButton('Role and removal');
};

describe('roles', () => {
  test("check 10: the receivers' Pack screens show a promoted member as commander", async () => {
    const simulation = await createAppPack(3);
    const views = await renderPhones(simulation, simulation.phones);
    for (const view of views) {
      await openPackTab(view);
      expect(getMemberRow(view, 'Ben').getByText('Member')).toBeOnTheScreen();
    }
    const [anaView] = views;

    await openRoleActions(anaView, 'Ben');
    await anaView.pressButton('Promote to commander');
    await anaView.pressButton('Promote');
    await anaView.advanceTime(MINUTE_MS);

    for (const view of views) {
      expect(getMemberRow(view, 'Ben').getByText('Commander')).toBeOnTheScreen();
    }
  });

  test('check 11: a legacy pack shows the hint and no role actions', async () => {
    const simulation = await createLegacyTestPack({memberCount: 2, type: APP_PHONE});

    const view = await renderPackTab(simulation);

    expect(view.getByText('legacy')).toBeOnTheScreen();
    expect(view.getByText(/create a new pack to manage members/)).toBeOnTheScreen();
    expect(view.getByText('Ben')).toBeOnTheScreen();
    expect(view.queryAllByText(/^(Commander|Member)$/)).toEqual([]);
    expect(view.queryAllByRole('button', {name: 'Add member'})).toEqual([]);
    await view.pressButton(/^Ben/);
    expect(view.queryByRole('button', {name: 'Role and removal'})).toBeNull();
  });

  test('demotes another commander', async () => {
    const simulation = await createAppPack(2);
    await simulation.phones[0].changeMember('promote', simulation.phones[1]);
    const view = await renderPackTab(simulation);

    await openRoleActions(view, 'Ben');
    await view.pressButton('Demote to member');
    await view.pressButton('Demote');

    expect(getMemberRow(view, 'Ben').getByText('Member')).toBeOnTheScreen();
  });

  test('takes the actions from a commander who demotes themselves', async () => {
    const simulation = await createAppPack(2);
    await simulation.phones[0].changeMember('promote', simulation.phones[1]);
    const view = await renderPackTab(simulation);

    await openRoleActions(view, 'Ana');
    await view.pressButton('Demote yourself');
    await view.pressButton('Demote');

    expect(getMemberRow(view, 'Ana').getByText('Member')).toBeOnTheScreen();
    expect(view.queryAllByRole('button', {name: 'Add member'})).toEqual([]);
  });

  test('keeps the role actions closed after being demoted and promoted', async () => {
    const simulation = await createAppPack(2);
    const {ana, ben} = simulation;
    await ana.changeMember('promote', ben);
    await simulation.advanceTime(MINUTE_MS);
    const view = await renderPackTab(simulation, ben);
    await openRoleActions(view, 'Ana');

    for (const type of ['demote', 'promote']) {
      await view.runAction(() => ana.changeMember(type, ben));
      await view.advanceTime(MINUTE_MS);
    }

    expect(getMemberRow(view, 'Ben').getByText('Commander')).toBeOnTheScreen();
    expect(view.queryByRole('button', {name: 'Close'})).toBeNull();
  });

  test('tells the last commander why they cannot demote themselves', async () => {
    const view = await renderPackTab(await createAppPack(2));

    await openRoleActions(view, 'Ana');

    expect(view.getByRole('button', {name: 'Demote yourself'})).toBeDisabled();
    expect(view.getByText(/^A pack needs a commander/)).toBeOnTheScreen();
  });

  test('says that only a new pack excludes a modified app, and then lists a former member', async () => {
    const view = await renderPackTab(await createAppPack(2));
    await openRoleActions(view, 'Ben');
    await view.pressButton('Remove from pack');
    expect(view.getByText(/Only a new pack excludes a modified app/)).toBeOnTheScreen();

    await view.pressButton('Remove');

    expect(view.getByText('Members · 1 of 64')).toBeOnTheScreen();
    expect(view.getByRole('button', {name: /^Ben/})).toHaveTextContent(/No longer in the pack/);
  });
});

describe('the list', () => {
  test('tells recently heard, silent and never heard members apart', async () => {
    const simulation = await createAppPack(3);
    const [ana, ben, cleo] = simulation.phones;
    await simulation.fillPack(ana, 4);
    cleo.radio.setInRange(false);
    await simulation.advanceTime(HOUR_MS);
    await ben.sendText('At the hut');
    await simulation.advanceTime(MINUTE_MS / 2);

    const view = await renderPackTab(simulation);

    expect(getMemberRow(view, 'Ben').getByText('Heard just now')).toBeOnTheScreen();
    expect(getMemberRow(view, 'Cleo').getByText('Not heard for 1 hour')).toBeOnTheScreen();
    expect(getMemberRow(view, 'Hiker 4').getByText('Not heard yet')).toBeOnTheScreen();
  });

  test('warns of a member who was never heard only 20 minutes after they joined', async () => {
    const simulation = await createAppPack(1);
    await simulation.fillPack(simulation.ana, 2);
    const view = await renderPackTab(simulation);
    expect(view.getByText('Not heard yet')).toHaveStyle({color: DARK_PALETTE.textSecondary});

    await view.advanceTime(21 * MINUTE_MS);

    expect(view.getByText('Not heard yet')).toHaveStyle({color: DARK_PALETTE.warning});
  });

  test('has a search above 12 members', async () => {
    const simulation = await createAppPack(1);
    await simulation.fillPack(simulation.ana, 12);
    const view = await renderPackTab(simulation);
    expect(view.queryByLabelText('Search members')).toBeNull();
    await view.runAction(() => simulation.fillPack(simulation.ana, 13));

    await view.typeText('Search members', 'HÏKER 13');

    expect(view.getByTestId('member-row')).toHaveTextContent(/Hiker 13/);
  });

  test('shows distance and direction only once this phone has a fix', async () => {
    const simulation = await createPackWithPosition();
    const view = await renderPackTab(simulation);
    expect(view.queryByText(/km$/)).toBeNull();

    await view.runAction(() => simulation.phones[0].services.location.setPosition(OWN_POSITION));

    expect(getMemberRow(view, 'Ben').getByText('1.1 km')).toBeOnTheScreen();
    expect(getMemberRow(view, 'Ben').getByLabelText('North')).toBeOnTheScreen();
  });

  test('shows the age of a stale position', async () => {
    const simulation = await createPackWithPosition();
    simulation.phones[0].services.location.setPosition(OWN_POSITION);
    await simulation.advanceTime(44 * MINUTE_MS);

    const view = await renderPackTab(simulation);

    expect(getMemberRow(view, 'Ben').getByText('45 min ago')).toBeOnTheScreen();
  });

  test('keeps the unread direct message of a former member reachable', async () => {
    const simulation = await createAppPack(2);
    const [ana, ben] = simulation.phones;
    await ben.sendText('Heading down', {to: ana});
    await simulation.advanceTime(MINUTE_MS);
    await ben.messaging.leavePack({packId: ben.packId});
    await simulation.advanceTime(MINUTE_MS);
    const view = await renderPackTab(simulation);
    expect(view.getByRole('button', {name: /^Ben/})).toHaveTextContent(/No longer in the pack1$/);

    await view.pressButton(/^Ben/);

    expect(view.getByText('Heading down')).toBeOnTheScreen();
  });

  test('renders only the rows near the screen of a full pack', async () => {
    const simulation = await createAppPack(1);
    await simulation.fillPack(simulation.phones[0], 64);

    const view = await renderPackTab(simulation);

    expect(view.getByText('Members · 64 of 64')).toBeOnTheScreen();
    expect(view.getAllByTestId('member-row').length).toBeLessThan(32);
  });
});

describe('own membership', () => {
  test('explains having been removed', async () => {
    const simulation = await createAppPack(2);
    const [ana, ben] = simulation.phones;
    await ana.changeMember('markLeft', ben);
    await simulation.advanceTime(MINUTE_MS);

    const view = await renderPackTab(simulation, ben);

    expect(view.getByText('You were removed from the pack')).toBeOnTheScreen();
  });

  test('explains missing keys and offers no member actions', async () => {
    const simulation = await createAppPack(2);
    await deletePackKeys(simulation.phones[0]);

    const view = await renderPackTab(simulation);

    expect(view.getByText("The pack's keys are missing")).toBeOnTheScreen();
    expect(view.queryAllByRole('button', {name: 'Add member'})).toEqual([]);
  });

  test('tells the later of two concurrent 64th joiners that the pack is full', async () => {
    const simulation = await createTestPack({memberCount: 1});
    const [ana] = simulation.phones;
    await simulation.fillPack(ana, 62);
    const ben = await simulation.addPhone();
    await simulation.joinPack(ben, ana);
    await ana.changeMember('promote', ben);
    await simulation.advanceTime(2 * HOUR_MS);
    const cleo = await simulation.addPhone({type: APP_PHONE});
    const dario = await simulation.addPhone({type: APP_PHONE});

    await simulation.joinPack(cleo, ana);
    await simulation.joinPack(dario, ben);
    await simulation.advanceTime(5 * MINUTE_MS);

    // Operations with equal counters apply in the order of their signers' ids.
    const view = await renderPackTab(simulation, ana.nodeId < ben.nodeId ? dario : cleo);
    expect(view.getByText('This pack is full')).toBeOnTheScreen();
  });
});
