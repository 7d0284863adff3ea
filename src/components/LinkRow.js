import {useNavigation} from '@react-navigation/native';

import ActionRow from './ActionRow';

/** An ActionRow that opens the screen `routeName`. */
const LinkRow = ({routeName, params, ...rowProps}) => {
  const navigation = useNavigation();
  return (
    <ActionRow
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(routeName, params)}
      {...rowProps}
    />
  );
};

export default LinkRow;
