import { type ConcernedWatch, type Logo, logosApi } from '@mohar/domain/journal/logos-contract';
import { LOGO_LIKENESSES } from '@mohar/domain/journal/wording';
import type { ReactNode } from 'react';
import { ChipsField, FormSheet, TextField } from '@/components/form';
import { useAlertToLogo, useTypeLogoWords } from '@/hooks/useLogos';
import { LogoPicture } from './LogoPicture';

interface Props {
  logo: Logo;
  onClose: () => void;
}

export function LogoWordsForm({ logo, onClose, onSaved }: Props & { onSaved: () => void }): ReactNode {
  const typeWords = useTypeLogoWords();
  return (
    <FormSheet
      title="Words in the logo"
      submitLabel="Save and check"
      schema={logosApi.typeWords.body}
      defaultValues={{ words: logo.mark }}
      onSubmit={(body) => typeWords.mutateAsync({ params: { entryId: logo.id }, body }).then(onSaved)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <LogoPicture logo={logo} height={150} />
          <TextField
            form={form}
            name="words"
            label="Words"
            hint="In any script. They are checked against every client’s watch."
            autoCorrect={false}
          />
        </>
      )}
    </FormSheet>
  );
}

export function LogoAlertForm({ logo, watch, onClose }: Props & { watch: ConcernedWatch }): ReactNode {
  const alert = useAlertToLogo();
  return (
    <FormSheet
      title={`Alert ${watch.clientName}`}
      message={`They will see this logo beside “${watch.subject}”, with the last day to oppose.`}
      submitLabel="Send alert"
      schema={logosApi.alert.body}
      defaultValues={{ watchId: watch.id, similarity: LOGO_LIKENESSES[1].value, note: '' }}
      onSubmit={(body) => alert.mutateAsync({ params: { entryId: logo.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <LogoPicture logo={logo} height={120} />
          <ChipsField form={form} name="similarity" label="How alike" options={LOGO_LIKENESSES} />
          <TextField form={form} name="note" label="What you noticed" optional multiline />
        </>
      )}
    </FormSheet>
  );
}
