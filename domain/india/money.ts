export function rupeesToPaise(rupees: number): number {
  return Math.round(rupees * 100);
}

/** Paise as `₹1,23,456.00`. Grouped here because Hermes takes its Intl data from the phone, which varies. */
export function formatRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  return `${paise < 0 ? '-' : ''}₹${rupees}.${digits.slice(-2)}`;
}
