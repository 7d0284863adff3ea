import {PACK_THREAD_ID} from '../../src/protocol/threads';

/**
 * A started phone, with shortcuts for the pack in `phone.packId`.
 * `createInstance(services)` returns a core or an app runtime.
 */
export const startTestPhone = async ({services, radio, callsign, createInstance}) => {
  const phone = {services, radio, callsign, packId: null, nodeId: null};

  const start = async () => {
    phone.runtime = createInstance(services);
    phone.core = phone.runtime.core ?? phone.runtime;
    phone.messaging = phone.core.messaging;
    phone.failures = [];
    phone.messaging.on('failure', error => phone.failures.push(error));
    await phone.runtime.start();
  };

  const getThread = peer => ({packId: phone.packId, threadId: peer?.nodeId ?? PACK_THREAD_ID});

  /** With `to`, another phone, it is a direct message. Resolves with the localId. */
  const sendContent = (content, {to, replyToLocalId} = {}) =>
    phone.messaging.sendMessage({...getThread(to), content, replyToLocalId});

  /** Lists the pack chat, or the direct thread with `peer`, without role changes. */
  const listMessages = async peer => {
    const {messages} = await phone.messaging.listMessages({...getThread(peer), limit: 10_000});
    return messages.filter(message => message.content.type !== 'role');
  };

  const getMessage = async localId => (await phone.messaging.getMessages([localId]))[0];

  const getSos = async () => (await phone.messaging.listSosEvents())[0];

  Object.assign(phone, {
    start,
    stop: () => phone.runtime.stop(),
    restart: () => phone.stop().then(start),
    getThread,
    sendContent,
    sendText: (text, options) => sendContent({type: 'text', text}, options),
    listMessages,
    listTexts: async peer => (await listMessages(peer)).flatMap(({content}) => content.text ?? []),
    getMessage,
    getMeter: async localId => (await getMessage(localId)).meter,
    getPack: () => phone.messaging.getPack(phone.packId),
    changeMember: (type, {nodeId}) =>
      phone.messaging.changeMember({packId: phone.packId, type, nodeId}),
    startSos: () => phone.messaging.startSos({packId: phone.packId}),
    getSos,
    confirmSos: async () => phone.messaging.confirmSos((await getSos()).localId),
    setFix: position => {
      services.location.setPosition(position);
      return phone.core.locationTracker.loadLastKnownFix();
    },
    endSos: () => phone.messaging.endSos(),
  });
  await start();
  return phone;
};
