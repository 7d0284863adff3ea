import {PACK_THREAD_ID} from '../../src/protocol/threads';
import {HOUR_MS, MINUTE_MS} from '../../src/timeUnits';
import {openTab, pressButtons, pressTab} from './support/commonSteps';
import {chooseTripSharing, openJoinCard} from './support/membershipSteps';
import {expect, test} from './support/preview';

const sendText = (preview, text) =>
  preview.runInPhone(
    ({runtime, getPack}, message) =>
      runtime.core.messaging.sendMessage({...message, packId: getPack().id}),
    {threadId: PACK_THREAD_ID, content: {type: 'text', text}},
  );

const countIncomingMessages = preview =>
  preview.runInPhone(async ({runtime, getPack}, threadId) => {
    const query = {packId: getPack().id, threadId, limit: 1000};
    const {messages} = await runtime.core.messaging.listMessages(query);
    return messages.filter(message => !message.isOwn).length;
  }, PACK_THREAD_ID);

/** Opens a scenario in a phone-sized window, with the panel on `tabName`. */
const openPanel = async (openPreview, {scenario, tabName}) => {
  const preview = await openPreview({scenario, hasOverlays: true});
  await preview.openThread();
  await pressButtons(preview.page, 'Open the preview panel');
  await pressTab(preview.panel, tabName);
  return preview;
};

const openCardScanner = async phone => {
  await openTab(phone, 'Pack');
  await pressButtons(phone, 'Add member');
};

test.describe('scenarios', () => {
  const FIRST_BUTTONS = {fresh: 'Pair radio', paired: 'Create or join a pack'};
  for (const [scenario, name] of Object.entries(FIRST_BUTTONS)) {
    test(`${scenario} opens without a pack`, async ({openPreview}) => {
      const {phones} = await openPreview({scenario});

      await expect(phones[0].getByRole('button', {name})).toBeVisible();
      await expect(phones[0].getByRole('button', {name: 'Continue'})).toBeHidden();
    });
  }

  const STATUS_LINES = {
    alone: '1 member · Radio connected',
    trip: '2 need a look',
    legacy: '4 members · Radio connected',
    'full-pack': '64 members · Radio connected',
  };
  for (const [scenario, status] of Object.entries(STATUS_LINES)) {
    test(`${scenario} opens a pack with "${status}"`, async ({openPreview}) => {
      const {phones} = await openPreview({scenario});

      await pressButtons(phones[0], 'Continue');

      await expect(phones[0].getByText(status)).toBeVisible();
    });
  }
});

test.describe('saved data', () => {
  test('a reload keeps the messages, the radios, the members and the time', async ({
    openPreview,
  }) => {
    const preview = await openPreview({scenario: 'alone'});
    await preview.runInHost(async ({addMember}) => (await addMember()).radio.setInRange(false));
    await sendText(preview, 'At the hut');
    await preview.advanceTime(HOUR_MS);
    const savedTime = await preview.runInHost(({clock}) => clock.getTime());

    await preview.reloadPage();
    await preview.openThread();

    await expect(preview.phones[0].getByText('At the hut')).toBeVisible();
    const radioState = await preview.runInHost(({members}) => members[0].radio.getState());
    expect(radioState.isInRange).toBe(false);
    expect(await preview.runInHost(({clock}) => clock.getTime())).toBeGreaterThan(savedTime);
  });

  test('a reset restores the scenario', async ({openPreview}) => {
    const preview = await openPanel(openPreview, {scenario: 'alone', tabName: 'Guide'});
    await preview.runInPhone(({getRadio}) => getRadio().setPower(false));

    await pressButtons(preview.panel, 'Reset this scenario');
    await pressButtons(preview.phones[0], 'Continue');

    await expect(preview.phones[0].getByText('Radio connected')).toBeVisible();
  });
});

test.describe('panel', () => {
  test('switches the radio off', async ({openPreview}) => {
    const {panel, phones} = await openPanel(openPreview, {scenario: 'alone', tabName: 'Phone'});

    await panel.getByRole('switch', {name: 'Radio on'}).click();
    await pressButtons(panel, 'Close the preview panel');

    await expect(phones[0].getByText('Radio not connected')).toBeVisible();
  });

  test('adds a member whose text reaches the phone as time advances', async ({openPreview}) => {
    const {panel, phones} = await openPanel(openPreview, {scenario: 'alone', tabName: 'Members'});
    await pressButtons(panel, 'Pause time');
    await pressButtons(panel, 'Add a simulated member');

    await panel.getByRole('textbox').fill('Wait for me');
    await pressButtons(panel, 'Send');
    await pressButtons(panel, '+2 min');

    await expect(phones[0].getByText('Wait for me')).toBeVisible();
  });

  test('lists a sent text in the radio log', async ({openPreview}) => {
    const preview = await openPanel(openPreview, {scenario: 'legacy', tabName: 'Mesh'});

    await sendText(preview, 'At the hut');

    await expect(preview.panel.getByRole('list')).toContainText('Phone 1TEXT');
  });
});

test.describe('simulated members', () => {
  test('answer a phone once, and not each other', async ({openPreview}) => {
    const preview = await openPreview({scenario: 'trip', hasAutomaticReplies: true});
    const initialCount = await countIncomingMessages(preview);

    await sendText(preview, 'Is the hut open?');
    await preview.advanceTime(10 * MINUTE_MS);

    expect(await countIncomingMessages(preview)).toBe(initialCount + 1);
  });

  test('confirm an SOS', async ({openPreview}) => {
    const preview = await openPreview({scenario: 'trip', hasAutomaticReplies: true});

    await preview.runInPhone(({runtime, getPack}) =>
      runtime.core.messaging.startSos({packId: getPack().id}),
    );
    await preview.advanceTime(MINUTE_MS);

    const [sos] = await preview.runInPhone(({runtime}) => runtime.store.getState().sos);
    expect(sos.state).toBe('confirmed');
  });
});

test.describe('stand-ins', () => {
  test('the scanner reads the code on another phone', async ({openPreview}) => {
    const {phones} = await openPreview({scenario: 'alone', phoneCount: 2});
    await openJoinCard(phones[1], 'Noor');

    await openCardScanner(phones[0]);

    await expect(phones[0].getByText('Noor', {exact: true})).toBeVisible();
  });

  test('a simulated joiner joins once its card is accepted', async ({openPreview}) => {
    const {phones, advanceTime} = await openPreview({scenario: 'alone'});
    await openCardScanner(phones[0]);

    await pressButtons(phones[0], 'Scan a simulated card');
    await pressButtons(phones[0], 'Accept');
    await advanceTime(MINUTE_MS);

    await expect(phones[0].getByLabel('Mara is in the pack')).toBeVisible();
  });

  test('a simulated welcome admits the phone to a pack', async ({openPreview}) => {
    const {phones} = await openPreview({scenario: 'paired'});
    await openJoinCard(phones[0], 'Mara');

    await pressButtons(phones[0], 'Scan the welcome');
    await pressButtons(phones[0], 'Scan a simulated welcome');
    await chooseTripSharing(phones[0]);

    await expect(phones[0].getByText('2 members')).toBeVisible();
  });

  test('the recorder records the sample clip without a microphone', async ({openPreview}) => {
    const {page, phones, openThread, advanceTime} = await openPreview({scenario: 'legacy'});
    await openThread();

    await phones[0].getByRole('button', {name: 'Hold to talk'}).hover();
    await page.mouse.down();
    await phones[0].getByText(/^[1-7] s$/).waitFor();
    await advanceTime(MINUTE_MS);

    await expect(phones[0].getByRole('button', {name: 'Play voice note'})).toBeVisible();
  });

  test('the gallery offers the sample photo', async ({openPreview}) => {
    const {phones, openThread, pickPhoto} = await openPreview({scenario: 'legacy'});
    await openThread();
    await pressButtons(phones[0], 'Attach');
    await pressButtons(phones[0], 'Gallery');

    await pickPhoto();

    await expect(phones[0].getByLabel('Preview of the photo')).toBeVisible();
  });

  test('a notification on the lock screen opens its thread', async ({openPreview}) => {
    const preview = await openPreview({scenario: 'legacy'});
    await preview.setControls({isLocked: true});
    await preview.runInHost(({getMember}) => getMember('Noor').sendText('Lunch?', {to: 'Lena'}));
    await preview.advanceTime(2 * MINUTE_MS);

    await preview.systems[0].getByRole('button', {name: 'Lunch?'}).click();

    await expect(preview.phones[0].getByText('Lunch?')).toBeVisible();
  });
});
