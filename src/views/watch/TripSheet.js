import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import OptionTiles from '../../components/OptionTiles';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {formatNames} from '../../locales/watchTexts';
import {Route} from '../../navigation/routes';
import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {MAX_TRIP_DURATION_MS} from '../../protocol/tripBodies';
import {selectSosEvents} from '../../redux/sos';
import {
  endSnooze,
  endTrip,
  setSharingChoice,
  setSilenceLimit,
  setWatchOn,
  snoozeForNight,
  startTrip,
} from '../../redux/watch';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../timeUnits';
import {listFlaggedNodeIds} from '../../watch/concerns';
import {isSnoozed, PACK_SNOOZE_ID} from '../../watch/snoozes';
import {canLeadTrip} from '../../watch/trips';

const TRIP_DURATIONS_MS = [
  12 * HOUR_MS,
  ...[1, 2, 3, 4, 5, 7, 10].map(dayCount => dayCount * DAY_MS),
  MAX_TRIP_DURATION_MS,
];
const SILENCE_LIMITS_MS = [SILENCE_THRESHOLD_MS, 40 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS];

const createOptions = (values, format) => values.map(value => ({value, label: format(value)}));

/** Returns the `durationTiles` and the `saveButton` that start a trip or extend the running one. */
const useTripDurationForm = ({id: packId, trip}, onSaved) => {
  const {t} = useTranslation();
  const {formatDuration, formatEndTime} = useFormatters();
  const {runCommand, isPending} = useCommand();
  const now = useNow();
  const durationsMs = TRIP_DURATIONS_MS.filter(
    value => !trip || now + value > trip.endsAt || value === MAX_TRIP_DURATION_MS,
  );
  const [chosenMs, setChosenMs] = useState(null);
  const durationMs = durationsMs.includes(chosenMs) ? chosenMs : durationsMs[0];
  return {
    durationTiles: (
      <OptionTiles
        label={t('trips.duration')}
        options={createOptions(durationsMs, formatDuration)}
        value={durationMs}
        minTileWidth={88}
        onChange={setChosenMs}
      />
    ),
    saveButton: (
      <Button
        icon="hiking"
        label={t(trip ? 'trips.extendUntil' : 'trips.start', {
          time: formatEndTime(now + durationMs, now),
        })}
        isLoading={isPending}
        onPress={() => runCommand(startTrip({packId, durationMs}), {onSuccess: onSaved})}
      />
    ),
  };
};

/** The end of a trip discards its concerns, so the dialog names the members who have one. */
const EndTripDialog = ({pack, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const flaggedNodeIds = listFlaggedNodeIds(pack, useSelector(selectSosEvents));
  const hasFlaggedMembers = flaggedNodeIds.length > 0;
  return (
    <ConfirmDialog
      icon="flag-checkered"
      title={t('trips.endTitle')}
      confirmLabel={t('trips.end')}
      isDestructive={hasFlaggedMembers}
      isCancelPreferred={hasFlaggedMembers}
      isPending={isPending}
      onConfirm={() => runCommand(endTrip(pack.id), {onSuccess: onClose})}
      onCancel={onClose}>
      {hasFlaggedMembers && (
        <AppText variant="bodyBold" color={colors.warning} maxFontSizeMultiplier={1.3}>
          {t('trips.endWarning', {names: formatNames(t, pack, flaggedNodeIds)})}
        </AppText>
      )}
      <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
        {t('trips.endMessage')}
      </AppText>
    </ConfirmDialog>
  );
};

const WatchSettings = ({pack: {id: packId, watch}, startsWithTrip}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatEndTime, formatShortAge} = useFormatters();
  const {runCommand} = useCommand();
  const now = useNow();
  const isOn = watch.until !== null;
  const setNightSnooze = isSnoozing =>
    runCommand(isSnoozing ? snoozeForNight(packId) : endSnooze({packId, nodeId: PACK_SNOOZE_ID}));

  return (
    <>
      <SwitchRow
        icon="eye-outline"
        title={isOn ? t('watch.until', {time: formatEndTime(watch.until, now)}) : t('watch.title')}
        subtitle={t(startsWithTrip && !isOn ? 'watch.startsWithTrip' : 'watch.explanation')}
        isOn={isOn}
        onChange={value => runCommand(setWatchOn({packId, isOn: value}))}
      />
      {isOn && (
        <>
          <View style={styles.block}>
            <AppText variant="captionBold" color={colors.textSecondary}>
              {t('watch.silenceLimit')}
            </AppText>
            <OptionTiles
              label={t('watch.silenceLimit')}
              options={createOptions(SILENCE_LIMITS_MS, formatShortAge)}
              value={watch.silenceLimitMs}
              minTileWidth={64}
              onChange={silenceLimitMs => runCommand(setSilenceLimit({packId, silenceLimitMs}))}
            />
          </View>
          <SwitchRow
            icon="weather-night"
            title={t('watch.snoozeNight')}
            subtitle={t('watch.nightExplanation')}
            isOn={isSnoozed(watch, PACK_SNOOZE_ID)}
            onChange={setNightSnooze}
          />
        </>
      )}
    </>
  );
};

/** The trip, and this phone's watch and sharing. */
const TripSheet = ({pack, onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatEndTime} = useFormatters();
  const {runCommand} = useCommand();
  const now = useNow();
  const [isEnding, setEnding] = useState(false);
  const [isExtending, setExtending] = useState(false);
  const {id: packId, trip, sharingChoice} = pack;
  const canLead = canLeadTrip(pack);
  const {durationTiles, saveButton} = useTripDurationForm(pack, onClose);

  if (isEnding && trip && canLead) {
    return <EndTripDialog pack={pack} onClose={onClose} />;
  }

  const idleTitle = t(canLead ? 'trips.startTitle' : 'trips.none');
  const showsDurations = !trip || isExtending;
  const canResumeSharing = trip && sharingChoice === 'trips' && pack.liveSharingUntil === null;
  return (
    <Sheet
      title={trip ? t('trips.until', {time: formatEndTime(trip.endsAt, now)}) : idleTitle}
      footer={canLead && showsDurations && saveButton}
      onClose={onClose}>
      <View style={styles.block}>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
          {t('trips.explanation')}
        </AppText>
        {canLead && showsDurations && durationTiles}
        {canLead && !showsDurations && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="clock-plus-outline"
              label={t('trips.extend')}
              style={styles.button}
              onPress={() => setExtending(true)}
            />
            <Button
              variant="secondary"
              icon="flag-checkered"
              label={t('trips.end')}
              style={styles.button}
              onPress={() => setEnding(true)}
            />
          </View>
        )}
        {canResumeSharing && (
          <Button
            icon="access-point"
            label={t('positionSharing.resume')}
            onPress={() => runCommand(setSharingChoice({packId, sharingChoice}))}
          />
        )}
      </View>
      <View style={styles.divider} />
      <WatchSettings pack={pack} startsWithTrip={canLead && !trip} />
      <ActionRow
        icon="map-marker-outline"
        label={t('positionSharing.label')}
        value={t(
          sharingChoice
            ? `positionSharing.choices.${sharingChoice}.title`
            : 'positionSharing.notChosen',
        )}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate(Route.SHARING_CHOICE, {returnsBack: true})}
      />
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  block: {paddingHorizontal: 16, paddingBottom: 8, gap: 12},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, maxWidth: '100%'},
  divider: {height: 1, marginHorizontal: 16, marginVertical: 8, backgroundColor: colors.outline},
}));

export default TripSheet;
