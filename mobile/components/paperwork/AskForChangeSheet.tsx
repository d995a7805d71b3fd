import type { paperworkApi } from '@mohar/domain/paperwork/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import type { InferType } from 'yup';
import { FormSheet, TextField } from '@/components/form';

type AnswerSchema = typeof paperworkApi.answerAmendment.body;

interface Props {
  title: string;
  schema: AnswerSchema;
  onSubmit: (answer: InferType<AnswerSchema>) => Promise<unknown>;
  onClose: () => void;
}

/** The owner's answer to an amendment or a version that they do not approve. */
export function AskForChangeSheet(props: Props): ReactNode {
  return (
    <FormSheet {...props} submitLabel={say('drafting.ask.submit')} defaultValues={{ approves: false }}>
      {(form) => (
        <TextField form={form} name="askedChange" label={say('drafting.ask.field')} multiline autoFocus />
      )}
    </FormSheet>
  );
}
