// Finds the parts of a reply that belong to each offer.
import { plainLine } from '../plainLine.js';
import { SourceError } from '../request.js';
import { periodOf } from './stay.js';
import { Unreadable } from './unreadable.js';
import { all, attribute, descendants, first, linesOf, readXml } from './xml.js';

/**
 * @typedef {import('./xml.js').Node} Node
 * @typedef {object} Listing
 * @property {Node} reply
 * @property {Node} roomStay
 * @property {Node | undefined} hotel Its BasicPropertyInfo.
 * @property {Node[]} roomRates One, unless the system sends a RoomRate for each part of the stay.
 * @property {{ node: Node, from?: string, to?: string }[]} rates
 * @property {Node[]} rooms The room types that fit best: one, unless the keys are ambiguous.
 * @property {Node[]} plans Likewise.
 * @property {Node[]} services
 */

const ROOM_KEYS = ['RoomID', 'RoomTypeCode', 'RoomType', 'InvBlockCode'];
const PLAN_KEYS = ['RatePlanID', 'RatePlanCode', 'BookingCode', 'RatePlanName'];

// OpenTravel's error codes for the ways of having no room, rate or hotel for the stay.
const NO_ROOMS = ['28', '132', '263', '322', '424', '427', '437'];
const BESIDE_OFFERS =
  /^(pos|success|warnings|errors|profiles|hotelstays|services|areas|criteria|currencyconversions|rebateprograms|tpa_extensions)$/;

// What some systems put in a description's Name in place of the room's.
const LABEL = /^(room ?)?(short|long|full)? ?(name|text|desc|description)?$/i;
const ROOM_WORD = /\b(room|suite|studio|apartment|beds?|king|queen|twin|double|single)\b/i;

const valuesOf = (node, keys) => keys.map((key) => attribute(node, key));
const named = (root, name) => descendants(root).find((node) => node.name === name);

const messageOf = (node) =>
  plainLine([...valuesOf(node, ['Code', 'ShortText', 'ErrorMessage']), ...linesOf(node)].join(' '));
const refusal = (node) =>
  new SourceError('refused', `The source reports an error: ${messageOf(node)}`);

/** A reply's errors and warnings, in the source's words. */
export const remarksOf = (reply) =>
  [...all(reply, 'Errors/Error'), ...all(reply, 'Warnings/Warning')].map(messageOf).filter(Boolean);

/** The OTA_HotelAvailRS in a document, plain or in SOAP. */
export function findReply(text) {
  const root = readXml(text);
  const reply = named(root, 'ota_hotelavailrs');
  if (reply) return reply;
  const fault = named(root, 'fault') ?? named(root, 'ota_errorrs');
  if (fault) throw refusal(fault);
  // Older SOAP services return the document as a string.
  const wrapper = descendants(root).find((node) => /<(\w+:)?OTA_HotelAvailRS/.test(node.text));
  const wrapped = wrapper && named(readXml(wrapper.text), 'ota_hotelavailrs');
  if (wrapped) return wrapped;
  throw new SourceError('malformed', 'The reply holds no OTA_HotelAvailRS.');
}

// A key that matches under its own name counts for more than one that matches under another.
function joined(roomRate, candidates, keys) {
  const wanted = valuesOf(roomRate, keys);
  const scores = candidates.map((candidate) => {
    const held = valuesOf(candidate, keys);
    return wanted.reduce((score, value, index) => {
      if (!value) return score;
      if (value === held[index]) return score + 4;
      return held.includes(value) ? score + 2 : score - Number(Boolean(held[index]));
    }, 0);
  });
  const best = scores.reduce((most, score) => Math.max(most, score), 0);
  return candidates.filter((_, index) => scores[index] === best);
}

function hotelOf(reply, roomStay) {
  const own = first(roomStay, 'BasicPropertyInfo');
  if (attribute(own, 'HotelCode')) return own;
  const place = attribute(roomStay, 'RPH');
  const hotelStays = all(reply, 'HotelStays/HotelStay');
  const owner = hotelStays.find((node) => {
    const places = attribute(node, 'RoomStayRPH')?.split(/\s+/);
    return places ? places.includes(place) : hotelStays.length === 1;
  });
  return first(owner, 'BasicPropertyInfo');
}

// RoomRates with the same keys that begin on different days are parts of one offer.
function groupParts(roomRates) {
  const latest = new Map();
  const groups = [];
  for (const roomRate of roomRates) {
    const key = valuesOf(roomRate, [...ROOM_KEYS, ...PLAN_KEYS]).join('\n');
    const rates = ratesOf(roomRate);
    const earlier = latest.get(key);
    if (rates[0].from > earlier?.rates.at(-1).from) {
      earlier.roomRates.push(roomRate);
      earlier.rates.push(...rates);
    } else {
      latest.set(key, { roomRates: [roomRate], rates });
      groups.push(latest.get(key));
    }
  }
  return groups;
}

function ratesOf(roomRate) {
  const nodes = all(roomRate, 'Rates/Rate');
  return (nodes.length > 0 ? nodes : [roomRate]).map((node) => {
    const period = periodOf(node);
    return { node, ...(period.from ? period : periodOf(roomRate)) };
  });
}

function servicesOf(reply, nodes) {
  const places = new Set(
    all(nodes, 'ServiceRPHs/ServiceRPH').map((node) => attribute(node, 'RPH')),
  );
  return all(reply, 'Services/Service').filter((node) => places.has(attribute(node, 'ServiceRPH')));
}

/** @returns {Generator<Listing>} The offers in a reply. */
export function* listingsOf(reply) {
  const error = all(reply, 'Errors/Error').find(
    (node) => !NO_ROOMS.includes(attribute(node, 'Code')),
  );
  if (error) throw refusal(error);
  const stranger = reply.children.find(({ name }) => !BESIDE_OFFERS.test(name));
  if (stranger && !first(reply, 'RoomStays')) {
    throw new SourceError(
      'malformed',
      `The reply has <${plainLine(stranger.name)}> in place of RoomStays. Only the standard form, of 2003 or later, is read.`,
    );
  }
  if (!['Success', 'RoomStays', 'Errors'].some((name) => first(reply, name))) {
    throw new SourceError('malformed', 'The reply has no Success, RoomStays or Errors.');
  }

  for (const roomStay of all(reply, 'RoomStays/RoomStay')) {
    const hotel = hotelOf(reply, roomStay);
    const roomTypes = all(roomStay, 'RoomTypes/RoomType');
    const ratePlans = all(roomStay, 'RatePlans/RatePlan');
    const parts = all(roomStay, 'RoomRates/RoomRate');
    // Without RoomRates, the RoomStay is itself the offer.
    for (const { roomRates, rates } of groupParts(parts.length > 0 ? parts : [roomStay])) {
      const rooms = joined(roomRates[0], roomTypes, ROOM_KEYS);
      const plans = joined(roomRates[0], ratePlans, PLAN_KEYS);
      const services = servicesOf(reply, [roomStay, ...roomRates]);
      yield { reply, roomStay, hotel, roomRates, rates, rooms, plans, services };
    }
  }
}

function describedName(room) {
  const descriptions = all(room, 'RoomDescription');
  const code = attribute(room, 'RoomTypeCode');
  const names = [room, ...descriptions].map((node) => attribute(node, 'Name') ?? '');
  const name = names.find((text) => !LABEL.test(text) && text !== code);
  return name ?? descriptions.flatMap((node) => linesOf(node, (child) => child.name !== 'text'))[0];
}

/** The seller's words for a listing's room. */
export function roomNameOf({ rooms, roomRates, rates }) {
  const names = new Set(rooms.map(describedName).filter(Boolean));
  if (names.size > 1) throw new Unreadable('its keys fit several room types');
  const description =
    first(roomRates, 'RoomRateDescription') ?? first(rates[0].node, 'RateDescription');
  // A GDS gives only a few short lines, and the plan's name often comes first.
  const lines = description ? linesOf(description) : [];
  return (
    [...names][0] ||
    lines.find((line) => ROOM_WORD.test(line)) ||
    lines[0] ||
    attribute(rooms[0], 'RoomType') ||
    attribute(roomRates[0], 'RoomTypeCode') ||
    attribute(rooms[0], 'RoomTypeCode') ||
    ''
  );
}
