import { REPORTABLE_RIGHTS } from '@mohar/domain/copies/claims';
import { describeNature, statusName } from '@mohar/domain/matters/wording';
import { MAX_SEARCH_LENGTH } from '@mohar/domain/matters/contract';
import { isRight } from '@mohar/domain/rights/names';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, ListRow, SectionCard, Stack } from '@/components/common';
import { ChipsField, TextField } from '@/components/form';
import { useMatters } from '@/hooks/useMatters';
import { useSettled } from '@/hooks/useSettled';
import type { ReportForm } from './reportForm';

const MOST_SUGGESTED = 4;

/** Any name can be typed. The server finds the owner's own right by it, so theirs are suggested. */
export function OriginalCard({ form }: { form: ReportForm }): ReactNode {
  const [right, typed] = useWatch({ control: form.control, name: ['right', 'subject'] });
  const subject = String(typed ?? '').trim();
  const search = useSettled(subject.slice(0, MAX_SEARCH_LENGTH)) || undefined;
  const own = useMatters({ type: isRight(right) ? right : undefined, search }).items.filter(
    (matter) => matter.kind === 'application' && matter.right === right,
  );
  const distinct = own.filter(({ title }, at) => own.findIndex((other) => other.title === title) === at);
  const suggested = own.some(({ title }) => title === subject) ? [] : distinct.slice(0, MOST_SUGGESTED);
  return (
    <SectionCard stripe icon="ribbon-outline" tone="green" title={say('copies.yours')}>
      <ChipsField
        form={form}
        name="right"
        label={say('copies.copied')}
        options={REPORTABLE_RIGHTS.map((value) => ({
          value,
          label: say('copies.right.option', { right: value }),
        }))}
      />
      <TextField form={form} name="subject" label={say('copies.subject')} />
      {suggested.length > 0 && (
        <Stack gap="xxs">
          <AppText variant="caption">{say('copies.suggested')}</AppText>
          {suggested.map((matter) => (
            <ListRow
              key={matter.id}
              title={matter.title}
              hint={`${describeNature(matter)} · ${statusName(matter)}`}
              onPress={() =>
                form.setValue('subject', matter.title, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Stack>
      )}
    </SectionCard>
  );
}
