import {AppState} from 'react-native';

const isForeground = () => AppState.currentState === 'active';

const onForegroundChange = listener => {
  let wasActive = isForeground();
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports 'inactive' and then 'background' for one transition.
    const isActive = state === 'active';
    if (isActive !== wasActive) {
      wasActive = isActive;
      listener(isActive);
    }
  });
  return () => subscription.remove();
};

export const createAppState = () => ({isForeground, onForegroundChange});
