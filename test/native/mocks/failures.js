import mapValues from 'lodash/mapValues';

/** Makes `functions` asynchronous. Each rejects while `device.failures` has an entry for it. */
export const createFallibleFunctions = (device, functions) =>
  mapValues(functions, (implementation, name) => async (...parameters) => {
    if (device.failures[name]) {
      throw device.failures[name];
    }
    return implementation(...parameters);
  });
