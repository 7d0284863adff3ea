import round from 'lodash/round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import NameDialog from '../../components/NameDialog';
import Section from '../../components/Section';
import {useFormatters} from '../../components/useFormatters';
import {useIsTallLayout} from '../../components/useIsTallLayout';
import {expandBounds, measureBounds} from '../../maps/geometry/bounds';
import {
  AREA_MAX_ZOOM,
  estimateSizeBytes,
  exceedsTileBundleLimit,
  MEGABYTE_BYTES,
} from '../../maps/geometry/tileBundles';
import {getRouteGeometry} from '../../redux/mapItems';
import {downloadArea} from '../../redux/maps';
import MapSketch from '../routes/MapSketch';
import {useRegionDownload} from './useRegionDownload';

const MAX_AREA_NAME_LENGTH = 24;
// Enough for a wrong turn or a way down.
const ROUTE_MARGIN_M = 3000;

export const getRouteMapBounds = route =>
  expandBounds(getRouteGeometry(route).bounds, ROUTE_MARGIN_M);

/** Returns whether `bounds` `isTooLarge`, and a `sizeText` of its sides and its download. */
const useAreaSize = bounds => {
  const {t} = useTranslation();
  const {formatDistance, formatNumber} = useFormatters();
  const {widthM, heightM} = measureBounds(bounds);
  const [width, height] = [widthM, heightM].map(sideM => formatDistance(round(sideM, -3)));
  const regions = [{...bounds, maxZoom: AREA_MAX_ZOOM}];
  const isTooLarge = exceedsTileBundleLimit(regions);
  const sidesText = t('offlineMaps.area.size', {width, height});
  const megabytes = formatNumber(round(estimateSizeBytes(regions) / MEGABYTE_BYTES, -1));
  const downloadText = t('offlineMaps.area.estimate', {megabytes});
  return {isTooLarge, sizeText: isTooLarge ? sidesText : `${sidesText} · ${downloadText}`};
};

/** Offers trail detail around an EncodedRoute. */
export const RouteAreaCard = ({route}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {startDownload, isPending, limitDialog} = useRegionDownload();
  const isTall = useIsTallLayout();
  const bounds = getRouteMapBounds(route);
  const {sizeText, isTooLarge} = useAreaSize(bounds);
  return (
    <Section>
      <MapSketch
        height={isTall ? 168 : 88}
        segments={getRouteGeometry(route).segments}
        bounds={bounds}
      />
      <ListRow
        title={route.name}
        subtitle={isTooLarge ? `${sizeText} · ${t('offlineMaps.route.tooLarge')}` : sizeText}
        subtitleColor={isTooLarge ? colors.warning : undefined}
      />
      <Button
        icon="download"
        label={t('offlineMaps.route.download')}
        accessibilityHint={route.name}
        disabled={isTooLarge}
        isLoading={isPending}
        style={styles.button}
        onPress={() => startDownload(downloadArea({name: route.name, bounds}))}
      />
      {limitDialog}
    </Section>
  );
};

/** Offers trail detail for `bounds`. `areaNumber` is part of the suggested name. */
export const ShownAreaCard = ({bounds, areaNumber}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {startDownload, isPending, limitDialog} = useRegionDownload();
  const [isNaming, setNaming] = useState(false);
  const {sizeText, isTooLarge} = useAreaSize(bounds);

  const submitName = name => {
    setNaming(false);
    startDownload(downloadArea({name, bounds}));
  };

  return (
    <Section title={t('offlineMaps.area.title')}>
      <ListRow
        leading={<IconTile icon="selection-marker" size={40} />}
        title={sizeText}
        subtitle={t(isTooLarge ? 'offlineMaps.area.tooLarge' : 'offlineMaps.area.description')}
        subtitleColor={isTooLarge ? colors.warning : undefined}
        style={styles.summary}
      />
      <Button
        variant="secondary"
        icon="download"
        label={t('offlineMaps.area.download')}
        disabled={isTooLarge}
        isLoading={isPending}
        style={styles.button}
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <NameDialog
          title={t('offlineMaps.area.nameTitle')}
          initialName={t('offlineMaps.area.defaultName', {number: areaNumber})}
          maxNameLength={MAX_AREA_NAME_LENGTH}
          confirmLabel={t('offlineMaps.area.confirm')}
          onSubmit={submitName}
          onCancel={() => setNaming(false)}
        />
      )}
      {limitDialog}
    </Section>
  );
};

const styles = StyleSheet.create({
  summary: {minHeight: 72},
  button: {marginHorizontal: 16, marginBottom: 16},
});
