/** Returns `{[eventName]: payloads}`, whose arrays grow as `emitter` emits. */
export const recordEvents = (emitter, eventNames) => {
  const payloadsByName = {};
  for (const eventName of eventNames) {
    payloadsByName[eventName] = [];
    emitter.on(eventName, payload => payloadsByName[eventName].push(payload));
  }
  return payloadsByName;
};
