// `npm run partner`: manages the sources that searches ask.
import { Option, program } from 'commander';
import { PROTOCOLS } from '../../supabase/functions/_shared/sources/search.js';
import { runProgram } from '../lib/command.js';
import { withDatabase } from '../lib/database.js';
import { check } from './check.js';
import { add, list, setEnabled } from './manage.js';
import { read } from './read.js';

program.name('npm run partner --').description('Manages rate sources. See docs/partners.md.');

program
  .command('add <id>')
  .description('add a source, or change the given settings of one')
  .option('--name <name>', 'what travellers see')
  .option('--url <address>', 'where it answers')
  .addOption(new Option('--protocol <name>', 'json at first').choices(Object.keys(PROTOCOLS)))
  .option('--link-template <address>', "an OpenTravel source's booking page")
  .option('--batch-size <hotels>', 'the most hotels in one call; 200 at first', Number)
  .option('--chains <codes>', 'ask it only about these chains, or "all"')
  .option('--books', 'it takes bookings made in the app')
  .option('--no-books')
  .option('--direct', "it is a hotel's or a chain's own engine")
  .option('--no-direct')
  .option('--own-hotel-ids', 'ask it only about mapped hotels, by its ids')
  .option('--no-own-hotel-ids')
  .option('--support-phone <number>', 'shown with its bookings')
  .option('--support-email <address>', 'shown with its bookings')
  .option('--disabled', 'keep it out of searches for now')
  .action((id, options) => withDatabase((client) => add(client, id, options)));

program
  .command('list')
  .description('list the sources, with their latency and failures in the last 24 hours')
  .option('--json', 'print JSON')
  .action((options) => withDatabase((client) => list(client, options)));

program
  .command('disable <id>')
  .description('stop asking a source; its bookings can still be settled and cancelled')
  .action((id) => withDatabase((client) => setEnabled(client, id, false)));

program
  .command('enable <id>')
  .description('start asking a source')
  .action((id) => withDatabase((client) => setEnabled(client, id, true)));

program
  .command('check <id-or-address>')
  .description('test a source against its protocol, and name each fault')
  .option('--hotel <ids...>', 'hotels to ask about, by the ids that the source knows')
  .option('--check-in <day>', 'YYYY-MM-DD; 45 days ahead if left out')
  .option('--nights <count>', 'the length of the stay', Number, 2)
  .option('--currency <code>', 'the currency to ask in', 'EUR')
  .option('--book', 'also make a real, refundable booking, and cancel it')
  .action(check);

program
  .command('read <file>')
  .description('show the offers in a saved OpenTravel or JSON reply')
  .option('--check-in <day>', 'with --nights, for a reply that does not state its dates')
  .option('--nights <count>', 'the length of the stay that was asked about', Number, 1)
  .option('--rooms <count>', 'the rooms to total; 1 if left out', Number)
  .option('--guests <count>', 'the guests in each room', Number)
  .option('--json', 'print JSON, with totals in minor units')
  .action(read);

await runProgram(program);
