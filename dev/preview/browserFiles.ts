import type { PickedFile, SharedFile } from '@/services/types/files';
import { createFakeFiles, type FakeFiles } from '../fakes/fakeFiles';

function downloadFile({ fileName, mimeType, content }: SharedFile): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
    return {
        fileName: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
}

function openFileDialog(mimeTypes: string[]): Promise<PickedFile | null> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = mimeTypes.join(',');
        input.oncancel = () => resolve(null);
        input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
        input.click();
    });
}

/** The fake's records, plus a real download and a real file dialog. */
export function createBrowserFiles(): FakeFiles {
    const fakeFiles = createFakeFiles();
    return {
        ...fakeFiles,
        async shareText(text) {
            await fakeFiles.shareText(text);
            console.info(`Share sheet: ${text}`);
        },
        async shareFile(file) {
            await fakeFiles.shareFile(file);
            downloadFile(file);
        },
        pickFile: async (mimeTypes) =>
            (await fakeFiles.pickFile(mimeTypes)) ?? openFileDialog(mimeTypes),
    };
}
