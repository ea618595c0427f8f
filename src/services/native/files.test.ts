import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteSharedFiles, nativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { fileName: 'export.txt', mimeType: 'text/plain', content: 'journal text' };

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
    deleteSharedFiles();
    expect(new File(jest.mocked(shareAsync).mock.lastCall![0]).exists).toBe(false);
});

it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeFiles.pickFile(['text/csv'])).toBeNull();
});
