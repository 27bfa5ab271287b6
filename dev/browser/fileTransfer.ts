import { getDocumentAsync } from 'expo-document-picker';
import { toPng } from 'html-to-image';

import { SHARE_IMAGE_SIZE } from '../../src/config/app';
import type { Files, Sharing } from '../../src/services/types';

/** A download replaces the share sheet. */
function downloadUrl(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

export const browserSharing: Sharing = {
  async shareImage(view) {
    const { width: canvasWidth, height: canvasHeight } = SHARE_IMAGE_SIZE;
    // In the browser, the ref of a View is its DOM element.
    const element = view as unknown as HTMLElement;
    downloadUrl(
      'handful-fact.png',
      await toPng(element, { canvasWidth, canvasHeight, pixelRatio: 1, includeQueryParams: true }),
    );
  },
};

export const browserFiles: Files = {
  async shareJsonFile(fileName, text) {
    downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type: 'application/json' })));
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
  deleteCachedFiles: () => undefined,
};
