import {device, resetDevice} from './mocks';
import {createAudioPlayer} from '../../src/native/audioPlayer';
import {createAudioRecorder} from '../../src/native/audioRecorder';

const WAV_BYTES = Uint8Array.of(1, 2, 3);

const finishPlayback = () => {
  device.events.emit('playbackEnd');
  jest.runAllTimers();
};

let onProgress;

jest.useFakeTimers();
beforeEach(async () => {
  await resetDevice();
  onProgress = jest.fn();
});

describe('audio recorder', () => {
  let recorder;

  beforeEach(() => {
    recorder = createAudioRecorder();
  });

  test('returns 16-bit samples and clips decoder overshoot', async () => {
    device.audio.microphoneSamples = Float32Array.of(0, 0.25, 1.2, -1.2);
    await recorder.startRecording({onProgress});

    const samples = await recorder.stopRecording();

    expect(samples).toEqual(Int16Array.of(0, 8192, 32767, -32767));
  });

  test.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (currentMetering, level) => {
    await recorder.startRecording({onProgress});

    device.events.emit('recordingProgress', {currentPosition: 120, currentMetering});

    expect(onProgress).toHaveBeenCalledWith({elapsedMs: 120, level});
  });

  test.each(['stopRecording', 'cancelRecording'])('%s deletes the recording', async method => {
    await recorder.startRecording({onProgress});

    await recorder[method]();

    expect(device.files.size).toBe(0);
  });

  describe('when Android stops before any audio has arrived', () => {
    beforeEach(() => {
      device.audio.microphoneSamples = new Float32Array(0);
      return recorder.startRecording({onProgress});
    });

    test('returns no samples', async () => {
      expect(await recorder.stopRecording()).toEqual(new Int16Array(0));
    });

    test("ignores the library's progress timer, which keeps running", async () => {
      await recorder.stopRecording();

      device.events.emit('recordingProgress', {currentPosition: 60, currentMetering: 0});

      expect(onProgress).not.toHaveBeenCalled();
    });
  });

  test('rejects when the microphone is busy', async () => {
    device.failures.startRecorder = new Error('start failed.');

    const result = recorder.startRecording({onProgress});

    await expect(result).rejects.toThrow('start failed');
  });

  test('deletes a recording that cannot be decoded', async () => {
    device.failures.decodeAudioData = new Error('Failed to decode audio data.');
    await recorder.startRecording({onProgress});

    await expect(recorder.stopRecording()).rejects.toThrow('Failed to decode');

    expect(device.files.size).toBe(0);
  });
});

describe('audio player', () => {
  let player;
  let onEnd;

  beforeEach(() => {
    player = createAudioPlayer();
    onEnd = jest.fn();
    return player.playWav(WAV_BYTES, {onProgress, onEnd});
  });

  test('reports the position', () => {
    device.events.emit('playbackProgress', {currentPosition: 480, duration: 2000});

    expect(onProgress).toHaveBeenCalledWith(480);
  });

  test('reports the end and deletes the file', () => {
    finishPlayback();

    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(device.files.size).toBe(0);
  });

  test('waits for the remaining sound after the end event, which iOS sends early', () => {
    device.events.emit('playbackEnd');

    expect(onEnd).not.toHaveBeenCalled();
  });

  test("does not report the previous sound's end for the next sound", async () => {
    device.events.emit('playbackEnd');

    await player.playWav(WAV_BYTES, {onEnd});
    jest.runAllTimers();

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('does not report an end after stopPlayback', async () => {
    await player.stopPlayback();

    finishPlayback();

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('replaces the playing sound without reporting its end', async () => {
    const nextBytes = Uint8Array.of(9);

    await player.playWav(nextBytes);
    finishPlayback();

    expect(device.audio.playingBytes).toBe(nextBytes);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('deletes the file of a sound that cannot start', async () => {
    device.failures.startPlayer = new Error('MediaPlayer error: what=1, extra=-1010');

    await expect(player.playWav(WAV_BYTES)).rejects.toThrow('MediaPlayer error');

    expect(device.files.size).toBe(0);
  });
});

describe('the iOS audio session', () => {
  let player;

  beforeEach(async () => {
    await resetDevice({os: 'ios'});
    player = createAudioPlayer();
    await player.playWav(WAV_BYTES);
  });

  test("is released after a sound, so that the user's music resumes", () => {
    device.events.emit('playbackEnd');
    jest.runAllTimers();

    expect(device.audio.isSessionActive).toBe(false);
  });

  test('is kept for a sound that follows at once', async () => {
    await player.playWav(WAV_BYTES);
    jest.runAllTimers();

    expect(device.audio.isSessionActive).toBe(true);
  });
});
