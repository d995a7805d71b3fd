import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { niceClassField } from '@mohar/domain/intake/trademark';
import type { ReactNode } from 'react';
import { Button, Grid, Screen, SectionCard, Stack } from '@/components/common';
import { TextField } from '@/components/form';
import { CheckPreview, CheckResult } from '@/components/nameCheck/CheckResult';
import { ClassPicker } from '@/components/nameCheck/ClassPicker';
import { ClassSuggestions } from '@/components/nameCheck/ClassSuggestions';
import { ForgottenClasses } from '@/components/nameCheck/ForgottenClasses';
import { ReportActions } from '@/components/nameCheck/ReportActions';
import { useNameCheckForm } from '@/hooks/useNameCheckForm';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function NameCheckScreen({ route: { params } }: ScreenProps<'NameCheck'>): ReactNode {
  const linkedClass = params?.niceClass;
  const { form, advice, description, niceClass, chooseClass, name, awaits, cancel } = useNameCheckForm(
    niceClassField.isValidSync(linkedClass) ? niceClassField.cast(linkedClass) : null,
  );

  function reword(text: string): void {
    if (niceClass) chooseClass(niceClass);
    form.setValue('description', text, { shouldValidate: true });
  }

  return (
    <Screen
      title="Check a name"
      subtitle="Free, before you file"
      overlap={
        <TextField
          form={form}
          name="markText"
          label="Brand name"
          icon="search-outline"
          placeholder="As customers will see it"
          autoCapitalize="words"
          autoCorrect={false}
        />
      }
      footer={
        name ? (
          <ReportActions name={name} />
        ) : (
          <Button label="Check this name" icon="search" loading={awaits === 'advice'} onPress={form.submit} />
        )
      }
    >
      <Grid minWidth={400} maxColumns={2} gap="lg">
        <Stack gap="lg">
          <SectionCard
            icon="pricetags-outline"
            tone="blue"
            title="Find its class"
            hint="A trademark protects a name for one kind of business"
          >
            <TextField
              form={form}
              name="description"
              label="What you sell or do"
              placeholder="Your own words, in English or Hinglish: homemade achar and papad"
              multiline
              optional={niceClass !== null && description === ''}
            />
            <ClassSuggestions
              advice={advice}
              description={description}
              niceClass={niceClass}
              onChangeClass={chooseClass}
              onChangeDescription={reword}
            />
            {niceClass && <ForgottenClasses forgotten={forgottenClasses([niceClass], description)} />}
          </SectionCard>
        </Stack>
        <Stack>{name ? <CheckResult name={name} /> : <CheckPreview />}</Stack>
      </Grid>
      {awaits === 'class' && <ClassPicker value={null} onPick={chooseClass} onClose={cancel} />}
    </Screen>
  );
}
