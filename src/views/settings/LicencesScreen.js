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
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import {SAMPLE_MEDIA_CREDITS} from '../../demo/sampleMedia';

const LAST_INDEX = licences.packages.length - 1;

/** Notices for the parts of the app that are not npm packages. */
const Credits = () => {
  const {t} = useTranslation();

  const renderSampleCredit = ({kind, title, copyright, license, licenseUrl}) => {
    const lines = compact([t(`settings.licences.samples.${kind}`), copyright, license, licenseUrl]);
    return <ListRow key={kind} title={title} subtitle={lines.join('\n')} />;
  };

  return (
    <Section title={t('settings.licences.credits')}>
      <ListRow title="FFmpeg" subtitle={t('settings.licences.ffmpeg')} />
      <ListRow title="Mapbox" subtitle={t('settings.licences.mapbox')} />
      <ListRow title="Material Design Icons" subtitle={t('settings.licences.icons')} />
      {SAMPLE_MEDIA_CREDITS.map(renderSampleCredit)}
    </Section>
  );
};

/** `copyright` and `text` are empty for a package that is published without a licence file. */
const LicenceSheet = ({name, licence, copyright, text, onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const paragraphs = compact([t('settings.licences.licence', {licence}), copyright, text]);
  return (
    <Sheet title={name} onClose={onClose}>
      <AppText variant="caption" color={colors.textSecondary} style={styles.sheetText}>
        {paragraphs.join('\n\n')}
      </AppText>
    </Sheet>
  );
};

const LicencesScreen = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const [openLibrary, setOpenLibrary] = useState(null);

  const renderLibrary = ({item: library, index}) => (
    <View style={[styles.row, index === 0 && styles.first, index === LAST_INDEX && styles.last]}>
      <ActionRow
        label={library.name}
        value={library.licence}
        onPress={() => setOpenLibrary(library)}
      />
    </View>
  );

  return (
    <>
      <Header title={t('settings.licences.title')} />
      <FlatList
        data={licences.packages}
        keyExtractor={library => library.name}
        renderItem={renderLibrary}
        style={{marginBottom: bottom}}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <Credits />
            <Section title={t('settings.licences.libraries')} />
          </>
        }
      />
      {openLibrary && (
        <LicenceSheet
          {...openLibrary}
          text={licences.texts[openLibrary.textIndex]}
          onClose={() => setOpenLibrary(null)}
        />
      )}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  content: {padding: 16},
  header: {gap: 16},
  row: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  sheetText: {paddingHorizontal: 16},
}));

export default LicencesScreen;
