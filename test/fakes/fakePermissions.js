/** The `permissions` service. Every permission is granted unless `statuses` says otherwise. */
export const createFakePermissions = (initialStatuses = {}) => {
  const statuses = {...initialStatuses};
  const promptAnswers = {};
  let settingsOpenCount = 0;
  const getStatus = async name => statuses[name] ?? 'granted';

  return {
    checkPermission: getStatus,
    requestPermission: name => {
      statuses[name] = promptAnswers[name] ?? statuses[name];
      return getStatus(name);
    },
    openAppSettings: async () => {
      settingsOpenCount += 1;
    },

    setStatus: (name, status) => {
      statuses[name] = status;
    },
    grantOnRequest: name => {
      statuses[name] = 'denied';
      promptAnswers[name] = 'granted';
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
