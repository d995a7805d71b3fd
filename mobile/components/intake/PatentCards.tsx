import { dayInIndia } from '@mohar/domain/india/dates';
import { countWords, DISCLOSURE_WARNING, MAX_ABSTRACT_WORDS } from '@mohar/domain/intake/patent';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText, Notice, SectionCard, Stack } from '@/components/common';
import { ChipsField, DateField, TextField } from '@/components/form';
import { useNow } from '@/hooks/useNow';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { YES_OR_NO } from '@/lib/intake/options';
import { DrawingsField } from './FileFields';
import { InventorsCard } from './InventorsCard';

function AbstractField({ form }: { form: IntakeForm }): ReactNode {
  const words = countWords(useWatch({ control: form.control, name: 'abstract' }) ?? '');
  return (
    <Stack gap="xs">
      <TextField
        form={form}
        name="abstract"
        label="Abstract"
        placeholder="The problem, how the invention solves it, and its main use"
        multiline
        style={styles.abstract}
      />
      <AppText
        variant="caption"
        weight="medium"
        color={words > MAX_ABSTRACT_WORDS ? 'danger' : 'muted'}
        style={styles.count}
      >
        {`${words} of ${MAX_ABSTRACT_WORDS} words`}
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
      title="Disclosure"
      hint="A sale, demo, paper, video or post all count"
    >
      <ChipsField
        form={form}
        name="disclosed"
        label="Has the invention been disclosed?"
        options={YES_OR_NO}
      />
      {disclosed === true && (
        <>
          <Notice tone="amber" {...DISCLOSURE_WARNING} />
          <DateField form={form} name="disclosedOn" label="First disclosed on" max={today} />
          <TextField
            form={form}
            name="disclosedHow"
            label="How it was disclosed"
            placeholder="Where, to whom, and how much was shown"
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
        title="The invention"
        hint="Plain words will do. An expert drafts the rest"
      >
        <TextField
          form={form}
          name="title"
          label="Invention title"
          hint="What it is, in about 15 words or fewer"
        />
        <AbstractField form={form} />
        <DrawingsField form={form} files={files} />
      </SectionCard>
      <DisclosureCard form={form} />
      <InventorsCard form={form} />
    </>
  );
}

const styles = StyleSheet.create({ abstract: { minHeight: 160 }, count: { textAlign: 'right' } });
