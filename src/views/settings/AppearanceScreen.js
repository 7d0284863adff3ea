import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {APPEARANCES, createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RadioButtonIcon from '../../components/RadioButtonIcon';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useCommand} from '../../components/useCommand';
import {saveSetting, selectAppearance} from '../../redux/settings';
import MeterSegments from '../chat/bubble/MeterSegments';

const ICONS = {dark: 'weather-night', daylight: 'white-balance-sunny', system: 'cellphone'};
const SAMPLE_METER = {ackCount: 8, recipientCount: 9};

/** Two bubbles in the current theme. */
const ChatSample = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('appearance.sample')} style={styles.sample}>
      <View style={[styles.bubble, styles.incoming]}>
        <AppText variant="captionBold" color={colors.members[0]} maxFontSizeMultiplier={1.3}>
          Mara
        </AppText>
        <AppText maxFontSizeMultiplier={1.3}>{t('appearance.sampleQuestion')}</AppText>
      </View>
      <View style={[styles.bubble, styles.outgoing]}>
        <AppText maxFontSizeMultiplier={1.3}>{t('appearance.sampleAnswer')}</AppText>
        <MeterSegments meter={SAMPLE_METER} />
      </View>
    </View>
  );
};

const AppearanceScreen = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const selectedAppearance = useSelector(selectAppearance);

  const renderOption = appearance => (
    <ListRow
      key={appearance}
      role="radio"
      aria-checked={appearance === selectedAppearance}
      leading={<IconTile icon={ICONS[appearance]} size={40} />}
      title={t(`appearance.${appearance}.name`)}
      subtitle={t(`appearance.${appearance}.hint`)}
      trailing={<RadioButtonIcon isSelected={appearance === selectedAppearance} />}
      onPress={() => runCommand(saveSetting('appearance', appearance))}
    />
  );

  return (
    <Screen header={<Header title={t('appearance.title')} />}>
      <ChatSample />
      <View role="radiogroup">
        <Section>{APPEARANCES.map(renderOption)}</Section>
      </View>
    </Screen>
  );
};

const useStyles = createStyleHook(colors => ({
  sample: {
    padding: 16,
    gap: 8,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  bubble: {maxWidth: '88%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: radius.card},
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.bubbleCorner,
    backgroundColor: colors.incomingBubble,
  },
  outgoing: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: 6,
    borderBottomRightRadius: radius.bubbleCorner,
    backgroundColor: colors.outgoingBubble,
  },
}));

export default AppearanceScreen;
