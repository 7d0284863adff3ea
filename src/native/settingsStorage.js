import AsyncStorage from '@react-native-async-storage/async-storage';

export const createSettingsStorage = () => ({
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  clearItems: () => AsyncStorage.clear(),
});
