import {mapValues} from 'lodash-es';
import type {GenericSchema, InferOutput} from 'valibot';

const SAMPLE_INSTANT = '2024-03-01T06:30:00.000Z';

function buildString(fieldName: string) {
  if (fieldName.endsWith('At')) {
    return SAMPLE_INSTANT;
  }
  return fieldName.endsWith('Date') ? SAMPLE_INSTANT.slice(0, 10) : '';
}

function buildValue(schema: any, fieldName = ''): unknown {
  switch (schema.type) {
    case 'object':
      return mapValues(schema.entries, (entry, name) =>
        buildValue(entry, name),
      );
    case 'string':
      return buildString(fieldName);
    case 'number':
      return 0;
    case 'boolean':
      return false;
    case 'array':
      return [];
    case 'record':
      return {};
    case 'nullable':
      return null;
    case 'optional':
      return undefined;
    case 'picklist':
      return schema.options[0];
    case 'literal':
      return schema.literal;
    default:
      throw new Error(`Unsupported schema type ${schema.type} at ${fieldName}`);
  }
}

/** Builds the minimal value that matches the object `schema`, then applies `overrides`. */
export function buildRecord<Schema extends GenericSchema>(
  schema: Schema,
  overrides: Partial<InferOutput<Schema>> = {},
): InferOutput<Schema> {
  return {...(buildValue(schema) as object), ...overrides};
}
