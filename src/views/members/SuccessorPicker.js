import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {createStyleHook, radius} from '../../assets/theme';
import AppText from '../../components/AppText';
import RadioButtonIcon from '../../components/RadioButtonIcon';
import {listOtherActiveMembers} from './memberLists';
import MemberSummaryRow from './MemberSummaryRow';

const SuccessorPicker = ({pack, selectedNodeId, onSelect}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  const renderOption = member => {
    const isSelected = member.nodeId === selectedNodeId;
    return (
      <MemberSummaryRow
        key={member.nodeId}
        role="radio"
        aria-checked={isSelected}
        pack={pack}
        member={member}
        badges={null}
        trailing={<RadioButtonIcon isSelected={isSelected} />}
        style={styles.option}
        onPress={() => onSelect(member.nodeId)}
      />
    );
  };

  return (
    <>
      <AppText variant="bodyBold">{t('leaving.successorTitle')}</AppText>
      <ScrollView role="radiogroup" nestedScrollEnabled style={styles.options}>
        {listOtherActiveMembers(pack).map(renderOption)}
      </ScrollView>
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  // Three and a half rows, so that the dialog's buttons stay near and the list looks scrollable.
  options: {maxHeight: 224, borderRadius: radius.button, backgroundColor: colors.background},
  option: {paddingHorizontal: 12},
}));

export default SuccessorPicker;
