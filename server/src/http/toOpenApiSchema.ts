import {
  toJsonSchema,
  type JsonSchema,
  type OverrideSchemaContext,
} from '@valibot/to-json-schema';
import type {GenericSchema} from 'valibot';

interface WrapperSchema {
  wrapped?: {type: string; pipe?: GenericSchema[]};
}

function overrideSchema({
  valibotSchema,
  jsonSchema,
}: OverrideSchemaContext): JsonSchema | undefined {
  // The pipe of `field.blankable` starts with `unknown` and ends with the field's own schema.
  const {wrapped} = valibotSchema as WrapperSchema;
  const fieldSchema = wrapped?.type === 'unknown' && wrapped.pipe?.at(-1);
  if (fieldSchema) {
    return toOpenApiSchema(fieldSchema);
  }
  // OpenAPI 3.0 forbids an empty `required`.
  const {required, ...otherKeywords} = jsonSchema;
  return required?.length === 0 ? otherKeywords : undefined;
}

/** Targets OpenAPI 3.0, whose `nullable` avoids the response serializer's slow `anyOf` path. */
export function toOpenApiSchema(schema: GenericSchema): JsonSchema {
  return toJsonSchema(schema, {
    target: 'openapi-3.0',
    typeMode: 'input',
    errorMode: 'ignore',
    overrideSchema,
  });
}
