import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useLastHeard} from '../../components/useMemberSubtitle';
import {selectActivePackId, selectPack} from '../../redux/packs';
import HomeHeader from '../home/HomeHeader';
import {MemberButton} from '../members/MemberSheet';
import ThreadView from './ThreadView';

// On a narrower phone the callsign needs the avatar's space.
const MIN_WINDOW_WIDTH_FOR_AVATAR = 360;
const SUBTITLE_PROPS = {variant: 'caption', maxFontSizeMultiplier: 1.2};

/** The header title of a direct thread. */
const MemberTitle = ({packId, nodeId}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {callsign, hasLeft} = useMemberLabel(packId, nodeId);
  const lastHeard = useLastHeard(packId, nodeId);
  const packName = useSelector(state => selectPack(state, packId)?.name);
  const hasAvatar = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_AVATAR;
  return (
    <MemberButton
      packId={packId}
      nodeId={nodeId}
      accessibilityHint={t('map.marker.openHint')}
      style={styles.title}>
      {hasAvatar && <Avatar packId={packId} nodeId={nodeId} />}
      <View style={styles.titleTexts}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {callsign}
        </AppText>
        <AppText {...SUBTITLE_PROPS} color={colors.textSecondary}>
          {`${packName} · `}
          <AppText {...SUBTITLE_PROPS} color={lastHeard.color}>
            {hasLeft ? t('chat.formerMember') : lastHeard.text}
          </AppText>
        </AppText>
      </View>
    </MemberButton>
  );
};

const DirectThreadScreen = ({route}) => {
  const {nodeId} = route.params;
  const {bottom} = useSafeAreaInsets();
  const activePackId = useSelector(selectActivePackId);
  const [packId] = useState(activePackId);

  // When the active pack changes, the screen stays mounted until it has slid out.
  if (packId !== activePackId) {
    return null;
  }
  return (
    <>
      <HomeHeader hasBackButton>
        <MemberTitle packId={packId} nodeId={nodeId} />
      </HomeHeader>
      <ThreadView key={nodeId} packId={packId} threadId={nodeId} bottomInset={bottom} />
    </>
  );
};

const styles = StyleSheet.create({
  title: {paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 10},
  titleTexts: {flex: 1},
});

export default DirectThreadScreen;
