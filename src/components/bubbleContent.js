import {StyleSheet} from 'react-native';

export const BUBBLE_CONTENT_WIDTH = 240;

export const bubbleContentStyles = StyleSheet.create({
  fullWidth: {width: BUBBLE_CONTENT_WIDTH, maxWidth: '100%'},
});
