import { abroadApi } from '@mohar/domain/abroad/contract';
import { priorityStanding } from '@mohar/domain/abroad/standing';
import { daysBetween } from '@mohar/domain/india/dates';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useAskToFileAbroad } from '@/hooks/useAbroad';
import { CountriesField } from './CountriesField';

const DAYS_TO_ARRANGE = 14;

export function ProtectAbroadSheet({
  matter,
  onClose,
}: {
  matter: MatterDetail;
  onClose: () => void;
}): ReactNode {
  const ask = useAskToFileAbroad();
  const { option, countries } = matter.abroad;
  const waiting = matter.docket.quoteRequests.find((request) => request.countries);
  const endsSoon =
    option &&
    priorityStanding(matter) === 'open' &&
    daysBetween(matter.today, option.lastDay) <= DAYS_TO_ARRANGE;
  return (
    <FormSheet
      title={say('abroad.protect')}
      message={say('abroad.quote.message')}
      submitLabel={say('quotes.ask.send')}
      schema={abroadApi.askForQuote.body}
      defaultValues={{ countries: countries ?? [], particulars: waiting?.particulars }}
      onSubmit={(body) => ask.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          {endsSoon && (
            <Notice tone="amber" message={say('abroad.quote.soon', { lastDay: option.lastDay })} />
          )}
          <CountriesField form={form} name="countries" label={say('abroad.countries')} />
          <TextField
            form={form}
            name="particulars"
            label={say('abroad.quote.particulars')}
            hint={say('abroad.quote.particulars.hint')}
            multiline
            optional
          />
        </>
      )}
    </FormSheet>
  );
}
