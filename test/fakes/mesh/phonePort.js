import {MINUTE_MS} from '../../../src/timeUnits';

const MAX_BUFFERED_FRAME_COUNT = 13;
const TELEMETRY_INTERVAL_MS = MINUTE_MS;

/**
 * A radio's side of the Bluetooth connection. It serves one phone, {onFrame, onTelemetry,
 * onDisconnect}, and buffers frames while it has none.
 */
export const createPhonePort = ({clock, getTelemetry}) => {
  const buffer = [];
  let phone = null;
  let telemetryTimer = null;
  let drainTimer = null;

  const drainBuffer = () => {
    while (phone && buffer.length > 0) {
      phone.onFrame(buffer.shift());
    }
  };

  const deliverFrame = frameEvent => {
    if (phone || buffer.length < MAX_BUFFERED_FRAME_COUNT) {
      buffer.push(frameEvent);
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

  const resetPort = () => {
    const disconnectedPhone = phone;
    buffer.length = 0;
    detachPhone();
    disconnectedPhone?.onDisconnect();
  };

  return {attachPhone, detachPhone, deliverFrame, resetPort, hasPhone: () => phone !== null};
};
