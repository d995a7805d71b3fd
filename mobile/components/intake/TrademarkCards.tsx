import { IMAGE_KINDS } from '@mohar/domain/files/file-kinds';
import { dayInIndia } from '@mohar/domain/india/dates';
import { MARK_USES, needsTranslation, niceClassField } from '@mohar/domain/intake/trademark';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice, SectionCard } from '@/components/common';
import { ChipsField, DateField, TextField } from '@/components/form';
import { LogoFinding } from '@/components/logos/LogoCheck';
import { ClassStrip } from '@/components/nameCheck/ClassStrip';
import { LiveRisk } from '@/components/nameCheck/LiveRisk';
import { useNow } from '@/hooks/useNow';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { optionsOf } from '@/lib/intake/options';
import { EnglishHint } from './EnglishHint';
import { FileField } from './FileFields';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

function classIn(typed: unknown): number | null {
  return niceClassField.isValidSync(typed) ? niceClassField.cast(typed) : null;
}

export function MarkCard({
  form,
  files,
  logoHint = say('intake.logo.hint'),
}: IntakeSectionProps & { logoHint?: string }): ReactNode {
  const [markText, typedClass] = useWatch({ control: form.control, name: ['markText', 'niceClass'] });
  const niceClass = classIn(typedClass);
  return (
    <SectionCard
      stripe
      icon="trademark"
      tone="orange"
      title={say('intake.mark')}
      hint={say('intake.mark.hint')}
    >
      <TextField
        form={form}
        name="markText"
        label={say('intake.markText')}
        hint={say('intake.markText.hint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {needsTranslation(markText) && (
        <>
          <Notice message={say('intake.otherScript')} />
          <TextField form={form} name="language" label={say('intake.language')} />
          <TextField
            form={form}
            name="transliteration"
            label={say('intake.transliteration')}
            autoCorrect={false}
          />
          <TextField form={form} name="translation" label={say('intake.translation')} optional />
        </>
      )}
      <FileField
        form={form}
        files={files}
        name="logoDocumentId"
        label={say('trademark.files')}
        prompt={say('intake.logo.add')}
        hint={logoHint}
        kinds={IMAGE_KINDS}
        below={(documentId) => <LogoFinding documentId={documentId} classes={niceClass ? [niceClass] : []} />}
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
  const chosen = classIn(typedClass);
  return (
    <SectionCard
      stripe
      icon="pricetags-outline"
      tone="blue"
      title={say('intake.covers')}
      hint={say('intake.covers.hint')}
    >
      <TextField
        form={form}
        name="description"
        label={say('intake.goods')}
        placeholder={say('intake.goods.placeholder')}
        multiline
      />
      <EnglishHint form={form} answers={['description']} />
      <TextField
        form={form}
        name="niceClass"
        label={say('common.class')}
        placeholder="1–45"
        inputMode="numeric"
      />
      <ClassStrip
        niceClass={chosen}
        description={description ?? ''}
        onChangeClass={(niceClass) => form.setValue('niceClass', niceClass, AS_IF_TYPED)}
        onChangeDescription={(text) => form.setValue('description', text, AS_IF_TYPED)}
      />
      <LiveRisk
        typed={[{ markText, niceClass: chosen, description }]}
        onChangeMark={(text) => form.setValue('markText', text, AS_IF_TYPED)}
      />
    </SectionCard>
  );
}

/** `children` are further questions for a mark that is in use. */
export function UseCard({ form, children }: { form: IntakeForm; children?: ReactNode }): ReactNode {
  const isInUse = useWatch({ control: form.control, name: 'use' }) === 'in_use';
  const today = dayInIndia(useNow());
  return (
    <SectionCard
      stripe
      icon="calendar-outline"
      tone="violet"
      title={say('intake.firstUse')}
      hint={say('intake.firstUse.hint')}
    >
      <ChipsField
        form={form}
        name="use"
        label={say('intake.use.ask')}
        options={optionsOf(MARK_USES)}
        hint={say('intake.use.hint')}
      />
      {isInUse && (
        <DateField
          form={form}
          name="firstUsedOn"
          label={say('intake.firstUsedOn')}
          hint={say('intake.firstUsedOn.hint')}
          max={today}
        />
      )}
      {isInUse && children}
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
