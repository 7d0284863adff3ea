import {MINUTE_MS} from '../../src/timeUnits';
import {pressButtons, pressElement} from './support/commonSteps';
import {chooseTripSharing} from './support/membershipSteps';
import {expect, test} from './support/preview';

// The factory radios of the first two phones in dev/simulation/radios.js.
const RADIO_NAMES = ['Meshtastic_4f2a', 'Meshtastic_91c7'];

/** Goes from a first-run Start screen to Packs. */
const pairRadio = async (phone, radioName) => {
  await pressButtons(phone, 'Pair radio');
  await pressElement(phone.getByRole('button', {name: radioName}));
  await pressButtons(phone, 'Set up radio', 'Done');
};

const createPack = async (phone, {name, callsign}) => {
  await pressButtons(phone, 'Create pack');
  await phone.getByLabel('Pack name').fill(name);
  await phone.getByLabel('Your callsign').fill(callsign);
  await pressButtons(phone, 'Create pack');
  await chooseTripSharing(phone);
};

const showJoinCard = async (phone, callsign) => {
  await pressButtons(phone, 'Join pack');
  await phone.getByLabel('Your callsign').fill(callsign);
  await pressButtons(phone, 'Show my card');
};

const sendText = async (phone, text) => {
  await phone.getByRole('textbox', {name: 'Message'}).fill(text);
  await pressButtons(phone, 'Send');
};

test('two fresh phones go from Start to a confirmed text', async ({openPreview}) => {
  const preview = await openPreview({phoneCount: 2});
  const [commander, joiner] = preview.phones;
  await pairRadio(commander, RADIO_NAMES[0]);
  await pairRadio(joiner, RADIO_NAMES[1]);

  await createPack(commander, {name: 'Ridge', callsign: 'Lena'});
  await showJoinCard(joiner, 'Noor');
  // Each scanner decodes the QR code on the other phone's screen.
  await pressButtons(commander, 'Add member', 'Accept');
  await chooseTripSharing(joiner);
  await joiner.getByText('2 members · Radio connected').waitFor();
  await commander.getByText('Joined so far · 1').waitFor();
  await pressButtons(commander, 'Done');
  await sendText(commander, 'Meet at the hut');
  await preview.advanceTime(MINUTE_MS);

  await expect(joiner.getByText('Meet at the hut')).toBeVisible();
  await expect(commander.getByText('1/1')).toBeVisible();
});

test('one fresh phone joins the pack of a simulated commander', async ({openPreview}) => {
  const preview = await openPreview();
  const [phone] = preview.phones;
  await pairRadio(phone, RADIO_NAMES[0]);

  await showJoinCard(phone, 'Noor');
  await pressButtons(phone, 'Scan the welcome', 'Scan a simulated welcome');
  await chooseTripSharing(phone);

  await expect(phone.getByText('Message Ridge')).toBeVisible();
  await expect(phone.getByText('2 members · Radio connected')).toBeVisible();
});
