import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectActivePack} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import PackMembers from './PackMembers';

const PackScreen = () => {
  const pack = useSelector(selectActivePack);
  return (
    <View style={styles.screen}>
      <PackHeader />
      {pack && <PackMembers key={pack.id} pack={pack} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default PackScreen;
