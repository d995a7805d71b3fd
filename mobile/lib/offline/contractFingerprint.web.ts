/** The page's scripts are named by their hashes. The Expo config will not do: Metro can reuse an earlier build's. */
export function contractFingerprint(): string {
  return Array.from(document.querySelectorAll('script[defer]'), (script) =>
    script.getAttribute('src'),
  ).join();
}
