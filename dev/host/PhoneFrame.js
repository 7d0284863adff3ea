import {StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import {applyOpacity} from '../../src/assets/theme';
import AppText from '../../src/components/AppText';
import {getPhoneLabel} from '../panel/labels';

const BEZEL_WIDTH = 10;
const SCREEN_RADIUS = 44;
const MARGIN = 20;
const CAPTION_HEIGHT = 32;

/** Returns the scale, at most 1, at which a phone with a screen of `size` fits into `space`. */
export const getFrameScale = (size, space) =>
  Math.min(
    1,
    (space.width - 2 * MARGIN) / (size.width + 2 * BEZEL_WIDTH),
    (space.height - 2 * MARGIN - CAPTION_HEIGHT) / (size.height + 2 * BEZEL_WIDTH),
  );

const getFramedStyles = ({width, height, scale}) => {
  const bodySize = {width: width + 2 * BEZEL_WIDTH, height: height + 2 * BEZEL_WIDTH};
  return {
    slot: [styles.slot, {width: bodySize.width * scale, height: bodySize.height * scale}],
    body: [styles.body, bodySize, {transform: `scale(${scale})`}],
    screen: styles.roundedScreen,
  };
};

// A hidden phone keeps its layout, so that the visible phone can still scan its QR code.
const getFullWindowStyles = isSelected => ({
  slot: [StyleSheet.absoluteFill, !isSelected && styles.hidden],
  body: styles.fill,
  screen: styles.fill,
});

/** `frame` is {width, height, scale}, or null for a phone that fills the window. */
const PhoneFrame = ({phone, frame, isSelected, children}) => {
  const {slot, body, screen} = frame ? getFramedStyles(frame) : getFullWindowStyles(isSelected);
  return (
    <View style={slot}>
      <View style={[body, frame && phone.system.isVibrating && styles.vibrating]}>
        {frame && <View style={[styles.sideButton, styles.volumeButton]} />}
        {frame && <View style={[styles.sideButton, styles.powerButton]} />}
        <View testID={`phone-${phone.index}`} style={screen}>
          {children}
        </View>
      </View>
      {frame && (
        <AppText
          variant="caption"
          color={DARK_PALETTE.textSecondary}
          isCentered
          style={styles.caption}>
          {getPhoneLabel(phone)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {visibility: 'hidden'},
  slot: {marginHorizontal: MARGIN, marginBottom: CAPTION_HEIGHT},
  body: {
    position: 'absolute',
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    transformOrigin: 'top left',
    backgroundColor: DARK_PALETTE.black,
    boxShadow: `0 0 0 2px ${DARK_PALETTE.outline}, 0 24px 60px ${applyOpacity(DARK_PALETTE.black, 0.6)}`,
  },
  vibrating: {
    boxShadow: `0 0 0 2px ${DARK_PALETTE.primary}, 0 0 32px ${applyOpacity(DARK_PALETTE.primary, 0.5)}`,
  },
  roundedScreen: {flex: 1, borderRadius: SCREEN_RADIUS, overflow: 'hidden'},
  sideButton: {
    position: 'absolute',
    width: 4,
    borderRadius: 2,
    backgroundColor: DARK_PALETTE.outline,
  },
  volumeButton: {left: -5, top: '20%', height: 110},
  powerButton: {right: -5, top: '25%', height: 76},
  caption: {position: 'absolute', left: 0, right: 0, bottom: -CAPTION_HEIGHT},
});

export default PhoneFrame;
