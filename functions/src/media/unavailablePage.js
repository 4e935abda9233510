/** `title` and `explanation` are inserted as HTML, so they must not contain users' text. */
export function renderUnavailablePage(title, explanation) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Scrubfolio</title>
  <body style="margin: 0; min-height: 100vh; display: grid; place-items: center; background: #2A276E; font: 16px/1.55 system-ui, Roboto, sans-serif">
    <main style="max-width: 22rem; margin: 1.5rem; padding: 1.75rem; border-radius: 24px; background: #FFFFFF; color: #111827">
      <strong style="color: #2A276E">Scrubfolio</strong>
      <h1 style="margin: 0.5rem 0; font-size: 1.4rem">${title}</h1>
      <p style="margin: 0; color: #5B6472">${explanation}</p>
    </main>
  </body>
</html>`;
}
