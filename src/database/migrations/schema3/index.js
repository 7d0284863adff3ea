import {ADD_DELIVERY_STATE} from './delivery';
import {ADD_MESSAGE_DIGESTS} from './messageDigests';
import {ADD_MESSAGE_VISIBILITY} from './messageVisibility';

/** Schema 3. Each subject has its steps in its own file. */
export const SCHEMA_3 = [...ADD_MESSAGE_VISIBILITY, ...ADD_MESSAGE_DIGESTS, ...ADD_DELIVERY_STATE];
