import {FRAME_VERSION} from '../../../src/protocol/frame';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {createUpgradedPack} from '../../support/releasedPack';
import {injectOtherVersionFrame, loseFrames} from '../../support/testFrames';
import {renderChat, startChat} from './chatSteps';

describe('messages that do not arrive', () => {
  const loseTwoTexts = async () => {
    const {chat, ana, ben} = await startChat(2);
    const stopLosing = await loseFrames(ana, frame => frame.msgId <= 2);
    for (const text of ['One', 'Two', 'Three']) {
      await ben.sendText(text);
    }
    await chat.advanceTime(3 * MINUTE_MS);
    return {chat, stopLosing};
  };

  test('are marked in the timeline', async () => {
    const {chat} = await loseTwoTexts();

    expect(chat.getByText('Up to 2 messages from Ben have not arrived')).toBeOnTheScreen();
  });

  test('lose their marker when they arrive', async () => {
    const {chat, stopLosing} = await loseTwoTexts();

    stopLosing();
    await chat.advanceTime(30 * MINUTE_MS);

    expect(chat.queryByText(/not arrived/)).toBeNull();
  });
});

describe('a phone with another version', () => {
  const hearNewerBen = async () => {
    const {chat, ana, ben} = await startChat(2);
    ben.radio.setInRange(false);
    await chat.advanceTime(SECOND_MS);
    await injectOtherVersionFrame(ana, {senderNodeId: ben.nodeId, version: FRAME_VERSION + 1});
    await chat.advanceTime(SECOND_MS);
    return {chat, ben};
  };

  test('is named when it sends a frame of release 1.0.0', async () => {
    const simulation = await createUpgradedPack({type: APP_PHONE});
    const {ana, ben, cleo} = simulation;
    [ana, ben].forEach(phone => phone.radio.setPower(false));
    const chat = await renderChat(simulation, cleo);

    cleo.services.radioLink.injectFrame(ana.releasedFrame);
    await chat.advanceTime(SECOND_MS);

    expect(chat.getByText('Older app version: Ana')).toBeOnTheScreen();
  });

  test('asks the user to update if it is newer', async () => {
    const {chat} = await hearNewerBen();

    expect(chat.getByText(/until you update Ridgecall/)).toBeOnTheScreen();
  });

  test('is no longer named once it is heard in this version', async () => {
    const {chat, ben} = await hearNewerBen();

    ben.radio.setInRange(true);
    await ben.sendText('Hello');
    await chat.advanceTime(10 * SECOND_MS);

    expect(chat.queryByText(/app version/)).toBeNull();
  });

  test('is no longer named an hour after its last frame', async () => {
    const {chat} = await hearNewerBen();

    await chat.advanceTime(HOUR_MS + MINUTE_MS);

    expect(chat.queryByText(/app version/)).toBeNull();
  });
});
