export const createFakeMapProvider = () => ({});
