import {CommonActions, StackActions} from '@react-navigation/native';
import find from 'lodash/find';

import {PACK_THREAD_ID} from '../protocol/threads';

export const Route = {
  START: 'Start',
  /** {purpose: 'member' | 'repeater' | 'batch', radio, nextRouteName}, all optional */
  PAIRING: 'Pairing',
  RADIO: 'Radio',
  PACKS: 'Packs',
  CREATE_PACK: 'CreatePack',
  JOIN_PACK: 'JoinPack',

  HOME: 'Home',
  CHAT_TAB: 'ChatTab',
  /** {focus}, a MapFocus of views/map/markers/markers.js */
  MAP_TAB: 'MapTab',
  PACK_TAB: 'PackTab',
  SETTINGS_TAB: 'SettingsTab',

  /** {returnsBack}, optional. Without it, a choice opens the chat. */
  SHARING_CHOICE: 'SharingChoice',
  GEAR_CHECK: 'GearCheck',
  ADD_MEMBER: 'AddMember',
  /** {nodeId, returnsToScanner} */
  WELCOME: 'Welcome',
  /** {nodeId} */
  DIRECT_THREAD: 'DirectThread',
  DIRECT_THREADS: 'DirectThreads',
  MESSAGE_SEARCH: 'MessageSearch',
  OUTBOX: 'Outbox',
  /** {localId} */
  PHOTO_VIEWER: 'PhotoViewer',
  /** {thread, replyToLocalId, source: 'camera' | 'gallery'} */
  SEND_PHOTO: 'SendPhoto',
  /** {markerId, focus} */
  COMPASS: 'Compass',
  MAP_LIST: 'MapList',
  /** {point, mapCenter}, both optional */
  NEW_PLACE: 'NewPlace',
  ROUTES: 'Routes',
  /** {uri} */
  IMPORT: 'Import',
  /** {packId} */
  EXPORT: 'Export',
  /** {areaBounds}, optional */
  OFFLINE_MAPS: 'OfflineMaps',
  COUNTRY_SEARCH: 'CountrySearch',
  /** {localId} */
  SOS: 'Sos',
  /** {packId, nodeId}, or {packId, place: {name, latitude, longitude, altitudeM}} */
  RESCUE_DETAILS: 'RescueDetails',

  /** The settings of a phone that has no pack, and so no Home tabs. */
  SETTINGS: 'Settings',
  APPEARANCE: 'Appearance',
  LANGUAGE: 'Language',
  MORSE_SPEED: 'MorseSpeed',
  ALERTS: 'Alerts',
  BAND: 'Band',
  DISCLAIMER: 'Disclaimer',
  LICENCES: 'Licences',
};

/** Closes the calling screen. After a double tap or a late callback, it closes no other screen. */
export const closeScreen = navigation => {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
};

/** Closes every stacked screen and shows a Home tab. */
export const openHomeTab = (navigation, tabName = Route.CHAT_TAB, params) => {
  const homeParams = {screen: tabName, params};
  navigation.dispatch(state => {
    const isHomeOpen = state.type === 'tab' || state.routes[0].name === Route.HOME;
    return isHomeOpen
      ? StackActions.popTo(Route.HOME, homeParams)
      : CommonActions.reset({routes: [{name: Route.HOME, params: homeParams}]});
  });
};

/** Follows creating or joining a pack. Home lies below it, so going back makes no choice. */
export const openSharingChoice = navigation =>
  navigation.reset({routes: [{name: Route.HOME}, {name: Route.SHARING_CHOICE}]});

/** Shows a thread of the active pack. Home and the thread's own screen stay mounted if open. */
export const openThreadScreen = (navigation, threadId) => {
  if (threadId === PACK_THREAD_ID) {
    openHomeTab(navigation);
    return;
  }
  navigation.dispatch(state => {
    const routes = [{name: Route.HOME}, {name: Route.DIRECT_THREAD, params: {nodeId: threadId}}];
    return CommonActions.reset({routes: routes.map(route => find(state.routes, route) ?? route)});
  });
};

/** Takes a MapFocus. It is copied, because the map moves only for a new object. */
export const showOnMap = (navigation, focus) =>
  openHomeTab(navigation, Route.MAP_TAB, {focus: {...focus}});
