import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';

import {radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {useCommand} from '../../components/useCommand';
import {closeScreen} from '../../navigation/routes';
import {sendMessage} from '../../redux/threads';
import PhotoCost from './PhotoCost';
import PhotoStep from './PhotoStep';

// The space for the margins, and for the header, the cost and the buttons, which stay in view.
const RESERVED_SIZE = {width: 32, height: 460};
const MIN_HEIGHT = 96;

const fitToWindow = (image, windowSize) => {
  const maxWidth = windowSize.width - RESERVED_SIZE.width;
  const maxHeight = Math.max(MIN_HEIGHT, windowSize.height - RESERVED_SIZE.height);
  const scale = Math.min(maxWidth / image.width, maxHeight / image.height);
  return {width: image.width * scale, height: image.height * scale};
};

const PreviewStep = ({photo: {content, preview}, thread, replyToLocalId, retryLabel, onRetry}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const imageSize = fitToWindow(preview, useWindowDimensions());

  const sendPhoto = () =>
    runCommand(sendMessage({...thread, content, replyToLocalId}), {
      onSuccess: () => closeScreen(navigation),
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
          style={[styles.image, imageSize]}
        />
        <AppText
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={1.3}
          isCentered>
          {t('photo.previewHint')}
        </AppText>
      </View>
      <PhotoCost threadId={thread.threadId} content={content} />
    </PhotoStep>
  );
};

const styles = StyleSheet.create({
  figure: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
  image: {borderRadius: radius.card},
});

export default PreviewStep;
