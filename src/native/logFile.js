import {Directory, File, Paths} from 'expo-file-system';

/** The logger's file. The cache is not backed up, and `clearCache` leaves its subdirectories. */
export const createLogFile = () => {
  const directory = new Directory(Paths.cache, 'diagnostics');
  const file = new File(directory, 'log.txt');

  const readText = () => {
    try {
      return file.textSync();
    } catch {
      // The file is missing on the first start, and unreadable before the first unlock on iOS.
      return '';
    }
  };

  const writeText = text => {
    try {
      directory.create({idempotent: true});
      file.write(text);
    } catch {
      // The disk is full or locked. The entries stay in memory, and the next write includes them.
    }
  };

  return {readText, writeText};
};
