import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius, useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import {useCommand} from '../../../components/useCommand';
import {formatDecimalDegrees, formatUtm} from '../../../maps/geometry/geodesy';
import {Route, showOnMap} from '../../../navigation/routes';
import {copyText} from '../../../redux/app';
import {useMapItemEditing} from '../../routes/useMapItemEditing';
import {isPerson} from './markers';
import MarkerSummary, {OwnFixNote} from './MarkerSummary';

const getRescueParams = marker => {
  const {packId, nodeId, point, title} = marker;
  return isPerson(marker) ? {packId, nodeId} : {packId, place: {...point, name: title}};
};

/** A marker's coordinates, which a press copies. */
const MarkerFacts = ({marker}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {runCommand} = useCommand();
  const navigation = useNavigation();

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
      {renderCoordinates(formatDecimalDegrees(marker.point), t('map.marker.decimalDegrees'))}
      {renderCoordinates(formatUtm(marker.point), t('map.marker.utm'))}
      <ListRow
        title={t('rescue.title')}
        trailing={<Icon name="chevron-right" size={20} color={colors.textSecondary} />}
        style={styles.row}
        onPress={() => navigation.navigate(Route.RESCUE_DETAILS, getRescueParams(marker))}
      />
    </View>
  );
};

/** `focus` is the Map tab's parameter, which the compass needs to find a point from the chat. */
const MarkerSheet = ({marker, ownMarker, focus, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {kind, packId, nodeId, point} = marker;
  const {editButtons, editDialog} = useMapItemEditing(packId, kind === 'place' ? point : null);
  const isDestination = kind !== 'own';

  const footer = isDestination && (
    <View style={styles.buttons}>
      <Button
        icon="compass-outline"
        label={t('map.marker.openCompass')}
        style={styles.mainButton}
        onPress={() => navigation.navigate(Route.COMPASS, {markerId: marker.id, focus})}
      />
      {editButtons}
    </View>
  );
  return (
    editDialog ?? (
      <Sheet footer={footer} onClose={onClose}>
        <View style={styles.content}>
          <MarkerSummary marker={marker} ownMarker={ownMarker} />
          {isDestination && <OwnFixNote ownMarker={ownMarker} />}
          <MarkerFacts marker={marker} />
          {isPerson(marker) && (
            <Button
              variant="secondary"
              icon="map-marker-path"
              label={t('map.tracks.show')}
              onPress={() => showOnMap(navigation, {type: 'track', nodeId})}
            />
          )}
          {kind === 'point' && (
            <Button
              variant="secondary"
              icon="flag-plus"
              label={t('places.add')}
              onPress={() => navigation.navigate(Route.NEW_PLACE, {point})}
            />
          )}
        </View>
      </Sheet>
    )
  );
};

const useStyles = createStyleHook(colors => ({
  content: {paddingHorizontal: 16, gap: 12},
  card: {paddingVertical: 4, borderRadius: radius.card, backgroundColor: colors.surfaceVariant},
  row: {minHeight: 56, paddingVertical: 8},
  buttons: {flexDirection: 'row', gap: 8},
  mainButton: {flex: 1},
}));

export default MarkerSheet;
