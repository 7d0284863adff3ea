import {SOS_REPEAT_INTERVAL_MS} from '../../src/protocol/limits';
import {pressButtons} from './support/commonSteps';
import {holdSosButton} from './support/holdSteps';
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
