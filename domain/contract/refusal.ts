import { phrase, type Words } from '../wording/phrase';
import { worded } from '../wording/worded';

/** The body of every 4xx and 5xx reply. */
export interface RefusalBody {
  /** Stable, for programs. */
  code: string;
  /** Fit to show to the user. */
  message: string;
  /** A message for each field at fault, by its path in the request. */
  fields?: Record<string, string>;
  details?: Record<string, unknown>;
}

export interface PhrasedRefusal extends Omit<RefusalBody, 'message' | 'fields'> {
  message: Words;
  fields?: Record<string, Words>;
}

/** Thrown by rules and use cases, sent by the server, and thrown again by the app's client. */
export class Refusal extends Error {
  readonly status: number;
  /** In the language in which it was thrown, which on the server is English. */
  readonly body: RefusalBody;
  readonly phrased: PhrasedRefusal;

  constructor(status: number, phrased: PhrasedRefusal) {
    const body = worded(phrased) as RefusalBody;
    super(body.message);
    this.name = 'Refusal';
    this.status = status;
    this.body = body;
    this.phrased = phrased;
  }
}

export function invalidFields(fields: Record<string, Words>, details?: Record<string, unknown>): Refusal {
  return new Refusal(400, {
    code: 'invalid',
    message: Object.values(fields)[0] ?? phrase('input.check'),
    fields,
    ...(details && { details }),
  });
}

/** Also the answer to someone with no right to the record, so that its existence stays private. */
export function notFound(what: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: phrase('refusals.notFound', { what }) });
}

export function conflict(code: string, message: Words, details?: Record<string, unknown>): Refusal {
  return new Refusal(409, { code, message, details });
}
