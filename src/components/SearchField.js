import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, typography, useTheme} from '../assets/theme';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({label, value, onChangeText, ...inputProps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('offlineMaps.search.clear')}
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  field: {
    marginHorizontal: 16,
    marginBottom: 8,
    paddingLeft: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontSize: typography.body.fontSize,
  },
}));

export default SearchField;
