import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';

// In a lower window, the icon and the tips together push the first button out of view.
const MIN_HEIGHT_FOR_ICON = 720;

/**
 * A step at which the user proceeds with the selected radio or chooses another. The buttons scroll
 * with the text, because with large text a fixed footer would hide what the user agrees to.
 */
const DecisionPage = ({
  icon,
  tips,
  proceedLabel,
  isPending,
  onProceed,
  onChooseAnother,
  ...statusProps
}) => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const showsIcon = !tips || height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Screen>
      <StatusMessage icon={showsIcon && icon} {...statusProps} />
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
