import type { z } from 'zod';

type JsonSchema = z.core.JSONSchema._JSONSchema;

const MAX_DEPTH = 10;
const UNSUPPORTED_KEYWORDS = [
  'allOf',
  'oneOf',
  'not',
  'if',
  'dependentRequired',
  'dependentSchemas',
  'patternProperties',
  'prefixItems',
  'uniqueItems',
  'minLength',
  'maxLength',
];

function findNodeViolations(schema: JsonSchema, depth: number): string[] {
  if (typeof schema === 'boolean') {
    return ['a schema must be an object'];
  }
  if (depth > MAX_DEPTH) {
    return [`nesting must not exceed ${MAX_DEPTH} levels`];
  }
  const { properties = {}, required = [], items = [], anyOf = [] } = schema;
  const isOpenObject =
    schema.type === 'object' && schema.additionalProperties !== false;
  const children = [...Object.values(properties), ...anyOf].concat(items);
  return [
    ...(isOpenObject ? ['additionalProperties must be false'] : []),
    ...Object.keys(properties)
      .filter(name => !required.includes(name))
      .map(name => `required must include ${name}`),
    ...UNSUPPORTED_KEYWORDS.filter(keyword => keyword in schema).map(
      keyword => `${keyword} is not permitted`,
    ),
    ...children.flatMap(child => findNodeViolations(child, depth + 1)),
  ];
}

/** Returns each rule of strict structured outputs that `schema` violates. */
export function findStrictSchemaViolations(
  schema: z.core.JSONSchema.JSONSchema,
): string[] {
  return schema.type === 'object'
    ? findNodeViolations(schema, 1)
    : ['the root must have type object'];
}
