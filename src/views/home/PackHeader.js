import sumBy from 'lodash/sumBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, typography, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import StatusLine from '../../components/StatusLine';
import Touchable from '../../components/Touchable';
import UnreadBadge from '../../components/UnreadBadge';
import {getUnreadCount, selectActivePack, selectPacks} from '../../redux/packs';
import {selectIsRadioConnected} from '../../redux/radio';
import {selectSosEvents} from '../../redux/sos';
import {findIsolation, listFlaggedNodeIds} from '../../watch/concerns';
import PackSwitcherSheet from '../packs/PackSwitcherSheet';
import HomeHeader from './HomeHeader';

const MAX_FONT_SCALE = 1.3;

const selectOtherUnreadCount = state =>
  sumBy(
    selectPacks(state).filter(pack => pack !== selectActivePack(state)),
    getUnreadCount,
  );

/** Returns what the watch has noticed, or null. */
const getWarning = (t, pack, sosEvents) => {
  if (findIsolation(pack)) {
    return t('watch.nobodyInRange');
  }
  const count = listFlaggedNodeIds(pack, sosEvents).length;
  return count > 0 ? t('watch.headerCount', {count}) : null;
};

/** One line. If "Radio connected" does not fit, it wraps out of view. */
const DefaultStatus = ({isConnected}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const count = useSelector(state => selectActivePack(state)?.memberCount);
  const height = Math.ceil(typography.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE));
  return (
    <View style={[styles.statusLine, {height}]}>
      <StatusLine
        text={t('common.memberCount', {count})}
        isOk={isConnected}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
      {isConnected && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {` · ${t('common.radioConnected')}`}
        </AppText>
      )}
    </View>
  );
};

/** The header that names the active pack and switches to another. */
const PackHeader = ({subtitle, action}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const packName = useSelector(state => selectActivePack(state)?.name);
  const otherUnreadCount = useSelector(selectOtherUnreadCount);
  const isConnected = useSelector(selectIsRadioConnected);
  const warning = useSelector(state => {
    const pack = selectActivePack(state);
    return pack && getWarning(t, pack, selectSosEvents(state));
  });
  const [isSwitcherOpen, setSwitcherOpen] = useState(false);

  const statusText = warning ?? subtitle;
  return (
    <HomeHeader action={action}>
      <Touchable
        accessibilityHint={t('common.switchPack')}
        style={styles.switcher}
        onPress={() => setSwitcherOpen(true)}>
        <View style={styles.titleLine}>
          <AppText variant="title" numberOfLines={1} style={styles.title}>
            {packName}
          </AppText>
          <Icon name="chevron-down" size={20} color={colors.textSecondary} />
          <UnreadBadge count={otherUnreadCount} />
        </View>
        {statusText ? (
          <StatusLine
            text={statusText}
            isOk={isConnected && !warning}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
        ) : (
          <DefaultStatus isConnected={isConnected} />
        )}
      </Touchable>
      {isSwitcherOpen && <PackSwitcherSheet onClose={() => setSwitcherOpen(false)} />}
    </HomeHeader>
  );
};

const styles = StyleSheet.create({
  switcher: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 8},
  title: {flexShrink: 1},
  statusLine: {flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden'},
});

export default PackHeader;
