import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import DecisionPage from './DecisionPage';

const OtherModelStep = ({flow: {completeStep, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <DecisionPage
      icon="help-circle-outline"
      color={colors.warning}
      title={t('pairing.otherModel.title')}
      message={t('pairing.otherModel.message')}
      tips={[
        {icon: 'access-point', text: t('pairing.otherModel.bandTip')},
        {icon: 'clipboard-check-outline', text: t('pairing.otherModel.testTip')},
      ]}
      proceedLabel={t('pairing.otherModel.accept')}
      onProceed={completeStep}
      onChooseAnother={returnToScan}
    />
  );
};

export default OtherModelStep;
