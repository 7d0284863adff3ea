import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import MapChip from './MapChip';
import ScaleBar from './ScaleBar';

const PROBLEM_ICONS = {missing: 'map-plus', downloading: 'progress-download', broken: 'refresh'};

/** The map's left column. Its lower corner is free for the attribution whenever a map is shown. */
const MapStatus = ({camera, isWaitingForFix, baseMapProblem, onProblemPress}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.column}>
      <ScaleBar camera={camera} isOnGrid={baseMapProblem !== null} />
      {isWaitingForFix && <MapChip label={t('map.location.waiting.title')} />}
      {baseMapProblem && (
        <View style={styles.problem}>
          <MapChip
            icon={PROBLEM_ICONS[baseMapProblem]}
            label={t(`map.baseMap.${baseMapProblem}`)}
            onPress={onProblemPress}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'flex-start', gap: 10, pointerEvents: 'box-none'},
  problem: {marginTop: 'auto', maxWidth: '100%'},
});

export default MapStatus;
