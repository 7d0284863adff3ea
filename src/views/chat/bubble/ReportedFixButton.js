import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {showOnMap} from '../../../navigation/routes';
import {RequestButtons} from './RequestCard';

/** Shows on the map the `fix` that the member `nodeId` reported with a message. */
const ReportedFixButton = ({nodeId, fix}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const button = {
    variant: 'translucent',
    icon: 'map-outline',
    label: t('map.showOnMap'),
    onPress: () => showOnMap(navigation, {type: 'point', nodeId, point: fix}),
  };
  return <RequestButtons buttons={[button]} />;
};

export default ReportedFixButton;
