import {ADD_CHAT_COLUMNS} from './chat';
import {ADD_DELIVERY_STATE} from './delivery';
import {ADD_MAP_ITEMS} from './mapItems';
import {EXTEND_MEMBERSHIP} from './membership';
import {ADD_MESSAGE_DIGESTS} from './messageDigests';
import {EXTEND_MESSAGE_LOGS} from './messageLogs';
import {ADD_MESSAGE_VISIBILITY} from './messageVisibility';
import {KEEP_PARTIAL_PHOTOS} from './partialPhotos';
import {ADD_REPAIRS} from './repairs';
import {ADD_SOS_STATES} from './sosStates';
import {ADD_TRACK_POINTS} from './trackPoints';
import {ADD_WATCH} from './watch';

/** Schema 3. Each subject has its steps in its own file. */
export const SCHEMA_3 = [
  ...ADD_MESSAGE_VISIBILITY,
  ...ADD_MESSAGE_DIGESTS,
  ...EXTEND_MESSAGE_LOGS,
  ...KEEP_PARTIAL_PHOTOS,
  ...ADD_DELIVERY_STATE,
  ...ADD_CHAT_COLUMNS,
  ...ADD_MAP_ITEMS,
  ...ADD_TRACK_POINTS,
  ...ADD_WATCH,
  ...ADD_SOS_STATES,
  ...ADD_REPAIRS,
  ...EXTEND_MEMBERSHIP,
];
