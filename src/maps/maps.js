import {createNanoEvents} from 'nanoevents';

export const createMaps = () => {
  const events = createNanoEvents();
  return {
    start: async () => {},
    stop: async () => {},
    deleteAllMaps: async () => {},
    on: (eventName, listener) => events.on(eventName, listener),
  };
};
