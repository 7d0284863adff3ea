import {useTranslation} from 'react-i18next';

import {palette} from '../../../assets/palette';
import DecisionPage from './DecisionPage';

const OtherModelStep = ({flow: {radio, completeStep, returnToScan}}) => {
  const {t} = useTranslation();
  return (
    <DecisionPage
      icon="help-circle-outline"
      color={palette.warning}
      title={t('pairing.otherModel.title')}
      message={t('pairing.otherModel.message', {name: radio.name})}
      proceedLabel={t('pairing.otherModel.accept')}
      onProceed={completeStep}
      onChooseAnother={returnToScan}
    />
  );
};

export default OtherModelStep;
