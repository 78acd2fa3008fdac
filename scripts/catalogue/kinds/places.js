import { foldText } from '@roomwren/rules/text';
import { loadPlaces } from '../load.js';
import { POSITION_FIELDS, POSITION_NEEDS, positionReader } from '../records/position.js';
import { Rejection, toText } from '../records/values.js';
import { CITY, NAME_COLUMNS, nameOf, OTHER_NAMES_FIELD, otherNamesOf } from './common.js';

// Plain words, OpenStreetMap's values and GeoNames' feature codes, folded.
const KINDS = Object.entries({
  airport: /^(?:airport|aerodrome|airp)$/,
  station: /^(?:(?:train |railway |metro |bus )?station|halt|rstn|mtro|bustn)$/,
  district: /^(?:district|suburb|quarter|neighbou?rhood|pplx)$/,
  landmark:
    /^(?:amus|bch|ch|cstl|gdn|hsts|mall|mkt|mnmt|msqe|mus|opra|pal|prk|sqr|stdm|thtr|tmpl|towr|univ|zoo)$/,
});

function kindOf(value) {
  const word = foldText(toText(value));
  return KINDS.find(([, words]) => words.test(word))?.[0];
}

/** @type {import('./index.js').Kind} */
export const places = {
  summary: 'landmarks, stations and districts, from CSV, JSON, GeoJSON or a GeoNames dump',
  fields: {
    name: { option: 'name', names: `placename ${NAME_COLUMNS}` },
    ...POSITION_FIELDS,
    kinds: {
      option: 'kind',
      names: 'kind type category aeroway railway publictransport place',
      many: true,
    },
    featureCode: { names: 'featurecode' },
    otherNames: OTHER_NAMES_FIELD,
  },
  needs: [['name'], ...POSITION_NEEDS],
  options: [CITY],
  load: loadPlaces,

  cleaner({ city, columns }) {
    const toPosition = positionReader(columns);
    return ({ featureCode, kinds = [], ...values }) => {
      const name = nameOf(values);
      // A GeoNames dump also lists every stream and hill.
      const kind = featureCode
        ? kindOf(featureCode)
        : (kinds.map(([, value]) => kindOf(value)).find(Boolean) ?? 'landmark');
      if (!kind) throw new Rejection('not a place to stay near', name);
      return [
        { name, ...toPosition(values), kind, otherNames: otherNamesOf(values), cityId: city },
      ];
    };
  },
};
