import {base64} from '@scure/base';
import noop from 'lodash/noop';

import {decodeRoute} from '../../../src/codecs/route';
import {createSampleRoute} from '../../../src/demo/sampleRoute';
import {exportGpx} from '../../../src/export/gpxExport';
import {exportLog} from '../../../src/export/logExport';
import {createI18n} from '../../../src/locales/i18n';
import {readImport} from '../../../src/maps/gpxImport';
import {MINUTE_MS} from '../../../src/timeUnits';
import {injectMessage, loseFrames} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

const SPRING = {kind: 'water', name: '<b>B & "B"</b>', latitude: 46.37, longitude: 13.845};
const ROUTE = createSampleRoute('Day 1');
const POSITION = {latitude: 46, longitude: 8, accuracyM: 8};

const exportText = async (exportFile, phone, options) =>
  exportFile(await phone.getPack(), {
    messaging: phone.messaging,
    i18n: createI18n(),
    now: phone.services.clock.getTime(),
    includesDirect: false,
    yieldToEventLoop: noop,
    ...options,
  });

const importExport = async phone =>
  readImport(new TextEncoder().encode(await exportText(exportGpx, phone)), {
    getDefaultName: noop,
    yieldToEventLoop: noop,
  });

describe('the GPX file', () => {
  test('imports to the same places and routes', async () => {
    const {ana} = await createTestPack({memberCount: 1});
    await ana.messaging.sendImport({packId: ana.packId, routes: [ROUTE], places: [SPRING]});

    const {places, candidates} = await importExport(ana);

    expect(places).toEqual([SPRING]);
    expect(candidates).toMatchObject([
      {name: 'Day 1', segments: decodeRoute(base64.decode(ROUTE.data))},
    ]);
  });

  test("has a member's track, split at its gap", async () => {
    const {ana, ben, clock, advanceTime} = await createTestPack({memberCount: 2});
    for (const [index, ageMinutes] of [120, 2, 0].entries()) {
      const fixedAt = clock.getTime() - ageMinutes * MINUTE_MS;
      await ben.sendContent({type: 'position', fix: {...POSITION, latitude: 46 + index, fixedAt}});
    }
    await advanceTime(MINUTE_MS);

    expect((await importExport(ana)).candidates).toMatchObject([
      {name: 'Ben', segments: [[{latitude: 46}], [{latitude: 47}, {latitude: 48}]]},
    ]);
  });
});

describe('the log', () => {
  test('says who received an own message, and when', async () => {
    const {ana, cleo, advanceTime} = await createTestPack({memberCount: 3});
    cleo.radio.setPower(false);
    await ana.sendText('Turn back');
    await advanceTime(MINUTE_MS);

    expect(await exportText(exportLog, ana)).toMatch(
      /^[\d:]{8} {2}Ana: Turn back\n +Received by: Ben [\d:]{8}\n +No receipt from: Cleo$/m,
    );
  });

  test('has an SOS with its position, its confirmation and its end', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    await ben.setFix(POSITION);
    for (const runStep of [ben.startSos, ana.confirmSos, ben.endSos]) {
      await runStep();
      await advanceTime(MINUTE_MS);
    }

    expect(await exportText(exportLog, ana)).toMatch(
      /Ben: SOS\n.*46\.00000 N, 8\.00000 E.*Confirmed by: Ana.*Ben ended the SOS/s,
    );
  });

  test('marks where messages are missing', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    await loseFrames(ben, frame => frame.msgId <= 2);
    for (const text of ['One', 'Two', 'Three']) {
      await ana.sendText(text);
    }
    await advanceTime(5 * MINUTE_MS);

    expect(await exportText(exportLog, ben)).toMatch(
      /Up to 2 messages from Ana have not arrived\n[\d:]{8} {2}Ana: Three/,
    );
  });

  test('gives only the arrival of a message whose time of writing is unknown', async () => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    const content = {type: 'text', text: 'Turn back'};
    await injectMessage(ana, {
      senderNodeId: ben.nodeId,
      msgId: 1,
      content,
      sentAt: 0,
      ageMs: null,
      isRepair: true,
    });
    await advanceTime(MINUTE_MS);

    expect(await exportText(exportLog, ana)).toMatch(/[?:]{8} {2}Ben: Turn back\n +Arrived: \d/);
  });

  test("gives its times in the phone's zone", async () => {
    const {ana} = await createTestPack({memberCount: 1});
    await ana.sendText('Namaste');

    expect(await exportText(exportLog, ana, {timeZone: 'Asia/Kathmandu'})).toMatch(
      /2027-06-12 \(UTC\+05:45\)\n13:4/,
    );
  });

  test('lets no text pose as an entry', async () => {
    const {ana} = await createTestPack({memberCount: 1});
    await ana.sendText('{{count}} <i>\n09:00:00  Ben: I am fine');

    expect(await exportText(exportLog, ana)).toMatch(/Ana: {{count}} <i>\n +\| 09:00:00 {2}Ben/);
  });

  test('has every page of a long chat, in order', async () => {
    const {ana} = await createTestPack({memberCount: 1});
    const texts = Array.from({length: 90}, (value, index) => `Text ${index}`);
    for (const text of texts) {
      await ana.sendText(text);
    }

    expect((await exportText(exportLog, ana)).match(/Text \d+/g)).toEqual(texts);
  });
});

test.each([exportGpx, exportLog])(
  '%p has a direct message only if it is chosen',
  async exportFile => {
    const {ana, ben} = await createTestPack({memberCount: 2});
    await ana.sendContent({...POSITION, type: 'rallyPoint', name: 'Our cave'}, {to: ben});

    expect(await exportText(exportFile, ana)).not.toContain('Our cave');
    expect(await exportText(exportFile, ana, {includesDirect: true})).toContain('Our cave');
  },
);

test.each([exportGpx, exportLog])(
  '%p has a position from a direct message only if it is chosen',
  async exportFile => {
    const {ana, ben, clock, advanceTime} = await createTestPack({memberCount: 2});
    const fix = {...POSITION, latitude: 46.123, fixedAt: clock.getTime()};
    await ben.sendContent({type: 'position', fix}, {to: ana});
    await advanceTime(MINUTE_MS);

    expect(await exportText(exportFile, ana)).not.toContain('46.123');
    expect(await exportText(exportFile, ana, {includesDirect: true})).toContain('46.123');
  },
);
