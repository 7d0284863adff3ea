import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';

/**
 * A step at which the user proceeds with the selected radio or chooses another. The buttons scroll
 * with the text, because with large text a fixed footer would hide what the user agrees to.
 */
const DecisionPage = ({
  tips,
  proceedLabel,
  isPending,
  onProceed,
  onChooseAnother,
  ...statusProps
}) => {
  const {t} = useTranslation();
  return (
    <Screen>
      <StatusMessage {...statusProps} />
      {tips && <TipList tips={tips} />}
      <View style={styles.buttons}>
        <Button label={proceedLabel} isLoading={isPending} onPress={onProceed} />
        {onChooseAnother && (
          <Button label={t('pairing.chooseAnother')} variant="text" onPress={onChooseAnother} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: {marginTop: 8, gap: 10},
});

export default DecisionPage;
