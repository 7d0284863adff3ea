import {useDeferredValue} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import RecipientRow from './RecipientRow';

// Enough to fill the sheet. The other rows of a large pack follow in a deferred render.
const INITIAL_ROW_COUNT = 12;

const RecipientList = ({title, packId, deliveries}) => {
  const {colors} = useTheme();
  const rowCount = Math.max(INITIAL_ROW_COUNT, useDeferredValue(deliveries.length));
  if (deliveries.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title}>
      <AppText role="heading" variant="captionBold" color={colors.textSecondary}>
        {title}
      </AppText>
      {deliveries.slice(0, rowCount).map(delivery => (
        <RecipientRow key={delivery.nodeId} packId={packId} {...delivery} />
      ))}
    </View>
  );
};

export default RecipientList;
