import {View} from 'react-native';

import {palette} from '../../../assets/palette';
import AppText from '../../../components/AppText';
import RecipientRow from './RecipientRow';

const RecipientList = ({title, packId, deliveries}) =>
  deliveries.length > 0 && (
    <View role="group" aria-label={title}>
      <AppText role="heading" variant="captionBold" color={palette.textSecondary}>
        {title}
      </AppText>
      {deliveries.map(delivery => (
        <RecipientRow key={delivery.nodeId} packId={packId} {...delivery} />
      ))}
    </View>
  );

export default RecipientList;
