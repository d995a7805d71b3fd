/** A reply that is JSON already, and is sent as it is. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text);
  }
}
