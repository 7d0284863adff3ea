import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {useCommand} from '../../components/useCommand';
import {useNow} from '../../components/useNow';
import {closeScreen} from '../../navigation/routes';
import {selectBudget} from '../../redux/outbox';
import {selectIsRadioConnected} from '../../redux/radio';
import {estimateCost, sendMessage} from '../../redux/threads';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';
import PhotoStep from './PhotoStep';

const TILE_SIZE = 40;

// The space for the margins, and for the header, the cost and the buttons, which stay in view.
const RESERVED_SIZE = {width: 32, height: 460};
const MIN_HEIGHT = 96;

/** Any wait for the budget or the radio, and below it the airtime of `content`. */
const PhotoCost = ({threadId, content}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const budget = useSelector(selectBudget);
  const isConnected = useSelector(selectIsRadioConnected);
  const currentMinute = Math.floor(useNow() / MINUTE_MS);
  const [cost, setCost] = useState(null);

  // The wait changes with the budget and with the time.
  useEffect(() => {
    runCommand(estimateCost({threadId, content}), {onSuccess: setCost});
  }, [budget, content, currentMinute, runCommand, threadId]);

  if (!cost || !budget) {
    return null;
  }
  return (
    <Section>
      {cost.waitMs > 0 && (
        <ListRow
          leading={<IconTile icon="timer-sand" color={colors.warning} size={TILE_SIZE} />}
          title={t('photo.waitTitle', {count: Math.ceil(cost.waitMs / MINUTE_MS)})}
          subtitle={t('photo.waitMessage')}
        />
      )}
      {!isConnected && (
        <ListRow
          leading={<IconTile icon="bluetooth-off" color={colors.warning} size={TILE_SIZE} />}
          title={t('common.radioNotConnected')}
          subtitle={t('photo.disconnectedMessage')}
        />
      )}
      <ListRow
        leading={<IconTile icon="timer-outline" size={TILE_SIZE} />}
        title={t('photo.cost', {seconds: Math.ceil(cost.airtimeMs / SECOND_MS)})}
        subtitle={t('photo.budget', {
          remainingSeconds: Math.floor(budget.remainingMs / SECOND_MS),
          totalSeconds: budget.totalMs / SECOND_MS,
        })}
      />
    </Section>
  );
};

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
