/** The columns of a GeoNames dump, which has tabs between them, no quoting and no header. */
const GEONAMES_COLUMNS = `geonameid name asciiname alternatenames latitude longitude
  featureclass featurecode countrycode cc2 admin1 admin2 admin3 admin4 population elevation dem
  timezone modified`.split(/\s+/);

/** Whether a text begins as a GeoNames dump does. */
export const isGeonames = (head) =>
  /^\d+\t/.test(head) && head.split('\n', 1)[0].split('\t').length === GEONAMES_COLUMNS.length;

/** One line of a dump, by column name. */
export function geonamesFields(line) {
  const fields = {};
  line.split('\t').forEach((cell, index) => (fields[GEONAMES_COLUMNS[index]] = cell));
  return fields;
}
