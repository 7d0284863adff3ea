import filter from 'lodash/filter';
import map from 'lodash/map';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import MemberGroupsSheet from '../../members/MemberGroupsSheet';

const HIT_SLOP = 10;

/** The number of people who answered "Got it", on the lower edge of a bubble. It opens their names. */
const GotItCount = ({message: {packId, answers}, style}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const [isListOpen, setListOpen] = useState(false);
  const nodeIds = map(filter(answers, {answer: 'gotIt'}), 'nodeId');
  if (nodeIds.length === 0) {
    return null;
  }

  const title = t('gotIt.summary', {count: nodeIds.length});
  const icon = {name: 'thumb-up', color: colors.primaryText};
  return (
    <View style={[styles.line, style]}>
      <Touchable
        aria-label={title}
        hitSlop={HIT_SLOP}
        style={styles.chip}
        onPress={() => setListOpen(true)}>
        <Icon {...icon} size={16} />
        <AppText variant="captionBold" maxFontSizeMultiplier={1.4}>
          {nodeIds.length}
        </AppText>
      </Touchable>
      {isListOpen && (
        <MemberGroupsSheet
          packId={packId}
          title={t('gotIt.action')}
          groups={[{title, icon, nodeIds}]}
          onClose={() => setListOpen(false)}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  line: {marginTop: -6, flexDirection: 'row', pointerEvents: 'box-none'},
  chip: {
    marginHorizontal: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.background,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    backgroundColor: colors.floatingSurface,
  },
}));

export default GotItCount;
