import { withDatabase } from '../../scripts/lib/database.js';
import { saveSource } from '../../scripts/partner/store.js';
import { keyName } from '../../supabase/functions/_shared/sources/keys.js';
import { LINK_TEMPLATE } from './openTravel.js';
import { sellerKey, SELLERS } from './sellers.js';

/** The function secrets that hold the fake sellers' keys. */
export const sellerSecrets = () =>
  Object.fromEntries(SELLERS.map((seller) => [keyName(seller.id), sellerKey(seller)]));

const sourceRow = (seller, { sellersUrl, siteUrl, chainCodes }) => ({
  id: seller.id,
  name: seller.name,
  url: `${sellersUrl}/${seller.id}`,
  protocol: seller.protocol,
  link_template: seller.protocol === 'json' ? null : `${siteUrl}/${seller.id}${LINK_TEMPLATE}`,
  batch_size: seller.batchSize,
  chain_codes: seller.chainsOnly ? chainCodes : null,
  books: seller.books,
  direct: Boolean(seller.direct),
  own_hotel_ids: Boolean(seller.ownIds),
  // From the range that Ofcom keeps for fiction.
  support_phone: `+44 20 7946 0${100 + seller.number}`,
  support_email: `help@${seller.id}.example.com`,
});

/**
 * Makes the fake sellers the database's sources, and maps the hotels added since last time.
 * The functions reach the sellers at `sellersUrl`, and a browser at `siteUrl`.
 */
export const registerSellers = ({ databaseUrl, sellersUrl, siteUrl = sellersUrl }) =>
  withDatabase(async (client) => {
    const { rows: chains } = await client.query('select code from chains');
    const chainCodes = chains.map(({ code }) => code);
    for (const seller of SELLERS) {
      await saveSource(client, sourceRow(seller, { sellersUrl, siteUrl, chainCodes }));
      if (seller.ownIds) await mapNewHotels(client, seller);
    }
  }, databaseUrl);

async function mapNewHotels(client, { id, ownIds }) {
  const { rowCount } = await client.query(
    `insert into source_hotels (source_id, hotel_id, partner_hotel_id)
     select $1, id, $2::text || id from hotels
     where ${ownIds.hotels}
       and id > (select coalesce(max(hotel_id), 0) from source_hotels where source_id = $1)`,
    [id, ownIds.prefix],
  );
  if (rowCount > 0) await client.query('analyze source_hotels');
}
