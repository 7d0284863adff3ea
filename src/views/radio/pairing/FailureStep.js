import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import {useErrorText} from '../../../components/useErrorText';
import DecisionPage from './DecisionPage';

const FailureStep = ({flow: {failure, operationStep, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const errorText = useErrorText(failure.error);
  return (
    <DecisionPage
      icon="alert-circle-outline"
      color={colors.warning}
      title={t(`pairing.failureTitles.${operationStep}`)}
      message={errorText}
      proceedLabel={t('common.tryAgain')}
      onProceed={failure.retryOperation}
      onChooseAnother={returnToScan}
    />
  );
};

export default FailureStep;
