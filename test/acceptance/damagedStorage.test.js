import {APP_PHONE} from '../support/appPhone';
import {emptyFile, eraseRootPage, restartWithDamage, truncateFile} from '../support/damagedFiles';
import {renderPhones} from '../support/renderPhones';
import {fillDisk} from '../support/testStorage';
import {createTestPack} from '../support/testWorld';

const openDamagedApp = async damageFile => {
  const simulation = await createTestPack({memberCount: 2, type: APP_PHONE});
  await restartWithDamage(simulation.ana, damageFile);
  const [view] = await renderPhones(simulation, [simulation.ana]);
  return {view, ana: simulation.ana};
};

test('a repair names what is missing', async () => {
  const {view} = await openDamagedApp(emptyFile);

  expect(view.getByText('Some messages are missing')).toBeOnTheScreen();
});

test('a report that was read is not shown again', async () => {
  const {view, ana} = await openDamagedApp(eraseRootPage('transmissions'));

  await view.pressButton('Done');

  expect(view.queryByText('Some saved data was damaged')).toBeNull();
  expect(await ana.core.storageRepair.getReport()).toBeNull();
});

test('a file that does not open offers to keep what is readable', async () => {
  const {view} = await openDamagedApp(truncateFile);

  await view.pressButton('Keep what is readable');
  await view.pressButton('Done');
  await view.pressButton('Continue');

  expect(view.getByText('Ridge')).toBeOnTheScreen();
});

test('the alarm of an SOS that cannot be stored is silenced on screen', async () => {
  const simulation = await createTestPack({memberCount: 2, type: APP_PHONE});
  const [view] = await renderPhones(simulation, [simulation.ana]);
  simulation.ana.services.spaceReserve.releaseSpace();
  fillDisk(simulation.ana);
  await view.runAction(() => simulation.ben.startSos());
  await view.advanceTime(10_000);

  await view.pressButton('Silence');

  expect(simulation.ana.services.alarm.isSounding()).toBe(false);
});
