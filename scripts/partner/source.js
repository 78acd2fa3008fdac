import { emailSchema } from '@roomwren/rules/email';
import { LIMITS } from '@roomwren/rules/limits';
import * as v from 'valibot';
import { safeLink } from '../../supabase/functions/_shared/sources/admit.js';
import { LINK_FIELDS } from '../../supabase/functions/_shared/sources/openTravel/reply.js';
import { PROTOCOLS } from '../../supabase/functions/_shared/sources/search.js';
import { parseOptions } from './options.js';

const THIS_COMPUTER = ['localhost', '127.0.0.1', '[::1]', 'host.docker.internal'];

function isSafeAddress(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password } = new URL(text);
  const isPrivate =
    protocol === 'https:' || (protocol === 'http:' && THIS_COMPUTER.includes(hostname));
  return isPrivate && !username && !password;
}

const hasKnownFields = (template) =>
  [...template.matchAll(/\{(\w*)\}/g)].every(([, name]) => LINK_FIELDS.includes(name));

const sourceSchema = v.pipe(
  v.object(
    {
      id: v.pipe(
        v.string(),
        v.regex(
          /^[a-z][a-z0-9-]{0,39}$/,
          'An id is up to 40 small letters, digits and hyphens, and begins with a letter.',
        ),
      ),
      name: v.message(
        v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(40)),
        '--name takes 1 to 40 characters.',
      ),
      url: v.pipe(
        v.string(),
        v.trim(),
        v.check(
          isSafeAddress,
          'The address must be https (or http on this computer), with no login in it.',
        ),
      ),
      protocol: v.optional(v.picklist(Object.keys(PROTOCOLS)), 'json'),
      link_template: v.nullish(
        v.pipe(
          v.string(),
          v.check(hasKnownFields, `--link-template knows only {${LINK_FIELDS.join('}, {')}}.`),
        ),
      ),
      batch_size: v.optional(
        v.message(
          v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(LIMITS.hotels)),
          `--batch-size takes 1 to ${LIMITS.hotels}.`,
        ),
        200,
      ),
      chain_codes: v.nullish(v.array(v.string())),
      ...v.entriesFromList(['books', 'direct', 'own_hotel_ids'], v.optional(v.boolean(), false)),
      support_phone: v.nullish(v.string()),
      support_email: v.nullish(emailSchema),
      enabled: v.optional(v.boolean(), true),
    },
    ({ path }) => `A new source needs --${path[0].key}.`,
  ),
  v.check(
    ({ protocol, books }) => protocol === 'json' || !books,
    'An OpenTravel source only hands off, so it cannot have --books.',
  ),
  v.check(
    (source) => source.protocol === 'json' || safeLink(source.link_template, source) !== null,
    'An OpenTravel source needs --link-template: the https address of its booking page.',
  ),
  v.check(
    ({ protocol, url }) => protocol !== 'json' || !/[?#]/.test(url),
    "A JSON source's address cannot have a query, since each call's name is added to it.",
  ),
  v.transform((source) =>
    source.protocol === 'json' ? { ...source, url: source.url.replace(/\/+$/, '') } : source,
  ),
);

/** A whole row for `sources`, from what the operator gave. Names whatever is wrong. */
export const sourceRow = (fields) => parseOptions(sourceSchema, fields);
