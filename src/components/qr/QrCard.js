import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../AppText';
import {useScreenAwake} from '../useScreenAwake';

const SCREEN_PADDING = 16;
const MAX_CARD_SIZE = 440;
const QUIET_ZONE_MODULES = 4;
// An alphanumeric character has 5.5 bits, and at level M at most 60% of the modules hold data.
const MIN_MODULES_PER_CHARACTER = 5.5 / 0.6;

/** The library does not expose the module count, so the margin uses its lower bound. */
const getQuietZoneSize = (qrText, size) =>
  (QUIET_ZONE_MODULES * size) / Math.sqrt(qrText.length * MIN_MODULES_PER_CHARACTER);

/** Shows `qrTexts[visibleIndex]`. The other codes stay mounted, so each is encoded only once. */
const QrCard = ({qrTexts, visibleIndex = 0, label, caption}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const size = Math.min(width - 2 * SCREEN_PADDING, MAX_CARD_SIZE);
  useScreenAwake();

  return (
    <View style={[styles.card, {width: size}]}>
      <View accessible role="img" aria-label={label}>
        {qrTexts.map((qrText, index) => (
          <View
            key={qrText}
            testID={index === visibleIndex ? 'qr-code' : undefined}
            style={index !== visibleIndex && styles.hidden}>
            <QRCode value={qrText} size={size} ecl="M" quietZone={getQuietZoneSize(qrText, size)} />
          </View>
        ))}
      </View>
      <AppText variant="title" color={colors.black} isCentered style={styles.caption}>
        {caption}
      </AppText>
    </View>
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
