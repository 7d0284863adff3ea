import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {getCountryName} from '../../locales/countryNames';
import {MEGABYTE_BYTES} from '../../maps/geometry/tileBundles';
import {
  deleteRegion,
  interruptDownloads,
  retryRegion,
  selectActiveRegionId,
} from '../../redux/maps';

const getStyleByStatus = colors => ({
  waiting: {icon: 'clock-outline', color: colors.textSecondary},
  downloading: {icon: 'progress-download', color: colors.primaryText},
  ready: {icon: 'check', color: colors.success},
  failed: {icon: 'alert-circle-outline', color: colors.warning},
});

/** Returns {status, text, icon, color}. A region that is in line has the status 'waiting'. */
const useRegionStatus = ({id, state, progressPct, sizeBytes, failureCode}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isActive = useSelector(selectActiveRegionId) === id;
  const status = state === 'downloading' && !isActive ? 'waiting' : state;
  const size = t('offlineMaps.megabytes', {value: formatNumber(sizeBytes / MEGABYTE_BYTES)});
  const textName = failureCode === 'MAP_DOWNLOAD_INTERRUPTED' ? 'interrupted' : status;
  const text = t(`offlineMaps.status.${textName}`, {percent: progressPct, size});
  return {status, text, ...getStyleByStatus(colors)[status]};
};

/** With `onShow`, pressing a ready region shows it on the map. */
const RegionRow = ({region, onShow}) => {
  const {colors} = useTheme();
  const {t, i18n} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const {status, text, icon, color} = useRegionStatus(region);
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const name = region.countryCode ? getCountryName(region.countryCode, i18n.language) : region.name;
  const canShow = onShow && status === 'ready';

  return (
    <View>
      <View style={styles.line}>
        <ListRow
          leading={<IconTile icon={icon} color={color} size={40} />}
          title={name}
          subtitle={text}
          subtitleColor={status === 'failed' ? color : undefined}
          style={styles.summary}
          accessibilityHint={canShow ? t('map.showOnMap') : undefined}
          onPress={canShow ? () => onShow(region) : undefined}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('offlineMaps.deleteLabel', {name})}
          color={colors.textSecondary}
          onPress={() => setConfirmingDeletion(true)}
        />
      </View>
      {status === 'downloading' && (
        <View style={styles.details}>
          <ProgressBar fraction={region.progressPct / 100} label={name} />
          <AppText variant="caption" color={colors.textSecondary}>
            {t('offlineMaps.keepOpen')}
          </AppText>
          <Button
            variant="secondary"
            icon="pause"
            label={t('offlineMaps.stop')}
            onPress={() => runCommand(interruptDownloads())}
          />
        </View>
      )}
      {status === 'failed' && (
        <View style={styles.details}>
          <AppText color={colors.textSecondary}>{t(`errors.${region.failureCode}`)}</AppText>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.tryAgain')}
            accessibilityHint={name}
            onPress={() => runCommand(retryRegion(region.id))}
          />
        </View>
      )}
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('offlineMaps.deleteTitle', {name})}
          message={t('offlineMaps.deleteMessage')}
          confirmLabel={t('common.delete')}
          isPending={isPending}
          onConfirm={() => runCommand(deleteRegion(region.id))}
          onCancel={() => setConfirmingDeletion(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {paddingRight: 8, flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1, minHeight: 72, paddingRight: 0},
  details: {paddingHorizontal: 16, paddingBottom: 16, gap: 10},
});

export default RegionRow;
