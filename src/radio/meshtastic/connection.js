import {Mutex} from 'async-mutex';

import AppError from '../../AppError';
import {SECOND_MS} from '../../timeUnits';
import {FromRadio, ToRadio} from './messages';
import {decodeMessage, encodeMessage} from './protobufCodec';

const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Exchanges ToRadio and FromRadio messages over one connection of a byte transport.
 * A failed read, a failed write or a missing response closes the connection and calls `onLoss`.
 */
export const createApiConnection = ({transport, clock, onMessage, onLoss}) => {
  // The firmware buffers only two queue statuses, so one request is in flight at a time.
  const requestMutex = new Mutex();
  let pendingOperation = null;
  let isClosed = false;
  let pendingReading = null;
  let mayHaveUnreadMessages = false;
  let resolveClosure;
  const closure = new Promise(resolve => {
    resolveClosure = resolve;
  });

  const close = async reason => {
    if (isClosed) {
      return;
    }
    isClosed = true;
    resolveClosure();
    pendingOperation?.reject(new AppError('RADIO_WRITE_FAILED', `connection closed: ${reason}`));
    await transport.disconnect();
  };

  const handleFailure = reason => {
    if (!isClosed) {
      close(reason);
      onLoss();
    }
  };

  const handleTransportError = error => handleFailure(error.message);

  const handleBytes = bytes => {
    const message = decodeMessage(FromRadio, bytes);
    if (!message) {
      return;
    }
    if (pendingOperation?.isResponse?.(message)) {
      pendingOperation.resolve(message);
    }
    onMessage(message);
  };

  const readMessages = async () => {
    try {
      while (mayHaveUnreadMessages && !isClosed) {
        mayHaveUnreadMessages = false;
        const bytes = await transport.readMessage().catch(handleTransportError);
        // A read removes the message from the radio, so it is handled even after `close`.
        if (bytes?.length > 0) {
          mayHaveUnreadMessages = true;
          handleBytes(bytes);
        }
      }
    } finally {
      pendingReading = null;
    }
  };

  /** Resolves when the radio has no more messages, or the connection has closed. */
  const readUntilEmpty = async () => {
    mayHaveUnreadMessages = true;
    if (!isClosed) {
      pendingReading ??= readMessages();
      await pendingReading;
    }
  };

  const open = (radioId, {isReconnection}) =>
    new Promise((resolve, reject) => {
      pendingOperation = {reject};
      transport
        .connect(radioId, {
          isReconnection,
          onFirstMessage: handleBytes,
          onMessageAvailable: readUntilEmpty,
          onDisconnect: () => handleFailure('the transport disconnected'),
        })
        .then(resolve, reject);
    });

  const writeAndWaitForResponse = async (bytes, isResponse, timeoutMs) => {
    if (isClosed) {
      throw new AppError('RADIO_NOT_CONNECTED', 'the connection closed before the write');
    }
    const timerId = clock.setTimeout(
      () => handleFailure(`no response within ${timeoutMs} ms`),
      timeoutMs,
    );
    try {
      return await new Promise((resolve, reject) => {
        pendingOperation = {isResponse, resolve, reject};
        // The firmware sends no notification for the config dump or a heartbeat's response.
        const handleWritten = isResponse ? readUntilEmpty : resolve;
        transport.writeMessage(bytes).then(handleWritten, handleTransportError);
      });
    } finally {
      clock.clearTimeout(timerId);
      pendingOperation = null;
    }
  };

  /**
   * Resolves with the first FromRadio message that satisfies `isResponse`. Without `isResponse`, it
   * resolves when `request` is written.
   */
  const sendRequest = (request, {isResponse, isUrgent, timeoutMs = RESPONSE_TIMEOUT_MS} = {}) => {
    const bytes = encodeMessage(ToRadio, request);
    const mutexPriority = isUrgent ? 1 : 0;
    return requestMutex.runExclusive(
      () => writeAndWaitForResponse(bytes, isResponse, timeoutMs),
      mutexPriority,
    );
  };

  return {
    open,
    close,
    sendRequest,
    readUntilEmpty,
    isClosed: () => isClosed,
    waitUntilClosed: () => closure,
  };
};
