// `npm run support`: what travellers wrote, and the bookings that need a person.
import { isDay, shiftDay, todayIn } from '@roomwren/rules/stay';
import { InvalidArgumentError, program } from 'commander';
import { runProgram } from '../lib/command.js';
import { writeCsv } from '../lib/csv.js';
import { withDatabase } from '../lib/database.js';
import { readFeedback, readStuckBookings, resolveBooking, retryCancellation } from './queues.js';
import { asText } from './terminal.js';

function day(text) {
  if (!isDay(text)) throw new InvalidArgumentError('Write the day as YYYY-MM-DD.');
  return text;
}

const listing = (read, whenEmpty) => async (options) => {
  const records = await withDatabase((client) => read(client, options));
  if (records.length === 0) {
    console.log(whenEmpty);
  } else if (options.csv) {
    await writeCsv(records, Object.keys(records[0]), options.csv);
    console.log(`Saved ${records.length} to ${options.csv}.`);
  } else {
    console.log(asText(records));
  }
};

const listFeedback = listing(readFeedback, 'There is no feedback.');
const listBookings = listing(readStuckBookings, 'No booking needs a person.');
const CSV_OPTION = ['--csv <file>', 'save for a spreadsheet instead'];

program.name('npm run support --');

program
  .command('inbox', { isDefault: true })
  .description("show the bookings that need a person, and the last week's feedback")
  .action(async () => {
    console.log('BOOKINGS\n');
    await listBookings({});
    console.log('\nFEEDBACK, LAST 7 DAYS\n');
    await listFeedback({ since: shiftDay(todayIn('UTC', new Date()), -7) });
  });

program
  .command('feedback')
  .description("list travellers' messages, newest first")
  .option('--since <day>', 'only from this day (UTC) on', day)
  .option(...CSV_OPTION)
  .action(listFeedback);

program
  .command('bookings')
  .description('list the bookings that cannot settle by themselves')
  .option(...CSV_OPTION)
  .action(listBookings);

program
  .command('resolve <booking>')
  .description('clear the flag of a booking that has been dealt with')
  .action(async (id) => {
    await withDatabase((client) => resolveBooking(client, id));
    console.log(`Booking ${id} is no longer flagged.`);
  });

program
  .command('retry-cancellation <booking>')
  .description('ask again for a cancellation that the seller refused, even past its deadline')
  .action(async (id) => {
    await withDatabase((client) => retryCancellation(client, id));
    console.log(
      `The next run of settle will cancel and refund booking ${id}, if the seller agrees.`,
    );
  });

await runProgram(program);
