import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useNow} from '../../components/useNow';
import {describeConcern} from '../../locales/watchTexts';
import {dismissHelpRequest, endSnooze, snoozeMember} from '../../redux/watch';
import {getSnoozeEnd} from '../../watch/snoozes';

// With less room for the text, the button moves below it.
const MIN_TEXT_WIDTH = 90;
const CONCERN_ICONS = {
  help: 'lifebuoy',
  isolated: 'access-point-off',
  silent: 'access-point-off',
  still: 'timer-alert-outline',
  phoneBattery: 'battery-alert-variant-outline',
  radioBattery: 'battery-alert-variant-outline',
};

/** The button runs `createAction({packId, nodeId})`. */
const Note = ({pack, concerns, caption, buttonLabel, createAction}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {runCommand} = useCommand();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const {fontScale} = useWindowDimensions();
  const [{nodeId, type}] = concerns;
  const member = pack.members.find(other => other.nodeId === nodeId);

  return (
    <View style={styles.note}>
      {!isNarrow && <Icon name={CONCERN_ICONS[type]} size={22} color={colors.warning} />}
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {concerns.map(concern => (
          <AppText key={concern.type} color={colors.warning} maxFontSizeMultiplier={1.5}>
            {describeConcern({t, formatters, now}, concern, member)}
          </AppText>
        ))}
        {caption && (
          <AppText variant="caption" color={colors.textSecondary}>
            {caption}
          </AppText>
        )}
      </View>
      <TextButton
        label={buttonLabel}
        color={colors.warning}
        onPress={() => runCommand(createAction({packId: pack.id, nodeId}))}
      />
    </View>
  );
};

/** Takes the result of `findHelpConcern`. */
export const HelpNote = ({pack, concern}) => {
  const {t} = useTranslation();
  return (
    <Note
      pack={pack}
      concerns={[concern]}
      buttonLabel={t('watch.dismiss')}
      createAction={dismissHelpRequest}
    />
  );
};

/** The `concerns` about one member, with the button that snoozes them. */
const ConcernNote = ({pack, concerns}) => {
  const {t} = useTranslation();
  const {formatEndTime} = useFormatters();
  const now = useNow();
  const snoozeEndsAt = getSnoozeEnd(pack.watch, concerns[0].nodeId);
  const snoozeProps =
    snoozeEndsAt === null
      ? {buttonLabel: t('watch.snooze'), createAction: snoozeMember}
      : {
          caption: t('watch.snoozedUntil', {time: formatEndTime(snoozeEndsAt, now)}),
          buttonLabel: t('watch.resume'),
          createAction: endSnooze,
        };
  return <Note pack={pack} concerns={concerns} {...snoozeProps} />;
};

const useStyles = createStyleHook(colors => ({
  note: {
    paddingHorizontal: 12,
    borderRadius: radius.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    backgroundColor: colors.warningContainer,
  },
  texts: {flexGrow: 1, flexShrink: 1, paddingVertical: 8},
}));

export default ConcernNote;
