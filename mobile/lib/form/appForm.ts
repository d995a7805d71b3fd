import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Values as they are while being typed: perhaps missing, with numbers and choices still plain text. */
export type Typed<Value> = Value extends readonly (infer Item)[]
  ? Typed<Item>[]
  : Value extends object
    ? TypedValues<Value>
    : Value extends boolean
      ? boolean
      : Value | string;

export type TypedValues<Values> = { [Key in keyof Values]?: Typed<NonNullable<Values[Key]>> | null };

export type FieldName<Values extends FieldValues> = FieldPath<TypedValues<Values>> & string;

export interface AppForm<Values extends FieldValues> extends UseFormReturn<
  TypedValues<Values>,
  unknown,
  Values
> {
  submit: () => void;
  submitting: boolean;
  /** Why the last attempt failed, when no field on screen can say. */
  failure: string | null;
  /** Each field on screen, with the function that brings it into view. */
  fieldsShown: Map<string, () => void>;
}
