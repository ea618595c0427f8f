import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteTemporaryFiles, nativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { fileName: 'export.txt', mimeType: 'text/plain', content: 'journal text' };

function pickCachedCopy(size) {
    const file = new File(Paths.cache, 'people.csv');
    file.create();
    file.write('abc');
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri: file.uri, name: 'people.csv', size, lastModified: 0 }],
    });
    return file;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes the content before it opens the share sheet', async () => {
    let sharedContent = '';
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
        sharedContent = await new File(uri).text();
    });
    await nativeFiles.shareFile(EXPORT_FILE);
    expect(sharedContent).toBe(EXPORT_FILE.content);
});

it('leaves no shared file after the clean-up at launch', async () => {
    await nativeFiles.shareFile(EXPORT_FILE);
    deleteTemporaryFiles();
    expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).exists).toBe(false);
});

it('leaves no shared file five minutes after the sheet closes', async () => {
    await nativeFiles.shareFile(EXPORT_FILE);
    jest.advanceTimersByTime(5 * 60_000);
    expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).exists).toBe(false);
});

it('leaves no file when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed.'));
    await expect(nativeFiles.shareFile(EXPORT_FILE)).rejects.toThrow('Sharing failed.');
    expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).exists).toBe(false);
});

it('returns the bytes of a picked file whose copy is already deleted', async () => {
    const copy = pickCachedCopy(3);
    const pickedFile = await nativeFiles.pickFile(['text/csv']);
    expect(copy.exists).toBe(false);
    expect([...(await pickedFile!.readBytes())]).toEqual([97, 98, 99]);
});

it('deletes the copy of a picked file that is too large to read', async () => {
    const copy = pickCachedCopy(50_000_000);
    const pickedFile = await nativeFiles.pickFile(['text/csv']);
    expect(copy.exists).toBe(false);
    await expect(pickedFile!.readBytes()).rejects.toThrow('byteCount exceeds');
});

it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeFiles.pickFile(['text/csv'])).toBeNull();
});
