const UTR_PREFIX = 'UTR ';

/** A confirmed transfer is a charge under this name. */
export function referenceOf(utr: string): string {
  return UTR_PREFIX + utr;
}

export function utrIn(reference: string): string | undefined {
  return reference.startsWith(UTR_PREFIX) ? reference.slice(UTR_PREFIX.length) : undefined;
}
