import {StyleSheet} from 'react-native';

export const CONTENT_WIDTH = 240;

export const contentStyles = StyleSheet.create({
  fullWidth: {width: CONTENT_WIDTH, maxWidth: '100%'},
});
