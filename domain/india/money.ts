export function rupeesToPaise(rupees: number): number {
  return Math.round(rupees * 100);
}

/** As `1,23,456`. Grouped here because Hermes takes its Intl data from the phone, which varies. */
export function formatCount(count: number): string {
  return String(Number(count.toFixed(3))).replace(/\d+/, (whole) =>
    whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ','),
  );
}

/** Paise as `₹1,23,456.00`. */
export function formatRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = formatCount(Number(digits.slice(0, -2)));
  return `${paise < 0 ? '-' : ''}₹${rupees}.${digits.slice(-2)}`;
}
