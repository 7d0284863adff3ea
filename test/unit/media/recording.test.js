import {getVoiceDurationMs} from '../../../src/codecs/voice';
import {createSpeech} from '../../fakes/signals';
import {createTestMedia, delayMethod} from './testMedia';

const RECORDING_FAILED = {code: 'RECORDING_FAILED'};

const recordFor = async (durationMs, callbacks) => {
  const testMedia = createTestMedia();
  await testMedia.media.startRecording(callbacks);
  await testMedia.clock.advanceTime(durationMs);
  return testMedia;
};

test('returns a note as long as the press', async () => {
  const {media} = await recordFor(1000);

  const body = await media.finishRecording();

  expect(getVoiceDurationMs(body)).toBe(1000);
});

test('reports the elapsed time and the level', async () => {
  const onProgress = jest.fn();

  await recordFor(300, {onProgress});

  expect(onProgress).toHaveBeenLastCalledWith({elapsedMs: 300, level: expect.closeTo(0.59)});
});

test.each([
  [7999, 0],
  [8000, 1],
  [28000, 1],
])('after %i ms, has reported the limit %i times', async (durationMs, expectedCount) => {
  const onLimitReached = jest.fn();

  await recordFor(durationMs, {onLimitReached});

  expect(onLimitReached).toHaveBeenCalledTimes(expectedCount);
});

test('cuts a recording that stopped late to 8.0 s', async () => {
  const {media} = await recordFor(8200);

  const body = await media.finishRecording();

  expect(getVoiceDurationMs(body)).toBe(8000);
});

test('returns the note only once when it is finished twice', async () => {
  const {media} = await recordFor(600);

  const bodies = await Promise.all([media.finishRecording(), media.finishRecording()]);

  expect(bodies).toEqual([expect.any(Uint8Array), null]);
});

test('discards an accidental tap', async () => {
  const {media, audioRecorder} = await recordFor(200);

  const body = await media.finishRecording();

  expect(body).toBeNull();
  expect(audioRecorder.isRecording()).toBe(false);
});

test('discards a press that is released before the recorder has started', async () => {
  const {media, audioRecorder, clock} = createTestMedia();
  const onLimitReached = jest.fn();
  delayMethod(clock, audioRecorder, 'startRecording', 900);
  media.startRecording({onLimitReached});
  await clock.advanceTime(800);

  const finishing = media.finishRecording();
  await clock.advanceTime(20000);

  expect(await finishing).toBeNull();
  expect(audioRecorder.isRecording()).toBe(false);
  expect(onLimitReached).not.toHaveBeenCalled();
});

test('records a press that follows a tap at once', async () => {
  const {media, audioRecorder, clock} = createTestMedia();
  delayMethod(clock, audioRecorder, 'startRecording', 100);

  media.startRecording();
  media.finishRecording();
  media.startRecording();
  await clock.advanceTime(1200);

  expect(getVoiceDurationMs(await media.finishRecording())).toBe(1000);
});

test('replaces a recording that was never finished', async () => {
  const {media, clock} = await recordFor(3000);

  await media.startRecording();
  await clock.advanceTime(600);

  expect(getVoiceDurationMs(await media.finishRecording())).toBe(600);
});

test('releases the microphone and the limit timer on cancel', async () => {
  const onLimitReached = jest.fn();
  const {media, audioRecorder, clock} = await recordFor(2000, {onLimitReached});

  await media.cancelRecording();
  await clock.advanceTime(20000);

  expect(audioRecorder.isRecording()).toBe(false);
  expect(onLimitReached).not.toHaveBeenCalled();
});

test('stops playback when a recording starts', async () => {
  const {media, audioPlayer} = createTestMedia();
  await media.playMorse('---', 12);

  await media.startRecording();

  expect(audioPlayer.isPlaying()).toBe(false);
});

test('rejects when the recorder cannot start', async () => {
  const {media, audioRecorder} = createTestMedia();
  jest.spyOn(audioRecorder, 'startRecording').mockRejectedValue(new Error('microphone in use'));

  await expect(media.startRecording()).rejects.toMatchObject(RECORDING_FAILED);
});

test('rejects an interrupted recording', async () => {
  const {media, audioRecorder} = await recordFor(2000);

  audioRecorder.interruptRecording();

  await expect(media.finishRecording()).rejects.toMatchObject(RECORDING_FAILED);
});

test.each([
  [5000, 1500],
  [600, 0],
])('rejects a press of %d ms that recorded only %d ms', async (heldMs, recordedMs) => {
  const {media, audioRecorder} = await recordFor(heldMs);

  jest.spyOn(audioRecorder, 'stopRecording').mockResolvedValue(createSpeech(recordedMs));

  await expect(media.finishRecording()).rejects.toMatchObject(RECORDING_FAILED);
});

test.each([0, -300])('refuses a recording whose samples are all %i', async value => {
  const {media, audioRecorder} = await recordFor(5000);
  audioRecorder.stopRecording = async () => createSpeech(5000).fill(value);

  await expect(media.finishRecording()).rejects.toMatchObject({code: 'RECORDING_SILENT'});
});

test('accepts a whisper', async () => {
  const {media, audioRecorder} = await recordFor(1000);
  audioRecorder.stopRecording = async () => createSpeech(1000).map(sample => sample / 200);

  expect(getVoiceDurationMs(await media.finishRecording())).toBe(1000);
});
