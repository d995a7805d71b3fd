/**
 * Where today's rows and replies may differ from 0.1.0's. Each pattern matches a place as the failing test names it,
 * such as `table deadlines.title` or `GET /matters/:matterId.docket.running.title`. Keep them narrow, and say why.
 * A reply that older apps can no longer read also raises `OLDEST_APP_SERVED`.
 */
export const DELIBERATE_CHANGES: RegExp[] = [
  // Two titles that rules look for become ids. The replies show that every title still reads the same.
  /^table timeline_events\.title$/,
  // Two watches' ends were set by hand before freezing, and the rebuild moves their reminders to match.
  /^table watches\.remind_on$/,
  // Search keys are rebuilt under today's rules, and the class finder's vocabulary has grown.
  /^(table register_keys|GET \/admin\/class-terms\.builtInTerms)$/,
  // Refunds have a table of their own. GET /admin/refunds shows that each is still there.
  /^table payment_results\.refund(_cause|_queued_at|ed_at)$/,
  // Signed links are made afresh for each reply.
  /^GET .*\.(url|invoiceUrl|pictureUrl|expiresAt)$/,
  // A trademark's “Change of name or address” is now for an address alone. The catalogue's test checks edited names.
  /^(table packages|GET (\/admin)?\/packages\.items)\.(name|audience)$/,
  // A paper on the docket now counts as part of the filing, so its owner cannot take it off the matter.
  /^GET \/matters\/.*\.inFiling$/,
];
