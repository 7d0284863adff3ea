import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {selectOwnFix} from '../../redux/location';
import {selectActivePack} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import {listLocatedMembers} from './markers/markers';

const selectCounts = state => {
  const pack = selectActivePack(state);
  const ownCount = selectOwnFix(state) ? 1 : 0;
  return (
    pack && {shownCount: listLocatedMembers(pack).length + ownCount, memberCount: pack.memberCount}
  );
};

const MapHeader = () => {
  const {t} = useTranslation();
  const counts = useSelector(selectCounts, shallowEqual);
  return <PackHeader subtitle={counts && t('map.subtitle', counts)} />;
};

export default MapHeader;
