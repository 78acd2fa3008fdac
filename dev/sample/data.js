import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const readData = (name) =>
  parse(readFileSync(new URL(`data/${name}.yaml`, import.meta.url), 'utf8'));

/** The items of a comma-separated list, which is how the data files keep long lists short. */
export const items = (text) => text.split(', ');

/**
 * Fills a template from the data files: `{3-9}` is a number, `{Inn|Lodge}` a choice, and `{word}`
 * the value of that name.
 * @param {string} template
 * @param {Record<string, string | number>} values
 * @param {import('../random.js').Random} random
 */
export const fill = (template, values, random) =>
  template.replace(/\{(?:(\d+)-(\d+)|(.+?))\}/g, (_, low, high, slot) => {
    if (!slot) return random.integer(Number(low), Number(high));
    return slot.includes('|') ? random.pick(slot.split('|')) : values[slot];
  });
