import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SquareButton from '../../components/SquareButton';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {Route, showOnMap} from '../../navigation/routes';
import {showNotice} from '../../redux/app';
import {deleteSavedImport, pickFile, selectSavedImports, sendImport} from '../../redux/imports';
import {getRouteGeometry} from '../../redux/mapItems';
import {selectActivePack} from '../../redux/packs';
import ElevationProfile from './ElevationProfile';
import MapSketch from './MapSketch';
import {useMapItemEditing} from './useMapItemEditing';
import {useRouteSummary} from './useRouteTexts';

const SKETCH_HEIGHT = 148;

const Summary = ({title, captions}) => {
  const {colors} = useTheme();
  return (
    <View>
      <AppText variant="heading">{title}</AppText>
      {captions.map(caption => (
        <AppText key={caption} variant="caption" color={colors.textSecondary} numberOfLines={3}>
          {caption}
        </AppText>
      ))}
    </View>
  );
};

const PackRouteCard = ({packId, route, title}) => {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const navigation = useNavigation();
  const getRouteSummary = useRouteSummary();
  const now = useNow();
  const {callsign} = useMemberLabel(packId, route.senderNodeId);
  const {editButtons, editDialog} = useMapItemEditing(packId, route);
  const {segments, hasProfile} = getRouteGeometry(route);
  const origin = t('map.marker.placedBy', {callsign, age: formatAge(now - route.sentAt)});
  return (
    <Section title={title}>
      <MapSketch height={SKETCH_HEIGHT} segments={segments} />
      <View style={styles.details}>
        <Summary title={route.name} captions={[getRouteSummary(route), origin]} />
        {hasProfile && <ElevationProfile route={route} height={64} />}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('map.showOnMap')}
            style={styles.mainButton}
            onPress={() => showOnMap(navigation, {type: 'item', itemId: route.itemId})}
          />
          {editButtons}
        </View>
      </View>
      {editDialog}
    </Section>
  );
};

/** Without a `pack`, the next step is to download the map. */
const SavedImportCard = ({savedImport: {id, routes, places}, pack, title}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const getRouteSummary = useRouteSummary();
  const {runCommand, isPending} = useCommand();
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const segments = routes.flatMap(route => getRouteGeometry(route).segments);
  const placeCount = t('places.count', {count: places.length});
  const name = routes[0]?.name ?? placeCount;

  const sendToPack = () =>
    runCommand(sendImport({packId: pack.id, routes, places, savedImportId: id}), {
      onSuccess: () => dispatch(showNotice({key: 'routes.import.queued'})),
    });
  const mainAction = pack
    ? {label: t('routes.import.send', {pack: pack.name}), isLoading: isPending, onPress: sendToPack}
    : {
        variant: 'secondary',
        icon: 'download',
        label: t('offlineMaps.title'),
        onPress: () => navigation.navigate(Route.OFFLINE_MAPS),
      };

  return (
    <Section title={title}>
      <MapSketch height={SKETCH_HEIGHT} segments={segments} places={places} />
      <View style={styles.details}>
        {routes.map((route, index) => (
          <Summary key={index} title={route.name} captions={[getRouteSummary(route)]} />
        ))}
        {places.length > 0 && (
          <Summary title={placeCount} captions={[places.map(place => place.name).join(', ')]} />
        )}
        {!pack && <AppText>{t('routes.saved.withoutPack')}</AppText>}
        <View style={styles.buttons}>
          <Button style={styles.mainButton} {...mainAction} />
          <SquareButton
            icon="trash-can-outline"
            label={t('offlineMaps.deleteLabel', {name})}
            onPress={() => setConfirmingDeletion(true)}
          />
        </View>
      </View>
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('offlineMaps.deleteTitle', {name})}
          message={t('routes.saved.deleteMessage')}
          confirmLabel={t('common.delete')}
          isPending={isPending}
          onConfirm={() => runCommand(deleteSavedImport(id))}
          onCancel={() => setConfirmingDeletion(false)}
        />
      )}
    </Section>
  );
};

/** The active pack's routes, and the imports that no pack has yet. It needs no pack or radio. */
const RoutesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const pack = useSelector(selectActivePack);
  const savedImports = useSelector(selectSavedImports);
  const routes = pack?.routes ?? [];

  const importFile = () =>
    runCommand(pickFile(), {onSuccess: uri => uri && navigation.navigate(Route.IMPORT, {uri})});

  return (
    <Screen
      header={<Header title={t('routes.title')} />}
      footer={
        <Button
          icon="file-import-outline"
          label={t('routes.import.pick')}
          variant={pack && savedImports.length > 0 ? 'secondary' : 'primary'}
          disabled={isPending}
          onPress={importFile}
        />
      }>
      {savedImports.map((savedImport, index) => (
        <SavedImportCard
          key={savedImport.id}
          savedImport={savedImport}
          pack={pack}
          title={index === 0 && t('routes.saved.title')}
        />
      ))}
      {routes.map((route, index) => (
        <PackRouteCard
          key={route.itemId}
          packId={pack.id}
          route={route}
          title={index === 0 && pack.name}
        />
      ))}
      {savedImports.length + routes.length === 0 && (
        <StatusMessage
          illustration="route"
          title={t('routes.emptyTitle')}
          message={t('routes.emptyMessage')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  details: {padding: 16, gap: 12},
  buttons: {flexDirection: 'row', gap: 8},
  mainButton: {flex: 1},
});

export default RoutesScreen;
