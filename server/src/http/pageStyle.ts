/** The app's colours, for the few pages that the server shows in a browser. */
export const PAGE_STYLE = `
:root { color-scheme: light dark; --screen: #f3f5f9; --card: #fff; --elevated: #e8ecf2; --border: #dde3eb; --text: #10151c; --secondary: #465260; --accent: #0a56cc; }
@media (prefers-color-scheme: dark) {
    :root { --screen: #080b10; --card: #161c24; --elevated: #212934; --border: #27303c; --text: #f5f7fa; --secondary: #aeb8c4; --accent: #7ab0ff; }
}
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { margin: 0; min-height: 100vh; display: grid; place-items: center; padding: 24px 16px; background: var(--screen); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
main { width: 100%; max-width: 400px; text-align: center; overflow-wrap: anywhere; }
svg { width: 72px; height: 72px; }
.wordmark { margin: 4px 0 24px; font-size: 1.75rem; font-weight: 800; letter-spacing: -0.02em; color: var(--text); }
.wordmark span { color: var(--accent); }
section { padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
h1 { margin: 0 0 8px; font-size: 1.375rem; line-height: 1.25; }
p { margin: 0; color: var(--secondary); }
.note { margin-top: 20px; font-size: 0.875rem; }
.button { display: block; width: 100%; margin-top: 20px; padding: 13px 16px; border: 0; border-radius: 10px; background: #0b66f0; color: #fff; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
.button.secondary { margin-top: 12px; background: var(--elevated); color: var(--text); }
.button:active { opacity: 0.8; }
input { width: 100%; margin-top: 12px; padding: 12px; border: 1px solid var(--border); border-radius: 10px; background: var(--screen); color: var(--text); font: inherit; }
`;
