import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const deviceFiles: Files = {
  async shareJsonFile(fileName, text) {
    // The receiving app may read the file after shareAsync resolves, so it stays until the next one.
    deleteCachedFiles();
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // No type filter: mail and cloud apps often give a JSON file a generic MIME type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  deleteCachedFiles,
};
