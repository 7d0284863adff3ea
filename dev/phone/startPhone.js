import {registerRootComponent} from 'expo';
import {Dimensions} from 'react-native';

import App from '../../App';
import {createAppRuntime} from '../../src/runtime/appRuntime';
import {PhoneContext} from './PhoneContext';
import {createPhoneServices, NATIVE_VIEWS} from './phoneServices';

// Long enough to see the connecting state.
const CONNECT_DELAY_MS = 1200;

/** Runs the app in this iframe, on the simulated hardware of the host page. */
export const startPhone = async phoneIndex => {
  const {preview} = window.parent;
  const phone = preview.phones[phoneIndex];
  if (phone.runtime) {
    // The iframe has reloaded alone, and the host still holds the previous app's listeners.
    window.parent.location.reload();
    return;
  }

  document.documentElement.classList.add('phone');
  const services = createPhoneServices(preview, phone);
  const runtime = createAppRuntime(services);
  const context = {preview, phone};

  registerRootComponent(() => (
    <PhoneContext value={context}>
      <App runtime={runtime} nativeViews={NATIVE_VIEWS} />
    </PhoneContext>
  ));
  await runtime.start();
  services.radioLink.setConnectDelay(CONNECT_DELAY_MS);
  phone.attachApp({runtime, services, frameWindow: window, frameDimensions: Dimensions});
};
