import { Router } from 'express';
import { createPageHandler } from '../../http/pages.ts';

export const CANCEL_PAGE_PATH = '/keep-my-data';

const HTML = `
<p id="message" role="status">Your Handrail account is due to be deleted. You can cancel that here, and nothing will be removed.</p>
<button id="cancel" class="button" type="button">Cancel the deletion</button>`;

// Cancelling takes a press, because mail scanners open the links in a message.
const SCRIPT = `
const [message, button] = ['message', 'cancel'].map((id) => document.getElementById(id));
const RESULTS = {
    204: 'The deletion is cancelled, and your data is kept. To use the app again or to get a copy of your data, ask your administrator to reactivate your account.',
    404: 'This link no longer works. The deletion was already cancelled or has been completed, or part of the link is missing.',
};
button.addEventListener('click', async () => {
    button.disabled = true;
    const response = await fetch('deletion-requests/cancel', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ token: location.hash.slice(1) }),
    }).catch(() => undefined);
    const result = response && RESULTS[response.status];
    message.textContent = result || 'We couldn’t cancel the deletion. Check your connection and try again.';
    button.hidden = Boolean(result);
    button.disabled = false;
});
`;

export const cancelPageRouter = Router().get(
    CANCEL_PAGE_PATH,
    createPageHandler({ title: 'Keep your data', html: HTML, script: SCRIPT }),
);
