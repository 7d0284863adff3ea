import {showFailure} from '../redux/app';
import {createThunk} from '../redux/createThunk';
import {loadSavedImports} from '../redux/imports';
import {removePackMessages, updateMessages} from '../redux/messages';
import {loadOutbox} from '../redux/outbox';
import {removePack, setPack} from '../redux/packs';
import {loadSosEvents, selectSosEvents} from '../redux/sos';
import {observeDeadline} from './observeStore';

/** Returns `requestReload(key)`. Keys that are requested together reach `reload(keys)` together. */
const createBatchedReload = (reload, reportFailure) => {
  const pendingKeys = new Set();
  const flushKeys = () => {
    const keys = [...pendingKeys];
    pendingKeys.clear();
    return reload(keys);
  };
  return key => {
    if (pendingKeys.size === 0) {
      Promise.resolve().then(flushKeys).catch(reportFailure);
    }
    pendingKeys.add(key);
  };
};

/** Fills the store at the start. Without the outbox, the app still receives and raises alarms. */
export const loadMessagingState = createThunk(async ({messaging, dispatch}) => {
  (await messaging.listPacks()).forEach(pack => dispatch(setPack(pack)));
  await dispatch(loadSosEvents());
  await Promise.all([loadOutbox(), loadSavedImports()].map(dispatch)).catch(error =>
    dispatch(showFailure(error)),
  );
});

/** Turns messaging events into Redux actions. */
export const syncStoreWithMessaging = ({store, messaging, scheduler, clock, reportFailure}) => {
  const {dispatch, getState} = store;

  const loadMessages = async localIds =>
    dispatch(updateMessages({localIds, messages: await messaging.getMessages(localIds)}));

  const loadPacks = async packIds => {
    for (const packId of packIds) {
      const pack = await messaging.getPack(packId);
      const actions = pack ? [setPack(pack)] : [removePack(packId), removePackMessages(packId)];
      actions.forEach(dispatch);
    }
  };

  const reloadOutbox = createBatchedReload(() => dispatch(loadOutbox()), reportFailure);
  const reloadMessage = createBatchedReload(loadMessages, reportFailure);
  const reloadSosEvents = createBatchedReload(() => dispatch(loadSosEvents()), reportFailure);

  const reloadMeters = packId => {
    Object.values(getState().messages.byId)
      .filter(message => message.packId === packId && message.isOwn)
      .forEach(message => reloadMessage(message.localId));
  };

  const handleMessageChange = localId => {
    reloadMessage(localId);
    // A receipt for an SOS or for a confirmation changes the SosView.
    if (selectSosEvents(getState()).length > 0) {
      handleSosChange();
    }
  };

  // A bubble also shows the copies and the end of its SOS.
  const handleSosChange = () => {
    reloadSosEvents();
    Object.values(getState().messages.byId)
      .filter(message => message.content.type === 'sos')
      .forEach(message => reloadMessage(message.localId));
  };

  messaging.on('packChanged', createBatchedReload(loadPacks, reportFailure));
  messaging.on('rosterChanged', reloadMeters);
  messaging.on('messageChanged', handleMessageChange);
  messaging.on('outboxChanged', reloadOutbox);
  messaging.on('sosChanged', handleSosChange);

  const timing = {store, scheduler, clock};
  observeDeadline(timing, state => state.outbox.budget?.nextReleaseAt ?? null, reloadOutbox);
};
