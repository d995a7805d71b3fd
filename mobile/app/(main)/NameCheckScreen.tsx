import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { niceClassField } from '@mohar/domain/intake/trademark';
import { type ReactNode, useState } from 'react';
import { Button, Grid, Screen, SectionCard, Stack } from '@/components/common';
import { TextField } from '@/components/form';
import { LogoCheckCard } from '@/components/logos/LogoCheckCard';
import { CheckPreview, CheckResult } from '@/components/nameCheck/CheckResult';
import { ClassPicker } from '@/components/nameCheck/ClassPicker';
import { ClassSuggestions } from '@/components/nameCheck/ClassSuggestions';
import { ForgottenClasses } from '@/components/nameCheck/ForgottenClasses';
import { ReportActions } from '@/components/nameCheck/ReportActions';
import { WholeBrand } from '@/components/nameCheck/WholeBrand';
import { useMay } from '@/hooks/useAccess';
import { useNameCheckForm } from '@/hooks/useNameCheckForm';
import type { FileChoice } from '@/lib/files/pickedFile';
import type { ScreenProps } from '@/lib/navigation/screens';
import { say } from '@mohar/domain/wording/phrase';

export default function NameCheckScreen({ route: { params } }: ScreenProps<'NameCheck'>): ReactNode {
  const hasVault = useMay('instruct');
  const [logo, setLogo] = useState<FileChoice | null>(null);
  const linkedClass = params?.niceClass;
  const { form, advice, description, niceClass, chooseClass, name, awaits, cancel } = useNameCheckForm(
    niceClassField.isValidSync(linkedClass) ? niceClassField.cast(linkedClass) : null,
  );

  function rename(markText: string): void {
    form.setValue('markText', markText);
    form.submit();
  }

  function reword(text: string): void {
    if (niceClass) chooseClass(niceClass);
    form.setValue('description', text, { shouldValidate: true });
  }

  return (
    <Screen
      title={say('screens.NameCheck')}
      subtitle={say('names.form.subtitle')}
      overlap={
        <TextField
          form={form}
          name="markText"
          label={say('names.form.name')}
          icon="search-outline"
          placeholder={say('names.form.nameHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      }
      footer={
        name ? (
          <ReportActions name={name} />
        ) : (
          <Button
            label={say('names.form.submit')}
            icon="search"
            loading={awaits === 'advice'}
            onPress={form.submit}
          />
        )
      }
    >
      <Grid minWidth={400} maxColumns={2} gap="lg">
        <Stack gap="lg">
          <SectionCard
            icon="pricetags-outline"
            tone="blue"
            title={say('names.form.class')}
            hint={say('names.form.classHint')}
          >
            <TextField
              form={form}
              name="description"
              label={say('names.form.goods')}
              placeholder={say('names.form.goodsHint')}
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
        <Stack gap="lg">
          {name ? (
            <CheckResult name={name} onChangeMark={rename}>
              <WholeBrand name={name} advice={advice.data} logo={logo} />
            </CheckResult>
          ) : (
            <CheckPreview />
          )}
          {hasVault && <LogoCheckCard niceClass={niceClass} logo={logo} onChange={setLogo} />}
        </Stack>
      </Grid>
      {awaits === 'class' && <ClassPicker value={null} onPick={chooseClass} onClose={cancel} />}
    </Screen>
  );
}
