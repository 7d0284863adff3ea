// Writes dev/fixtures/schema-N for the current schema. Run it once per released schema version:
// npx tsx scripts/generate-database-fixture.js
import fs from 'node:fs';

import {MIGRATIONS} from '../src/database/migrations';
import {SAMPLE_PHOTO_DATA, SAMPLE_VOICE_DATA} from '../src/demo/sampleMedia';
import {downloadCountry} from '../src/redux/maps';
import {MINUTE_MS, SECOND_MS} from '../src/timeUnits';
import {APP_PHONE} from '../test/support/appPhone';
import {HUT_POSITION} from '../test/support/testContents';
import {exportSecrets} from '../test/support/testStorage';
import {createTestPack} from '../test/support/testWorld';

const PHOTO_CONTENT = {type: 'photo', data: SAMPLE_PHOTO_DATA};

const listSteps = ({phones: [ana, ben], clock}) => [
  () => ana.changeMember('promote', ben),
  () => ana.sendText('Grüezi, 山 ⛰️'),
  async () => ben.sendText('Hello', {replyToLocalId: (await ben.listMessages())[0].localId}),
  () => ben.sendContent({type: 'voice', data: SAMPLE_VOICE_DATA}),
  () => ben.sendContent(PHOTO_CONTENT),
  () => ben.sendContent({type: 'sticker', sticker: 'wait', argument: 15}),
  () => ben.sendContent({type: 'morse', code: '--- -.-'}),
  () =>
    ben.sendContent({
      type: 'position',
      fix: {...HUT_POSITION, accuracyM: 8, fixedAt: clock.getTime()},
    }),
  () => ben.sendContent({type: 'rallyPoint', name: 'Hut', ...HUT_POSITION}),
  () => ben.sendText('Just for you', {to: ana}),
  ben.startSos,
  ana.confirmSos,
  ben.endSos,
  () => ana.messaging.saveDraft({...ana.getThread(), text: 'Half written'}),
  () => ana.runtime.store.dispatch(downloadCountry('SI')),
];

const generateFixture = async () => {
  const simulation = await createTestPack({memberCount: 3, type: APP_PHONE});
  const [ana, ben] = simulation.phones;
  for (const runStep of listSteps(simulation)) {
    await runStep();
    await simulation.advanceTime(2 * MINUTE_MS);
  }
  await ben.sendContent(PHOTO_CONTENT);
  await simulation.advanceTime(3 * SECOND_MS);
  ana.radio.setPower(false);
  await ana.sendText('Still queued');
  await simulation.advanceTime(0);

  const {database} = ana.services;
  const secrets = await exportSecrets(ana);
  // The flag refuses to overwrite the fixture of a released version.
  const basePath = `dev/fixtures/schema-${MIGRATIONS.length}`;
  fs.writeFileSync(`${basePath}.sqlite`, database.exportFile(), {flag: 'wx'});
  fs.writeFileSync(`${basePath}.keychain.json`, `${JSON.stringify(secrets, null, 2)}\n`);
};

generateFixture();
