import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useCommand} from '../../components/useCommand';
import {shareTripExport} from '../../redux/tripExport';

const FileCard = ({icon, request}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const {extension} = request;
  return (
    <Section>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={t(`tripExport.files.${extension}.title`)}
        subtitle={t(`tripExport.files.${extension}.description`)}
        style={styles.summary}
      />
      <Button
        variant="secondary"
        icon="export-variant"
        label={t(`tripExport.files.${extension}.share`)}
        isLoading={isPending}
        style={styles.button}
        onPress={() => runCommand(shareTripExport(request))}
      />
    </Section>
  );
};

const ExportScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [includesDirect, setIncludesDirect] = useState(false);
  const options = {packId: params.packId, includesDirect};
  return (
    <Screen header={<Header title={t('tripExport.title')} />}>
      <FileCard icon="map-marker-path" request={{...options, extension: 'gpx'}} />
      <FileCard icon="text-box-outline" request={{...options, extension: 'txt'}} />
      <Section>
        <CheckboxRow
          title={t('tripExport.includeDirect')}
          subtitle={t('tripExport.includeDirectHint')}
          isChecked={includesDirect}
          onPress={() => setIncludesDirect(!includesDirect)}
        />
      </Section>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('tripExport.privacyNote')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {paddingVertical: 16},
  button: {marginHorizontal: 16, marginBottom: 16},
});

export default ExportScreen;
