import {expect} from '@playwright/test';

import {SAMPLE_PHOTO_DATA} from '../../../src/demo/sampleMedia';
import {BUDGET_MS, BUDGET_WINDOW_MS} from '../../../src/radio/airtimeBudget';
import {injectMessage, injectOtherVersionFrame} from '../../support/testFrames';
import {getButton, pressButtons} from './commonSteps';

const LONG_PRESS_MS = 800;

/** Seals the frame in Node, with the key of the phone in the browser. */
const receiveFrame = async (preview, injectFrame, fields) => {
  const {packId, nodeId, time, secret} = await preview.runInPhone(async ({getPack, services}) => {
    const {id, ownNodeId} = getPack();
    const bytes = await services.secureStorage.getSecret(`pack.${id}.${ownNodeId}`);
    return {packId: id, nodeId: ownNodeId, time: services.clock.getTime(), secret: [...bytes]};
  });
  const frames = [];
  const services = {
    clock: {getTime: () => time},
    secureStorage: {getSecret: () => Uint8Array.from(secret)},
    radioLink: {injectFrame: frame => frames.push([...frame])},
  };
  const sentAt = time - (fields.ageMs ?? 0);
  await injectFrame({packId, nodeId, services}, {sentAt, ...fields});
  await preview.runInPhone(
    (phone, [frame]) => phone.services.radioLink.injectFrame(Uint8Array.from(frame)),
    frames,
  );
};

/** Opens the preview on the pack chat, and adds the steps of the chat to its controls. */
export const openChat = async (openPreview, options) => {
  const preview = await openPreview({scenario: 'trip', ...options});
  const [phone] = preview.phones;
  await preview.openThread();

  const pressButton = name => pressButtons(phone, name);
  // A stacked thread comes after the chat that it covers.
  const input = phone.getByRole('textbox', {name: 'Message', exact: true}).last();
  const timeline = phone.getByTestId('timeline').last();

  const scrollBy = top =>
    timeline.evaluate((element, offset) => (element.scrollTop += offset), top);

  const scrollUpTo = locator =>
    expect(async () => {
      await scrollBy(-3000);
      await expect(locator).toBeInViewport({timeout: 500});
    }).toPass({intervals: [0]});

  const restartAfterSql = async sql => {
    await preview.runInPhone(async ({runtime, services}, statement) => {
      await runtime.stop();
      await runtime.core.connection.runTransaction(() => services.database.execute(statement));
      await runtime.start();
    }, sql);
    await preview.openThread();
  };

  return {
    ...preview,
    phone,
    input,
    timeline,
    getButton: name => getButton(phone, name),
    pressButton,
    restartAfterSql,
    receiveMessage: fields => receiveFrame(preview, injectMessage, fields),
    receiveOtherVersion: fields => receiveFrame(preview, injectOtherVersionFrame, fields),
    sendText: async text => {
      await input.fill(text);
      await pressButton('Send');
    },
    queuePhoto: () =>
      preview.runInPhone(
        ({runtime, getPack}, content) =>
          runtime.core.messaging.sendMessage({packId: getPack().id, content}),
        {type: 'photo', data: SAMPLE_PHOTO_DATA},
      ),
    longPressText: text => timeline.getByText(text).last().click({delay: LONG_PRESS_MS}),
    closeSheet: () => getButton(phone, 'Close').click({position: {x: 20, y: 70}}),
    scrollBy,
    scrollUpTo,
    setRadioPower: isPowered =>
      preview.runInPhone(({getRadio}, value) => getRadio().setPower(value), isPowered),
    /** Calls a method of dev/simulation/simulatedMember.js. */
    runAsMember: (...call) =>
      preview.runInHost(
        ({getMember}, [callsign, methodName, ...values]) =>
          getMember(callsign)[methodName](...values),
        call,
      ),
    exhaustBudget: async releaseInMs => {
      const now = await preview.runInHost(({clock}) => clock.getTime());
      const sentAt = now + releaseInMs - BUDGET_WINDOW_MS;
      await restartAfterSql(
        `INSERT INTO transmissions (sentAt, airtimeMs) VALUES (${sentAt}, ${BUDGET_MS})`,
      );
    },
  };
};
