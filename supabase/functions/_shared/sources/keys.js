import { env } from 'node:process';

/** The name of the function secret that holds a source's key. */
export const keyName = (sourceId) => `SOURCE_KEY_${sourceId.toUpperCase().replaceAll('-', '_')}`;

export const keyOf = (source) => env[keyName(source.id)];
