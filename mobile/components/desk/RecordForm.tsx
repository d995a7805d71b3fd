import type { Endpoint, InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { Fragment, type ReactNode } from 'react';
import { type FieldValues, get, set, useWatch } from 'react-hook-form';
import { type AnyObjectSchema, type InferType, object } from 'yup';
import { isRefusal } from '@/lib/api/errors';
import { type AppForm, call, editedOf, type FieldName, FormSheet } from './kit';
import { type ControlProps, RecordField } from './RecordField';
import { change, type Outcome } from './requests';
import { closeSheet, openSheet } from './sheets';
import { fromTyped, type Rules, rulesOf, toTyped } from './typedValues';
import { inWords } from './words';

export interface Field {
  label: string;
  hint?: string;
  /** For a field that the contract lets be left out, and this form does not. */
  required?: true;
  when?: (typed: FieldValues) => boolean;
  /** Narrows the contract's choices. */
  among?: (typed: FieldValues) => readonly string[];
  wordOption?: (option: string) => string;
  /** In place of the control that suits the contract's rules. */
  control?: (props: ControlProps) => ReactNode;
}

interface Form<Values extends FieldValues, Reply> {
  title: string;
  message?: string;
  submitLabel?: string;
  destructive?: boolean;
  /** What to ask, in order. A label is enough: the schema decides the control. */
  fields: { [Name in FieldName<Values>]?: string | Field };
  /** What the form opens with. Those that it does not ask for are sent as they are. */
  values?: { [Name in keyof Values]?: unknown };
  /** Sends only what was edited, which undoes nothing that a colleague has saved meanwhile. */
  onlyEdited?: boolean;
  done: Outcome<Reply>;
}

type Asked = Field & Rules & { name: string };

function readField(field: Asked, typed: FieldValues): ReturnType<typeof fromTyped> {
  const { name, kind, required, isOptional, when, among } = field;
  if (when && !when(typed)) return { value: null };
  const read = fromTyped(field, get(typed, name));
  const isBlank = read.value === null || (among && !among(typed).includes(String(read.value)));
  if (!isBlank) return read;
  return required || !isOptional
    ? { fault: kind === 'choice' ? 'Choose one' : 'Fill this in' }
    : { value: null };
}

function readFields(
  asked: Asked[],
  typed: FieldValues,
): { body: FieldValues; faults: Record<string, string> } {
  const body = structuredClone(typed);
  const faults: Record<string, string> = {};
  for (const field of asked) {
    const { value, fault } = readField(field, typed);
    set(body, field.name, value);
    if (fault) faults[field.name] = fault;
  }
  return { body, faults };
}

function editedFields(asked: Asked[], body: FieldValues, before: FieldValues): FieldValues {
  const byName = (values: FieldValues): FieldValues =>
    Object.fromEntries(asked.map(({ name }) => [name, get(values, name)]));
  const edited = {};
  for (const [name, value] of Object.entries(editedOf(byName(body), byName(before))))
    set(edited, name, value);
  return edited;
}

/** The tidied body, or a refusal that names every field at fault. */
function check(schema: AnyObjectSchema, body: FieldValues, faults: Record<string, string>): FieldValues {
  try {
    const tidied = parseInput(schema, body, { now: new Date() });
    if (Object.keys(faults).length === 0) return tidied;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    throw invalidFields({ ...error.body.fields, ...faults });
  }
  throw invalidFields(faults);
}

function Fields({ form, asked }: { form: AppForm<FieldValues>; asked: Asked[] }): ReactNode {
  const typed = useWatch({ control: form.control });
  return asked
    .filter(({ when }) => when?.(typed) ?? true)
    .map(({ name, label, hint, kind, control, wordOption = inWords, ...field }) => {
      const props = { form, name, label, hint, optional: field.isOptional && !field.required };
      const options = (field.among?.(typed) ?? field.options).map((value) => ({
        value,
        label: wordOption(value),
      }));
      return (
        <Fragment key={name}>
          {control?.(props) ?? <RecordField {...props} kind={kind} options={options} />}
        </Fragment>
      );
    });
}

export function openForm<S extends AnyObjectSchema, Reply>(
  schema: S,
  send: (body: InferType<S>) => Promise<Reply>,
  { fields, values = {}, onlyEdited, done, submitLabel = 'Save', ...sheet }: Form<InferType<S>, Reply>,
): void {
  const asked = Object.entries(fields as Record<string, string | Field>).map(([name, field]) => ({
    name,
    ...rulesOf(schema, name),
    ...(typeof field === 'string' ? { label: field } : field),
  }));
  const opening = structuredClone(
    Object.fromEntries(Object.entries(values).filter(([name]) => name in schema.fields)),
  );
  for (const field of asked) set(opening, field.name, toTyped(field, get(values, field.name)));

  function submit(typed: FieldValues): Promise<void> {
    const { body, faults } = readFields(asked, typed);
    const sent = onlyEdited ? editedFields(asked, body, readFields(asked, opening).body) : body;
    return change(send(check(schema, sent, faults)), done);
  }

  openSheet(
    <FormSheet<FieldValues>
      {...sheet}
      submitLabel={submitLabel}
      schema={object()}
      defaultValues={opening}
      onSubmit={submit}
      onClose={closeSheet}
    >
      {(form) => <Fields form={form} asked={asked} />}
    </FormSheet>,
  );
}

/** Opens the form for an endpoint's body. */
export function askFor<E extends Endpoint & { body: AnyObjectSchema }>(
  endpoint: E,
  form: Form<InferType<E['body']>, ReplyOf<E>> & Omit<InputOf<E>, 'body'>,
): void {
  const { params, ...rest } = form as Form<FieldValues, unknown> & { params?: object };
  openForm<AnyObjectSchema, unknown>(
    endpoint.body,
    (body) => call(endpoint, ...([{ params, body }] as never)),
    rest,
  );
}
