import { type InferType, type Schema, ValidationError } from 'yup';
import { invalidFields } from './refusal';
import { phrase, type Words } from '../wording/phrase';

/** What a schema's tests find in `options.context`. */
export interface InputContext {
  now: Date;
}

const MAX_DEPTH = 12;

/** yup turns a value of the wrong type into text, which throws if it is nested deeply or has its own `toString`. */
function requirePrintable(value: unknown, path: string[]): void {
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_DEPTH) throw invalidFields({ [String(path[0])]: phrase('input.tooDeep') });
  if (Object.hasOwn(value, 'toString'))
    throw invalidFields({ [[...path, 'toString'].join('.')]: phrase('input.unknownField') });
  for (const [key, inner] of Object.entries(value)) requirePrintable(inner, [...path, key]);
}

/** The tidied value, or a Refusal that names every field at fault. */
export function parseInput<S extends Schema>(schema: S, input: unknown, context: InputContext): InferType<S> {
  requirePrintable(input, []);
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      disableStackTrace: true,
      context: { now: context.now },
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const faults = error.inner.length > 0 ? error.inner : [error];
    const firstByField = new Map<string, Words>();
    for (const { path, message } of faults) {
      const field = path || 'body';
      if (!firstByField.has(field)) firstByField.set(field, message);
    }
    throw invalidFields(Object.fromEntries(firstByField));
  }
}
