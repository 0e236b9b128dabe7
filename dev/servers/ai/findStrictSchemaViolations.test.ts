import { findStrictSchemaViolations } from './findStrictSchemaViolations';

function createSchema(property, required = ['note']) {
  return {
    type: 'object',
    properties: { note: property },
    required,
    additionalProperties: false,
  };
}

describe('findStrictSchemaViolations', () => {
  it('accepts a closed object whose fields are required', () => {
    const schema = createSchema({ type: 'string' });

    expect(findStrictSchemaViolations(schema)).toEqual([]);
  });

  it.each([
    ['the root must have type object', { type: 'array' }],
    ['required must include note', createSchema({ type: 'string' }, [])],
    ['oneOf is not permitted', createSchema({ oneOf: [] })],
    [
      'additionalProperties must be false',
      createSchema({ type: 'array', items: { type: 'object' } }),
    ],
  ])('reports that %s', (expectedViolation, schema) => {
    expect(findStrictSchemaViolations(schema)).toEqual([expectedViolation]);
  });
});
