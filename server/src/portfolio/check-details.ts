import { parseInput } from '@mohar/domain/contract/parse-input';
import {
  dateFault,
  type RegistrationDetails,
  registrationDetails,
} from '@mohar/domain/renewals/registration';
import { type Schema, ValidationError } from 'yup';

type Typed = Record<string, string | undefined>;

/** A sheet repeats its dates, statuses and blanks thousands of times, so each is worked out once. */
export function remembering<Result>(): (key: string, workOut: () => Result) => Result {
  const results = new Map<string, Result>();
  return (key, workOut) => {
    if (!results.has(key)) results.set(key, workOut());
    return results.get(key) as Result;
  };
}

/** `parseInput` for the rows of one file, a field at a time. A row with any fault is parsed whole, to name them all. */
export function detailsChecker(now: Date): (typed: Typed) => RegistrationDetails {
  const context = { now };
  const ofKind =
    remembering<{ name: string; field: Schema; known: ReturnType<typeof remembering<unknown>> }[]>();
  return (typed) => {
    // Only these two decide what the other fields take.
    const parent = { type: typed.type, status: typed.status };
    const fields = ofKind(`${parent.type} ${parent.status}`, () =>
      Object.entries<Schema>(registrationDetails.fields as object as Record<string, Schema>).map(
        ([name, field]) => ({
          name,
          field: field.resolve({ parent, context }),
          known: remembering(),
        }),
      ),
    );
    try {
      const values = fields.map(({ name, field, known }) => [
        name,
        known(typed[name] ?? '', () => field.validateSync(typed[name], { context })),
      ]);
      const details = Object.fromEntries(values) as RegistrationDetails;
      if (!dateFault(details)) return details;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
    }
    return parseInput(registrationDetails, typed, context);
  };
}
