/** A contract type before it becomes JSON, so a Date may stand where the contract has an instant. */
export type Sendable<Value> = Value extends string
  ? string extends Value
    ? string | Date
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Sendable<Value[Key]> }
    : Value;
