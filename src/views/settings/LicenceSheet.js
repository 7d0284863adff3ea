import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';

/** `copyright` and `text` are empty for a package that is published without a licence file. */
const LicenceSheet = ({name, licence, copyright, text, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const paragraphs = compact([t('settings.licences.licence', {licence}), copyright, text]);
  return (
    <Sheet title={name} onClose={onClose}>
      <AppText variant="caption" color={colors.textSecondary} style={styles.text}>
        {paragraphs.join('\n\n')}
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  text: {paddingHorizontal: 16},
});

export default LicenceSheet;
