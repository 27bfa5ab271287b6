import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceFiles } from './files';
import { deviceSharing } from './sharing';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const VIEW = {};

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function createCachedFile(directoryName, text = '') {
  const file = new File(Paths.cache, directoryName, 'cached.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

describe('shareJsonFile', () => {
  it('shares a file: URI with the JSON type of each platform', async () => {
    await deviceFiles.shareJsonFile('backup.json', '{}');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/exports/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('keeps the file for the receiving app after the share sheet closes', async () => {
    await deviceFiles.shareJsonFile('backup.json', '{"text":"café"}');

    expect(await getSharedFile().text()).toBe('{"text":"café"}');
  });

  it('replaces an earlier file with the same name', async () => {
    await deviceFiles.shareJsonFile('backup.json', '[1]');

    await deviceFiles.shareJsonFile('backup.json', '[2]');

    expect(await getSharedFile().text()).toBe('[2]');
  });
});

describe('shareImage', () => {
  it('captures 1080 by 1350 pixels, which iOS takes in points', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await deviceSharing.shareImage(VIEW);

    expect(captureRef.mock.lastCall[1]).toMatchObject(
      Platform.select({ ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } }),
    );
  });

  it('shares a file: URI with the PNG type of each platform', async () => {
    await deviceSharing.shareImage(VIEW);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/exports/handful-fact.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  it('writes the decoded bytes of the Base64 capture', async () => {
    await deviceSharing.shareImage(VIEW);

    expect(captureRef.mock.lastCall[1].result).toBe('base64');
    expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  it('rejects while another share is in progress', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));

    await expect(deviceSharing.shareImage(VIEW)).rejects.toThrow('Another share request');
  });
});

describe('pickFile', () => {
  it('resolves to null if the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });

  it('returns the byte count and text of the picked file', async () => {
    const { uri } = createCachedFile('DocumentPicker', 'café');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

    const file = await deviceFiles.pickFile();

    expect(file.byteCount).toBe(5);
    expect(await file.readText()).toBe('café');
  });
});

describe('deleteCachedFiles', () => {
  it.each([
    ['backup', () => deviceFiles.shareJsonFile('backup.json', '{}')],
    ['image', () => deviceSharing.shareImage(VIEW)],
  ])('deletes a shared %s', async (_name, shareContent) => {
    await shareContent();

    deviceFiles.deleteCachedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes the copy of a picked file', () => {
    const file = createCachedFile('DocumentPicker');

    deviceFiles.deleteCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps the cached files of other libraries', () => {
    const file = createCachedFile('fonts');

    deviceFiles.deleteCachedFiles();

    expect(file.exists).toBe(true);
  });
});
