import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';

const getActions = colors => [
  {name: 'shareLive', icon: 'access-point', color: colors.primaryText},
  {name: 'placeRallyPointHere', icon: 'flag-variant', color: colors.warning},
  {name: 'placeRallyPointAtCenter', icon: 'flag-variant-plus', color: colors.warning},
  {name: 'showList', icon: 'format-list-bulleted', color: colors.info},
];

/** `actions` has {isEnabled, onPress} under each action's name. */
const MapActionsSheet = ({actions, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();

  const renderAction = ({name, icon, color}) => (
    <ListRow
      key={name}
      leading={<IconTile icon={icon} color={color} />}
      title={t(`map.actions.${name}.title`)}
      subtitle={t(`map.actions.${name}.hint`)}
      disabled={!actions[name].isEnabled}
      onPress={() => {
        onClose();
        actions[name].onPress();
      }}
    />
  );

  return <Sheet onClose={onClose}>{getActions(colors).map(renderAction)}</Sheet>;
};

export default MapActionsSheet;
