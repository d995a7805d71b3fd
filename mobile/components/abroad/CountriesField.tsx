import { isUsualCountry, USUAL_COUNTRIES } from '@mohar/domain/abroad/countries';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Grid } from '@/components/common';
import { Checkbox, FieldFrame, type FieldProps, Input, useField } from '@/components/form';

/** Ticks for the usual countries, and a line for any others. */
export function CountriesField<Values extends FieldValues>({
  form,
  name,
  ...frame
}: FieldProps<Values>): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  const [chosen, setChosen] = useState(() => {
    const countries = (value ?? []) as string[];
    return {
      ticked: countries.filter(isUsualCountry),
      others: countries.filter((country) => !isUsualCountry(country)).join(', '),
    };
  });

  function choose(change: Partial<typeof chosen>): void {
    const next = { ...chosen, ...change };
    setChosen(next);
    onChange([...next.ticked, next.others].filter(Boolean));
  }

  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      <Grid minWidth={140} maxColumns={3} gap="xxs">
        {USUAL_COUNTRIES.map((code) => (
          <Checkbox
            key={code}
            label={say(`abroad.country.${code}`)}
            checked={chosen.ticked.includes(code)}
            onChange={(isTicked) =>
              choose({
                ticked: isTicked ? [...chosen.ticked, code] : chosen.ticked.filter((other) => other !== code),
              })
            }
          />
        ))}
      </Grid>
      <Input
        label={say('abroad.countries.others')}
        placeholder={say('abroad.countries.others.hint')}
        icon="earth-outline"
        autoCapitalize="words"
        invalid={Boolean(error)}
        value={chosen.others}
        onChangeText={(others) => choose({ others })}
      />
    </FieldFrame>
  );
}
