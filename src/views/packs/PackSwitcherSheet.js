import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import Sheet from '../../components/Sheet';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {activatePack, selectActivePackId, selectPacks} from '../../redux/packs';
import PackRow from './PackRow';

const LINKS = [
  {routeName: Route.CREATE_PACK, icon: 'plus', labelKey: 'packs.create'},
  {routeName: Route.JOIN_PACK, icon: 'qrcode', labelKey: 'packs.join'},
  {routeName: Route.PACKS, icon: 'format-list-bulleted', labelKey: 'packs.showAll'},
];

const PackSwitcherSheet = ({onClose}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const packs = useSelector(selectPacks);
  const activePackId = useSelector(selectActivePackId);

  const switchPack = pack => {
    onClose();
    runCommand(activatePack(pack.id));
  };

  const openScreen = routeName => {
    onClose();
    navigation.navigate(routeName);
  };

  return (
    <Sheet title={t('packs.switcherTitle')} onClose={onClose}>
      <View style={styles.packs}>
        {packs.map(pack => (
          <PackRow
            key={pack.id}
            pack={pack}
            isSelected={pack.id === activePackId}
            onPress={() => switchPack(pack)}
          />
        ))}
      </View>
      {LINKS.map(({routeName, icon, labelKey}) => (
        <ActionRow
          key={routeName}
          icon={icon}
          label={t(labelKey)}
          onPress={() => openScreen(routeName)}
        />
      ))}
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  packs: {
    marginHorizontal: 12,
    marginBottom: 8,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));

export default PackSwitcherSheet;
