import {useTranslation} from 'react-i18next';

import {palette} from '../../../assets/palette';
import Sheet from '../../../components/Sheet';
import TileGrid from './TileGrid';

const ATTACHMENTS = [
  {name: 'camera', icon: 'camera', color: palette.primaryText},
  {name: 'gallery', icon: 'image', color: palette.info},
  {name: 'position', icon: 'map-marker', color: palette.success},
  {name: 'morse', icon: 'dots-horizontal', color: palette.warning},
];

/** `actions` has a function for the name of each attachment. */
const AttachmentSheet = ({actions, onClose}) => {
  const {t} = useTranslation();
  const tiles = ATTACHMENTS.map(({name, ...iconProps}) => ({
    ...iconProps,
    label: t(`chat.composer.${name}`),
    onPress: () => {
      onClose();
      actions[name]();
    },
  }));
  return (
    <Sheet title={t('chat.composer.attach')} onClose={onClose}>
      <TileGrid tiles={tiles} columnCount={2} />
    </Sheet>
  );
};

export default AttachmentSheet;
