import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import {wrapError} from '../AppError';

const throwSharingError = error => {
  throw wrapError('SHARING_FAILED', error);
};

// On Android the chosen app reads the file after `shareAsync` resolves, so the next start deletes it.
const shareFile = async ({name, text, mimeType, uti}) => {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, {mimeType, UTI: uti});
};

/** Opens the system's share sheet. Both functions also resolve if the user closes it. */
export const createSharing = () => ({
  shareText: message => Share.share({message}).catch(throwSharingError),
  shareFile: file => shareFile(file).catch(throwSharingError),
});
