import {File} from 'expo-file-system';
import {addEventListener, clearInitialURL, getLinkingURL} from 'expo-linking';
import {clearSharedPayloads, getSharedPayloads} from 'expo-sharing';
import {Platform} from 'react-native';

import {wrapError} from '../AppError';

// Android's share sheet opens the app with this URL. iOS has no such scheme.
const SHARE_URL = 'ridgecall://expo-sharing';
const FILE_URI = /^(content|file):/;
// iOS hands the app its own copy of a picked or opened file.
const INBOX_URI = /^file:.*\/(Documents\/Inbox|tmp\/[^/]*-Inbox)\//;

const takeSharedUri = () => {
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value;
};

// File managers disagree on the MIME type of a GPX file, so the picker shows every file.
const pickFile = async () => (await File.pickFileAsync({mimeTypes: ['*/*']})).result?.uri ?? null;

const readFile = async (uri, {assertSize}) => {
  const file = new File(uri);
  try {
    assertSize(file.size);
    return await file.bytes().catch(error => Promise.reject(wrapError('FILE_UNREADABLE', error)));
  } finally {
    if (INBOX_URI.test(uri) && file.exists) {
      file.delete();
    }
  }
};

// When a share creates the activity, expo-linking reads its intent before expo-sharing sets SHARE_URL.
const getLaunchUrl = () => getLinkingURL() ?? (Platform.OS === 'android' ? SHARE_URL : null);

const watchOpenedFiles = onFile => {
  const handleUrl = url => {
    clearInitialURL();
    const uri = url === SHARE_URL ? takeSharedUri() : url;
    if (FILE_URI.test(uri)) {
      onFile(uri);
    }
  };
  const subscription = addEventListener('url', event => handleUrl(event.url));
  handleUrl(getLaunchUrl());
  return () => subscription.remove();
};

/** Returns the `documents` service of runtime/services.js. */
export const createDocuments = () => ({pickFile, readFile, watchOpenedFiles});
