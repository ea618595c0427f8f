import { useEffect, useRef, useState } from 'react';
import { sendMessage } from '@/outbox/operations/messages';
import { useServices } from '@/services/ServicesContext';
import { TEXT_LIMITS } from '@/utils/limits';
import { countCodePoints } from '@/utils/text';
import { useUserSession } from './useUserSession';

interface MessageDraft {
    text: string;
    canSend: boolean;
    /** Why the last message could not be queued. Its text is back in `text`. */
    error: unknown;
    changeText: (text: string) => void;
    send: () => Promise<void>;
}

function isSendable(body: string): boolean {
    return body !== '' && countCodePoints(body) <= TEXT_LIMITS.message;
}

/** `memberId` is fixed at mount. */
export function useMessageDraft(memberId: string): MessageDraft {
    const { cipher, haptics } = useServices();
    const { drafts, outbox } = useUserSession();
    const draftKey = `message.${memberId}`;
    const [text, setText] = useState(() => drafts.getDraft<string>(draftKey) ?? '');
    const [error, setError] = useState<unknown>(null);
    // Several taps on Send can arrive before a render, so the first one empties this ref.
    const latestText = useRef(text);

    function showText(nextText: string): void {
        latestText.current = nextText;
        setText(nextText);
    }

    // The stack can hold one conversation twice, and the covered copy must not keep sent text.
    useEffect(() => {
        let storedText = drafts.getDraft<string>(draftKey);
        return drafts.subscribe(() => {
            const nextText = drafts.getDraft<string>(draftKey);
            if (nextText !== storedText) {
                storedText = nextText;
                showText(nextText ?? '');
            }
        });
    }, [drafts, draftKey]);

    function changeText(nextText: string): void {
        showText(nextText);
        if (nextText === '') {
            drafts.clearDraft(draftKey);
        } else {
            drafts.saveDraft(draftKey, nextText);
        }
    }

    async function send(): Promise<void> {
        const body = latestText.current.trim();
        if (!isSendable(body)) {
            return;
        }
        // The stored draft stays until the outbox entry is on disk.
        showText('');
        setError(null);
        try {
            await outbox.enqueue(sendMessage, { memberId, clientId: cipher.createUuid(), body });
            haptics.playSelection();
            changeText(latestText.current);
        } catch (enqueueError) {
            setError(enqueueError);
            changeText([body, latestText.current].filter(Boolean).join('\n'));
        }
    }

    return { text, canSend: isSendable(text.trim()), error, changeText, send };
}
