import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import RadioButtonIcon from '../../../components/RadioButtonIcon';
import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import {useCommand} from '../../../components/useCommand';
import {useFormatters} from '../../../components/useFormatters';
import {selectActivePack} from '../../../redux/packs';
import {setLiveSharing} from '../../../redux/positions';
import {setSharingChoice} from '../../../redux/watch';
import {HOUR_MS, MINUTE_MS} from '../../../timeUnits';

const DURATIONS_MS = [30 * MINUTE_MS, HOUR_MS, 4 * HOUR_MS, 8 * HOUR_MS];
const UNTIL_TRIP_END = Infinity;
const MIN_OPTION_WIDTH = 140;

const LiveSharingSheet = ({onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {runCommand, isPending} = useCommand();
  const {fontScale} = useWindowDimensions();
  const pack = useSelector(selectActivePack);
  const sharesDuringTrip = Boolean(pack?.trip) && pack.sharingChoice === 'trips';
  const [durationMs, setDurationMs] = useState(sharesDuringTrip ? UNTIL_TRIP_END : HOUR_MS);
  if (!pack) {
    return null;
  }

  const renderOption = optionMs => {
    const isSelected = optionMs === durationMs;
    return (
      <Touchable
        key={optionMs}
        role="radio"
        aria-checked={isSelected}
        style={[
          styles.option,
          {flexBasis: MIN_OPTION_WIDTH * fontScale},
          optionMs === UNTIL_TRIP_END && styles.wideOption,
          isSelected && styles.selectedOption,
        ]}
        onPress={() => setDurationMs(optionMs)}>
        <RadioButtonIcon isSelected={isSelected} size={20} />
        <AppText maxFontSizeMultiplier={1.5} style={styles.label}>
          {optionMs === UNTIL_TRIP_END
            ? t('positionSharing.untilTripEnd')
            : formatDuration(optionMs)}
        </AppText>
      </Touchable>
    );
  };

  const startSharing = () => {
    const {id: packId, sharingChoice} = pack;
    const command =
      durationMs === UNTIL_TRIP_END
        ? setSharingChoice({packId, sharingChoice})
        : setLiveSharing({packId, durationMs});
    runCommand(command, {onSuccess: onClose});
  };

  const interval = formatDuration(Math.round(pack.liveSharingIntervalMs / MINUTE_MS) * MINUTE_MS);
  const startButton = (
    <Button
      icon="access-point"
      label={t('map.liveSharing.start')}
      isLoading={isPending}
      onPress={startSharing}
    />
  );
  return (
    <Sheet title={t('map.liveSharing.title')} footer={startButton} onClose={onClose}>
      <View style={styles.content}>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
          {t('map.liveSharing.explanation', {pack: pack.name, interval})}
        </AppText>
        <View role="radiogroup" style={styles.options}>
          {sharesDuringTrip && renderOption(UNTIL_TRIP_END)}
          {DURATIONS_MS.map(renderOption)}
        </View>
      </View>
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  content: {paddingHorizontal: 16, gap: 16},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  option: {
    flexGrow: 1,
    paddingLeft: 16,
    paddingVertical: 16,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.surfaceVariant,
  },
  wideOption: {flexBasis: '100%'},
  selectedOption: {backgroundColor: colors.primaryContainer},
  label: {flexShrink: 1},
}));

export default LiveSharingSheet;
