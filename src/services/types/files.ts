export interface SharedFile {
    fileName: string;
    mimeType: string;
    content: string;
}

export interface PickedFile {
    fileName: string;
    byteCount: number;
    /** Separate from picking, so that a caller can refuse a large file without loading it. */
    readBytes(): Promise<Uint8Array>;
}

export interface Files {
    shareText(text: string): Promise<void>;
    shareFile(file: SharedFile): Promise<void>;
    /** Resolves to null when the user cancels. */
    pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}
