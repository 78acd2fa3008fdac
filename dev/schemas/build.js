import { join } from 'node:path';
import { isDay } from '@roomwren/rules/stay';
import { toJsonSchemaDefs } from '@valibot/to-json-schema';
import { ROOT } from '../../scripts/lib/settings.js';
import { GATEWAY_CALLS } from '../../supabase/functions/_shared/payments/protocol.js';
import { PARTNER_CALLS } from '../../supabase/functions/_shared/sources/protocol.js';

const overrideAction = ({ valibotAction, jsonSchema }) =>
  valibotAction.requirement === isDay ? { ...jsonSchema, format: 'date' } : undefined;

function schemaFile(name, title, calls) {
  const messages = Object.entries(calls).flatMap(([call, { request, reply }]) => [
    [`${call}Request`, request],
    [`${call}Reply`, reply],
  ]);
  const $defs = Object.fromEntries(
    messages.map(([message, schema]) => [
      message,
      toJsonSchemaDefs({ schema }, { overrideAction }).schema,
    ]),
  );
  return {
    path: join(ROOT, 'docs/schemas', `${name}.json`),
    schema: { $schema: 'https://json-schema.org/draft/2020-12/schema', title, $defs },
  };
}

/** The protocols' JSON Schemas, made from the valibot ones, and where each is kept. */
export const SCHEMA_FILES = [
  schemaFile('partner', 'The Roomwren partner protocol', PARTNER_CALLS),
  schemaFile('gateway', 'The Roomwren payment gateway protocol', GATEWAY_CALLS),
];
