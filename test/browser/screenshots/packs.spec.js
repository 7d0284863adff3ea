import {pressButtons} from '../support/commonSteps';
import {chooseTripSharing, WIDEST_CALLSIGN} from '../support/membershipSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

const createPack = (preview, name, callsign) =>
  preview.runInPhone(({runtime}, input) => runtime.core.messaging.createPack(input), {
    name,
    callsign,
  });

test('the first pack', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'paired'});
  const [phone] = preview.phones;

  await pressButtons(phone, 'Create or join a pack');
  await preview.capture('packs/empty');

  await pressButtons(phone, 'Create pack');
  await phone.getByLabel('Pack name').fill('Ridge');
  await phone.getByLabel('Your callsign').fill('Lena');
  await preview.capture('packs/create');

  await phone.getByLabel('Pack name').fill('');
  await phone.getByLabel('Your callsign').fill('Lena from the valley');
  await pressButtons(phone, 'Create pack');
  await preview.capture('packs/create-errors');
});

test('several packs', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'legacy'});
  const [phone] = preview.phones;
  await createPack(preview, 'Triglav north face', 'Lena');
  await pressButtons(phone, 'Continue', /^Triglav/, 'Join pack');
  await pressButtons(phone, 'Scan the welcome', 'Scan a simulated welcome');
  await chooseTripSharing(phone);

  await pressButtons(phone, /^North face/);
  await preview.capture('packs/switcher');

  await pressButtons(phone, 'All packs');
  await preview.capture('packs/list');
});

test('packs with large text', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'legacy', ...SMALL_PHONE_WITH_LARGE_TEXT});
  const [phone] = preview.phones;
  await createPack(preview, 'Triglav north face', WIDEST_CALLSIGN);

  await pressButtons(phone, 'Continue', /^Triglav/);
  await preview.capture('packs/switcher-large-text');

  await pressButtons(phone, 'All packs');
  await preview.capture('packs/list-large-text');

  await pressButtons(phone, 'Create pack');
  await preview.capture('packs/create-large-text');
});
