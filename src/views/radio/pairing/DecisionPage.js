import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../TipList';

/** A step at which the user either proceeds with the selected radio or chooses another. */
const DecisionPage = ({tips, proceedLabel, onProceed, onChooseAnother, ...statusProps}) => {
  const {t} = useTranslation();
  const footer = (
    <>
      <Button label={proceedLabel} onPress={onProceed} />
      <Button label={t('pairing.chooseAnother')} variant="text" onPress={onChooseAnother} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusMessage {...statusProps} />
      {tips && <TipList tips={tips} />}
    </Screen>
  );
};

export default DecisionPage;
