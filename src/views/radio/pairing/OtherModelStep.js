import {useTranslation} from 'react-i18next';

import {palette} from '../../../assets/palette';
import DecisionPage from './DecisionPage';

const OtherModelStep = ({flow: {completeStep, returnToScan}}) => {
  const {t} = useTranslation();
  return (
    <DecisionPage
      icon="help-circle-outline"
      color={palette.warning}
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
