import {base64} from '@scure/base';

import {encodeVoice} from '../../../src/codecs/voice';
import {FRAGMENT_TIMEOUT_MS} from '../../../src/protocol/limits';
import {SECOND_MS} from '../../../src/timeUnits';
import {createSpeech} from '../../fakes/signals';
import {loseFrames} from '../../support/testFrames';
import {breakMethod} from '../../support/testStorage';
import {createPermissionOptions, runAccessibilityAction} from '../commonSteps';
import {
  fireTouch,
  holdAndRelease,
  holdButton,
  renderMediaPack,
  REPAIR_MS,
  TRANSFER_MS,
} from './mediaSteps';

const MICROPHONE = 'Hold to talk';

const createVoiceContent = async durationMs => ({
  type: 'voice',
  data: base64.encode(await encodeVoice(createSpeech(durationMs))),
});

const startRecording = async options => {
  const pack = await renderMediaPack(options);
  await holdButton(pack.anaView, MICROPHONE, 2 * SECOND_MS);
  return pack;
};

test('check 7: holding push-to-talk for 12 s stops at 8 s and sends the note', async () => {
  const {ana, anaView, benView} = await renderMediaPack();

  await holdButton(anaView, MICROPHONE, 8 * SECOND_MS - 1);
  expect(ana.services.audioRecorder.isRecording()).toBe(true);
  await anaView.advanceTime(1);
  expect(ana.services.audioRecorder.isRecording()).toBe(false);
  await anaView.advanceTime(4 * SECOND_MS);
  await fireTouch(anaView, MICROPHONE, 'responderRelease');
  await anaView.advanceTime(TRANSFER_MS);

  expect(await ana.listMessages()).toHaveLength(1);
  expect(benView.getByText('0:08')).toBeOnTheScreen();
});

describe('recording', () => {
  test('shows the seconds left', async () => {
    const {anaView} = await startRecording();

    expect(anaView.getByRole('timer')).toHaveTextContent('6 s');
  });

  test('sends on release', async () => {
    const {anaView} = await startRecording();

    await fireTouch(anaView, MICROPHONE, 'responderRelease');

    expect(anaView.getByText('0:02')).toBeOnTheScreen();
  });

  test('sends after sliding away and back', async () => {
    const {anaView} = await startRecording();

    await fireTouch(anaView, MICROPHONE, 'responderMove', 150);
    await fireTouch(anaView, MICROPHONE, 'responderMove', 290);
    await fireTouch(anaView, MICROPHONE, 'responderRelease');

    expect(anaView.getByText('0:02')).toBeOnTheScreen();
  });

  test('starts and sends by screen reader actions', async () => {
    const {anaView} = await renderMediaPack();

    await runAccessibilityAction(anaView, MICROPHONE, 'activate');
    await anaView.advanceTime(3 * SECOND_MS);
    await runAccessibilityAction(anaView, MICROPHONE, 'activate');

    expect(anaView.getByText('0:03')).toBeOnTheScreen();
  });

  test('explains an accidental tap and sends nothing', async () => {
    const {ana, anaView} = await renderMediaPack();

    await holdAndRelease(anaView, MICROPHONE, 100);

    expect(anaView.getByText(/Hold the microphone button while you talk/)).toBeOnTheScreen();
    expect(await ana.listMessages()).toEqual([]);
  });

  test('explains a denied microphone', async () => {
    const {anaView} = await renderMediaPack(createPermissionOptions('microphone', 'blocked'));

    await holdButton(anaView, MICROPHONE, SECOND_MS);

    expect(anaView.getByText('Ridgecall cannot use the microphone')).toBeOnTheScreen();
  });

  test('restores the composer when the recorder cannot start', async () => {
    const {ana, anaView} = await renderMediaPack();
    breakMethod(ana.services.audioRecorder, 'startRecording');

    await holdButton(anaView, MICROPHONE, SECOND_MS);

    expect(anaView.getByText(/The recording failed/)).toBeOnTheScreen();
    expect(anaView.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('says so when a call takes the microphone', async () => {
    const {ana, anaView} = await startRecording();
    ana.services.audioRecorder.interruptRecording();

    await fireTouch(anaView, MICROPHONE, 'responderRelease');

    expect(anaView.getByText(/The recording failed, so nothing was sent/)).toBeOnTheScreen();
  });

  const slideAway = ({anaView}) => fireTouch(anaView, MICROPHONE, 'responderMove', 150);

  test.each([
    [
      'a release after sliding away',
      pack => slideAway(pack).then(() => fireTouch(pack.anaView, MICROPHONE, 'responderRelease')),
    ],
    ['the limit after sliding away', slideAway],
    ['an interrupted gesture', ({anaView}) => fireTouch(anaView, MICROPHONE, 'responderTerminate')],
    ['the screen reader', ({anaView}) => runAccessibilityAction(anaView, MICROPHONE, 'cancel')],
    [
      'backgrounding',
      ({ana, anaView}) => anaView.runAction(() => ana.services.appState.setForeground(false)),
    ],
    ['closing the thread', ({anaView}) => anaView.pressButton('Back')],
  ])('is discarded by %s', async (_, interruptRecording) => {
    const pack = await startRecording({isDirect: true});

    await interruptRecording(pack);
    await pack.anaView.advanceTime(10 * SECOND_MS);

    expect(pack.ana.services.audioRecorder.isRecording()).toBe(false);
    expect(await pack.ana.listMessages(pack.ben)).toEqual([]);
  });
});

describe('a received note', () => {
  const playReceivedNote = async () => {
    const pack = await renderMediaPack();
    await pack.sendFromAna(await createVoiceContent(5 * SECOND_MS));
    await pack.benView.pressButton('Play voice note');
    return pack;
  };

  const receiveIncompleteNote = async () => {
    const pack = await renderMediaPack();
    const stopLosing = await loseFrames(pack.ben, frame => frame.fragmentIndex >= 1);
    await pack.sendFromAna(await createVoiceContent(5 * SECOND_MS));
    return {...pack, stopLosing};
  };

  test('counts down while it plays', async () => {
    const {benView} = await playReceivedNote();

    await benView.advanceTime(2.5 * SECOND_MS);

    expect(benView.getByText('0:03')).toBeOnTheScreen();
  });

  test('can be stopped', async () => {
    const {ben, benView} = await playReceivedNote();

    await benView.pressButton('Stop playing');

    expect(ben.services.audioPlayer.isPlaying()).toBe(false);
    expect(benView.getByLabelText('Play voice note')).toBeOnTheScreen();
  });

  test('is arriving until the fragment timeout, then partial', async () => {
    const {benView} = await receiveIncompleteNote();
    expect(benView.getByText('Voice note arriving')).toBeOnTheScreen();

    await benView.advanceTime(FRAGMENT_TIMEOUT_MS - TRANSFER_MS + 5 * SECOND_MS);

    expect(benView.getByText('Partial voice note')).toBeOnTheScreen();
  });

  test('becomes playable once it is repaired', async () => {
    const {benView, stopLosing} = await receiveIncompleteNote();
    await benView.advanceTime(FRAGMENT_TIMEOUT_MS);

    stopLosing();
    await benView.advanceTime(REPAIR_MS);

    expect(benView.getByLabelText('Play voice note')).toBeOnTheScreen();
  });

  test('says when it is unreadable', async () => {
    const {benView, sendFromAna} = await renderMediaPack();

    await sendFromAna({type: 'voice', data: base64.encode(Uint8Array.of(255))});

    expect(benView.getByText('This voice note cannot be played')).toBeOnTheScreen();
  });
});
