const list = (text) => text.split(/,\s*/);

/** Each word or phrase that we use, and what sellers write for it. Spaces are not significant. */
export const SPELLINGS = {
  1: list('one'),
  2: list('two'),
  3: list('three'),
  4: list('four'),
  with: list('with a, avec, con, mit'),
  and: list('and a, et, und'),
  or: list('ou, oder'),
  room: list(`rooms, rm, guest room, guest rooms, accommodation, chambre, habitacion, zimmer,
    camera, quarto`),
  bed: list('bd, size bed, sized bed, murphy bed, wall bed, lit, cama'),
  beds: list('bds, size beds, sized beds, lits, camas'),
  bedroom: list('bedrooms, bdrm, bdr, br, bedroomed'),
  king: list(
    'kng, kg, kings, king size, california king, cal king, super king, extra large double',
  ),
  queen: list('qn, qun, queens, queen size'),
  double: list('dbl, dble, doubles, doble, doppia, matrimoniale, doppelzimmer, full size'),
  twin: list('twn, twins, zweibettzimmer'),
  single: list('sgl, sngl, singles, individual, singola, einzelzimmer'),
  triple: list('tpl, trpl, tripla'),
  quadruple: list('quad'),
  'king bed': list('kingbed'),
  'queen bed': list('large double bed, double queen bed, double queen size bed, double queen size'),
  'double bed': list('full bed'),
  'double beds': list('full beds'),
  '1 king': list('single king, 1 k'),
  '1 queen': list('single queen, 1 q'),
  '2 queen': list('double queen, queen queen, 2 q, qq'),
  '2 double': list('double double, dbl dbl, 2 d'),
  'double or twin': list('1 or 2 beds, one or two beds, double twin, twin double'),
  sofa: list(`sofa bed, sofa beds, sofa sleeper, sleeper sofa, pull out sofa bed, pull out sofa,
    pull out couch`),

  standard: list('std, stnd, standart, estandar, traditional, regular'),
  superior: list('sup, supr, superieure, superiore'),
  deluxe: list('dlx, dlux, delux'),
  executive: list('exec, exe, ejecutiva'),
  classic: list('clsc, classique, clasica, classica'),
  comfort: list('confort, komfort'),
  economy: list('econ, economic'),
  family: list('fam, familiale, familiar'),
  junior: list('jr, jnr'),
  suite: list('ste, suites'),
  studio: list('studio apartment, studio suite, estudio'),
  apartment: list('apt, appartement, apartamento'),
  'bedroom apartment': list('bed apartment, bed apt'),
  dormitory: list('dorm'),
  'run-of-house': list(`roh, run of the house, assigned on arrival, assigned at check in,
    selected at check in`),

  view: list('views, vw, facing'),
  'view of': list(
    'views of, view on, view over, view to, overlooking, vue, vue sur, vista al, vistas al',
  ),
  'sea view': list('sv, sea views, meerblick'),
  'ocean view': list('ov, ocean views'),
  'city view': list('cv'),
  'garden view': list('gv'),
  seafront: list('sea front view, front sea view'),
  oceanfront: list('ocean front view, front ocean view'),
  harbour: list('harbor'),
  sea: list('mer, mar, mare'),
  ocean: list('ocn'),
  city: list('ville, ciudad'),
  mountain: list('mtn, mountains'),
  garden: list('gdn, gardens, jardin'),
  partial: list('part, limited, obstructed'),
  side: list('lateral'),
  'high-floor': list('higher floor, high floors, higher floors, upper floor, upper floors'),
  'low-floor': list('lower floor, low floors, lower floors'),
  floor: list('floors, flr'),
  balcony: list('balc, balcon, balconies, private balcony'),
  connecting: list(`connected, interconnecting, communicating, adjoining, 2 connected, 2 connecting,
    two connecting, 2 communicating`),
  'hot-tub': list('jacuzzi, whirlpool, jetted tub, spa bath, spa tub'),
  kitchen: list('kitchenette, full kitchen'),
  annex: list('annexe, annex building'),
  'no-window': list('windowless, no windows, without window, without windows'),
  'pet-friendly': list('pet, pets, pets allowed'),
  renovated: list('newly renovated, refurbished'),
  building: list('bldg'),

  club: list('club level, club floor'),
  'lounge-access': list(`lounge, club access, club lounge, club lounge access, executive lounge,
    executive lounge access, business lounge, business lounge access, concierge lounge access`),
  accessible: list(`acc, ada, disability access, disabled access, disabled, handicap, handicapped,
    wheelchair, wheelchair access, adapted, barrier free`),
  mobility: list('reduced mobility, mobility impaired'),
  hearing: list('hearing impaired'),
  'roll-in-shower': list('roll in, ri shower, roll in shwr, ri shwr'),
  bathtub: list('tub'),
  'shared-bathroom': list('shared bath, shared facilities'),
  smoking: list('smk, smoker, smoking allowed'),
};

/** Classes of room. "Standard" is not among them: it says no more than naming no class. */
export const CLASSES = list(`economy, budget, basic, classic, comfort, superior, deluxe, premium,
  premier, luxury, executive, business, club, concierge, signature, grand, royal,
  presidential, family, corner, connecting, plus, small, compact, cosy, petite, mini, large,
  spacious`);

/** Classes that come with the lounge, whether or not a seller says so. */
export const LOUNGE_CLASSES = list('club, executive, concierge');

/** What a label ends with, in the order in which they are written. */
export const KINDS = list(`single, triple, quadruple, junior, penthouse, loft, studio, suite,
  apartment, villa, bungalow, cottage, cabin, chalet, dormitory`);

export const BED_SIZES = list('king, queen, double, twin, single, bunk, futon');

/** What a "Double" or a "Twin" with no count of beds can turn out to be, likeliest first. */
export const LOOSE_BEDS = {
  double: ['1 double', '2 double'],
  twin: ['2 single', '2 double', '2 queen'],
};

/** Features that make another room of it. A label lists them after its comma. */
export const FEATURES = list(`seafront, oceanfront, beachfront, lakefront, riverfront, waterfront,
  poolside, balcony, terrace, patio, private-pool, pool-access, hot-tub, bathtub, fireplace,
  kitchen, high-floor, low-floor, top-floor, ground-floor, attic, basement, annex, interior,
  renovated, shared-bathroom, extra-bed, pet-friendly, lounge-access, smoking, accessible`);

/** How an accessible room is equipped. */
export const ACCESS_AIDS = list('mobility, hearing, roll-in-shower, bathtub');

export const VIEW_EXTENTS = list('partial, side, front, full, direct, prime, panoramic');

/** What a "water view" can look on to. */
export const WATERS = list('sea, lake, river, bay, harbour, canal, lagoon, marina');

/** Sights that are not proper names. */
export const SIGHTS = [
  ...WATERS,
  ...list(`ocean, water, beach, city, skyline, street, courtyard, garden, park, pool, resort, golf,
    mountain, hill, valley, forest, land, airport, atrium`),
];

export const BUILDINGS = list('tower, wing, building');

/** Wording about the rate, not the room. Unknown words after it are about the rate too. */
export const RATE_TERMS = list(`room only, accommodation only, ro, bb, hb, fb, ai, b and b,
  bed and breakfast, bed breakfast, room and breakfast, no breakfast, without breakfast,
  with breakfast, no meals, half board, full board, all inclusive, self catering, european plan,
  refundable, non refundable, not refundable, fully refundable, no refund, no refunds, non ref,
  nrf, nr, cancel, flexible, fully flexible, flex, prepaid, prepay, prepayment, no prepayment, pay,
  book, stay, save, advance purchase, early bird, early booking, last minute, best available,
  member, members, free, complimentary, included, includes, including, incl`);

/** The same, but unknown words before these go with them: "Winter sale", "$50 dining credit". */
export const RATE_NOUNS = list(`breakfast, bkfst, bfast, buffet breakfast, continental breakfast,
  english breakfast, american breakfast, full breakfast, dinner, lunch, meal, meals, cancellation,
  rate, rates, saver, package, promo, promotion, offer, special offer, deal, discount, off, sale,
  fee, fees, resort fee, resort fees, resort charge, no resort fee, no resort fees,
  no resort charge, tax, taxes, credit, wifi, internet, parking, transfer`);

/** Words that say nothing about which room it is. A brand's own name is its standard room. */
export const FILLERS =
  list(`the, an, in, at, on, for, x, size, sized, type, category, plan, location,
  level, only, access, exclusive, non smoking, no smoking, non smoker, smoke free, ns, nsmk,
  multiple beds, fridge, refrigerator, microwave, tv, en suite, living room, private bathroom, air conditioning, air conditioned, single use, double use, sole use,
  single occupancy, double occupancy, fairmont, hilton, hyatt, marriott, melia, novotel, radisson,
  sheraton, sofitel, westin`);
