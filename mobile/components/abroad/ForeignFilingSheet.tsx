import { abroadApi, type FilingDetails, type ForeignFiling } from '@mohar/domain/abroad/contract';
import { FOREIGN_STATUSES, type Route, usualRenewal } from '@mohar/domain/abroad/foreign-filing';
import type { Day } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { type AppForm, ChipsField, DateField, FormSheet, TextField } from '@/components/form';
import { useAddForeignFiling, useCorrectForeignFiling } from '@/hooks/useAbroad';
import { CountriesField } from './CountriesField';

function Fields({ form, routes }: { form: AppForm<FilingDetails>; routes: Route[] }): ReactNode {
  const route = String(useWatch({ control: form.control, name: 'route' }));
  return (
    <>
      {routes.length > 1 && (
        <ChipsField
          form={form}
          name="route"
          label={say('abroad.route')}
          hint={say(routes.includes('pct') ? 'abroad.route.pct.hint' : 'abroad.route.hint')}
          options={routes.map((value) => ({ value, label: say(`abroad.route.${value}`) }))}
        />
      )}
      <CountriesField
        form={form}
        name="countries"
        label={say(route === 'national' ? 'abroad.countries.one' : 'abroad.countries')}
      />
      <TextField form={form} name="number" label={say('abroad.number')} autoCapitalize="characters" />
      <ChipsField
        form={form}
        name="status"
        label={say('abroad.status')}
        options={FOREIGN_STATUSES.map((value) => ({ value, label: say(`abroad.status.${value}`) }))}
      />
      <DateField
        form={form}
        name="filedOn"
        label={say('abroad.filedOn', { route })}
        hint={route === 'madrid' ? say('abroad.filedOn.hint') : undefined}
      />
      <DateField
        form={form}
        name="renewsOn"
        label={say(route === 'pct' ? 'abroad.entersBy' : 'abroad.renewsOn')}
        hint={route === 'pct' ? say('abroad.entersBy.hint') : say('abroad.renewsOn.hint', { route })}
        optional
      />
    </>
  );
}

function detailsOf(
  { route, countries, number, status, filedOn, renewsOn }: ForeignFiling,
  today: Day,
): FilingDetails {
  const details = { route, countries, number, status, filedOn };
  // Left empty, a counted renewal follows the date that it was counted from.
  return { ...details, renewsOn: renewsOn === usualRenewal(details, today) ? null : renewsOn };
}

interface Props {
  matterId: string;
  routes: Route[];
  today: Day;
  /** As it was when the sheet opened. Left out to add one. */
  filing?: ForeignFiling;
  onClose: () => void;
}

export function ForeignFilingSheet({ matterId, routes, today, filing, onClose }: Props): ReactNode {
  const add = useAddForeignFiling();
  const correct = useCorrectForeignFiling();
  return (
    <FormSheet
      title={say(filing ? 'abroad.filing.correct.title' : 'abroad.filing.add')}
      submitLabel={say('abroad.filing.save')}
      schema={abroadApi.addFiling.body}
      defaultValues={
        filing ? detailsOf(filing, today) : { route: routes[0], status: 'pending', countries: [] }
      }
      onSubmit={(body) =>
        filing
          ? correct.mutateAsync({
              params: { matterId, foreignFilingId: filing.id },
              body: { ...body, revision: filing.revision },
            })
          : add.mutateAsync({ params: { matterId }, body })
      }
      onClose={onClose}
    >
      {(form) => <Fields form={form} routes={routes} />}
    </FormSheet>
  );
}
