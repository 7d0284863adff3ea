import {SILENCE_THRESHOLD_MS} from '../../../src/protocol/limits';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openTab, pressButtons, pressTab, readWarnings} from '../support/commonSteps';
import {
  chooseTripSharing,
  openJoinCard,
  scanCard,
  WIDEST_CALLSIGN,
} from '../support/membershipSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

/** Runs in the host. Mara's pack gets `memberCount` members. Returns the last welcome's texts. */
const createSimulatedPack = async ({startMember, createCardText}, memberCount) => {
  const {messaging} = await startMember('Mara');
  const packId = await messaging.createPack({name: 'Ridge', callsign: 'Mara'});
  let qrTexts;
  for (let number = 2; number <= memberCount; number++) {
    qrTexts = await messaging.admitMember({packId, qrText: createCardText(`Hiker ${number}`)});
  }
  return qrTexts;
};

/** Runs in the host. The commander `callsign` accepts the phone's card. */
const admitPhone = async ({getMember, phones}, callsign) => {
  const {messaging, getThread} = getMember(callsign);
  const {qrText} = await phones[0].runtime.core.messaging.getJoinCard();
  return messaging.admitMember({...(await getThread()), qrText});
};

test("the joiner's side", async ({openPreview}) => {
  const preview = await openPreview({scenario: 'paired'});
  const [phone] = preview.phones;
  const [foreignPartText] = await preview.runInHost(createSimulatedPack, 32);

  await pressButtons(phone, 'Create or join a pack', 'Join pack');
  await phone.getByLabel('Your callsign').fill('Noor');
  await preview.capture('joining/callsign');

  await pressButtons(phone, 'Show my card');
  await preview.advanceTime(18 * SECOND_MS);
  await preview.capture('joining/card');

  const partTexts = await preview.runInHost(admitPhone, 'Mara');
  await preview.advanceTime(10 * MINUTE_MS);
  await preview.capture('joining/card-expired');

  await pressButtons(phone, 'Scan the welcome');
  await preview.capture('joining/scanner');

  await preview.scanText('https://example.org');
  await preview.capture('joining/foreign-code');

  await preview.scanText(foreignPartText);
  await preview.capture('joining/not-for-this-phone');

  for (const [scanIndex, partIndex] of [1, 2, 4].entries()) {
    await preview.scanText(partTexts[partIndex]);
    await phone.getByText(`${scanIndex + 1} of ${partTexts.length} parts scanned`).waitFor();
  }
  await preview.capture('joining/collecting-parts');

  await preview.runInPhone(({failCamera}) => failCamera());
  await preview.capture('joining/camera-failed');

  await preview.setControls({permissions: {camera: 'blocked'}});
  await pressButtons(phone, 'Try again');
  await preview.capture('joining/camera-denied');
});

test('admitted to a pack that was full', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'paired'});
  const [phone] = preview.phones;
  await preview.pauseTime();
  await preview.runInHost(createSimulatedPack, 62);
  await preview.runInHost(async ({getMember, joining}) => {
    const mara = getMember('Mara');
    const {callsign} = await joining.addMember((await mara.getPack()).id);
    await mara.changeMember('promote', callsign);
  });
  await preview.advanceTime(2 * HOUR_MS);
  await openJoinCard(phone, 'Noor');
  await pressButtons(phone, 'Scan the welcome');

  // Of two concurrent admissions, that of the commander with the lower nodeId counts.
  const laterCallsign = await preview.runInHost(async ({getMember, createCardText}) => {
    const {id: packId, members} = await getMember('Mara').getPack();
    const [earlier, later] = members
      .filter(member => member.role === 'commander')
      .sort((first, second) => first.nodeId - second.nodeId);
    const {messaging} = getMember(earlier.callsign);
    await messaging.admitMember({packId, qrText: createCardText('Teo')});
    return later.callsign;
  });
  for (const partText of await preview.runInHost(admitPhone, laterCallsign)) {
    await preview.scanText(partText);
  }
  await chooseTripSharing(phone);
  await pressTab(phone, 'Pack');
  await preview.advanceTime(5 * MINUTE_MS);
  await phone.getByText('This pack is full').waitFor();
  await preview.capture('joining/pack-was-full');
});

test("the commander's side", async ({openPreview}) => {
  const preview = await openPreview({scenario: 'trip'});
  const [phone] = preview.phones;
  await openTab(phone, 'Pack');

  await pressButtons(phone, 'Add member');
  await preview.capture('admission/scanner');

  await scanCard(preview, 'Zoe', -4 * MINUTE_MS);
  await preview.capture('admission/card-expired');

  await scanCard(preview, 'Mara');
  await preview.capture('admission/callsign-taken');

  await scanCard(preview, 'Zoe');
  await preview.capture('admission/review');

  await preview.pauseTime();
  await pressButtons(phone, 'Accept');
  await preview.capture('admission/welcome');
});

test('joining with large text', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'alone', ...SMALL_PHONE_WITH_LARGE_TEXT});
  const [phone] = preview.phones;
  await openTab(phone, 'Pack');

  await pressButtons(phone, 'Add member');
  await preview.capture('admission/scanner-large-text');

  await scanCard(preview, WIDEST_CALLSIGN, -4 * MINUTE_MS);
  await preview.capture('admission/card-expired-large-text');

  await scanCard(preview, WIDEST_CALLSIGN);
  await preview.capture('admission/review-large-text');

  await readWarnings(phone, 'Accept');
  await pressButtons(phone, 'Accept');
  await preview.capture('admission/welcome-large-text');

  await pressButtons(phone, 'Done', /^Ridge/, 'Join pack');
  await preview.capture('joining/card-large-text');
});

test('leaving out of range', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'legacy'});
  const [phone] = preview.phones;
  await preview.runInHost(({mesh}) => mesh.getRadios().forEach(radio => radio.setInRange(false)));
  await preview.advanceTime(SILENCE_THRESHOLD_MS);
  await openTab(phone, 'Pack');

  await pressButtons(phone, 'Leave pack');
  await preview.capture('leaving/nobody-in-reach');

  await pressButtons(phone, 'Leave pack');
  await preview.capture('leaving/pending');

  await pressButtons(phone, /does not know yet/);
  await preview.capture('leaving/outbox');
});
