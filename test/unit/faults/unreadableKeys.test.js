import {getPackSecretName} from '../../../src/database/secretNames';
import {MINUTE_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {createTestPack} from '../../support/testWorld';

/** Ana and Ben are in Ridge and Valley. Ana's locked phone restarts and reads Ridge's secret wrongly. */
const restartWithSecret = async readRidgeSecret => {
  const simulation = await createTestPack({memberCount: 2, type: APP_PHONE});
  const {ana} = simulation;
  const ridgeSecretName = getPackSecretName(ana.packId, ana.nodeId);
  await simulation.formPack(simulation.phones, 'Valley');
  const {secureStorage, appState} = ana.services;
  const {getSecret} = secureStorage;
  secureStorage.getSecret = name =>
    name === ridgeSecretName ? readRidgeSecret() : getSecret(name);
  appState.setForeground(false);
  await ana.restart();
  await simulation.advanceTime(MINUTE_MS);
  return {
    ...simulation,
    ...ana.services,
    restoreSecret: () => Object.assign(secureStorage, {getSecret}),
  };
};

const rejectRead = () => Promise.reject(new Error('decryption failed'));

describe.each([
  ['an unreadable secret', rejectRead],
  ['a missing secret', async () => null],
])('%s', (title, readRidgeSecret) => {
  test('leaves the other pack working', async () => {
    const {ana, ben, advanceTime} = await restartWithSecret(readRidgeSecret);

    await ben.sendText('At the hut');
    await advanceTime(MINUTE_MS);

    expect(await ana.listTexts()).toEqual(['At the hut']);
  });

  test('raises one notification, which names the pack', async () => {
    const {advanceTime, notifications} = await restartWithSecret(readRidgeSecret);

    await advanceTime(10 * MINUTE_MS);

    expect(notifications.listHistory()).toMatchObject([{title: 'Not listening for Ridge'}]);
  });

  test("is named in the service's notification", async () => {
    const {backgroundService} = await restartWithSecret(readRidgeSecret);

    expect(backgroundService.getState().service.texts.body).toBe('Not listening for Ridge');
  });
});

test('a secret that becomes readable again is used without a restart', async () => {
  const {ana, advanceTime, notifications, restoreSecret} = await restartWithSecret(rejectRead);

  restoreSecret();
  await advanceTime(2 * MINUTE_MS);

  expect(await ana.messaging.listPacks()).toMatchObject([{hasKeys: true}, {hasKeys: true}]);
  expect(notifications.listShown()).toEqual([]);
});
