/** The `permissions` service. Every permission is granted unless `statuses` says otherwise. */
export const createFakePermissions = (initialStatuses = {}) => {
  const statuses = {...initialStatuses};
  let settingsOpenCount = 0;
  const getStatus = async name => statuses[name] ?? 'granted';

  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    openAppSettings: async () => {
      settingsOpenCount += 1;
    },

    setStatus: (name, status) => {
      statuses[name] = status;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
