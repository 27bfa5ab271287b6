import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const FILE_FORMATS = {
  json: { encoding: 'utf8', mimeType: 'application/json', UTI: 'public.json' },
  png: { encoding: 'base64', mimeType: 'image/png', UTI: 'public.png' },
} as const;

function deleteCachedFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Writes `content` to the cache and opens the share sheet. For `png`, `content` is Base64. */
export async function shareFile(
  fileName: string,
  content: string,
  format: keyof typeof FILE_FORMATS,
): Promise<void> {
  const { encoding, ...shareOptions } = FILE_FORMATS[format];
  // The receiving app may read the file after shareAsync resolves, so it stays until the next one.
  deleteCachedFiles();
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, shareOptions);
}

export const deviceFiles: Files = {
  shareJsonFile: (fileName, text) => shareFile(fileName, text, 'json'),
  async pickFile() {
    // No type filter: mail and cloud apps often give a JSON file a generic MIME type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  deleteCachedFiles,
};
