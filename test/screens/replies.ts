import type { AnySchema } from 'yup';

const BLANKS = { array: [], number: 0, boolean: false, string: '', mixed: {} };
const BLANKS_BY_TEST = { matches: '2027-01-07', datetime: '2027-01-05T05:00:00Z' };

function fill({ type, optional, nullable, oneOf, tests, fields, innerType, ...rest }: any, given: any): any {
  if (given === undefined && optional && rest.default === undefined) return undefined;
  if (given === null || (given === undefined && nullable)) return null;
  if (fields) {
    const filled = Object.entries(fields).map(([name, field]) => [name, fill(field, given?.[name])]);
    return { ...given, ...Object.fromEntries(filled) };
  }
  if (innerType && Array.isArray(given)) return given.map((item) => fill(innerType, item));
  return given ?? oneOf[0] ?? BLANKS_BY_TEST[tests[0]?.name] ?? BLANKS[type];
}

/** A stub gives only what its test is about. The rest is filled in from the contract. */
export function completeReply(schema: AnySchema, given: unknown): any {
  return fill(schema.describe(), given);
}

/** A fuller record, cut down to what this list sends of it. */
export function listedBy({ response }: any, record: object) {
  const { fields } = response.fields.items.innerType;
  return Object.fromEntries(Object.entries(record).filter(([name]) => name in fields));
}

/** Throws for a field or a value that the real server could never send. */
export function checkedReply(schema: AnySchema, given: unknown): unknown {
  return schema.validateSync(completeReply(schema, given), { strict: true });
}
