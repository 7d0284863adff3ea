import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import Sheet from '../../../components/Sheet';
import TileGrid from './TileGrid';

const getAttachments = colors => [
  {name: 'camera', icon: 'camera', color: colors.primaryText},
  {name: 'gallery', icon: 'image', color: colors.info},
  {name: 'position', icon: 'map-marker', color: colors.success},
  {name: 'morse', icon: 'dots-horizontal', color: colors.warning},
];

/** `actions` has a function for the name of each attachment. */
const AttachmentSheet = ({actions, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const tiles = getAttachments(colors).map(({name, ...iconProps}) => ({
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
