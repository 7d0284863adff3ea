import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';

/** Calls `onBlur` when the calling screen loses focus. Outside a screen it does nothing. */
export const useScreenBlur = onBlur => {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);

  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
};
