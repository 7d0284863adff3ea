import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {SAMPLE_PHOTO_URI} from '../assets';
import {PhoneContext} from './PhoneContext';
import {captureCodeImage, decodeCodeImage} from './qrReading';
import SimulatedCodeButton from './SimulatedCodeButton';
import {useCameraFailure} from './useCameraFailure';

const SCAN_INTERVAL_MS = 300;
// A thumbnail shows only the scenery.
const MIN_OVERLAY_WIDTH = 200;

/** Reads the QR code on another phone's screen, and offers a simulated person's code. */
const QrScannerView = ({style, isActive, onCodeScanned, onError}) => {
  const {preview, phone} = useContext(PhoneContext);
  const [codeImageUri, setCodeImageUri] = useState(null);
  const [hasOverlay, setHasOverlay] = useState(false);
  const reportText = useEffectEvent(text => onCodeScanned(text));
  useCameraFailure(onError);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const scanOtherPhones = async () => {
      const imageUri = captureCodeImage(preview.phones.filter(other => other !== phone));
      setCodeImageUri(imageUri);
      if (imageUri) {
        phone.scanText(await decodeCodeImage(imageUri));
      }
    };
    const unsubscribe = phone.on('scan', text => reportText(text));
    const intervalId = setInterval(scanOtherPhones, SCAN_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [isActive, phone, preview]);

  return (
    <View
      testID={isActive ? 'qr-scanner' : undefined}
      style={[styles.view, style]}
      onLayout={event => setHasOverlay(event.nativeEvent.layout.width >= MIN_OVERLAY_WIDTH)}>
      <Image source={{uri: SAMPLE_PHOTO_URI}} blurRadius={6} style={styles.scenery} />
      {hasOverlay && codeImageUri && (
        <View style={styles.card}>
          <img src={codeImageUri} alt="" width={164} height={164} />
        </View>
      )}
      {hasOverlay && isActive && <SimulatedCodeButton />}
    </View>
  );
};

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.black,
  },
  scenery: {position: 'absolute', inset: -12, opacity: 0.55},
  card: {padding: 8, borderRadius: 12, backgroundColor: DARK_PALETTE.white},
});

export default QrScannerView;
