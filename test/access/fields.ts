import { INPUT_PARTS } from '@mohar/domain/contract/endpoint';
import type { SchemaFieldDescription } from 'yup';
import type { Input } from '../support/client';
import { isEndpoint, type Target } from './caller';

// A field is named by its path in the input, such as `body.intake.inventors.0.name`.

function describedFields(description: SchemaFieldDescription | undefined, path: string): string[] {
  if (!description) return [];
  const children = 'fields' in description ? Object.entries(description.fields) : [];
  return [path, ...children.flatMap(([key, child]) => describedFields(child, `${path}.${key}`))];
}

function heldFields(value: unknown, path: string): string[] {
  if (value === undefined) return [];
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => heldFields(child, `${path}.${key}`))];
}

export function declaredFields(target: Target) {
  return isEndpoint(target)
    ? INPUT_PARTS.flatMap((part) => describedFields(target[part]?.describe(), part))
    : describedFields(target.data.describe(), 'body');
}

export function filledFields(input: Input) {
  return INPUT_PARTS.flatMap((part) => heldFields(input[part], part));
}

type Tree = Record<string, unknown> | undefined;

export function valueAt(input: Input, field: string) {
  return field.split('.').reduce<unknown>((value, key) => (value as Tree)?.[key], input);
}

export function withValue<Holder>(holder: Holder, field: string, value: unknown): Holder {
  const [key = '', ...rest] = field.split('.');
  const inner = rest.length > 0 ? withValue((holder as Tree)?.[key], rest.join('.'), value) : value;
  return Object.assign(Array.isArray(holder) ? [] : {}, holder, { [key]: inner });
}
