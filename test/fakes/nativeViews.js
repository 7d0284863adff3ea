import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** Tests scan with `fireEvent(view, 'codeScanned', text)`. */
export const FakeQrScannerView = ({isActive, onCodeScanned, onError}) =>
  isActive ? <View testID="qr-scanner" onCodeScanned={onCodeScanned} onError={onError} /> : null;

export const FakeCameraView = ({ref, onError}) => {
  useImperativeHandle(ref, () => ({capturePhoto: async () => 'file:///cache/capture.jpg'}));
  return <View testID="camera" onError={onError} />;
};
