import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { watchesApi, WatchKind } from '@mohar/domain/watch/contract';
import { RENAMING_DAYS } from '@mohar/domain/watch/term';
import { SUBJECT_LABELS } from '@mohar/domain/watch/wording';
import type { ReactNode } from 'react';
import { type AppForm, type FieldName, TextField } from '@/components/form';
import { ClassesField } from './ClassesField';

type Particulars = InputOf<typeof watchesApi.change>['body'];

interface Props<Values extends Particulars> {
  form: AppForm<Values>;
  kind: WatchKind;
  subjectIsFixed?: boolean;
}

export function WatchFields<Values extends Particulars>({
  form,
  kind,
  subjectIsFixed,
}: Props<Values>): ReactNode {
  return (
    <>
      {!subjectIsFixed && (
        <TextField
          form={form}
          name={'subject' as FieldName<Values>}
          label={SUBJECT_LABELS[kind]}
          hint={`You can correct this during the watch’s first ${RENAMING_DAYS} days`}
          autoCorrect={false}
        />
      )}
      {kind === 'trademark' && (
        <>
          <ClassesField
            form={form}
            name={'classes' as FieldName<Values>}
            label="Classes"
            hint="Related classes are covered too. With none chosen, all 45 count alike and more alerts come."
            optional
          />
          <TextField
            form={form}
            name={'ownerName' as FieldName<Values>}
            label="Name that you file under"
            hint="Applications in this name raise no alert. Leave it blank if someone else may share it."
            autoCapitalize="words"
            autoCorrect={false}
            optional
          />
        </>
      )}
    </>
  );
}
