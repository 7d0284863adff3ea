import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createAirtimeWindow} from './airtimeWindow';
import {SLOT_MS, drawOriginatorDelayMs, drawRelayDelayMs} from './contention';
import {createTransmitQueue, isDeferred} from './transmitQueue';

const MAX_DUTY_CYCLE = 0.1;

/**
 * The medium access layer of one radio: transmit queue, backoff, carrier sense, half duplex,
 * collisions and duty cycle. Calls `onPacket(packet, snrDb)` for each packet that it decodes.
 */
export const createTransceiver = ({clock, random, channel, state, onPacket}) => {
  const queue = createTransmitQueue();
  const transmitAirtime = createAirtimeWindow({clock, bucketMs: MINUTE_MS, bucketCount: 60});
  const channelAirtime = createAirtimeWindow({clock, bucketMs: 10 * SECOND_MS, bucketCount: 6});
  const receptions = new Set();
  let backoffTimer = null;
  let transmission = null;

  const isChannelBusy = () => transmission !== null || receptions.size > 0;

  const corruptReceptions = () =>
    receptions.forEach(reception => {
      reception.isCorrupted = true;
    });

  const drawBackoffMs = packet => {
    if (isDeferred(packet) && packet.deferredUntil > clock.getTime()) {
      return packet.deferredUntil - clock.getTime();
    }
    return packet.isRelay
      ? drawRelayDelayMs(random, packet.snrDb)
      : drawOriginatorDelayMs(random, channelAirtime.getUtilization());
  };

  const cancelBackoff = () => {
    clock.clearTimeout(backoffTimer);
    backoffTimer = null;
  };

  /** Draws a backoff for the first packet. A running backoff is only ever shortened. */
  const startBackoff = () => {
    if (isChannelBusy() || queue.getLength() === 0) {
      return;
    }
    const backoffMs = drawBackoffMs(queue.getFirstPacket());
    if (!backoffTimer || backoffMs < clock.getRemainingMs(backoffTimer)) {
      cancelBackoff();
      backoffTimer = clock.setTimeout(transmitFirstPacket, backoffMs);
    }
  };

  const endTransmission = ({isAborted}) => {
    const {packet, timer, releaseChannel} = transmission;
    transmission = null;
    clock.clearTimeout(timer);
    transmitAirtime.addAirtime(packet.airtimeMs);
    channelAirtime.addAirtime(packet.airtimeMs);
    startBackoff();
    releaseChannel({isAborted});
  };

  const transmitFirstPacket = () => {
    const packet = queue.getFirstPacket();
    queue.removePacket(packet);
    backoffTimer = null;
    corruptReceptions();
    transmission = {
      packet,
      timer: clock.setTimeout(() => endTransmission({isAborted: false}), packet.airtimeMs),
      releaseChannel: channel.startTransmission(state, packet),
    };
    channel.reportTransmission(state, packet);
  };

  const startReception = () => {
    // Detecting a carrier takes one slot, so a backoff that ends sooner still transmits.
    if (backoffTimer && clock.getRemainingMs(backoffTimer) >= SLOT_MS) {
      cancelBackoff();
    }
    const wasBusy = isChannelBusy();
    const reception = {isPreambleDetected: !wasBusy, isCorrupted: wasBusy};
    corruptReceptions();
    receptions.add(reception);
    return reception;
  };

  const endReception = (reception, {packet, snrDb, isLost}) => {
    if (!receptions.delete(reception)) {
      return;
    }
    if (reception.isPreambleDetected) {
      channelAirtime.addAirtime(packet.airtimeMs);
    }
    // The firmware draws a new backoff after every reception, before it routes the packet.
    startBackoff();
    if (!reception.isCorrupted && !isLost) {
      onPacket(packet, snrDb);
    }
  };

  /** Returns null when `packet` is accepted, and otherwise the error code of the refusal. */
  const enqueuePacket = packet => {
    if (transmitAirtime.getUtilization() > MAX_DUTY_CYCLE) {
      return 'RADIO_DUTY_CYCLE';
    }
    if (!queue.addPacket(packet)) {
      return 'RADIO_QUEUE_FULL';
    }
    if (queue.getFirstPacket() === packet) {
      startBackoff();
    }
    return null;
  };

  const cancelPacket = packet => {
    queue.removePacket(packet);
    restartBackoffUnlessSendable();
  };

  const deferPacket = (packet, delayMs) => {
    queue.removePacket(packet);
    queue.addPacket({...packet, deferredUntil: clock.getTime() + delayMs});
    restartBackoffUnlessSendable();
  };

  // The next packet inherits the running backoff, unless it is deferred or there is none.
  const restartBackoffUnlessSendable = () => {
    if (queue.getLength() === 0 || isDeferred(queue.getFirstPacket())) {
      cancelBackoff();
      startBackoff();
    }
  };

  const removeStation = channel.addStation({state, startReception, endReception});

  const shutDown = () => {
    removeStation();
    receptions.clear();
    if (transmission) {
      endTransmission({isAborted: true});
    }
    cancelBackoff();
  };

  return {
    enqueuePacket,
    cancelPacket,
    deferPacket,
    shutDown,
    findQueuedPacket: queue.findPacket,
    getQueueLength: queue.getLength,
    getChannelUtilization: channelAirtime.getUtilization,
  };
};
