import {createTestMedia} from './testMedia';

const PERIOD_MS = 3560;

const startTestAlarm = async () => {
  const testMedia = createTestMedia();
  await testMedia.media.startAlarm();
  return testMedia;
};

test('repeats its tone and vibration', async () => {
  const {audioPlayer, vibration, clock} = await startTestAlarm();

  await clock.advanceTime(3 * PERIOD_MS);

  expect(audioPlayer.playedWavs).toHaveLength(4);
  expect(vibration.playedPatterns).toHaveLength(4);
});

test('falls silent at once on stopAlarm', async () => {
  const {media, audioPlayer, vibration} = await startTestAlarm();

  await media.stopAlarm();

  expect(audioPlayer.isPlaying()).toBe(false);
  expect(vibration.isVibrating()).toBe(false);
});

test('does not repeat after two starts and one stop', async () => {
  const {media, audioPlayer, clock} = await startTestAlarm();
  await media.startAlarm();

  await media.stopAlarm();
  await clock.advanceTime(3 * PERIOD_MS);

  expect(audioPlayer.playedWavs).toHaveLength(1);
});

test('is not stopped by stopPlayback', async () => {
  const {media, audioPlayer} = await startTestAlarm();

  await media.stopPlayback();

  expect(audioPlayer.isPlaying()).toBe(true);
});

test('interrupts a message that is playing', async () => {
  const {media, vibration} = createTestMedia();
  const onEnd = jest.fn();
  await media.playMorse('---', 12, {onEnd});

  await media.startAlarm();

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(vibration.isVibrating()).toBe(true);
});

test('pauses for a message that the user starts, and then resumes', async () => {
  const {media, vibration, clock} = await startTestAlarm();

  await media.playMorse('-----', 5);
  await clock.advanceTime(2 * PERIOD_MS);

  const signalCounts = vibration.playedPatterns.map(timings => Math.ceil(timings.length / 2));
  expect(signalCounts).toEqual([9, 5, 9]);
});

test('leaves a message playing when the alarm is stopped', async () => {
  const {media, audioPlayer} = await startTestAlarm();
  await media.playMorse('---', 12);

  await media.stopAlarm();

  expect(audioPlayer.isPlaying()).toBe(true);
});

test('keeps vibrating while the player fails', async () => {
  const {media, audioPlayer, vibration, clock} = createTestMedia();
  jest.spyOn(audioPlayer, 'playWav').mockRejectedValue(new Error('audio session in use'));

  await media.startAlarm();
  await clock.advanceTime(PERIOD_MS);

  expect(vibration.isVibrating()).toBe(true);
});
