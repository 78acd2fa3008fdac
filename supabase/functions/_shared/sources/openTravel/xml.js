import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { SourceError } from '../request.js';

/**
 * An XML element. Names are in lower case and have no prefix, because systems differ in both.
 * @typedef {{ name: string, attributes: Map<string, string>, children: Node[], text: string }} Node
 */

const CDATA_OR_BARE_AMPERSAND = /<!\[CDATA\[.*?(?:\]\]>|$)|&(?!#?\w{1,10};)/gs;

const plainName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase();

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
  // "Bed & breakfast" is the one slip in hand-built XML that has a single meaning.
  const mended = text.replace(CDATA_OR_BARE_AMPERSAND, (found) =>
    found === '&' ? '&amp;' : found,
  );
  try {
    return toNode(parseXml(mended.trim(), { ignoreUndefinedEntities: true }).root);
  } catch (error) {
    const place = error.line ? ` (line ${error.line}, column ${error.column})` : '';
    throw new SourceError('malformed', `The reply is not well-formed XML${place}.`);
  }
}

/** An attribute's value; undefined where it is empty, or it or the node is missing. */
export const attribute = (node, name) => node?.attributes.get(name.toLowerCase()) || undefined;

export const isTrue = (node, name) => /^(true|1)$/i.test(attribute(node, name));
export const isFalse = (node, name) => /^(false|0)$/i.test(attribute(node, name));

/** The elements at a path, such as `RoomStays/RoomStay`, below a node or any of several. */
export const all = (nodes, path) =>
  path
    .toLowerCase()
    .split('/')
    .reduce(
      (found, step) => found.flatMap((node) => node.children.filter(({ name }) => name === step)),
      [nodes].flat().filter(Boolean),
    );

export const first = (nodes, path) => all(nodes, path)[0];

/** A node and everything below it, leaving out the branches that `skips` picks. */
export function descendants(node, skips = () => false, found = []) {
  found.push(node);
  for (const child of node.children) if (!skips(child)) descendants(child, skips, found);
  return found;
}

/** Each piece of text within a node, with any HTML tags taken out. */
export const linesOf = (node, skips) =>
  descendants(node, skips)
    .map(({ text }) => text.replace(/(?:<[^<>]*>|\s)+/g, ' ').trim())
    .filter(Boolean);

export const escapeXml = (value) =>
  String(value).replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
