// A trailing inventory code contains a standard abbreviation and three consecutive non-vowels.
const INVENTORY_CODE =
  /[(-] ?(?=[A-Z\d]{0,5}(?:DLX|STD|STE|DBL|TWN|KNG|TPL|QPL))(?=\w*[^\WAEIOU]{3})[A-Z\d]{4,8}\)?\s*$/;

const REPLACEMENTS = [
  // "Bedroom 1: 1 King" is an index, not a bedroom count.
  [/\b(?:bed)?room ?#? ?\d:/gi, ','],
  // "01 Bedroom"
  [/\b0(?=\d\b)/g, ''],
  // A hostel's "6 Bed Private" is its "6-Bed Room", and neither has six bedrooms.
  [/\bbed private\b(?! (?:pool|bath|balcony|terrace|garden))/gi, 'bed'],
  [/(\d)-bed room\b/gi, '$1 bed'],
  // Any other slash is read as "or".
  [/\ba\/c\b/gi, 'ac'],
  // "Double/Double", "King-King"
  [/\b(double|queen|king)[/-]\1\b/gi, '2 $1'],
  // "1 Double Bed or 2 Beds"
  [/\b(bed|double) or (?:2|two) beds\b/gi, '$1 or twin'],
];

/** Rewrites notation whose meaning depends on case or punctuation, which tokenizing discards. */
export function normalizeNotation(text) {
  // In an all-uppercase name, a code cannot be distinguished from a proper name.
  const withoutCode = /[a-z]/.test(text) ? text.replace(INVENTORY_CODE, '') : text;
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    withoutCode,
  );
}
