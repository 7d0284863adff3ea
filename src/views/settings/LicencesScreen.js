import compact from 'lodash/compact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import licences from '../../assets/licences.json';
import {createStyleHook, radius, useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ScrollArea from '../../components/ScrollArea';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import {SAMPLE_MEDIA_CREDITS} from '../../demo/sampleMedia';

const LAST_INDEX = licences.packages.length - 1;

/** Notices for the parts of the app that are not npm packages. */
const Credits = ({onOpenLicence}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();

  const renderCredit = (key, name, notice = t(`settings.licences.${key}`)) => (
    <ListRow
      key={key}
      title={name}
      subtitle={notice}
      trailing={<Icon name="chevron-right" size={20} color={colors.textSecondary} />}
      onPress={() => onOpenLicence({name, text: licences.creditTexts[key]})}
    />
  );

  const renderSampleCredit = ({kind, title, copyright, license, licenseUrl}) => {
    const lines = compact([t(`settings.licences.samples.${kind}`), copyright, license, licenseUrl]);
    return renderCredit(kind, title, lines.join('\n'));
  };

  return (
    <Section title={t('settings.licences.credits')}>
      {renderCredit('ffmpeg', 'FFmpeg')}
      {renderCredit('mapbox', 'Mapbox')}
      {renderCredit('icons', 'Material Design Icons')}
      {SAMPLE_MEDIA_CREDITS.map(renderSampleCredit)}
    </Section>
  );
};

/** Each paragraph is a text view, because iOS draws a very tall one blank. */
const LicenceSheet = ({name, text, onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Sheet title={name} onClose={onClose}>
      <View style={styles.paragraphs}>
        {text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption" color={colors.textSecondary}>
            {paragraph}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
};

const LicencesScreen = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const [openLicence, setOpenLicence] = useState(null);

  const openLibrary = ({name, licence, copyright, textIndex}) => {
    const parts = [t('settings.licences.licence', {licence}), copyright, licences.texts[textIndex]];
    setOpenLicence({name, text: compact(parts).join('\n\n')});
  };

  const renderLibrary = ({item: library, index}) => (
    <View style={[styles.row, index === 0 && styles.first, index === LAST_INDEX && styles.last]}>
      <ActionRow
        label={library.name}
        value={library.licence}
        onPress={() => openLibrary(library)}
      />
    </View>
  );

  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <Header title={t('settings.licences.title')} />
      <ScrollArea
        ScrollComponent={FlatList}
        data={licences.packages}
        keyExtractor={library => library.name}
        renderItem={renderLibrary}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <Credits onOpenLicence={setOpenLicence} />
            <Section title={t('settings.licences.libraries')} />
          </>
        }
      />
      {openLicence && <LicenceSheet {...openLicence} onClose={() => setOpenLicence(null)} />}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1},
  content: {padding: 16},
  header: {gap: 16},
  row: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  paragraphs: {paddingHorizontal: 16, gap: 12},
}));

export default LicencesScreen;
