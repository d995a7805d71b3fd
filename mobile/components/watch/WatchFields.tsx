import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { watchesApi, WatchKind } from '@mohar/domain/watch/contract';
import { RENAMING_DAYS } from '@mohar/domain/watch/term';
import type { ReactNode } from 'react';
import { type AppForm, type FieldName, TextField } from '@/components/form';
import { ClassesField } from './ClassesField';
import { WatchLogoField } from './WatchLogoField';
import { say } from '@mohar/domain/wording/phrase';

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
          label={say(`watch.subject.${kind}`)}
          hint={say('watch.subject.hint', { days: RENAMING_DAYS })}
          autoCorrect={false}
        />
      )}
      {kind === 'trademark' && (
        <>
          <ClassesField
            form={form}
            name={'classes' as FieldName<Values>}
            label={say('classes.plural')}
            hint={say('watch.classesHint')}
            optional
          />
          <TextField
            form={form}
            name={'ownerName' as FieldName<Values>}
            label={say('watch.owner')}
            hint={say('watch.owner.hint')}
            autoCapitalize="words"
            autoCorrect={false}
            optional
          />
          <WatchLogoField form={form} />
        </>
      )}
    </>
  );
}
