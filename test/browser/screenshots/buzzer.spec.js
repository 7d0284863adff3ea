import {SECOND_MS} from '../../../src/timeUnits';
import {pressElement, pressTab} from '../support/commonSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {expect, test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

const OWN_RADIO = 'Meshtastic_4f2a';

test("the switch of the radio's sound", async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.openSettings();
  await app.pressButton(OWN_RADIO);
  await app.captureState('buzzer/on', 'Even when your phone is muted');

  await pressElement(app.phone.getByRole('switch', {name: 'Radio sounds for an SOS'}));
  await app.captureState('buzzer/off', 'Only your phone sounds the alarm');

  await app.callRadio('setPower', false);
  await app.pressButton('Forget this radio');
  await app.captureState('buzzer/forget-out-of-reach', 'will go on sounding');
});

test('a radio that cannot sound yet, in German on a small phone', async ({openPreview}) => {
  const options = {scenario: 'legacy', locale: 'de-DE', ...SMALL_PHONE_WITH_LARGE_TEXT};
  const app = await openStart(openPreview, options);
  await app.pressButton('Weiter');
  await pressTab(app.phone, 'Einstellungen');
  await app.pressButton(OWN_RADIO);

  await app.phone.getByRole('switch').evaluate(element => element.scrollIntoView());

  await app.captureState('buzzer/small-needs-setup', 'damit es piepen kann');
});

test('the preview shows a sounding radio', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'trip', hasOverlays: true});

  await preview.runInHost(({getMember}) => getMember('Mara').startSos());
  await preview.advanceTime(20 * SECOND_MS);

  await expect(preview.systems[0].getByText('Radio sounding')).toBeVisible();
  await preview.capture('buzzer/sounding');
});
