import { loadAreas } from '../load.js';
import { GEOMETRY_FIELDS, toGeometry } from '../records/position.js';
import { Rejection } from '../records/values.js';
import { CITY, NAME_COLUMNS, nameOf, OTHER_NAMES_FIELD, otherNamesOf } from './common.js';

/** @type {import('./index.js').Kind} */
export const areas = {
  summary: 'popular areas, from GeoJSON, or CSV with a WKT or GeoJSON column',
  fields: {
    otherNames: OTHER_NAMES_FIELD,
    name: {
      option: 'name',
      names: `areaname ${NAME_COLUMNS} neighbourhood neighborhood quartier barrio bairro stadtteil
        ntaname district borough`,
      like: /name$|^nom/,
    },
    ...GEOMETRY_FIELDS,
  },
  needs: [['name'], ['geometry']],
  options: [CITY],
  load: loadAreas,

  cleaner:
    ({ city }) =>
    (values) => {
      const name = nameOf(values);
      const geometry = toGeometry(values.geometry);
      if (!geometry.type.endsWith('Polygon')) throw new Rejection('not a polygon', name);
      return [{ name, geometry, otherNames: otherNamesOf(values), cityId: city }];
    },
};
