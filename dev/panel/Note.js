import {DARK_PALETTE} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';

const Note = textProps => (
  <AppText variant="caption" color={DARK_PALETTE.textSecondary} {...textProps} />
);

export default Note;
