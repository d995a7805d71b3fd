import * as yup from 'yup';
import { choice, type Shape, shape } from './fields';

/** Fields for what the server sends. Add `.nullable()` where a value can be absent. */
export const reply = {
  id: yup.string().defined(),
  text: yup.string().defined(),
  day: yup
    .string()
    .defined()
    .matches(/^\d{4}-\d\d-\d\d$/),
  instant: yup.string().defined().datetime({ allowOffset: true }),
  number: yup.number().defined(),
  paise: yup.number().defined().integer(),
  flag: yup.boolean().defined(),
  oneOf: choice,
  list: <Item>(item: yup.Schema<Item>): yup.ArraySchema<Item[], yup.AnyObject> => yup.array(item).defined(),
  /** Stored JSON whose shape was checked on its way in. */
  json: <Value extends object>(): yup.MixedSchema<Value> =>
    yup.mixed<Value>().defined() as yup.MixedSchema<Value>,
  /** `next` is the cursor of the following page, or null on the last. */
  page: <Item, Extra extends yup.ObjectShape = Record<never, never>>(
    item: yup.Schema<Item>,
    extra?: Extra,
  ): Shape<PageFields<Item> & Extra> =>
    shape({ items: reply.list(item), next: reply.text.nullable(), ...extra } as PageFields<Item> & Extra),
  /** `url` is relative to the server's root. */
  signedLink: shape({ url: yup.string().defined(), expiresAt: yup.string().defined() }),
  nothing: shape({}),
};

type PageFields<Item> = {
  items: yup.ArraySchema<Item[], yup.AnyObject>;
  next: yup.StringSchema<string | null>;
};
