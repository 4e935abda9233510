import escapeHtml from 'escape-html';

function renderMessage({ to, subject, text, receivedAt }) {
  return `<article>
    <small>To ${escapeHtml(to)} · ${new Date(receivedAt).toLocaleTimeString()}</small>
    <h2>${escapeHtml(subject)}</h2>
    <p>${escapeHtml(text)}</p>
  </article>`;
}

export function renderInboxPage(messages) {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width">
  <meta http-equiv="refresh" content="5">
  <title>Scrubfolio dev inbox</title>
  <style>
    body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui; background: #f6f7fb; color: #111827; }
    article { margin: 1rem 0; padding: 1rem 1.25rem; border-radius: 16px; background: #fff; }
    h2 { margin: 0; color: #2a276e; }
    p { white-space: pre-wrap; }
  </style>
  <h1>Dev inbox</h1>
  ${messages.map(renderMessage).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}
</html>`;
}
