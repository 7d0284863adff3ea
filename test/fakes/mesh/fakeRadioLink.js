import {Mutex} from 'async-mutex';
import {createNanoEvents} from 'nanoevents';

import AppError from '../../../src/AppError';
import {MAX_FRAME_BYTES} from '../../../src/protocol/limits';
import {FACTORY_PIN, MAX_HOP_LIMIT} from '../../../src/radio/radioLink';
import {createFakeBluetooth} from './fakeBluetooth';

const getRadioInfo = session => {
  const {model, firmwareVersion, batteryPct, isCharging, role, hasFactoryPin} = session.getState();
  return {model, firmwareVersion, batteryPct, isCharging, role, hasFactoryPin};
};

const validateWrite = (frame, {hopLimit}) => {
  if (frame.length > MAX_FRAME_BYTES) {
    throw new RangeError(
      `frame length must be at most ${MAX_FRAME_BYTES} bytes, got ${frame.length}`,
    );
  }
  if (!Number.isInteger(hopLimit) || hopLimit < 0 || hopLimit > MAX_HOP_LIMIT) {
    throw new RangeError(`hopLimit must be an integer from 0 to ${MAX_HOP_LIMIT}, got ${hopLimit}`);
  }
};

/**
 * The `radioLink` service of one phone on a simulated mesh, with controls for tests.
 * `nearbyRadioIds` lists the radios in Bluetooth range; without it, all are.
 * A radio serves one phone, so call `disconnect` before replacing a link with a new one.
 * Frames are copied in both directions, because the phone may be in another iframe.
 */
export const createFakeRadioLink = ({mesh, clock, nearbyRadioIds}) => {
  const emitter = createNanoEvents();
  const writeMutex = new Mutex();
  const writtenFrames = [];
  let writeDelayMs = 0;
  let writeErrorCode = null;
  let receiveFilter = null;

  const emitFrame = (frame, {hopCount = 0} = {}) =>
    emitter.emit('frame', {frame: Uint8Array.from(frame), hopCount});

  const phone = {
    onFrame: ({frame, hopCount}) => {
      if (!receiveFilter || receiveFilter(Uint8Array.from(frame))) {
        emitFrame(frame, {hopCount});
      }
    },
    onTelemetry: telemetry => emitter.emit('telemetry', telemetry),
    onDisconnect: () => emitter.emit('disconnect'),
  };
  const bluetooth = createFakeBluetooth({mesh, clock, nearbyRadioIds, phone});

  const requireSession = () => {
    const session = bluetooth.getSession();
    if (!session) {
      throw new AppError('RADIO_NOT_CONNECTED', 'no radio is connected');
    }
    return session;
  };

  const runWrite = async write => {
    const session = requireSession();
    return writeMutex.runExclusive(async () => {
      if (writeDelayMs > 0) {
        await new Promise(resolve => clock.setTimeout(resolve, writeDelayMs));
      }
      if (bluetooth.getSession() !== session) {
        throw new AppError('RADIO_NOT_CONNECTED', 'the connection closed during the write');
      }
      if (writeErrorCode) {
        throw new AppError(writeErrorCode, `refuseWrites is set to ${writeErrorCode}`);
      }
      return write(session);
    });
  };

  /** Beyond the contract, `options.wantAck` repeats the packet until a relay is received. */
  const writeFrame = async (frame, options) => {
    validateWrite(frame, options);
    const frameCopy = Uint8Array.from(frame);
    return runWrite(session => {
      session.sendFrame(frameCopy, options);
      writtenFrames.push(frameCopy);
      return {queueLength: session.getQueueLength()};
    });
  };

  const radioLink = {
    watchBluetoothState: bluetooth.watchBluetoothState,
    startScan: bluetooth.startScan,
    connect: (radioId, options) => bluetooth.connect(radioId, options).then(getRadioInfo),
    disconnect: async () => bluetooth.disconnect(),
    readInfo: async () => getRadioInfo(requireSession()),
    writeSetup: role => runWrite(session => session.commitSettings({role})),
    writePin: pin =>
      runWrite(session => session.commitSettings({hasFactoryPin: pin === FACTORY_PIN})),
    writeFrame,
    readQueueLength: async () => requireSession().getQueueLength(),
    on: (eventName, listener) => emitter.on(eventName, listener),
  };

  const testControls = {
    setBluetoothState: bluetooth.setBluetoothState,
    dropConnection: bluetooth.dropConnection,
    setConnectDelay: bluetooth.setConnectDelay,
    setWriteDelay: delayMs => {
      writeDelayMs = delayMs;
    },
    /** Frame, set-up and PIN writes reject with `errorCode` until it is set to null. */
    refuseWrites: errorCode => {
      writeErrorCode = errorCode;
    },
    /** Emits a 'frame' event at once, whatever the connection and the receive filter. */
    injectFrame: emitFrame,
    /** The phone loses each frame for which `filter(frame)` is false; its radio still relays it. */
    setReceiveFilter: filter => {
      receiveFilter = filter;
    },
    /** Returns the frames that a radio accepted, oldest first. */
    getWrittenFrames: () => writtenFrames.map(frame => Uint8Array.from(frame)),
  };

  return {...radioLink, ...testControls};
};
