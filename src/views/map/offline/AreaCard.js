import round from 'lodash/round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import {useFormatters} from '../../../components/useFormatters';
import {measureBounds} from '../../../maps/geometry/bounds';
import {AREA_MAX_ZOOM, exceedsTileBundleLimit} from '../../../maps/geometry/tileBundles';
import {downloadArea} from '../../../redux/maps';
import NameDialog from '../NameDialog';
import {useRegionDownload} from './useRegionDownload';

const MAX_AREA_NAME_LENGTH = 24;

/** Offers trail detail for `bounds`. `areaNumber` is part of the suggested name. */
const AreaCard = ({bounds, areaNumber}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {startDownload, isPending, limitDialog} = useRegionDownload();
  const [isNaming, setNaming] = useState(false);
  const {widthM, heightM} = measureBounds(bounds);
  const [width, height] = [widthM, heightM].map(sideM => formatDistance(round(sideM, -3)));
  const isTooLarge = exceedsTileBundleLimit([{...bounds, maxZoom: AREA_MAX_ZOOM}]);

  const submitName = name => {
    setNaming(false);
    startDownload(downloadArea({name, bounds}));
  };

  return (
    <Section title={t('offlineMaps.area.title')}>
      <ListRow
        leading={<IconTile icon="selection-marker" size={40} />}
        title={t('offlineMaps.area.size', {width, height})}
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

export default AreaCard;
