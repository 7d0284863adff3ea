import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import ScenarioList from '../panel/ScenarioList';
import HostLayout from './HostLayout';

const HostRoot = ({previewPromise, options, onReset}) => {
  const [preview, setPreview] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    previewPromise.then(setPreview, error => {
      console.error(error);
      setFailure(error);
    });
  }, [previewPromise]);

  if (preview) {
    return <HostLayout preview={preview} options={options} onReset={onReset} />;
  }
  return (
    <View style={styles.page}>
      {failure ? (
        <View style={styles.failure}>
          <AppText variant="title">The preview could not start</AppText>
          <AppText color={DARK_PALETTE.textSecondary}>{failure.message}</AppText>
          <ScenarioList />
          <Button label="Reset this scenario" icon="restore" onPress={onReset} />
        </View>
      ) : (
        <ActivityIndicator
          aria-label="Preparing the preview"
          size="large"
          color={DARK_PALETTE.primary}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, padding: 16, alignItems: 'center', justifyContent: 'center'},
  failure: {width: '100%', maxWidth: 400, gap: 16},
});

export default HostRoot;
