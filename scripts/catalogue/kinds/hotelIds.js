import { loadSourceHotels } from '../load.js';
import { neededText, Rejection, toId } from '../records/values.js';
import { HOTEL_FIELDS, hotelOf } from './common.js';

/** @type {import('./index.js').Kind} */
export const hotelIds = {
  summary: "a source's own ids for our hotels, from CSV or JSON",
  fields: {
    ...HOTEL_FIELDS,
    partnerId: {
      option: 'partner-id',
      names:
        'partnerhotelid partnerid sourcehotelid supplierhotelid supplierid theirid hotelcode code',
    },
  },
  needs: [['hotel', 'hotelRef'], ['partnerId']],
  options: [{ flags: '--source <id>', description: 'whose ids they are', mandatory: true }],
  load: loadSourceHotels,

  cleaner: () => (values) => {
    const partnerId = neededText(toId(values.partnerId), 'partner id', 100);
    if (/^\d[.,]\d+E\+\d+$/i.test(partnerId)) {
      throw new Rejection('id was rounded by a spreadsheet', partnerId);
    }
    return [{ ...hotelOf(values), partnerId }];
  },
};
