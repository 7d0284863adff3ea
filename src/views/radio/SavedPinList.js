import groupBy from 'lodash/groupBy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import {FACTORY_PIN} from '../../radio/rules/pin';

/** Whether the KnownRadio `radio` may have a PIN that the user needs to keep. */
export const hasSavedPin = radio => Boolean(radio?.pins.some(pin => pin !== FACTORY_PIN));

const SavedPinRow = ({radios}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const [pin, ...earlierPins] = radios[0].pins;
  const names = radios.map(radio => radio.name).sort();
  return (
    <View accessible>
      <AppText selectable variant="title" style={styles.pin}>
        {pin}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {names.join(', ')}
      </AppText>
      {earlierPins.length > 0 && (
        <AppText variant="caption" color={colors.warning}>
          {t('radio.pin.earlier', {pins: earlierPins.join(', ')})}
        </AppText>
      )}
    </View>
  );
};

/** Shows each PIN of the KnownRadios `radios` once, with the names of the radios that have it. */
const SavedPinList = ({radios}) =>
  Object.entries(groupBy(radios, radio => radio.pins.join())).map(([key, group]) => (
    <SavedPinRow key={key} radios={group} />
  ));

/** The part of a dialog that asks the user to write down the PINs of `radios`, if they have any. */
export const SavedPinReminder = ({radios}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const radiosWithPins = radios.filter(hasSavedPin);
  return (
    radiosWithPins.length > 0 && (
      <View style={styles.reminder}>
        <AppText>{t('radio.pin.reminder')}</AppText>
        <SavedPinList radios={radiosWithPins} />
      </View>
    )
  );
};

const useStyles = createStyleHook(colors => ({
  pin: {letterSpacing: 3},
  reminder: {
    padding: 16,
    gap: 12,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceVariant,
  },
}));

export default SavedPinList;
