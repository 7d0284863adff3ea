import {createSelector} from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {isSameThread} from '../../protocol/threads';
import {setRequestedThread} from '../../redux/app';
import {selectPack, selectPacks} from '../../redux/packs';

/** The `urgentMessages` of every pack, except those of the thread on screen. */
export const selectUrgentMessagesElsewhere = createSelector(
  [selectPacks, state => state.threads.visibleThread],
  (packs, visibleThread) =>
    packs
      .flatMap(pack => pack.urgentMessages)
      .filter(message => !isSameThread(visibleThread, message)),
);

/** Returns the newest of `urgentMessages`, which is not empty, and a label: "Stop · Mara · +2". */
export const useNewestUrgentMessage = urgentMessages => {
  const {t} = useTranslation();
  const message = maxBy(urgentMessages, 'sentAt');
  const {callsign} = useMemberLabel(message.packId, message.senderNodeId);
  const otherCount = urgentMessages.length - 1;
  const parts = [t(`stickers.${message.sticker}`), callsign, otherCount > 0 && `+${otherCount}`];
  return {message, label: compact(parts).join(' · ')};
};

/** Leads to an unread Stop, Danger or Need help in another thread or pack. */
const UrgentMessageBanner = ({urgentMessages}) => {
  const dispatch = useDispatch();
  const {formatAge} = useFormatters();
  const now = useNow();
  const {message, label} = useNewestUrgentMessage(urgentMessages);
  const {packId, threadId, localId, sentAt} = message;
  const packName = useSelector(state => selectPack(state, packId)?.name);
  return (
    <Banner
      icon="message-alert"
      title={label}
      message={`${packName} · ${formatAge(now - sentAt)}`}
      onPress={() => dispatch(setRequestedThread({packId, threadId, localId}))}
    />
  );
};

export default UrgentMessageBanner;
