import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {palette} from '../../../assets/palette';
import {TOUCH_TARGET_SIZE, typography} from '../../../assets/theme';
import AppTextInput from '../../../components/AppTextInput';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';

const SearchField = ({label, value, onChangeText}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={palette.textSecondary} />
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
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('offlineMaps.search.clear')}
          color={palette.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    marginHorizontal: 16,
    marginBottom: 8,
    paddingLeft: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: palette.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontSize: typography.body.fontSize,
  },
});

export default SearchField;
