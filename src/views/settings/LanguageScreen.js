import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import RadioButtonIcon from '../../components/RadioButtonIcon';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useServices} from '../../components/ServicesContext';
import {useCommand} from '../../components/useCommand';
import {LANGUAGE_NAMES, resolveLanguage} from '../../locales/i18n';
import {saveSetting} from '../../redux/settings';

const LanguageScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {appInfo} = useServices();
  const {runCommand} = useCommand();
  const selectedLanguage = useSelector(state => state.settings.language);

  const phoneOption = {
    language: null,
    title: t('settings.language.followPhone'),
    subtitle: LANGUAGE_NAMES[resolveLanguage(appInfo.getLocale())],
  };
  const options = Object.entries(LANGUAGE_NAMES).map(([language, title]) => ({language, title}));

  const renderOption = ({language, title, subtitle}) => {
    const isSelected = language === selectedLanguage;
    return (
      <ListRow
        key={language}
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle}
        trailing={<RadioButtonIcon isSelected={isSelected} />}
        style={styles.option}
        onPress={() => runCommand(saveSetting('language', language))}
      />
    );
  };

  return (
    <Screen header={<Header title={t('settings.language.title')} />}>
      <View role="radiogroup" style={styles.group}>
        <Section>{renderOption(phoneOption)}</Section>
        <Section>{options.map(renderOption)}</Section>
      </View>
      <AppText variant="caption" color={colors.textSecondary} style={styles.note}>
        {t('settings.language.note')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: {gap: 16},
  option: {minHeight: 56},
  note: {paddingHorizontal: 4},
});

export default LanguageScreen;
