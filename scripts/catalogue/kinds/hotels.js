import { loadHotels } from '../load.js';
import {
  AMENITY_COLUMN,
  toAmenities,
  toPhotoUrls,
  toReviewScore,
  toStars,
} from '../records/hotelFacts.js';
import { POSITION_FIELDS, POSITION_NEEDS, positionReader } from '../records/position.js';
import { neededText, Rejection, toId, toText } from '../records/values.js';
import { NAME_COLUMNS } from './common.js';

const MOST_ADDRESS_CHARS = 300;
// "shop=bakery" is a shop, where a hotel list's "shop: yes" is a hotel that has one.
const YES_OR_NO = /^(?:yes|no|y|n|true|false|0|1|)$/i;
const OSM_LODGING = /hotel|motel|hostel|guest_house|apartment|chalet|resort|bed_and_breakfast/;

function addressOf({ address, street, houseNumber, postcode, town }) {
  const line =
    toText(address).replace(/^[, ]+/, '') ||
    (street && toText(`${toText(houseNumber)} ${toText(street)}`));
  if (!line) return null;
  // The app names the city anyway, so the town is only added to go with a postcode.
  const locality = (postcode ? [postcode, town] : [])
    .map(toText)
    .filter((part) => !line.includes(part));
  return [line, locality.join(' ')].filter(Boolean).join(', ').slice(0, MOST_ADDRESS_CHARS);
}

// A GeoNames dump or an OpenStreetMap extract may hold everything else as well.
const isLodging = ({ featureCode = 'HTL', tourism, otherUse = 'no' }) =>
  featureCode === 'HTL' &&
  (tourism ? OSM_LODGING.test(toText(tourism)) : YES_OR_NO.test(toText(otherUse)));

function toHotel(values, toPosition) {
  if (!isLodging(values)) throw new Rejection('not a hotel', values.name);
  return {
    name: neededText(values.name, 'name'),
    ...toPosition(values),
    ref: toId(values.ref),
    stars: toStars(values.stars),
    address: addressOf(values),
    brand: toText(values.brand),
    amenities: toAmenities(values.amenities, values.amenityFlags),
    photoUrls: toPhotoUrls(values.photos),
    reviewScore: toReviewScore(values.reviewScore),
  };
}

/** @type {import('./index.js').Kind} */
export const hotels = {
  summary: 'hotels, from CSV, JSON, GeoJSON or a GeoNames dump',
  fields: {
    name: {
      option: 'name',
      names: `hotelname propertyname accommodationname establishmentname nomcommercial
        nomdeletablissement nomdelhotel nombrecomercial nombreestablecimiento denominazionestruttura
        nomestruttura nomefantasia businessname ${NAME_COLUMNS} nameen hotel property establecimiento`,
    },
    ...POSITION_FIELDS,
    ref: {
      option: 'id',
      names: 'hotelid propertyid hotelcode id osmid geonameid ref rawid registerid uuid code',
    },
    stars: {
      option: 'stars',
      names: `stars starrating star hotelstars hotelclass etoiles classement sterne estrellas estrelas
        stelle sterren classification classificazione classificacao category categoria kategorie grade`,
    },
    address: {
      option: 'address',
      names: `address fulladdress addrfull streetaddress address1 addressline1 line1 adresse adres
        anschrift direccion indirizzo endereco morada адрес 住所 地址 주소`,
    },
    street: { names: 'addrstreet contactstreet addressstreet street streetname strasse rue calle' },
    houseNumber: {
      names: 'addrhousenumber contacthousenumber housenumber streetnumber hausnummer',
    },
    postcode: {
      names: `addrpostcode contactpostcode addresspostcode postcode postalcode zip zipcode codepostal
        plz codigopostal cpostal cap`,
    },
    town: {
      names: `addrcity contactcity addresscity city cityname town commune ville ort stadt ciudad
        municipio comune cidade addresslocality`,
    },
    brand: {
      option: 'brand',
      names: 'brand brandname chain chainname chaincode enseigne marke operator',
    },
    amenities: {
      option: 'amenities',
      names: 'amenities facilities hotelfacilities equipements ausstattung',
    },
    amenityFlags: { like: AMENITY_COLUMN, many: true },
    photos: {
      option: 'photos',
      names: 'photourls photos photourl photo photo1 images imageurl image',
    },
    reviewScore: {
      option: 'review-score',
      names: 'reviewscore guestscore guestrating reviewrating',
    },
    featureCode: { names: 'featurecode' },
    tourism: { names: 'tourism' },
    otherUse: { names: 'shop highway railway amenity' },
  },
  needs: [['name'], ...POSITION_NEEDS],
  load: loadHotels,

  cleaner({ columns }) {
    const toPosition = positionReader(columns);
    return (values) => [toHotel(values, toPosition)];
  },
};
