import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import licences from '../../assets/licences.json';
import ActionRow from '../../components/ActionRow';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Credits from './Credits';
import LicenceSheet from './LicenceSheet';

const LicencesScreen = () => {
  const {t} = useTranslation();
  const [openLibrary, setOpenLibrary] = useState(null);
  return (
    <Screen header={<Header title={t('settings.licences.title')} />}>
      <Credits />
      <Section title={t('settings.licences.libraries')}>
        {licences.packages.map(library => (
          <ActionRow
            key={library.name}
            label={library.name}
            value={library.licence}
            onPress={() => setOpenLibrary(library)}
          />
        ))}
      </Section>
      {openLibrary && (
        <LicenceSheet
          {...openLibrary}
          text={licences.texts[openLibrary.textIndex]}
          onClose={() => setOpenLibrary(null)}
        />
      )}
    </Screen>
  );
};

export default LicencesScreen;
