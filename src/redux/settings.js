import {createSlice} from '@reduxjs/toolkit';

import {wrapError} from '../AppError';
import {createThunk} from './createThunk';

const DEFAULT_SETTINGS = {
  // Null follows the phone's language.
  language: null,
  // One of APPEARANCES in assets/theme.js.
  appearance: 'dark',
  morseWordsPerMinute: 12,
  isBuzzerEnabled: true,
  activePackId: null,
  callsign: null,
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

export const selectAppearance = state => state.settings.appearance;

export const selectIsBuzzerEnabled = state => state.settings.isBuzzerEnabled;

export const selectMorseWordsPerMinute = state => state.settings.morseWordsPerMinute;

const throwStorageError = error => {
  throw wrapError('STORAGE_FAILED', error);
};

/** Returns the default of the setting `name` if `json` is damaged. */
const parseSetting = (name, json) => {
  try {
    return JSON.parse(json);
  } catch {
    return DEFAULT_SETTINGS[name];
  }
};

export const loadSettings = createThunk(async ({settingsStorage, dispatch}) => {
  for (const name of Object.keys(DEFAULT_SETTINGS)) {
    const json = await settingsStorage.getItem(name).catch(throwStorageError);
    if (json !== null) {
      dispatch(setSettings({[name]: parseSetting(name, json)}));
    }
  }
});

export const saveSetting = createThunk(async ({settingsStorage, dispatch}, name, value) => {
  dispatch(setSettings({[name]: value}));
  await settingsStorage.setItem(name, JSON.stringify(value)).catch(throwStorageError);
});
