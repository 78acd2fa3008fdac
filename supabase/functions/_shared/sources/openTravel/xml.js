import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { memoised } from '../memoised.js';
import { refuseDense, SourceError } from '../request.js';

/**
 * An XML element. Names are in lower case and have no prefix, because systems differ in both.
 * @typedef {{ name: string, attributes: Map<string, string>, children: Node[], text: string }} Node
 */

const PARTS = /[<=]|&(?!#?\w{1,10};)/g;
const CDATA_OR_BARE_AMPERSAND = /<!\[CDATA\[.*?(?:\]\]>|$)|&(?!#?\w{1,10};)/gs;
const WORDY_ATTRIBUTES = new Set(
  'name text description rateplanname rateplantype policycode'.split(' '),
);

const plainName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

// For the few names and paths in our own code, which every offer looks up again.
const stepsOf = memoised((path) => path.toLowerCase().split('/'));

function toNode(element) {
  const node = { name: plainName(element.name), attributes: new Map(), children: [], text: '' };
  for (const [name, value] of Object.entries(element.attributes)) {
    node.attributes.set(plainName(name), value.trim());
  }
  for (const child of element.children) {
    if (child instanceof XmlElement) node.children.push(toNode(child));
    else node.text += child.text ?? '';
  }
  return node;
}

/**
 * The parser reads no DTD, so a document's own entities are never expanded or fetched.
 * @returns {Node}
 */
export function readXml(text) {
  refuseDense(text, PARTS);
  const mended = text
    // The parser takes quadratic time to remove carriage returns.
    .replaceAll('\r', ' ')
    // "Bed & breakfast" is the one slip in hand-built XML that has a single meaning.
    .replace(CDATA_OR_BARE_AMPERSAND, (found) => (found === '&' ? '&amp;' : found));
  try {
    return toNode(parseXml(mended.trim(), { ignoreUndefinedEntities: true }).root);
  } catch (error) {
    const place = error.line ? ` (line ${error.line}, column ${error.column})` : '';
    throw new SourceError('malformed', `The reply is not well-formed XML${place}.`);
  }
}

/** An attribute's value; undefined where it is empty, or it or the node is missing. */
export const attribute = (node, name) => node?.attributes.get(stepsOf(name)[0]) || undefined;

export const isTrue = (node, name) => /^(true|1)$/i.test(attribute(node, name));
export const isFalse = (node, name) => /^(false|0)$/i.test(attribute(node, name));

/** The elements at a path, such as `RoomStays/RoomStay`, below a node or any of several. */
export function all(nodes, path) {
  let found = Array.isArray(nodes) ? nodes : [nodes];
  for (const step of stepsOf(path)) {
    const parents = found.filter(Boolean);
    found = [];
    for (const { children } of parents) {
      for (const child of children) if (child.name === step) found.push(child);
    }
  }
  return found;
}

export const first = (nodes, path) => all(nodes, path)[0];

/** A node and everything below it, leaving out the branches that `skips` picks. */
export function descendants(node, skips = () => false, found = []) {
  found.push(node);
  for (const child of node.children) if (!skips(child)) descendants(child, skips, found);
  return found;
}

const lineOf = ({ text }) =>
  text
    .replace(/<[^<>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

/** Each piece of text within a node, with any HTML tags taken out. */
export const linesOf = (node, skips) => descendants(node, skips).map(lineOf).filter(Boolean);

/** As {@link linesOf}, with the words that some systems put in attributes. */
export function wordsOf(node, skips) {
  const words = [];
  for (const part of descendants(node, skips)) {
    for (const [name, value] of part.attributes) if (WORDY_ATTRIBUTES.has(name)) words.push(value);
    words.push(lineOf(part));
  }
  return words.filter(Boolean);
}

export const escapeXml = (value) =>
  String(value).replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
