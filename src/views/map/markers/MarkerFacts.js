import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import {useCommand} from '../../../components/useCommand';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {formatDecimalDegrees, formatUtm} from '../../../maps/geometry/geodesy';
import {copyText} from '../../../redux/app';
import {selectLastHeardAt} from '../../../redux/packs';

/** A marker's coordinates, which a press copies, and when its member was last heard. */
const MarkerFacts = ({marker}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const {runCommand} = useCommand();
  const now = useNow();
  const isOtherMember = !marker.isOwn && marker.kind !== 'rallyPoint';
  const lastHeardAt = useSelector(state => selectLastHeardAt(state, marker.packId, marker.nodeId));

  const renderCoordinates = (text, formatName) =>
    text && (
      <ListRow
        title={text}
        subtitle={formatName}
        trailing={<Icon name="content-copy" size={20} color={colors.primaryText} />}
        accessibilityHint={t('map.marker.copyHint')}
        style={styles.row}
        onPress={() => runCommand(copyText(text))}
      />
    );

  return (
    <View style={styles.card}>
      {renderCoordinates(formatDecimalDegrees(marker), t('map.marker.decimalDegrees'))}
      {renderCoordinates(formatUtm(marker), t('map.marker.utm'))}
      {isOtherMember && lastHeardAt !== null && (
        <ListRow
          title={formatAge(now - lastHeardAt)}
          subtitle={t('map.marker.lastHeard')}
          style={styles.row}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {paddingVertical: 4, borderRadius: radius.card, backgroundColor: colors.surfaceVariant},
  row: {minHeight: 56, paddingVertical: 8},
}));

export default MarkerFacts;
