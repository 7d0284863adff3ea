import {useRoute} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import AppError from '../../src/AppError';
import {DARK_PALETTE} from '../../src/assets/palette';
import {applyOpacity, TOUCH_TARGET_SIZE} from '../../src/assets/theme';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import Touchable from '../../src/components/Touchable';
import {Route} from '../../src/navigation/routes';
import {showFailure} from '../../src/redux/app';
import {PhoneContext} from './PhoneContext';

const PART_INTERVAL_MS = 400;

/** Holds a simulated commander's welcome or joiner's card in front of the scanner. */
const SimulatedCodeButton = () => {
  const {preview, phone} = useContext(PhoneContext);
  const dispatch = useDispatch();
  const isJoining = useRoute().name === Route.JOIN_PACK;
  const [isBusy, setBusy] = useState(false);

  const showCodes = async () => {
    const {createWelcomeCodes, createJoinerCodes} = preview.joining;
    const createCodes = isJoining ? createWelcomeCodes : createJoinerCodes;
    for (const text of await createCodes(phone.runtime.core.messaging)) {
      phone.scanText(text);
      await new Promise(resolve => setTimeout(resolve, PART_INTERVAL_MS));
    }
  };

  // A simulated commander refuses a card for the same reasons as a real one.
  const showRefusal = error => {
    if (!error.code) {
      throw error;
    }
    dispatch(showFailure(new AppError(error.code, error.message, error.details)));
  };

  const handlePress = async () => {
    setBusy(true);
    await showCodes().catch(showRefusal);
    setBusy(false);
  };

  return (
    <Touchable disabled={isBusy} style={styles.button} onPress={handlePress}>
      <Icon name="qrcode-scan" size={18} color={DARK_PALETTE.white} />
      <AppText variant="captionBold" color={DARK_PALETTE.white} maxFontSizeMultiplier={1}>
        {isJoining ? 'Scan a simulated welcome' : 'Scan a simulated card'}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 16,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 20,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: applyOpacity(DARK_PALETTE.background, 0.85),
  },
});

export default SimulatedCodeButton;
