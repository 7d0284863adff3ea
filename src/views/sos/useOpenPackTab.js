import {useNavigation} from '@react-navigation/native';

import {useCommand} from '../../components/useCommand';
import {openHomeTab} from '../../navigation/routes';
import {activatePack} from '../../redux/packs';

/** Returns `openPackTab(tabName, params)`, which first makes the pack `packId` the active one. */
export const useOpenPackTab = packId => {
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  return async (tabName, params) => {
    await runCommand(activatePack(packId));
    openHomeTab(navigation, tabName, params);
  };
};
