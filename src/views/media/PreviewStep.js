import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';

import {palette} from '../../assets/palette';
import {radius} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {useCommand} from '../../components/useCommand';
import {sendMessage} from '../../redux/threads';
import PhotoCost from './PhotoCost';
import PhotoStep from './PhotoStep';

// Keeps the cost of a portrait photo in view.
const MAX_HEIGHT_FRACTION = 0.4;

const PreviewStep = ({photo: {content, preview}, thread, replyToLocalId, retryLabel, onRetry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const {height: windowHeight} = useWindowDimensions();
  const aspectRatio = preview.width / preview.height;
  const maxWidth = windowHeight * MAX_HEIGHT_FRACTION * aspectRatio;

  const sendPhoto = () =>
    runCommand(sendMessage({...thread, content, replyToLocalId}), {
      onSuccess: () => navigation.goBack(),
    });

  return (
    <PhotoStep
      footer={
        <>
          <Button label={t('common.send')} icon="send" isLoading={isPending} onPress={sendPhoto} />
          <Button label={retryLabel} variant="secondary" disabled={isPending} onPress={onRetry} />
        </>
      }>
      <View style={styles.figure}>
        <Image
          accessible
          aria-label={t('photo.preview')}
          source={{uri: preview.uri}}
          style={[styles.image, {aspectRatio, maxWidth}]}
        />
        <AppText variant="caption" color={palette.textSecondary} isCentered>
          {t('photo.previewHint')}
        </AppText>
      </View>
      <PhotoCost threadId={thread.threadId} content={content} />
    </PhotoStep>
  );
};

const styles = StyleSheet.create({
  figure: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
  image: {width: '100%', borderRadius: radius.card},
});

export default PreviewStep;
