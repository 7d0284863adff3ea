import {createMedia} from '../../../src/media/media';
import {createFakeMediaServices} from '../../fakes/mediaServices';
import {createVirtualClock} from '../../fakes/virtualClock';

export const createTestMedia = () => {
  const clock = createVirtualClock();
  const services = {...createFakeMediaServices({clock}), clock};
  return {...services, media: createMedia(services)};
};

/** Makes `service[methodName]` wait for `delayMs` before it runs, like slow hardware. */
export const delayMethod = (clock, service, methodName, delayMs) => {
  const method = service[methodName];
  service[methodName] = async (...parameters) => {
    await new Promise(resolve => clock.setTimeout(resolve, delayMs));
    return method(...parameters);
  };
};
