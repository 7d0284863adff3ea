import {encode as encodePng} from 'fast-png';

import {FRAGMENT_TIMEOUT_MS} from '../../../src/protocol/limits';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createScene} from '../../fakes/images';
import {openChat} from '../support/chatSteps';
import {startHold} from '../support/holdSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

const UNREADABLE_FILE = {name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('broken')};
const PORTRAIT_FILE = {
  name: 'portrait.png',
  mimeType: 'image/png',
  buffer: Buffer.from(encodePng(createScene(192, 256))),
};
// One byte of an unknown format version.
const UNREADABLE_DATA = '/w==';
// Longer than a text or status of the scenario, and shorter than any fragment of its media.
const MIN_FRAGMENT_FRAME_BYTES = 160;

const chooseAttachment = async (chat, label) => {
  await chat.pressButton('Attach');
  await chat.pressButton(label);
};

/** The phone gets the first `frameCount` fragments that follow the member's `call`, and no other. */
const receiveFirstFrames = async (chat, frameCount, ...call) => {
  await chat.runInPhone(
    ({services}, {maxCount, frameBytes}) => {
      let count = 0;
      services.radioLink.setReceiveFilter(
        frame => frame.length >= frameBytes && ++count <= maxCount,
      );
    },
    {maxCount: frameCount, frameBytes: MIN_FRAGMENT_FRAME_BYTES},
  );
  await chat.runAsMember(...call);
  await chat.advanceTime(25 * SECOND_MS);
};

const keyLetters = async (chat, letters) => {
  for (const letter of letters) {
    for (const signal of letter) {
      await startHold(chat.page, chat.getButton('Morse key'));
      await chat.advanceTime(signal === '.' ? 80 : 400);
      await chat.page.mouse.up();
    }
    await chat.advanceTime(SECOND_MS);
  }
};

test('voice notes', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.pauseTime();
  await chat.pressButton('Hold to talk');
  await chat.capture('media/voice-short-tap');
  await chat.advanceTime(10 * SECOND_MS);

  const {x, y} = await startHold(chat.page, chat.getButton('Hold to talk'));
  await chat.resumeTime();
  await chat.phone.getByText('3 s', {exact: true}).waitFor();
  await chat.pauseTime();
  await chat.capture('media/voice-recording');
  await chat.page.mouse.move(x - 140, y);
  await chat.capture('media/voice-cancelling');
  await chat.page.mouse.move(x, y);
  await chat.page.mouse.up();
  await chat.resumeTime();
  await chat.capture('media/voice-sent');

  await chat.pressButton('Play voice note');
  await chat.phone.getByText('0:03').waitFor();
  await chat.capture('media/voice-playing', {isSettled: false});

  await chat.runInPhone(({services: {audioRecorder}}) => {
    const {stopRecording} = audioRecorder;
    audioRecorder.stopRecording = async () => (await stopRecording()).fill(0);
  });
  await startHold(chat.page, chat.getButton('Hold to talk'));
  await chat.phone.getByText('6 s', {exact: true}).waitFor();
  await chat.page.mouse.up();
  await chat.phone.getByText('Nothing was recorded').waitFor();
  await chat.capture('media/voice-silent');
  await chat.advanceTime(MINUTE_MS);

  await chat.setControls({permissions: {microphone: 'blocked'}});
  await chat.pressButton('Hold to talk');
  await chat.capture('media/voice-microphone-denied');
});

test('incomplete and unreadable media', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.runAsMember('Piet', 'sendContent', {type: 'voice', data: UNREADABLE_DATA});
  await chat.runAsMember('Piet', 'sendContent', {type: 'photo', data: UNREADABLE_DATA});
  await chat.advanceTime(MINUTE_MS);
  await chat.capture('media/unreadable');

  await chat.pauseTime();
  await receiveFirstFrames(chat, 2, 'Mara', 'sendVoice');
  await receiveFirstFrames(chat, 2, 'Jonas', 'sendPhoto');
  await chat.phone.getByText('Photo arriving').waitFor();
  await chat.capture('media/arriving');
  await chat.advanceTime(FRAGMENT_TIMEOUT_MS);
  await chat.capture('media/partial');
  await chat.pressButton('Open photo');
  await chat.capture('media/photo-viewer-partial');
});

test('direct photos', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.openThread('Ilka');
  await receiveFirstFrames(chat, 4, 'Ilka', 'sendPhoto', {to: 'Lena'});
  await chat.phone.getByText('Photo arriving').waitFor();
  await chat.capture('media/photo-direct-arriving');

  await chooseAttachment(chat, 'Gallery');
  await chat.pickPhoto(PORTRAIT_FILE);
  await chat.getButton('Send').waitFor();
  await chat.capture('media/photo-preview-portrait');
  await chat.pressButton('Send');
  await chat.capture('media/photo-sent-portrait');
});

test('sending a photo', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chooseAttachment(chat, 'Camera');
  await chat.capture('media/photo-camera');
  await chat.runInPhone(phone => phone.failCamera());
  await chat.capture('media/photo-camera-failed');
  await chat.pressButton('Try again');
  await chat.pressButton('Take photo');
  await chat.getButton('Send').waitFor();
  await chat.capture('media/photo-preview');
  await chat.pressButton('Send');
  await chat.capture('media/photo-sent');
  await chat.pressButton('Open photo');
  await chat.capture('media/photo-viewer');
  await chat.phone.getByRole('img', {name: 'Photo', exact: true}).dblclick({delay: 50});
  await chat.capture('media/photo-viewer-zoomed');

  await chat.setControls({permissions: {camera: 'blocked'}});
  await chat.exhaustBudget(12 * MINUTE_MS);
  await chooseAttachment(chat, 'Camera');
  await chat.capture('media/photo-camera-denied');
  await chat.pressButton('Choose from gallery');
  await chat.pickPhoto(UNREADABLE_FILE);
  await chat.capture('media/photo-unreadable-file');
  await chat.pressButton('Choose from gallery');
  await chat.pickPhoto();
  await chat.getButton('Send').waitFor();
  await chat.capture('media/photo-preview-waiting');

  await chat.runInPhone(({services}) => {
    services.imageResizer.resizeToPng = () => new Promise(() => {});
  });
  await chat.pressButton('Back');
  await chooseAttachment(chat, 'Gallery');
  await chat.pickPhoto();
  await chat.capture('media/photo-preparing');
});

test('Morse', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.runAsMember('Piet', 'sendMorse', 'OK');
  await chat.advanceTime(10 * SECOND_MS);
  await chooseAttachment(chat, 'Morse');
  await chat.capture('media/morse-empty');

  await chat.pauseTime();
  await keyLetters(chat, ['.-', '-', '', '....', '..-']);
  await startHold(chat.page, chat.getButton('Morse key'));
  await chat.capture('media/morse-keying');
  await chat.page.mouse.up();
  await chat.resumeTime();

  await chat.pressButton('Type instead');
  const input = chat.phone.getByLabel('Text to send as Morse');
  await input.fill('At hut #2');
  await chat.capture('media/morse-unsupported');
  await input.fill('At the hut by noon');
  await chat.capture('media/morse-typed');
  await chat.pressButton('Send Morse');
  await chat.pressButton('Close Morse mode');
  await chat.pressButton('Play Morse');
  await chat.capture('media/morse-playing');
  await chat.pressButton('Morse alphabet: English');
  await chat.capture('media/morse-alphabets');
});

test('SOS and Ukrainian in Morse', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chooseAttachment(chat, 'Morse');
  await chat.pressButton('Type instead');
  await chat.phone.getByLabel('Text to send as Morse').fill('привіт');
  await chat.pressButton('Send Morse');
  await chat.pressButton('Use the Morse key');
  await chat.pauseTime();
  await keyLetters(chat, ['...---...']);
  await chat.capture('media/morse-sos');
});

test('media on a small phone with large text', async ({openPreview}) => {
  const chat = await openChat(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);
  await chat.runAsMember('Jonas', 'sendPhoto');
  await chat.advanceTime(MINUTE_MS);
  await chat.runAsMember('Jonas', 'sendVoice');
  await chat.advanceTime(MINUTE_MS);
  await startHold(chat.page, chat.getButton('Hold to talk'));
  await chat.phone.getByText('5 s', {exact: true}).waitFor();
  await chat.capture('media/voice-recording-large-text', {isSettled: false});
  await chat.page.mouse.up();

  await chooseAttachment(chat, 'Gallery');
  await chat.pickPhoto();
  await chat.getButton('Send').waitFor();
  await chat.capture('media/photo-preview-large-text');
  await chat.pressButton('Back');

  await chat.runAsMember('Piet', 'sendMorse', 'All good');
  await chat.advanceTime(MINUTE_MS);
  await chooseAttachment(chat, 'Morse');
  await chat.capture('media/morse-large-text');
});
