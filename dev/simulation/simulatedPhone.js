import sumBy from 'lodash/sumBy';
import {createNanoEvents} from 'nanoevents';

import {selectActivePack} from '../../src/redux/packs';

const STORAGE_DAMAGES = {
  emptyDatabase: ({database}) => database.deleteFile(),
  truncateDatabase: ({database}) => {
    const fileBytes = database.exportFile();
    return database.loadFile(fileBytes.slice(0, fileBytes.length / 2));
  },
  deleteKeys: async ({secureStorage}) =>
    Promise.all((await secureStorage.listSecretNames()).map(secureStorage.deleteSecret)),
};

/**
 * The host's side of a phone that runs the app in an iframe. `system` is what its operating
 * system draws over the app.
 *
 * Events: 'change'; 'scan' (text) and 'cameraFailure', which the camera stand-ins pass to the app.
 */
export const createSimulatedPhone = ({index, device, mesh}) => {
  const events = createNanoEvents();
  const reportChange = () => events.emit('change');
  device.onControlsChange(reportChange);

  const setSystem = changes => {
    phone.system = {...phone.system, ...changes};
    reportChange();
  };

  /** `dialog` is {title, body, imageUri, choices}. Resolves with the chosen label, or null. */
  const showDialog = dialog =>
    new Promise(resolve => {
      const onClose = choice => {
        setSystem({dialog: null});
        resolve(choice);
      };
      setSystem({dialog: {...dialog, onClose}});
    });

  const attachApp = ({runtime, services, frameWindow, frameDimensions}) => {
    Object.assign(phone, {runtime, services, frameWindow, frameDimensions});
    reportChange();
  };

  /** `damageName` is a key of STORAGE_DAMAGES. */
  const restartWithDamage = async damageName => {
    await phone.runtime.stop();
    await STORAGE_DAMAGES[damageName](device);
    await phone.runtime.start();
  };

  const phone = {
    index,
    name: `Phone ${index + 1}`,
    device,
    runtime: null,
    system: {notifications: [], dialog: null, isVibrating: false},
    setSystem,
    showDialog,
    attachApp,
    restartWithDamage,
    setControls: device.setControls,
    /** The paired radio or, without one, the phone's own. */
    getRadio: () => mesh.getRadio(phone.runtime?.core.radio.getState().radio?.id ?? device.radioId),
    /** Includes all radios, since pairing makes another one beep. */
    getBeepCount: () => sumBy(mesh.getRadios(), radio => radio.getState().beepCount),
    getPack: () => phone.runtime && selectActivePack(phone.runtime.store.getState()),
    scanText: text => events.emit('scan', text),
    failCamera: () => events.emit('cameraFailure'),
    on: (eventName, listener) => events.on(eventName, listener),
  };
  return phone;
};
