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

/** Thrown by rules and use cases, sent by the server, and thrown again by the app's client. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.name = 'Refusal';
    this.status = status;
    this.body = body;
  }
}

export function invalidFields(fields: Record<string, string>): Refusal {
  return new Refusal(400, {
    code: 'invalid',
    message: Object.values(fields)[0] ?? 'Check your entries',
    fields,
  });
}

/** Also the answer to someone with no right to the record, so that its existence stays private. */
export function notFound(what: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `We could not find that ${what}` });
}

export function conflict(code: string, message: string, details?: Record<string, unknown>): Refusal {
  return new Refusal(409, { code, message, details });
}
