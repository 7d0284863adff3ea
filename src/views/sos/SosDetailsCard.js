import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {applyOpacity, createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useCommand} from '../../components/useCommand';
import {MAX_SOS_PEOPLE_COUNT, SOS_CAUSES} from '../../protocol/sosBody';
import {setSosDetails} from '../../redux/sos';
import {SosCard} from './SosPage';

const PEOPLE_COUNTS = range(1, MAX_SOS_PEOPLE_COUNT + 1);

const formatPeopleCount = count => (count === MAX_SOS_PEOPLE_COUNT ? `${count}+` : String(count));

const ChoiceGroup = ({title, values, selectedValue, formatValue, onSelect}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const renderChoice = value => {
    const isSelected = value === selectedValue;
    const color = isSelected ? colors.primaryText : colors.text;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        style={[styles.choice, isSelected && styles.selectedChoice]}
        onPress={() => onSelect(value)}>
        {isSelected && <Icon name="check" size={16} color={color} />}
        <AppText variant="bodyBold" color={color} maxFontSizeMultiplier={1.5}>
          {formatValue(value)}
        </AppText>
      </Touchable>
    );
  };
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <AppText variant="caption">{title}</AppText>
      <View style={styles.choices}>{values.map(renderChoice)}</View>
    </View>
  );
};

/** Lets the sender of `sos` set the details in `fieldNames`: 'cause', 'peopleCount' or both. */
const SosDetailsCard = ({sos, fieldNames}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const questions = {
    cause: {
      title: t('sos.details.causeQuestion'),
      values: SOS_CAUSES,
      formatValue: cause => t(`sos.details.causes.${cause}`),
    },
    peopleCount: {
      title: t('sos.details.peopleQuestion'),
      values: PEOPLE_COUNTS,
      formatValue: formatPeopleCount,
    },
  };
  return (
    <SosCard style={styles.card}>
      {fieldNames.map(name => (
        <ChoiceGroup
          key={name}
          {...questions[name]}
          selectedValue={sos[name]}
          onSelect={value => runCommand(setSosDetails({[name]: value}))}
        />
      ))}
    </SosCard>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {paddingHorizontal: 16, paddingVertical: 14, gap: 12},
  group: {gap: 6},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  choice: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: applyOpacity(colors.text, 0.1),
  },
  selectedChoice: {backgroundColor: colors.primaryContainer},
}));

export default SosDetailsCard;
