import {palette} from '../../src/assets/palette';
import AppText from '../../src/components/AppText';

const Note = textProps => (
  <AppText variant="caption" color={palette.textSecondary} {...textProps} />
);

export default Note;
