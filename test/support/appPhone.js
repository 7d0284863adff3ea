import {setRequestedThread} from '../../src/redux/app';
import {createAppRuntime} from '../../src/runtime/appRuntime';
import {createAppServices} from './appServices';

/** The `type` of a test phone that runs the whole app runtime, not only the core. */
export const APP_PHONE = {createServices: createAppServices, createInstance: createAppRuntime};

/** Opens the pack chat, or the direct thread with `peer`, as a pressed notification does. */
export const openThread = (phone, peer) =>
  phone.runtime.store.dispatch(setRequestedThread(phone.getThread(peer)));
