import {createNanoEvents} from 'nanoevents';

import {selectActivePack} from '../../src/redux/packs';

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

  const phone = {
    index,
    name: `Phone ${index + 1}`,
    device,
    runtime: null,
    system: {notifications: [], dialog: null, isVibrating: false},
    setSystem,
    showDialog,
    attachApp,
    setControls: device.setControls,
    /** The paired radio or, without one, the phone's own. */
    getRadio: () => mesh.getRadio(phone.runtime?.core.radio.getState().radio?.id ?? device.radioId),
    getPack: () => phone.runtime && selectActivePack(phone.runtime.store.getState()),
    scanText: text => events.emit('scan', text),
    failCamera: () => events.emit('cameraFailure'),
    on: (eventName, listener) => events.on(eventName, listener),
  };
  return phone;
};
