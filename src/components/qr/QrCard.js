import clamp from 'lodash/clamp';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../AppText';
import {useIsTallLayout} from '../useIsTallLayout';
import {useScreenAwake} from '../useScreenAwake';

const SCREEN_PADDING = 16;
const MIN_CARD_SIZE = 200;
const MAX_CARD_SIZE = 440;
// A Screen's header, scroll hint and footer with StepContent's title, at a font scale of 1.
const SURROUNDING_HEIGHT = 212;
const SURROUNDING_HEIGHT_PER_FONT_SCALE = 68;
// What StepContent adds above the code in a tall layout.
const INSTRUCTIONS_HEIGHT = 118;
const QUIET_ZONE_MODULES = 4;
// An alphanumeric character has 5.5 bits, and at level M at most 60% of the modules hold data.
const MIN_MODULES_PER_CHARACTER = 5.5 / 0.6;

/** The library does not expose the module count, so the margin uses its lower bound. */
const getQuietZoneSize = (qrText, size) =>
  (QUIET_ZONE_MODULES * size) / Math.sqrt(qrText.length * MIN_MODULES_PER_CHARACTER);

/** Returns the largest size at which the whole code is in view without scrolling. */
const useCodeSize = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const reservedHeight =
    SURROUNDING_HEIGHT +
    SURROUNDING_HEIGHT_PER_FONT_SCALE * clamp(fontScale - 1, 0, 1) +
    (useIsTallLayout() ? INSTRUCTIONS_HEIGHT : 0);
  const freeSize = Math.min(width - 2 * SCREEN_PADDING, height - top - bottom - reservedHeight);
  return clamp(Math.floor(freeSize), MIN_CARD_SIZE, MAX_CARD_SIZE);
};

/** Shows `qrTexts[visibleIndex]`. The other codes stay mounted, so each is encoded only once. */
const QrCard = ({qrTexts, visibleIndex = 0, label, caption}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const size = useCodeSize();
  const isTall = useIsTallLayout();
  useScreenAwake();

  return (
    <>
      <View style={[styles.card, {width: size}]}>
        <View accessible role="img" aria-label={label}>
          {qrTexts.map((qrText, index) => (
            <View
              key={qrText}
              testID={index === visibleIndex ? 'qr-code' : undefined}
              style={index !== visibleIndex && styles.hidden}>
              <QRCode
                value={qrText}
                size={size}
                ecl="M"
                quietZone={getQuietZoneSize(qrText, size)}
              />
            </View>
          ))}
        </View>
        {isTall && (
          <AppText variant="title" color={colors.black} isCentered style={styles.caption}>
            {caption}
          </AppText>
        )}
      </View>
      {!isTall && (
        <AppText variant="heading" isCentered>
          {caption}
        </AppText>
      )}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  hidden: {display: 'none'},
  caption: {paddingHorizontal: 12, paddingBottom: 14},
}));

export default QrCard;
