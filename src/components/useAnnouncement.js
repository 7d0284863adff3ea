import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Makes the screen reader speak each new `text`, which may be null. iOS has no live regions. */
export const useAnnouncement = text => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
