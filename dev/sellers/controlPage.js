import { html } from 'hono/html';
import { page } from './page.js';
import { SELLERS } from './sellers.js';
import { MODES } from './steering.js';

const CHOICES = Object.entries({ '': 'Answers as usual', ...MODES });

function sellerForm(seller, rules, calls) {
  const rule = rules.findLast(({ sellerId, checkIn }) => sellerId === seller.id && !checkIn) ?? {};
  const isSteered = rule.mode || rule.priceFactor || rule.delayMs >= 0;
  const callCount = calls.filter(({ sellerId }) => sellerId === seller.id).length;
  const option = ([mode, words]) =>
    html`<option value="${mode}" ${mode === rule.mode && 'selected'}>${words}</option>`;

  return html`<form
    id="${seller.id}"
    method="post"
    class="card padded ${isSteered && 'steered'}"
    style="--brand: ${seller.colour}"
    aria-label="${seller.name}"
  >
    <div class="row">
      <h2>${seller.name}</h2>
      <small>${seller.books ? 'In-app' : 'Hand-off'} · calls: ${callCount}</small>
    </div>
    <label
      >Behaviour<select name="mode">
        ${CHOICES.map(option)}
      </select></label
    >
    <div class="row">
      <label
        >Delay in ms
        <input
          name="delayMs"
          type="number"
          min="0"
          value="${rule.delayMs}"
          placeholder="${seller.delayMs}"
        />
      </label>
      <label
        >Price factor
        <input
          name="priceFactor"
          type="number"
          min="0.01"
          step="any"
          value="${rule.priceFactor}"
          placeholder="1"
        />
      </label>
    </div>
    <button name="sellerId" value="${seller.id}">Apply</button>
  </form>`;
}

/** The page from which a person steers the sellers. */
export const controlPage = (rules, calls) =>
  page(
    {
      title: 'Fake sellers',
      brand: 'Fake sellers',
      colour: '#1b2029',
      aside: html`<form method="post"><button>Reset all</button></form>`,
    },
    [
      html`<div class="wide">
        <h1>Make a seller misbehave</h1>
        <small>Searches reuse an answer for five minutes, so change the dates to ask again.</small>
      </div>`,
      ...SELLERS.map((seller) => sellerForm(seller, rules, calls)),
    ],
  );
