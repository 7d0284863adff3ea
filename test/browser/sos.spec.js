import {TRANSLATIONS} from '../../src/locales/translations';
import {SOS_REPEAT_INTERVAL_MS} from '../../src/protocol/limits';
import {setSettings} from '../../src/redux/settings';
import {openChat} from './support/chatSteps';
import {pressButtons} from './support/commonSteps';
import {holdSosButton} from './support/holdSteps';
import {SMALL_PHONE, SMALL_PHONE_WITH_LARGE_TEXT} from './support/phoneSizes';
import {expect, test} from './support/preview';

test('check 9: an SOS repeats until a second phone comes into range and confirms', async ({
  openPreview,
}) => {
  const preview = await openPreview({scenario: 'trip', phoneCount: 2});
  const [sender, receiver] = preview.phones;
  const setInRange = isInRange =>
    preview.runInPhone(({getRadio}, value) => getRadio().setInRange(value), isInRange);
  await preview.openThread();
  await setInRange(false);

  await holdSosButton(preview.page, sender);
  await preview.advanceTime(SOS_REPEAT_INTERVAL_MS);
  await expect(sender.getByRole('heading', {name: 'Sending, attempt 2'})).toBeVisible();
  await setInRange(true);
  await preview.advanceTime(SOS_REPEAT_INTERVAL_MS);
  await pressButtons(receiver, 'Confirm');
  await preview.advanceTime(SOS_REPEAT_INTERVAL_MS);

  await expect(sender.getByRole('heading', {name: 'SOS confirmed'})).toBeVisible();
});

for (const [sizeName, size] of [
  ['on a tall phone', {}],
  ['in the lowest tall layout', {width: 360, height: 660}],
  ['on a small phone', SMALL_PHONE],
  ['with large text', SMALL_PHONE_WITH_LARGE_TEXT],
]) {
  test(`a confirmed own SOS has its coordinates and End SOS in view ${sizeName}`, async ({
    openPreview,
  }) => {
    const chat = await openChat(openPreview, size);
    await holdSosButton(chat.page, chat.phone);
    await chat.runInPhone(
      ({runtime}, action) => runtime.store.dispatch(action),
      setSettings({language: 'de'}),
    );
    await chat.advanceTime(SOS_REPEAT_INTERVAL_MS);

    for (const callsign of ['Mara', 'Jonas', 'Ilka', 'Noor']) {
      await chat.runAsMember(callsign, 'confirmSos');
    }
    await chat.advanceTime(SOS_REPEAT_INTERVAL_MS);

    await expect(chat.getButton(TRANSLATIONS.de.sos.ending.endLabel)).toBeInViewport({ratio: 1});
    await expect(chat.getButton(/^46\.\d+ N, 13\.\d+ E$/)).toBeInViewport({ratio: 1});
  });
}
