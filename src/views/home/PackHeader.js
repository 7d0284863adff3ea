import sumBy from 'lodash/sumBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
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

/** The header that names the active pack and switches to another. */
const PackHeader = ({subtitle}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const packName = useSelector(state => selectActivePack(state)?.name);
  const memberCount = useSelector(state => selectActivePack(state)?.memberCount);
  const otherUnreadCount = useSelector(selectOtherUnreadCount);
  const isConnected = useSelector(selectIsRadioConnected);
  const warning = useSelector(state => {
    const pack = selectActivePack(state);
    return pack && getWarning(t, pack, selectSosEvents(state));
  });
  const [isSwitcherOpen, setSwitcherOpen] = useState(false);

  const members = t('common.memberCount', {count: memberCount});
  const status = isConnected ? `${members} · ${t('common.radioConnected')}` : members;
  return (
    <HomeHeader>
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
        <StatusLine
          text={warning ?? subtitle ?? status}
          isOk={isConnected && !warning}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        />
      </Touchable>
      {isSwitcherOpen && <PackSwitcherSheet onClose={() => setSwitcherOpen(false)} />}
    </HomeHeader>
  );
};

const styles = StyleSheet.create({
  switcher: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingRight: 8},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 4},
  title: {flexShrink: 1},
});

export default PackHeader;
