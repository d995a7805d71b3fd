/** The database or storage cannot be used just now. */
export class Outage extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(cause.message || cause.code, { cause });
  }
}
