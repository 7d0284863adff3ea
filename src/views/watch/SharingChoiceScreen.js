import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RadioButtonIcon from '../../components/RadioButtonIcon';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useCommand} from '../../components/useCommand';
import {useIsNarrow} from '../../components/useIsNarrow';
import {closeScreen, openHomeTab} from '../../navigation/routes';
import {selectActivePack} from '../../redux/packs';
import {setSharingChoice} from '../../redux/watch';
import {SHARING_CHOICES} from '../../watch/sharingChoices';

const CHOICE_ICONS = {trips: 'access-point', onRequest: 'map-marker-question', manual: 'send'};

const Note = ({icon, text}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color={colors.textSecondary} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
};

/** One tap saves the choice for the active pack. It then opens the chat or, with `returnsBack`, closes. */
const SharingChoiceScreen = ({navigation, route}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const isNarrow = useIsNarrow();
  const pack = useSelector(selectActivePack);
  if (!pack) {
    return null;
  }

  const leaveScreen = () => (route.params?.returnsBack ? closeScreen : openHomeTab)(navigation);
  const saveChoice = sharingChoice =>
    runCommand(setSharingChoice({packId: pack.id, sharingChoice}), {onSuccess: leaveScreen});

  return (
    <Screen header={<Header />}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1}>
          {t('positionSharing.title')}
        </AppText>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
          {t('positionSharing.audience', {pack: pack.name})}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={t('positionSharing.title')} style={styles.options}>
        {SHARING_CHOICES.map(choice => (
          <Section key={choice}>
            <ListRow
              role="radio"
              aria-checked={choice === pack.sharingChoice}
              disabled={isPending}
              leading={!isNarrow && <IconTile icon={CHOICE_ICONS[choice]} />}
              title={t(`positionSharing.choices.${choice}.title`)}
              subtitle={t(`positionSharing.choices.${choice}.message`)}
              trailing={<RadioButtonIcon isSelected={choice === pack.sharingChoice} />}
              style={styles.option}
              onPress={() => saveChoice(choice)}
            />
          </Section>
        ))}
      </View>
      <Note icon="lifebuoy" text={t('positionSharing.emergencyNote')} />
      <Note icon="cellphone-lock" text={t('positionSharing.lockedNote')} />
      <Note icon="account-group-outline" text={t('positionSharing.changeNote')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {gap: 8},
  options: {gap: 10},
  option: {paddingVertical: 16},
  note: {paddingHorizontal: 4, flexDirection: 'row', gap: 12},
  noteText: {flex: 1},
});

export default SharingChoiceScreen;
