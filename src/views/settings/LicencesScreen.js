import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import licences from '../../assets/licences.json';
import {createStyleHook, radius} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import Header from '../../components/Header';
import Section from '../../components/Section';
import Credits from './Credits';
import LicenceSheet from './LicenceSheet';

const LAST_INDEX = licences.packages.length - 1;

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
}));

export default LicencesScreen;
