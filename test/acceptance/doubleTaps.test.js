import {fireEvent} from '@testing-library/react-native';

import {SECOND_MS} from '../../src/timeUnits';
import {startChat} from './chat/chatSteps';
import {openMap} from './map/mapSteps';
import {renderSosPack, runAndDeliver} from './sos/sosSteps';

const FIRST_TAP = {pageX: 200, pageY: 700, timestamp: 0};
const SECOND_TAP = {pageX: 206, pageY: 692, timestamp: 200};

const fireTap = (view, name, nativeEvent, eventName = 'press') =>
  view.runAction(() => fireEvent(view.getByRole('button', {name}), eventName, {nativeEvent}));

const confirmIncomingSos = async () => {
  const pack = await renderSosPack();
  await runAndDeliver(pack.view, pack.ben.startSos);
  await fireTap(pack.view, 'Confirm', FIRST_TAP);
  return {...pack, openDialer: jest.spyOn(pack.ana.services.dialer, 'openDialer')};
};

const sendFirstText = async () => {
  const pack = await startChat(1);
  await pack.chat.typeText('Message', 'First');
  await fireTap(pack.chat, 'Send', FIRST_TAP);
  return pack;
};

describe('the second tap of a double tap', () => {
  test('does not press the button that has appeared under the finger', async () => {
    const {view, openDialer} = await confirmIncomingSos();

    await fireTap(view, 'Try calling 112', SECOND_TAP);

    expect(openDialer).not.toHaveBeenCalled();
  });

  test('does not share a second position', async () => {
    const {view, listSentContents} = await openMap();
    await fireTap(view, 'Share my position', FIRST_TAP);

    await fireTap(view, 'Share my position', SECOND_TAP);

    expect(await listSentContents()).toHaveLength(1);
  });

  test('does not close the sheet that the first has opened', async () => {
    const {chat} = await startChat(1);
    await fireTap(chat, 'Attach', FIRST_TAP);

    await fireTap(chat, 'Close', SECOND_TAP);

    expect(chat.getByRole('button', {name: 'Morse'})).toBeOnTheScreen();
  });

  test('on Send does not start the microphone', async () => {
    const {chat, ana} = await sendFirstText();
    const startRecording = jest.spyOn(ana.services.audioRecorder, 'startRecording');

    await fireTap(chat, 'Hold to talk', SECOND_TAP, 'responderGrant');

    expect(startRecording).not.toHaveBeenCalled();
  });

  test('on Send sends a text that was typed in between', async () => {
    const {chat, ana} = await sendFirstText();
    await chat.typeText('Message', 'K');

    await fireTap(chat, 'Send', SECOND_TAP);

    expect(await ana.listTexts()).toEqual(['First', 'K']);
  });
});

test.each([
  ['elsewhere', {...SECOND_TAP, pageY: 600}],
  ['a second later', {...SECOND_TAP, timestamp: SECOND_MS}],
])('a tap %s is not a double tap', async (_, tap) => {
  const {view, openDialer} = await confirmIncomingSos();

  await fireTap(view, 'Try calling 112', tap);

  expect(openDialer).toHaveBeenCalledWith('112');
});
