// Runs in the card sheet: spaces what is typed, and checks it before it is sent.
const form = document.querySelector('form');
const digitsOf = (input) => input.value.replace(/\D/g, '');

function passesLuhn(digits) {
  const weigh = (digit, place) => (place % 2 ? ((digit * 2) % 10) + (digit > 4) : digit);
  const weights = [...digits].reverse().map((digit, place) => weigh(Number(digit), place));
  return weights.reduce((sum, weight) => sum + weight, 0) % 10 === 0;
}

function isInDate(digits) {
  const [, month, year] = /^(0[1-9]|1[0-2])(?:20)?(\d\d)$/.exec(digits) ?? [];
  return new Date(2000 + Number(year), Number(month)) > new Date();
}

const FIELDS = {
  number: {
    format: (digits) => digits.slice(0, 19).replace(/\d{4}(?=\d)/g, '$& '),
    isRight: (digits) => digits.length >= 13 && passesLuhn(digits),
    error: 'Check the card number.',
  },
  expiry: {
    format: (digits) => digits.replace(/^[2-9]/, '0$&').replace(/^(\d\d)(\d{1,4}).*/, '$1 / $2'),
    isRight: isInDate,
    error: 'Enter a future date.',
  },
  code: {
    format: (digits) => digits.slice(0, 4),
    isRight: (digits) => digits.length >= 3,
    error: 'Enter 3 or 4 digits.',
  },
};
const inputs = Object.keys(FIELDS).map((name) => form.elements[name]);

function mark(input, isWrong) {
  input.ariaInvalid = String(isWrong);
  input.nextElementSibling.textContent = isWrong ? FIELDS[input.name].error : '';
}

function tidy(input) {
  input.value = FIELDS[input.name].format(digitsOf(input));
  mark(input, false);
  const lastDigits = digitsOf(form.elements.number).slice(12, 16);
  document.querySelector('#last').textContent = lastDigits.padEnd(4, '•');
}

form.addEventListener('input', ({ target }) => tidy(target));

form.addEventListener('submit', (event) => {
  const wrong = inputs.filter((input) => !FIELDS[input.name].isRight(digitsOf(input)));
  wrong.forEach((input) => mark(input, true));
  if (wrong.length === 0) return;
  event.preventDefault();
  wrong[0].focus();
});

document.querySelector('fieldset').addEventListener('click', ({ target }) => {
  const { number } = target.dataset;
  if (!number) return;
  const card = { number, expiry: `12${(new Date().getFullYear() + 3) % 100}`, code: '123' };
  for (const input of inputs) {
    input.value = card[input.name];
    tidy(input);
  }
  form.querySelector('button').focus();
});

document.addEventListener('keydown', ({ key }) => {
  if (key === 'Escape') document.querySelector('#leave').click();
});
