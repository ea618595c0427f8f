import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { PickedFile } from '@/services/types/files';
import { useApi } from '../useApi';
import { useAdminMutation } from './useAdminMutation';

/** The server enforces the same limit. */
const MAXIMUM_FILE_BYTE_COUNT = 1024 * 1024;

export interface ImportPreview {
    fileName: string;
    /** The file's bytes in Base64. The server decodes the text, so it can refuse other encodings. */
    content: string;
    plan: Schemas['ImportPlan'];
}

export function usePreviewImport(): UseMutationResult<ImportPreview, Error, PickedFile> {
    const api = useApi();
    return useMutation({
        async mutationFn(file: PickedFile) {
            if (file.byteCount > MAXIMUM_FILE_BYTE_COUNT) {
                throw new ApiError(413, 'body_too_large');
            }
            const bytes = await file.readBytes();
            const content = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
            const plan = await unwrapResponse(
                api.POST('/people-imports/preview', { body: { content } }),
            );
            return { fileName: file.fileName, content, plan };
        },
    });
}

export function useSendImport(): UseMutationResult<Schemas['ImportPlan'], Error, ImportPreview> {
    return useAdminMutation((api, { content }: ImportPreview) =>
        unwrapResponse(api.POST('/people-imports', { body: { content } })),
    );
}
