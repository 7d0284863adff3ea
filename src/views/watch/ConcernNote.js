import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useNow} from '../../components/useNow';
import {describeConcern} from '../../locales/watchTexts';
import {endSnooze, snoozeMember} from '../../redux/watch';
import {getSnoozeEnd} from '../../watch/snoozes';

const CONCERN_ICONS = {
  isolated: 'access-point-off',
  silent: 'access-point-off',
  still: 'timer-alert-outline',
  phoneBattery: 'battery-alert-variant-outline',
  radioBattery: 'battery-alert-variant-outline',
};

/** The `concerns` about one member, with the button that snoozes them. */
const ConcernNote = ({pack, concerns}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {runCommand} = useCommand();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const [{nodeId, type}] = concerns;
  const member = pack.members.find(other => other.nodeId === nodeId);
  const snoozeEndsAt = getSnoozeEnd(pack.watch, nodeId);
  const toggleSnooze = snoozeEndsAt === null ? snoozeMember : endSnooze;

  return (
    <View style={[styles.note, isNarrow ? styles.stacked : styles.inline]}>
      {!isNarrow && <Icon name={CONCERN_ICONS[type]} size={22} color={colors.warning} />}
      <View style={[styles.texts, !isNarrow && styles.inlineTexts]}>
        {concerns.map(concern => (
          <AppText key={concern.type} color={colors.warning} maxFontSizeMultiplier={1.5}>
            {describeConcern({t, formatters, now}, concern, member)}
          </AppText>
        ))}
        {snoozeEndsAt !== null && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('watch.snoozedUntil', {time: formatters.formatEndTime(snoozeEndsAt, now)})}
          </AppText>
        )}
      </View>
      <TextButton
        label={t(snoozeEndsAt === null ? 'watch.snooze' : 'watch.resume')}
        color={colors.warning}
        onPress={() => runCommand(toggleSnooze({packId: pack.id, nodeId}))}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  note: {
    paddingHorizontal: 12,
    borderRadius: radius.button,
    backgroundColor: colors.warningContainer,
  },
  inline: {flexDirection: 'row', alignItems: 'center', gap: 10},
  stacked: {alignItems: 'flex-end'},
  texts: {paddingVertical: 8, alignSelf: 'stretch', justifyContent: 'center'},
  inlineTexts: {flex: 1},
}));

export default ConcernNote;
