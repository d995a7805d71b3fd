import type { Phrase } from '@mohar/domain/wording/phrase';

/** A contract type before it is sent, so a Date may stand for an instant and a phrase for text. */
export type Sendable<Value, Name = ''> = Value extends string
  ? string extends Value
    ? string | Date | (Name extends `${string}${'At' | 'On' | 'Since' | 'Id'}` | 'id' ? never : Phrase)
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Sendable<Value[Key], Key> }
    : Value;
