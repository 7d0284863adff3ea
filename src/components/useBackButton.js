import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen.
 * A screen that is mounted but not focused passes the press on.
 */
export const useBackButton = (onBack, isEnabled = true) => {
  const navigation = useContext(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
};
