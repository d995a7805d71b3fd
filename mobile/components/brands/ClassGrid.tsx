import { MAX_BRAND_CLASSES } from '@mohar/domain/brands/brand-form';
import { fillClasses, goodsFor, wordGoods } from '@mohar/domain/brands/fill-classes';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { AppText, Button, Notice, SectionCard } from '@/components/common';
import { TextField } from '@/components/form';
import { EnglishHint } from '@/components/intake/EnglishHint';
import { ClassPicker } from '@/components/nameCheck/ClassPicker';
import { LiveRisk } from '@/components/nameCheck/LiveRisk';
import { type LiveAdvice, useClassAdvice } from '@/hooks/useClasses';
import { useOnline } from '@/hooks/useOnline';
import { ClassRowFields } from './ClassRowFields';
import { type BrandFormProps, useClassRows } from './useClassRows';

function whyEmpty({ data, error, isLooking }: LiveAdvice, isOnline: boolean): string {
  if (error || !isOnline) return say('brands.form.grid.offline');
  if (isLooking) return say('brands.form.grid.looking');
  return say(data ? 'brands.form.grid.unknown' : 'brands.form.grid.empty');
}

export function ClassGrid({ form }: BrandFormProps): ReactNode {
  const { control } = form;
  const { fields, append, replace } = useFieldArray({ control, name: 'classes' });
  const rows = useClassRows(form);
  const [markText, business] = useWatch({ control, name: ['markText', 'business'] });
  const advice = useClassAdvice(business ?? '');
  const isOnline = useOnline();
  const [isPicking, setPicking] = useState(false);
  const settled = advice.isLooking ? undefined : advice.data;
  const isNew = (niceClass: number): boolean => !rows.some((row) => row.niceClass === niceClass);
  const forgotten = advice.data?.forgotten.find(({ niceClass }) => isNew(niceClass));

  const follow = useEffectEvent(() => {
    const filled = settled ? fillClasses(rows, wordGoods(settled)) : rows;
    if (JSON.stringify(filled) !== JSON.stringify(rows)) replace(filled);
  });
  useEffect(() => follow(), [settled]);

  function addClass(niceClass: number): void {
    setPicking(false);
    if (isNew(niceClass))
      append({ niceClass, name: true, description: goodsFor(niceClass, rows) }, { shouldFocus: false });
  }

  return (
    <SectionCard
      stripe
      icon="grid-outline"
      tone="blue"
      title={say('brands.form.grid')}
      hint={say('brands.form.grid.hint')}
    >
      <TextField
        form={form}
        name="business"
        label={say('brands.form.business')}
        placeholder={say('brands.form.business.example')}
        hint={fields.length === 0 ? whyEmpty(advice, isOnline) : undefined}
        multiline
      />
      {fields.map(({ id, niceClass }, index) => (
        <ClassRowFields key={id} form={form} index={index} niceClass={Number(niceClass)} />
      ))}
      {fields.length > 0 && (
        <EnglishHint
          form={form}
          answers={fields.map((_, index) => `classes.${index}.description` as const)}
        />
      )}
      {fields.length < MAX_BRAND_CLASSES ? (
        <>
          {forgotten && (
            <Notice
              icon="bulb-outline"
              message={forgotten.reason}
              action={{
                label: say('brands.form.addThisClass', forgotten),
                onPress: () => addClass(forgotten.niceClass),
              }}
            />
          )}
          <Button
            label={say('brands.form.addClass')}
            icon="add"
            variant="outlined"
            compact
            onPress={() => setPicking(true)}
          />
        </>
      ) : (
        <AppText variant="caption">{say('brands.form.grid.full', { most: MAX_BRAND_CLASSES })}</AppText>
      )}
      <LiveRisk
        typed={rows.filter(({ name, logo }) => name || logo).map((row) => ({ ...row, markText }))}
        onChangeMark={(text) => form.setValue('markText', text, { shouldValidate: true })}
      />
      {isPicking && <ClassPicker value={null} onPick={addClass} onClose={() => setPicking(false)} />}
    </SectionCard>
  );
}
