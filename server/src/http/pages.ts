import { Router, type RequestHandler } from 'express';
import { hash } from 'node:crypto';
import { PAGE_STYLE } from './pageStyle.ts';

/** Every field is written into the page unescaped, so none may hold a user's input. */
interface Page {
    title: string;
    html: string;
    script: string;
}

const LOGO_SVG =
    '<svg aria-hidden="true" viewBox="0 0 64 64"><linearGradient id="background" x2="1" y2="1"><stop stop-color="#1f7bff"/><stop offset="1" stop-color="#12368f"/></linearGradient><rect width="64" height="64" rx="15" fill="url(#background)"/><g stroke-linecap="round" stroke-linejoin="round"><path d="M14 50v-5h12v-9h12v-9h12v23z" fill="#fff" stroke="#fff" stroke-width="3"/><path d="M13 33 39 13.5h11" fill="none" stroke="#8fe6ff" stroke-width="4.5"/></g></svg>';

function createHashSource(content: string): string {
    return `'sha256-${hash('sha256', content, 'base64')}'`;
}

/** Serves a branded page whose policy allows only its own style, its own script and this API. */
export function createPageHandler({ title, html, script }: Page): RequestHandler {
    const policy = [
        "default-src 'none'",
        `style-src ${createHashSource(PAGE_STYLE)}`,
        `script-src ${createHashSource(script)}`,
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ].join('; ');
    const document = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Handrail</title>
<style>${PAGE_STYLE}</style>
<main>
${LOGO_SVG}
<p class="wordmark">Hand<span>rail</span></p>
<section><h1>${title}</h1>${html}</section>
</main>
<script>${script}</script>
</html>`;
    return (_request, response) => {
        response.set('Content-Security-Policy', policy).type('html').send(document);
    };
}

// The clipboard API is missing over http and in some mail apps, so the link can also be selected.
const APP_LINK_SCRIPT = `
const [actions, incomplete, openLink, copyButton, linkField] =
    ['actions', 'incomplete', 'open', 'copy', 'link'].map((id) => document.getElementById(id));
function render() {
    const hasToken = /^#[\\w-]+$/.test(location.hash);
    actions.hidden = !hasToken;
    incomplete.hidden = hasToken;
    openLink.href = openLink.dataset.target + location.hash;
    linkField.value = location.href;
}
copyButton.addEventListener('click', async () => {
    try {
        await navigator.clipboard.writeText(location.href);
        copyButton.textContent = 'Copied';
    } catch {
        linkField.hidden = false;
        linkField.select();
    }
});
addEventListener('hashchange', render);
render();
`;

/** Serves /path, which hands the token in its URL's fragment to the app's handrail://path. */
export function createAppLinkRouter({
    path,
    title,
    introduction,
}: {
    path: string;
    title: string;
    introduction: string;
}): Router {
    const html = `
<div id="actions">
<p>${introduction}</p>
<a id="open" class="button" data-target="handrail://${path}">Open Handrail</a>
<p class="note">If it doesn’t open, install Handrail and copy this link. Then tap “Use my invite link” in the app and paste it.</p>
<button id="copy" class="button secondary" type="button" aria-live="polite">Copy link</button>
<input id="link" aria-label="Link to copy" readonly hidden>
</div>
<p id="incomplete" hidden>Part of this link is missing. Open it again from the message that you were sent.</p>`;
    return Router().get(`/${path}`, createPageHandler({ title, html, script: APP_LINK_SCRIPT }));
}
