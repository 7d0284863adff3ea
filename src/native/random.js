/** Random numbers for jitter. They are not suitable for keys or nonces. */
export const createRandom = () => ({getFloat: () => Math.random()});
