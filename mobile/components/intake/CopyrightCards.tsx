import { OTHER_WORKS, WORK_CATEGORIES } from '@mohar/domain/intake/copyright';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Grid, SectionCard } from '@/components/common';
import { ChipsField, TextField } from '@/components/form';
import type { IntakeForm, IntakeSectionProps } from '@/lib/intake/intakeForm';
import { optionsOf, YES_OR_NO } from '@/lib/intake/options';
import { FileField } from './FileFields';

const CATEGORIES = optionsOf(WORK_CATEGORIES);

function WorkCard({ form, files }: IntakeSectionProps): ReactNode {
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <SectionCard
      stripe
      icon="copyright"
      tone="orange"
      title="The work"
      hint="One application covers one work"
    >
      <TextField form={form} name="title" label="Work title" autoCapitalize="words" />
      <ChipsField
        form={form}
        name="category"
        label="Category"
        options={CATEGORIES}
        hint={CATEGORIES.find(({ value }) => value === category)?.hint}
      />
      {category === 'other' && (
        <ChipsField
          form={form}
          name="otherWork"
          label="Kind of work"
          options={optionsOf(OTHER_WORKS)}
          hint="Recordings and films carry a higher government fee"
        />
      )}
      {category === 'artistic' && (
        <ChipsField
          form={form}
          name="usedOnGoods"
          label="Is it used on goods or services?"
          options={YES_OR_NO}
          hint="Logos, labels and packaging are. They need a search certificate, at a higher fee"
        />
      )}
      <TextField form={form} name="language" label="Language" optional />
      <FileField
        form={form}
        files={files}
        name="workDocumentId"
        label="Work file"
        prompt="Add a copy of the work"
        hint={
          category === 'software'
            ? 'The first and last 10 pages of the source code are enough'
            : 'Stored encrypted. Only the applicant and their expert can open it'
        }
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
      title="Publication"
      hint="Sold, posted online or otherwise made public"
    >
      <ChipsField form={form} name="published" label="Has it been published?" options={YES_OR_NO} />
      {published === true && (
        <Grid minWidth={240} gap="lg">
          <TextField form={form} name="publishedYear" label="Year first published" inputMode="numeric" />
          <TextField form={form} name="publishedCountry" label="Country" autoCapitalize="words" />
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
      title="The author"
      hint="Who made it. For a film or recording, the producer"
    >
      <TextField form={form} name="author" label="Author" autoCapitalize="words" autoCorrect={false} />
      <ChipsField
        form={form}
        name="authorIsApplicant"
        label="Is the author the applicant?"
        options={YES_OR_NO}
        hint="The applicant is the owner named below"
      />
      {authorIsApplicant === false && (
        <TextField
          form={form}
          name="authorAddress"
          label="Author's address"
          hint="It goes on a no-objection letter for the author to sign"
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
