import {escapeHtml} from '../html.js';

export const RETURN_SCRIPT_PATH = '/auth/platform/return.js';

export const RETURN_SCRIPT = `const {answer} = document.querySelector('p').dataset;
if (answer) {
  new BroadcastChannel('identity').postMessage(answer);
  window.close();
} else {
  location.replace(document.querySelector('a').href);
}
`;

const page = body => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Writer Feedback Organizer</title>
<link rel="icon" href="data:,">
<style>main{font:18px system-ui;margin:20vh 24px;text-align:center}a{display:block;padding:16px}</style>
<main>${body}</main>
<script src="${RETURN_SCRIPT_PATH}"></script>
</html>`;

// The only two ways back: the app's URL scheme, and this server's own origin.
// A phone's browser may open an app only on a tap, hence the link.
export const RETURN_PAGES = {
  phone: answer =>
    page(
      `<p><a href="writerfeedback://identity?${escapeHtml(answer)}">Return to the app</a></p>`,
    ),
  browser: answer =>
    page(
      `<p data-answer="${escapeHtml(answer)}">You can close this window.</p>`,
    ),
};
