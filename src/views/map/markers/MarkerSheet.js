import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Sheet from '../../../components/Sheet';
import {useCommand} from '../../../components/useCommand';
import {removeRallyPoint} from '../../../redux/positions';
import MarkerFacts from './MarkerFacts';
import MarkerSummary from './MarkerSummary';
import OwnFixNote from './OwnFixNote';

const MarkerSheet = ({marker, ownMarker, onOpenCompass, onClose}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [isConfirmingRemoval, setConfirmingRemoval] = useState(false);
  const {packId, localId} = marker;
  const isDestination = marker.kind !== 'own';

  if (isConfirmingRemoval) {
    return (
      <ConfirmDialog
        isDestructive
        icon="flag-variant-remove"
        title={t('map.rallyPoint.removeTitle', {name: marker.name})}
        message={t('map.rallyPoint.removeMessage')}
        confirmLabel={t('map.rallyPoint.remove')}
        isPending={isPending}
        onConfirm={() => runCommand(removeRallyPoint({packId, localId}), {onSuccess: onClose})}
        onCancel={() => setConfirmingRemoval(false)}
      />
    );
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.content}>
        <MarkerSummary marker={marker} ownMarker={ownMarker} />
        {isDestination && <OwnFixNote ownMarker={ownMarker} />}
        <MarkerFacts marker={marker} />
        {isDestination && (
          <Button
            icon="compass-outline"
            label={t('map.marker.openCompass')}
            onPress={onOpenCompass}
          />
        )}
        {localId !== undefined && (
          <Button
            variant="text"
            label={t('map.rallyPoint.remove')}
            onPress={() => setConfirmingRemoval(true)}
          />
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16, gap: 12},
});

export default MarkerSheet;
