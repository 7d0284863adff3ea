import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

// On iOS the camera and the photo picker write to tmp/, which is beside Documents/.
const getTemporaryDirectories = () =>
  Platform.OS === 'ios'
    ? [Paths.cache, new Directory(Paths.document.parentDirectory, 'tmp')]
    : [Paths.cache];

// On iOS, /var is a symbolic link to /private/var, and libraries return either form.
const getCanonicalUri = ({uri}) => uri.replace('file:///private/var/', 'file:///var/');

const isTemporaryFile = file =>
  getTemporaryDirectories().some(directory =>
    getCanonicalUri(file).startsWith(getCanonicalUri(directory)),
  );

/**
 * Deletes `uri` if it is a file in the app's cache or temporary directory. Any other URI is
 * ignored, because some Android galleries return the user's original photo instead of a copy.
 */
export const deleteTemporaryFile = uri => {
  if (!uri.startsWith('file://')) {
    return;
  }
  const file = new File(uri);
  if (isTemporaryFile(file) && file.exists) {
    file.delete();
  }
};

// All media files are at the top level. The subdirectories belong to the system and to libraries.
const clearCache = async () => {
  getTemporaryDirectories()
    .filter(directory => directory.exists)
    .flatMap(directory => directory.list())
    .filter(entry => entry instanceof File)
    .forEach(file => file.delete());
};

export const createFileCache = () => ({
  deleteFile: async uri => deleteTemporaryFile(uri),
  clearCache,
});
