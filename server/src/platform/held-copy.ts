/**
 * Keeps in memory what is dear to build from rows that never change. Their version tells every server whether the
 * copy that it holds is current.
 */
export class HeldCopy<Value> {
  private held?: { version: string; value: Promise<Value> };

  of(version: string, build: () => Promise<Value>): Promise<Value> {
    if (this.held?.version !== version) {
      this.held = { version, value: build() };
      this.held.value.catch(() => (this.held = undefined));
    }
    return this.held.value;
  }
}
