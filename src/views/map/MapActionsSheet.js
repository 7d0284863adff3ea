import {useTranslation} from 'react-i18next';

import {palette} from '../../assets/palette';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';

const ACTIONS = [
  {name: 'shareLive', icon: 'access-point', color: palette.primaryText},
  {name: 'placeRallyPointHere', icon: 'flag-variant', color: palette.warning},
  {name: 'placeRallyPointAtCenter', icon: 'flag-variant-plus', color: palette.warning},
  {name: 'showList', icon: 'format-list-bulleted', color: palette.info},
];

/** `actions` has {isEnabled, onPress} under each action's name. */
const MapActionsSheet = ({actions, onClose}) => {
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

  return <Sheet onClose={onClose}>{ACTIONS.map(renderAction)}</Sheet>;
};

export default MapActionsSheet;
