import {MINUTE_MS} from '../../../src/timeUnits';

const MAX_BUFFERED_FRAME_COUNT = 13;
const TELEMETRY_INTERVAL_MS = MINUTE_MS;

/**
 * A radio's side of the Bluetooth connection. It serves one phone, {onFrame, onTrigger,
 * onTelemetry, onDisconnect}, and buffers frames and triggers while it has none.
 */
export const createPhonePort = ({clock, getTelemetry}) => {
  const buffer = [];
  let phone = null;
  let telemetryTimer = null;
  let drainTimer = null;

  const drainBuffer = () => {
    while (phone && buffer.length > 0) {
      const {frame, hopCount, channelKey, receivedAt} = buffer.shift();
      if (channelKey) {
        phone.onTrigger({key: channelKey, payload: frame});
      } else {
        phone.onFrame({frame, hopCount, ageMs: clock.getTime() - receivedAt});
      }
    }
  };

  const deliverFrame = frameEvent => {
    if (phone || buffer.length < MAX_BUFFERED_FRAME_COUNT) {
      buffer.push({...frameEvent, receivedAt: clock.getTime()});
    }
    drainBuffer();
  };

  const pushTelemetry = () => {
    telemetryTimer = clock.setTimeout(pushTelemetry, TELEMETRY_INTERVAL_MS);
    phone.onTelemetry(getTelemetry());
  };

  const attachPhone = newPhone => {
    phone = newPhone;
    telemetryTimer = clock.setTimeout(pushTelemetry, TELEMETRY_INTERVAL_MS);
    // The firmware sends its buffered frames after the handshake.
    if (buffer.length > 0) {
      drainTimer = clock.setTimeout(drainBuffer, 0);
    }
  };

  const detachPhone = () => {
    phone = null;
    clock.clearTimeout(telemetryTimer);
    clock.clearTimeout(drainTimer);
  };

  const disconnectPhone = () => {
    const disconnectedPhone = phone;
    detachPhone();
    disconnectedPhone?.onDisconnect();
  };

  const resetPort = () => {
    buffer.length = 0;
    disconnectPhone();
  };

  return {
    attachPhone,
    detachPhone,
    deliverFrame,
    drainBuffer,
    disconnectPhone,
    resetPort,
    hasPhone: () => phone !== null,
  };
};
