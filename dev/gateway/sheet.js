import { readFileSync } from 'node:fs';
import { minorDigits, toMajor } from '@roomwren/rules/money';
import { html, raw } from 'hono/html';
import { TEST_CARDS } from './cards.js';

const inline = (tag, file) =>
  raw(`<${tag}>${readFileSync(new URL(file, import.meta.url), 'utf8')}</${tag}>`);
const STYLE = inline('style', 'page/sheet.css');
const SCRIPT = inline('script', 'page/sheet.js');

const LOCK = raw(`<svg aria-hidden="true" viewBox="0 0 16 16" width="14" height="14">
  <rect x="2.5" y="7" width="11" height="8" rx="2" fill="currentColor" />
  <path d="M5 7V4.8a3 3 0 0 1 6 0V7" fill="none" stroke="currentColor" stroke-width="1.6" />
</svg>`);

const money = ({ amount, currency }) =>
  new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency,
    minimumFractionDigits: minorDigits(currency),
  }).format(toMajor(amount, currency));

const field = (name, label, autocomplete, placeholder) =>
  html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      inputmode="numeric"
      autocomplete="${autocomplete}"
      placeholder="${placeholder}"
      aria-describedby="${name}-error"
    />
    <p id="${name}-error" class="error" role="alert"></p>
  </div>`;

/** The page on which a traveller types a card for one open payment. */
export const sheetPage = (payment) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Pay ${money(payment)} · Tillmark</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <header>
            <span class="brand">Tillmark</span>
            <span class="mode">Test mode</span>
          </header>
          <section class="card">
            <p>Roomwren · ${payment.description}</p>
            <h1>${money(payment)}</h1>
            <p class="digits" aria-hidden="true">•••• •••• •••• <span id="last">••••</span></p>
          </section>
          <form method="post" novalidate>
            ${field('number', 'Card number', 'cc-number', '1234 1234 1234 1234')}
            <div class="pair">
              ${field('expiry', 'Expiry', 'cc-exp', 'MM / YY')}
              ${field('code', 'Security code', 'cc-csc', 'CVC')}
            </div>
            <button class="pay">${LOCK} Pay ${money(payment)}</button>
            <p class="note">Held now, and taken only when your room is confirmed.</p>
          </form>
          <fieldset>
            <legend>Fill in a test card</legend>
            ${Object.values(TEST_CARDS).map(
              ({ number, label }) => html`<button data-number="${number}">${label}</button>`,
            )}
          </fieldset>
          <a id="leave" href="${payment.returnUrl}">Cancel and return to Roomwren</a>
        </main>
        ${SCRIPT}
      </body>
    </html>`;
