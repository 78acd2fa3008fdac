import { neededText, Rejection, toId, toList } from '../records/values.js';

/** The usual names for the column that holds a thing's own name. */
export const NAME_COLUMNS = `name nom nombre nome naam navn namn nazwa nazev nimi bezeichnung
  denominazione denominacion denominacao denomination title titre titulo titolo titel libelle label
  rdfslabel itemlabel название наименование 名称 名稱 名前 施設名 이름 명칭 업소명 관광지명`;

/** A row's name, or failing that its English name, which OTHER_NAMES_FIELD gathers. */
export const nameOf = ({ name, otherNames = [] }) =>
  neededText(name ?? otherNames.find(([column]) => column === 'nameen')?.[1], 'name');

/** Gathers translations and nicknames: "name:de", "alt_name", GeoNames' "alternatenames". */
export const OTHER_NAMES_FIELD = {
  like: /^(?:name[a-z]{2,3}|(?:alt|short|official|int|loc|other|alternate)names?)$/,
  many: true,
};

/** The names that OTHER_NAMES_FIELD gathered, each once. */
export function otherNamesOf({ otherNames = [] }) {
  // One name may hold a comma; a list of them is parted by commas.
  const names = otherNames.flatMap(([column, value]) =>
    toList(value, column.endsWith('names') ? /[,;|]/ : ';'),
  );
  return [...new Set(names)].filter((name) => name.length <= 200);
}

/** The two ways in which a row points to a hotel: our id, or the id in the hotel's own file. */
export const HOTEL_FIELDS = {
  hotel: { option: 'hotel-id', names: 'roomwrenid hotelid ourid hotel' },
  hotelRef: { option: 'hotel-ref', names: 'hotelref ref publisherid osmid' },
};

/** `{ hotelId }` or `{ hotelRef }`. Ours are whole numbers, so any other id is a publisher's. */
export function hotelOf(values) {
  const id = toId(values.hotel);
  if (/^\d{1,15}$/.test(id)) return { hotelId: id };
  const hotelRef = toId(values.hotelRef) || id;
  if (!hotelRef) throw new Rejection('no hotel id');
  return { hotelRef };
}

/** The option for files whose dates can be read two ways. */
export const DATE_ORDER = {
  flags: '--date-order <order>',
  description: 'how to read 01/02/2027',
  choices: ['dmy', 'mdy'],
};

/** The option that overrules the city worked out from a position. */
export const CITY = {
  flags: '--city <id>',
  description: 'the city that they all belong to, such as city-2988507',
};
