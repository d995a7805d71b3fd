/** The build writes it into the page. The Expo config will not do: Metro can reuse an earlier build's. */
export function contractFingerprint(): string {
  return document.querySelector('meta[name=contract]')?.getAttribute('content') ?? '';
}
