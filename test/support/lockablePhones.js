import {createLockablePhone} from '../fakes/lockablePhone';

/**
 * A phone `type` whose `runtime` also has `setLocked`, `killProcess` and `isSuspended`.
 * After `killProcess`, `phone.start()` starts a new process, and a locked phone stays locked.
 */
export const makeLockable = ({createServices, createInstance}, {os}) => ({
  createServices: options => ({...createServices(options), screen: {isLocked: false}}),
  createInstance: phoneServices => {
    const {screen} = phoneServices;
    const {services, ...controls} = createLockablePhone(phoneServices, {os});
    const setLocked = isLocked => {
      screen.isLocked = isLocked;
      controls.setLocked(isLocked);
    };
    setLocked(screen.isLocked);
    return {...createInstance(services), ...controls, setLocked};
  },
});
