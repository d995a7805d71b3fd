import { IMAGE_KINDS } from '@mohar/domain/files/file-kinds';
import { dayInIndia } from '@mohar/domain/india/dates';
import { MARK_USES, needsTranslation, niceClassField } from '@mohar/domain/intake/trademark';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice, SectionCard } from '@/components/common';
import { ChipsField, DateField, TextField } from '@/components/form';
import { IntakeNameCheck } from '@/components/nameCheck/IntakeNameCheck';
import { useNow } from '@/hooks/useNow';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { optionsOf } from '@/lib/intake/options';
import { FileField } from './FileFields';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

function MarkCard({ form, files }: IntakeSectionProps): ReactNode {
  const markText = useWatch({ control: form.control, name: 'markText' });
  return (
    <SectionCard
      stripe
      icon="trademark"
      tone="orange"
      title="The mark"
      hint="The name or logo that customers know"
    >
      <TextField
        form={form}
        name="markText"
        label="Mark text"
        hint="Your brand name, spelt exactly as you use it"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {needsTranslation(markText) && (
        <>
          <Notice message="The Registry asks how to read a mark that is not in English or Hindi letters." />
          <TextField form={form} name="language" label="Language" />
          <TextField form={form} name="transliteration" label="In English letters" autoCorrect={false} />
          <TextField form={form} name="translation" label="Meaning in English" optional />
        </>
      )}
      <FileField
        form={form}
        files={files}
        name="logoDocumentId"
        label="Logo"
        prompt="Add the logo"
        hint="Leave it out to protect the words in any style"
        kinds={IMAGE_KINDS}
        optional
      />
    </SectionCard>
  );
}

function GoodsCard({ form }: { form: IntakeForm }): ReactNode {
  const [markText, typedClass, description] = useWatch({
    control: form.control,
    name: ['markText', 'niceClass', 'description'],
  });
  const chosen = niceClassField.isValidSync(typedClass) ? niceClassField.cast(typedClass) : null;
  return (
    <SectionCard
      stripe
      icon="pricetags-outline"
      tone="blue"
      title="What it covers"
      hint="One application covers one of 45 classes"
    >
      <TextField
        form={form}
        name="description"
        label="Goods or services"
        placeholder="Such as: roasted coffee, tea and spices"
        multiline
      />
      <TextField
        form={form}
        name="niceClass"
        label="Class"
        placeholder="1–45"
        inputMode="numeric"
        hint={chosen ? undefined : 'Classes 1 to 34 are goods, and 35 to 45 are services'}
      />
      <IntakeNameCheck
        mark={markText ?? ''}
        niceClass={chosen}
        description={description ?? ''}
        onChangeClass={(niceClass) => form.setValue('niceClass', niceClass, AS_IF_TYPED)}
        onChangeDescription={(text) => form.setValue('description', text, AS_IF_TYPED)}
      />
    </SectionCard>
  );
}

function UseCard({ form }: { form: IntakeForm }): ReactNode {
  const isInUse = useWatch({ control: form.control, name: 'use' }) === 'in_use';
  const today = dayInIndia(useNow());
  return (
    <SectionCard
      stripe
      icon="calendar-outline"
      tone="violet"
      title="First use"
      hint="Earlier use in India strengthens a claim"
    >
      <ChipsField
        form={form}
        name="use"
        label="Use of the mark"
        options={optionsOf(MARK_USES)}
        hint="Choose “Proposed” if nothing has been sold under it yet"
      />
      {isInUse && (
        <DateField
          form={form}
          name="firstUsedOn"
          label="First-use date"
          hint="It needs an affidavit, and proof such as an invoice of that date"
          max={today}
        />
      )}
    </SectionCard>
  );
}

export function TrademarkCards({ form, files }: IntakeSectionProps): ReactNode {
  return (
    <>
      <MarkCard form={form} files={files} />
      <GoodsCard form={form} />
      <UseCard form={form} />
    </>
  );
}
