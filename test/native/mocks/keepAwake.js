export const createKeepAwakeMock = device => {
  const getTags = () => {
    // Android may destroy the activity of an app in the background.
    if (device.os === 'android' && device.appState === 'background') {
      throw new Error('The current activity is no longer available');
    }
    return device.keepAwakeTags;
  };

  return {
    activateKeepAwakeAsync: async tag => getTags().add(tag),
    deactivateKeepAwake: async tag => getTags().delete(tag),
  };
};
