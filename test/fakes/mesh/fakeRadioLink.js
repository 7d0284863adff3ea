import {createNanoEvents} from 'nanoevents';

import {createBuzzerClient} from '../../../src/radio/meshtastic/buzzerClient';
import {getChannelKey} from '../../../src/radio/meshtastic/buzzerSettings';
import {createFramePacket} from '../../../src/radio/meshtastic/packets';
import {getRadioInfo} from '../../../src/radio/meshtastic/radioInfo';
import {createFakeBluetooth} from './fakeBluetooth';
import {addLinkControls} from './linkControls';

/**
 * A `radioLink` service that passes frames to a simulated radio without protobuf, for benchmarks
 * and messaging tests. It has no `writeSettings` or `playBeep`; createFirmwareLink has those.
 * A radio serves one phone, so call `disconnect` before replacing a link with a new one.
 */
export const createFakeRadioLink = ({mesh, clock, nearbyRadioIds}) => {
  const emitter = createNanoEvents();
  const bluetooth = createFakeBluetooth({mesh, clock, nearbyRadioIds});

  const openSession = (radio, onDisconnect) =>
    radio.openSession({
      onFrame: event => emitter.emit('frame', event),
      onTrigger: ({payload}) => emitter.emit('trigger', payload),
      onTelemetry: telemetry => emitter.emit('telemetry', telemetry),
      onDisconnect,
    });

  const getSessionInfo = session => {
    const {batteryPct, isCharging} = session.getState();
    return {...getRadioInfo(session.firmware.getSettings()), batteryPct, isCharging};
  };

  const connect = (radioId, {isReconnection} = {}) =>
    bluetooth
      .connect(radioId, {
        isReconnection,
        openSession,
        onDisconnect: () => emitter.emit('disconnect'),
      })
      .then(getSessionInfo);

  /** Beyond the contract, `options.wantAck` repeats the packet until a relay is received. */
  const writeFrame = async (frame, options) => {
    const {hopLimit, priority} = createFramePacket(frame, options);
    const session = bluetooth.requireSession();
    session.sendFrame(frame, {hopLimit, priority, wantAck: options.wantAck});
    return {queueLength: session.getQueueLength()};
  };

  const getFirmware = () => bluetooth.requireSession().firmware;
  const getDevice = () => getFirmware().getSettings();

  const buzzerClient = createBuzzerClient({
    clock,
    getDevice,
    sendAdminMessage: adminMessage => getFirmware().handleAdminMessage(adminMessage),
    transmitPacket: ({decoded, channelIndex, hopLimit, priority}) => {
      const channelKey = getChannelKey(getDevice(), channelIndex);
      bluetooth.requireSession().sendFrame(decoded.payload, {hopLimit, priority, channelKey});
    },
  });

  const link = {
    watchBluetoothState: bluetooth.watchBluetoothState,
    startScan: bluetooth.startScan,
    connect,
    disconnect: async () => bluetooth.disconnect(),
    getConnectedRadioId: () => bluetooth.getSession()?.getState().id ?? null,
    getInfo: () => getSessionInfo(bluetooth.requireSession()),
    writeFrame,
    ...buzzerClient,
    readQueueLength: async () => bluetooth.requireSession().getQueueLength(),
    on: (eventName, listener) => emitter.on(eventName, listener),
  };
  return addLinkControls(link, bluetooth);
};
