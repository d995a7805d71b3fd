import { OTHER_WORKS, WORK_CATEGORIES } from '@mohar/domain/intake/copyright';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid, SectionCard } from '@/components/common';
import { ChipsField, TextField } from '@/components/form';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { optionsOf, yesOrNoOptions } from '@/lib/intake/options';
import { FileField } from './FileFields';

function WorkCard({ form, files }: IntakeSectionProps): ReactNode {
  const category = useWatch({ control: form.control, name: 'category' });
  const categories = optionsOf(WORK_CATEGORIES);
  return (
    <SectionCard
      stripe
      icon="copyright"
      tone="orange"
      title={say('intake.work')}
      hint={say('intake.work.hint')}
    >
      <TextField form={form} name="title" label={say('intake.workTitle')} autoCapitalize="words" />
      <ChipsField
        form={form}
        name="category"
        label={say('intake.category')}
        options={categories}
        hint={categories.find(({ value }) => value === category)?.hint}
      />
      {category === 'other' && (
        <ChipsField
          form={form}
          name="otherWork"
          label={say('intake.otherWork')}
          options={optionsOf(OTHER_WORKS)}
          hint={say('intake.otherWork.hint')}
        />
      )}
      {category === 'artistic' && (
        <ChipsField
          form={form}
          name="usedOnGoods"
          label={say('intake.usedOnGoods.ask')}
          options={yesOrNoOptions()}
          hint={say('intake.usedOnGoods.hint')}
        />
      )}
      <TextField form={form} name="language" label={say('intake.language')} optional />
      <FileField
        form={form}
        files={files}
        name="workDocumentId"
        label={say('intake.workFile')}
        prompt={say('intake.workFile.add')}
        hint={category === 'software' ? say('intake.workFile.software') : say('intake.workFile.hint')}
      />
    </SectionCard>
  );
}

function PublicationCard({ form }: { form: IntakeForm }): ReactNode {
  const published = useWatch({ control: form.control, name: 'published' });
  return (
    <SectionCard
      stripe
      icon="earth-outline"
      tone="blue"
      title={say('intake.publication')}
      hint={say('intake.publication.hint')}
    >
      <ChipsField
        form={form}
        name="published"
        label={say('intake.published.ask')}
        options={yesOrNoOptions()}
      />
      {published === true && (
        <Grid minWidth={240} gap="lg">
          <TextField
            form={form}
            name="publishedYear"
            label={say('intake.publishedYear')}
            inputMode="numeric"
          />
          <TextField
            form={form}
            name="publishedCountry"
            label={say('owners.country')}
            autoCapitalize="words"
          />
        </Grid>
      )}
    </SectionCard>
  );
}

function AuthorCard({ form }: { form: IntakeForm }): ReactNode {
  const authorIsApplicant = useWatch({ control: form.control, name: 'authorIsApplicant' });
  return (
    <SectionCard
      stripe
      icon="create-outline"
      tone="violet"
      title={say('intake.author.card')}
      hint={say('intake.author.hint')}
    >
      <TextField
        form={form}
        name="author"
        label={say('intake.author')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipsField
        form={form}
        name="authorIsApplicant"
        label={say('intake.authorIsApplicant.ask')}
        options={yesOrNoOptions()}
        hint={say('intake.authorIsApplicant.hint')}
      />
      {authorIsApplicant === false && (
        <TextField
          form={form}
          name="authorAddress"
          label={say('intake.authorAddress')}
          hint={say('intake.authorAddress.hint')}
          autoCapitalize="words"
        />
      )}
    </SectionCard>
  );
}

export function CopyrightCards({ form, files }: IntakeSectionProps): ReactNode {
  return (
    <>
      <WorkCard form={form} files={files} />
      <PublicationCard form={form} />
      <AuthorCard form={form} />
    </>
  );
}
