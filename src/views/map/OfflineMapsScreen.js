import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatusMessage from '../../components/StatusMessage';
import {containsBounds} from '../../maps/geometry/bounds';
import {openHomeTab, Route} from '../../navigation/routes';
import {selectRegions} from '../../redux/maps';
import {selectActivePackId} from '../../redux/packs';
import AllowanceCard from './offline/AllowanceCard';
import AreaCard from './offline/AreaCard';
import RegionRow from './offline/RegionRow';

/** The Map tab passes `areaBounds`, the area that it shows. */
const OfflineMapsScreen = ({navigation, route}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const regions = useSelector(selectRegions);
  const hasMapTab = useSelector(selectActivePackId) !== null;
  const [countries, areas] = partition(regions, 'countryCode');
  const areaBounds = route.params?.areaBounds;
  const offersArea = areaBounds && !areas.some(area => containsBounds(area, areaBounds));

  const showRegion = ({west, south, east, north}) =>
    openHomeTab(navigation, Route.MAP_TAB, {focus: {bounds: {west, south, east, north}}});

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
          label={t('offlineMaps.addCountry')}
          onPress={() => navigation.navigate(Route.COUNTRY_SEARCH)}
        />
      }>
      {offersArea && <AreaCard bounds={areaBounds} areaNumber={areas.length + 1} />}
      {renderSection(t('offlineMaps.areas'), areas)}
      {renderSection(t('offlineMaps.countries'), countries)}
      {regions.length > 0 ? (
        <AllowanceCard regions={regions} />
      ) : (
        <StatusMessage
          icon="map-outline"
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

export default OfflineMapsScreen;
