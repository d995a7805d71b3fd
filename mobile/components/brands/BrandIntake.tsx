import { type BrandForm, tickedIn } from '@mohar/domain/brands/brand-form';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '@/components/common';
import { type AppForm, CheckboxField } from '@/components/form';
import { ChosenPackage } from '@/components/intake/ChosenPackage';
import { DraftFormEnd } from '@/components/intake/DraftIntake';
import { FurtherOwners } from '@/components/intake/FurtherOwners';
import { OwnerCard } from '@/components/intake/OwnerCard';
import { MarkCard, UseCard } from '@/components/intake/TrademarkCards';
import { type PricedAnswers, useEstimate } from '@/hooks/useBrands';
import { useDraftIntake } from '@/hooks/useDraftIntake';
import { choiceOf, type Draft } from '@/lib/drafts/drafts';
import { BudgetAdvice } from './BudgetAdvice';
import { ClassGrid } from './ClassGrid';
import { PriorityCover } from './PriorityCover';
import { RunningTotal } from './RunningTotal';

/** One form for a name and a logo in any number of classes. */
export function BrandIntake({ draft }: { draft: Draft }): ReactNode {
  'use no memo'; // The form changes its rows in place.
  const { form, files, saveState } = useDraftIntake(draft, 'trademark');
  const brand = form as unknown as AppForm<BrandForm>;
  const [classes, applicantType, jointOwners] = useWatch({
    control: brand.control,
    name: ['classes', 'applicantType', 'jointOwners'],
  });
  const answers = { classes, applicantType, jointOwners } as PricedAnswers;
  const estimate = useEstimate(draft, answers);
  const offer = estimate.data?.offer;
  return (
    <Screen
      narrow
      title={say('brands.form')}
      subtitle={say('brands.form.subtitle')}
      step={{ current: 2, total: 3 }}
      overlap={<ChosenPackage draft={offer ? { ...draft, ...choiceOf(offer) } : draft} />}
      footer={<RunningTotal count={tickedIn(answers.classes ?? []).length} estimate={estimate} />}
    >
      <MarkCard form={form} files={files} logoHint={say('brands.form.logo.hint')} />
      <ClassGrid form={brand} />
      {offer && <BudgetAdvice form={brand} price={offer.priceInr} />}
      <UseCard form={form}>
        {answers.classes?.map(
          ({ niceClass, name, logo }, index) =>
            (name || logo) && (
              <CheckboxField
                key={niceClass}
                form={brand}
                name={`classes.${index}.isUnused`}
                label={say('brands.form.unused', { niceClass })}
              />
            ),
        )}
      </UseCard>
      <OwnerCard form={form} type="trademark" />
      <FurtherOwners form={form} />
      <PriorityCover form={brand} />
      <DraftFormEnd draft={draft} form={form} saveState={saveState} />
    </Screen>
  );
}
