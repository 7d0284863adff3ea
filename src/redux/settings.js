import {createSlice} from '@reduxjs/toolkit';

import AppError from '../AppError';
import {createThunk} from './createThunk';

const DEFAULT_SETTINGS = {
  // Null follows the phone's language.
  language: null,
  morseWordsPerMinute: 12,
  activePackId: null,
  hasAcceptedSafetyNotice: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {setSettings} = settingsSlice.actions;

export const selectMorseWordsPerMinute = state => state.settings.morseWordsPerMinute;

const throwStorageError = error => {
  throw new AppError('STORAGE_FAILED', error.message);
};

export const loadSettings = createThunk(async ({settingsStorage, dispatch}) => {
  for (const name of Object.keys(DEFAULT_SETTINGS)) {
    const json = await settingsStorage.getItem(name).catch(throwStorageError);
    if (json !== null) {
      dispatch(setSettings({[name]: JSON.parse(json)}));
    }
  }
});

export const saveSetting = createThunk(async ({settingsStorage, dispatch}, name, value) => {
  dispatch(setSettings({[name]: value}));
  await settingsStorage.setItem(name, JSON.stringify(value)).catch(throwStorageError);
});
