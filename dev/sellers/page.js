import { readFileSync } from 'node:fs';
import { html, raw } from 'hono/html';

const STYLE = raw(`<style>${readFileSync(new URL('page.css', import.meta.url))}</style>`);

/** The frame of the sellers' pages. The `html` tag escapes every value put into it. */
export const page = ({ title, brand, colour, aside }, content) =>
  html`<!doctype html>
    <html lang="en" style="--brand: ${colour}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <span class="brand"><span aria-hidden="true">${brand[0]}</span>${brand}</span>
          ${aside}
        </header>
        <main>${content}</main>
      </body>
    </html>`;
