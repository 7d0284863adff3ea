import merge from 'lodash/merge';

import appearance from './catalogs/appearance.json';
import buzzer from './catalogs/buzzer.json';
import chat from './catalogs/chat.json';
import common from './catalogs/common.json';
import demo from './catalogs/demo.json';
import diagnostics from './catalogs/diagnostics.json';
import map from './catalogs/map.json';
import media from './catalogs/media.json';
import members from './catalogs/members.json';
import membership from './catalogs/membership.json';
import missingMessages from './catalogs/missingMessages.json';
import notifications from './catalogs/notifications.json';
import offlineMaps from './catalogs/offlineMaps.json';
import places from './catalogs/places.json';
import radio from './catalogs/radio.json';
import requests from './catalogs/requests.json';
import rescue from './catalogs/rescue.json';
import routes from './catalogs/routes.json';
import settings from './catalogs/settings.json';
import sos from './catalogs/sos.json';
import start from './catalogs/start.json';
import storage from './catalogs/storage.json';
import threads from './catalogs/threads.json';
import tripExport from './catalogs/tripExport.json';
import trips from './catalogs/trips.json';
import watch from './catalogs/watch.json';

/** Each catalog has the texts of one subject in every language: {language: {section: {key}}}. */
const CATALOGS = [
  appearance,
  buzzer,
  chat,
  common,
  demo,
  diagnostics,
  map,
  media,
  members,
  membership,
  missingMessages,
  notifications,
  offlineMaps,
  places,
  radio,
  requests,
  rescue,
  routes,
  settings,
  sos,
  start,
  storage,
  threads,
  tripExport,
  trips,
  watch,
];

export const TRANSLATIONS = merge({}, ...CATALOGS);
