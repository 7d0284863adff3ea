import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';

const CardReviewStep = ({header, packName, callsign, isPending, onAccept, onReject}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const footer = (
    <>
      <Button icon="check" label={t('admission.accept')} isLoading={isPending} onPress={onAccept} />
      <Button
        label={t('admission.reject')}
        variant="secondary"
        disabled={isPending}
        onPress={onReject}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepContent
        stepNumber={1}
        title={t('admission.reviewTitle', {pack: packName})}
        message={t('admission.reviewMessage')}>
        <View style={styles.card}>
          <IconTile icon="account" size={96} />
          <View style={styles.texts}>
            <AppText variant="display" isCentered>
              {callsign}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {t('admission.reviewRole')}
            </AppText>
          </View>
        </View>
      </StepContent>
    </Screen>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    flexGrow: 1,
    padding: 16,
    gap: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  texts: {alignSelf: 'stretch', gap: 4},
}));

export default CardReviewStep;
