import { toNestErrors } from '@hookform/resolvers';
import { parseInput } from '@mohar/domain/contract/parse-input';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { Schema } from 'yup';
import { isRefusal } from '../api/errors';

/** Checks a form as the server checks a request. On phones `yupResolver` would bundle react-hook-form twice. */
export function resolverFor<Typed extends FieldValues, Tidied>(
  schema: Schema,
): Resolver<Typed, unknown, Tidied> {
  return (values, _context, options) => {
    try {
      return { values: parseInput(schema, values, { now: new Date() }), errors: {} };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const faults = Object.entries(error.body.fields ?? {}).map(([field, message]) => [
        field,
        { type: 'validate', message },
      ]);
      return { values: {}, errors: toNestErrors(Object.fromEntries(faults), options) };
    }
  };
}
