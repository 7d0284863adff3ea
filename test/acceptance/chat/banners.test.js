import {HOUR_MS} from '../../../src/timeUnits';
import {deletePackKeys} from '../../support/membershipScreens';
import {createAppPack} from '../commonSteps';
import {renderChat} from './chatSteps';

test('paused live sharing names its pack while another pack is open', async () => {
  const simulation = await createAppPack(2);
  const [ana] = simulation.phones;
  await ana.messaging.setLiveSharing({packId: ana.packId, durationMs: HOUR_MS});
  await simulation.formPack([ana], 'Glacier');

  const chat = await renderChat(simulation, ana);

  expect(chat.getByText('Sharing your position with Ridge')).toBeOnTheScreen();
  expect(chat.getByText('Paused: no position')).toBeOnTheScreen();
});

test('live sharing is shown as paused in a pack whose keys are missing', async () => {
  const simulation = await createAppPack(1);
  const [ana] = simulation.phones;
  await ana.messaging.setLiveSharing({packId: ana.packId, durationMs: HOUR_MS});
  await deletePackKeys(ana);

  const chat = await renderChat(simulation, ana);

  expect(chat.getByText('Paused: you cannot send in this pack')).toBeOnTheScreen();
});
