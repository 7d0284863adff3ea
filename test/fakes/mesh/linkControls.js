import {createNanoEvents} from 'nanoevents';

import AppError from '../../../src/AppError';

/** Returns the RadioLink `link`, which runs on the fake `bluetooth`, with controls for tests. */
export const addLinkControls = (link, bluetooth) => {
  const emitter = createNanoEvents();
  const writtenFrames = [];
  let writeErrorCode = null;
  let receiveFilter = null;

  // Frames are copied in both directions, because the phone may be in another iframe than the mesh.
  const emitFrame = (frame, {hopCount = 0, ageMs = 0} = {}) =>
    emitter.emit('frame', {frame: Uint8Array.from(frame), hopCount, ageMs});

  link.on('frame', event => {
    if (!receiveFilter || receiveFilter(Uint8Array.from(event.frame))) {
      emitFrame(event.frame, event);
    }
  });

  const writeFrame = async (frame, options) => {
    if (writeErrorCode) {
      throw new AppError(writeErrorCode, `refuseWrites is set to ${writeErrorCode}`);
    }
    const frameCopy = Uint8Array.from(frame);
    const result = await link.writeFrame(frameCopy, options);
    writtenFrames.push(frameCopy);
    return result;
  };

  return {
    ...link,
    writeFrame,
    on: (eventName, listener) => (eventName === 'frame' ? emitter : link).on(eventName, listener),

    setBluetoothState: bluetooth.setBluetoothState,
    dropConnection: bluetooth.dropConnection,
    setConnectDelay: bluetooth.setConnectDelay,
    /** `writeFrame` rejects with `errorCode` until it is set to null. */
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
};
