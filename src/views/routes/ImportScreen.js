import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Button from '../../components/Button';
import Header from '../../components/Header';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useErrorText} from '../../components/useErrorText';
import {Route} from '../../navigation/routes';
import {pickFile, readGpxFile} from '../../redux/imports';
import ImportPreview from './ImportPreview';

// Each step renders the screen. After the file is read, its routes are still encoded.
const PROGRESS_STEP_COUNT = 25;
const READING_STEP_COUNT = 22;

/** Reads the GPX file at `uri` and previews it. Nothing is stored before the user confirms. */
const ImportScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const [stepCount, setStepCount] = useState(0);
  const [content, setContent] = useState(null);
  const [error, setError] = useState(null);
  const errorText = useErrorText(error);
  const header = <Header title={t('routes.import.title')} />;

  useEffect(() => {
    const reportProgress = fraction => setStepCount(Math.ceil(fraction * READING_STEP_COUNT));
    runCommand(readGpxFile(params.uri, reportProgress), {onSuccess: setContent, onError: setError});
  }, [params.uri, runCommand]);

  const pickAnotherFile = () =>
    runCommand(pickFile(), {onSuccess: uri => uri && navigation.replace(Route.IMPORT, {uri})});

  if (content) {
    return <ImportPreview header={header} content={content} />;
  }
  if (error) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('routes.import.pickAnother')} onPress={pickAnotherFile} />}>
        <StatusMessage
          icon="file-alert-outline"
          title={t('routes.import.failed')}
          message={errorText}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <StatusMessage icon="map-marker-path" title={t('routes.import.reading')}>
        <ProgressBar
          fraction={stepCount / PROGRESS_STEP_COUNT}
          label={t('routes.import.reading')}
          style={styles.progress}
        />
      </StatusMessage>
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: {width: '70%'},
});

export default ImportScreen;
