import { describeLocarno, parseLocarno } from '@mohar/domain/designs/locarno';
import { suggestLocarno } from '@mohar/domain/designs/suggest-locarno';
import { hasPattern, NOVELTIES } from '@mohar/domain/designs/views';
import { dayInIndia, parseDay } from '@mohar/domain/india/dates';
import { mayBeBarred } from '@mohar/domain/intake/design';
import { lines } from '@mohar/domain/wording/compose';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Notice, Pills, SectionCard, Stack } from '@/components/common';
import { CheckboxField, ChipsField, DateField, TextField } from '@/components/form';
import { useIsStaff } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { yesOrNoOptions } from '@/lib/intake/options';
import { navigate } from '@/lib/navigation/navigate';
import { EnglishHint } from './EnglishHint';
import { PriorityFields } from './PriorityFields';
import { ViewsCard } from './ViewsCard';

/** Asked first, so that nobody photographs a product that cannot be registered. */
function SecrecyCard({ form }: { form: IntakeForm }): ReactNode {
  const [disclosed, disclosedOn, claimsPriority, priorityOn] = useWatch({
    control: form.control,
    name: ['disclosed', 'disclosedOn', 'claimsPriority', 'priorityOn'],
  });
  const today = dayInIndia(useNow());
  const isStaff = useIsStaff();
  const isBarred = mayBeBarred({
    disclosed: disclosed === true,
    disclosedOn: parseDay(disclosedOn ?? ''),
    priorityOn: claimsPriority ? parseDay(priorityOn ?? '') : null,
  });
  const consult = {
    label: say('design.barred.call'),
    onPress: (): void => navigate('Packages', { service: 'consult' }),
  };
  return (
    <SectionCard
      stripe
      icon="eye-off-outline"
      tone="violet"
      title={say('design.secrecy')}
      hint={say('design.secrecy.hint')}
    >
      <Notice tone="amber" message={say('design.secrecy.warning')} />
      <ChipsField
        form={form}
        name="disclosed"
        label={say('design.disclosed.ask')}
        options={yesOrNoOptions()}
      />
      {isBarred && (
        <Notice
          tone="red"
          title={say('design.barred')}
          message={say('design.barred.message')}
          action={isStaff ? undefined : consult}
        />
      )}
      {disclosed === true && (
        <>
          <DateField form={form} name="disclosedOn" label={say('design.disclosedOn')} max={today} />
          <TextField
            form={form}
            name="disclosedHow"
            label={say('design.disclosedHow')}
            placeholder={say('design.disclosedHow.placeholder')}
            multiline
          />
        </>
      )}
      <PriorityFields form={form} label={say('design.priority.ask')} />
    </SectionCard>
  );
}

function LocarnoField({ form }: { form: IntakeForm }): ReactNode {
  const [article, typed] = useWatch({ control: form.control, name: ['article', 'locarno'] });
  const chosen = parseLocarno(typed ?? '');
  const suggestions = suggestLocarno(article ?? '');
  return (
    <>
      {suggestions.length > 0 && (
        <Stack gap="xs">
          <AppText variant="caption">{say('design.locarno.suggested')}</AppText>
          <Pills
            label={say('design.locarno.suggested')}
            options={suggestions.map(({ code, name }) => ({
              value: code,
              label: say('design.locarno.named', { code, name }),
            }))}
            value={chosen ?? ''}
            onChange={(code) => form.setValue('locarno', code, { shouldDirty: true, shouldValidate: true })}
            wrap
          />
          {currentLanguage() !== 'en' && (
            <AppText variant="caption">
              {word(
                lines(
                  ...suggestions.map(({ code }) => describeLocarno(code)),
                  phrase('design.locarno.inEnglish'),
                ),
              )}
            </AppText>
          )}
        </Stack>
      )}
      <TextField
        form={form}
        name="locarno"
        label={say('design.locarno')}
        placeholder={say('design.locarno.placeholder')}
        hint={chosen ? word(describeLocarno(chosen)) : say('design.locarno.hint')}
        autoCorrect={false}
        optional
      />
    </>
  );
}

function ProductCard({ form }: { form: IntakeForm }): ReactNode {
  const novelty = useWatch({ control: form.control, name: 'novelty' });
  return (
    <SectionCard
      stripe
      icon="cube-outline"
      tone="orange"
      title={say('design.product')}
      hint={say('design.product.hint')}
    >
      <TextField
        form={form}
        name="article"
        label={say('design.title')}
        placeholder={say('design.article.placeholder')}
        hint={say('design.article.hint')}
      />
      <EnglishHint form={form} answers={['article']} />
      <LocarnoField form={form} />
      <ChipsField
        form={form}
        name="novelty"
        label={say('design.novelty.ask')}
        options={NOVELTIES.map((value) => ({ value, label: say(`design.novelty.${value}`) }))}
      />
      {hasPattern(novelty) && (
        <CheckboxField
          form={form}
          name="claimsColours"
          label={say('design.colours.ask')}
          hint={say('design.colours.hint')}
        />
      )}
    </SectionCard>
  );
}

export function DesignCards({ form, files }: IntakeSectionProps): ReactNode {
  return (
    <>
      <SecrecyCard form={form} />
      <ProductCard form={form} />
      <ViewsCard form={form} files={files} />
    </>
  );
}
