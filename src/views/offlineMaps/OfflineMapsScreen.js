import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatusMessage from '../../components/StatusMessage';
import {containsBounds} from '../../maps/geometry/bounds';
import {countTileBundles, MAX_TILE_BUNDLE_COUNT} from '../../maps/geometry/tileBundles';
import {Route, showOnMap} from '../../navigation/routes';
import {selectPlannedRoutes} from '../../redux/imports';
import {selectRegions} from '../../redux/maps';
import {selectActivePackId} from '../../redux/packs';
import {getRouteMapBounds, RouteAreaCard, ShownAreaCard} from './AreaCards';
import RegionRow from './RegionRow';

/** How much of the provider's tile-bundle limit `regions` use. */
const AllowanceCard = ({regions}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const fraction = countTileBundles(regions) / MAX_TILE_BUNDLE_COUNT;
  const label = t('offlineMaps.allowance');
  return (
    <Section isPadded>
      <View style={styles.line}>
        <AppText style={styles.cardLabel}>{label}</AppText>
        <AppText variant="bodyBold">
          {t('units.percent', {value: Math.ceil(100 * fraction)})}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={label} color={colors.secondary} />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('offlineMaps.areaHint')}
      </AppText>
    </Section>
  );
};

/** The Map tab passes `areaBounds`, the area that it shows. */
const OfflineMapsScreen = ({navigation, route}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const regions = useSelector(selectRegions);
  const hasMapTab = useSelector(selectActivePackId) !== null;
  const [countries, areas] = partition(regions, 'countryCode');
  const areaBounds = route.params?.areaBounds;
  const isCovered = bounds => areas.some(area => containsBounds(area, bounds));
  const offersArea = areaBounds && !isCovered(areaBounds);
  const uncoveredRoutes = useSelector(selectPlannedRoutes).filter(
    plannedRoute => !isCovered(getRouteMapBounds(plannedRoute)),
  );

  const showRegion = ({west, south, east, north}) =>
    showOnMap(navigation, {type: 'bounds', bounds: {west, south, east, north}});

  const renderSection = (title, sectionRegions) =>
    sectionRegions.length > 0 && (
      <Section title={title}>
        {sectionRegions.map(region => (
          <RegionRow key={region.id} region={region} onShow={hasMapTab ? showRegion : null} />
        ))}
      </Section>
    );

  return (
    <Screen
      header={<Header title={t('offlineMaps.title')} />}
      footer={
        <Button
          icon="plus"
          variant={uncoveredRoutes.length > 0 ? 'secondary' : 'primary'}
          label={t('offlineMaps.addCountry')}
          onPress={() => navigation.navigate(Route.COUNTRY_SEARCH)}
        />
      }>
      {uncoveredRoutes.map(plannedRoute => (
        <RouteAreaCard key={plannedRoute.data} route={plannedRoute} />
      ))}
      {offersArea && <ShownAreaCard bounds={areaBounds} areaNumber={areas.length + 1} />}
      {renderSection(t('offlineMaps.areas'), areas)}
      {renderSection(t('offlineMaps.countries'), countries)}
      {regions.length > 0 && <AllowanceCard regions={regions} />}
      {regions.length + uncoveredRoutes.length === 0 && (
        <StatusMessage
          illustration="map"
          title={t('offlineMaps.emptyTitle')}
          message={t('offlineMaps.emptyMessage')}
        />
      )}
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('offlineMaps.privacyNote')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 12},
  cardLabel: {flex: 1},
});

export default OfflineMapsScreen;
