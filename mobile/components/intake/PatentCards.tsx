import { dayInIndia } from '@mohar/domain/india/dates';
import { countWords, MAX_ABSTRACT_WORDS } from '@mohar/domain/intake/patent';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText, Notice, SectionCard, Stack } from '@/components/common';
import { ChipsField, DateField, TextField } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { yesOrNoOptions } from '@/lib/intake/options';
import { EnglishHint } from './EnglishHint';
import { DrawingsField } from './FileFields';
import { InventorsCard } from './InventorsCard';

function AbstractField({ form }: { form: IntakeForm }): ReactNode {
  const words = countWords(useWatch({ control: form.control, name: 'abstract' }) ?? '');
  return (
    <Stack gap="xs">
      <TextField
        form={form}
        name="abstract"
        label={say('intake.abstract')}
        placeholder={say('intake.abstract.placeholder')}
        multiline
        style={styles.abstract}
      />
      <AppText
        variant="caption"
        weight="medium"
        color={words > MAX_ABSTRACT_WORDS ? 'danger' : 'muted'}
        style={styles.count}
      >
        {say('intake.abstract.count', { words, most: MAX_ABSTRACT_WORDS })}
      </AppText>
    </Stack>
  );
}

function DisclosureCard({ form }: { form: IntakeForm }): ReactNode {
  const disclosed = useWatch({ control: form.control, name: 'disclosed' });
  const today = dayInIndia(useNow());
  return (
    <SectionCard
      stripe
      icon="eye-outline"
      tone="violet"
      title={say('intake.disclosure')}
      hint={say('intake.disclosure.hint')}
    >
      <ChipsField
        form={form}
        name="disclosed"
        label={say('intake.disclosed.ask')}
        options={yesOrNoOptions()}
      />
      {disclosed === true && (
        <>
          <Notice
            tone="amber"
            title={say('intake.disclosed.warning')}
            message={say('intake.disclosed.warning.message')}
          />
          <DateField form={form} name="disclosedOn" label={say('intake.disclosedOn')} max={today} />
          <TextField
            form={form}
            name="disclosedHow"
            label={say('intake.disclosedHow')}
            placeholder={say('intake.disclosedHow.placeholder')}
            multiline
          />
        </>
      )}
    </SectionCard>
  );
}

export function PatentCards({ form, files }: IntakeSectionProps): ReactNode {
  return (
    <>
      <SectionCard
        stripe
        icon="bulb-outline"
        tone="orange"
        title={say('intake.invention')}
        hint={say('intake.invention.hint')}
      >
        <TextField
          form={form}
          name="title"
          label={say('intake.inventionTitle')}
          hint={say('intake.inventionTitle.hint')}
        />
        <AbstractField form={form} />
        <EnglishHint form={form} answers={['title', 'abstract']} />
        <DrawingsField form={form} files={files} />
      </SectionCard>
      <DisclosureCard form={form} />
      <InventorsCard form={form} />
    </>
  );
}

const styles = StyleSheet.create({ abstract: { minHeight: 160 }, count: { textAlign: 'right' } });
