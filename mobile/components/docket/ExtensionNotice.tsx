import type { Deadline } from '@mohar/domain/docket/contract';
import { overrideWarning } from '@mohar/domain/docket/override';
import { RULES } from '@mohar/domain/docket/rules';
import { parseDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { Notice } from '@/components/common';
import type { AppForm } from '@/components/form';

interface Props<Values extends FieldValues> {
  form: AppForm<Values>;
  deadline: Deadline;
}

/** How far the law lets a deadline move. It turns red once the typed date goes beyond that. */
export function ExtensionNotice<Values extends FieldValues>({ form, deadline }: Props<Values>): ReactNode {
  const typed: Record<string, unknown> = useWatch({ control: form.control });
  const extension = deadline.rule && RULES[deadline.rule].extension;
  if (!extension) return null;
  const movedTo = parseDay(String(typed.dueOn));
  const warning = movedTo && overrideWarning(deadline, movedTo);
  return <Notice tone={warning ? 'red' : 'amber'} title={warning ?? undefined} message={extension.words} />;
}
