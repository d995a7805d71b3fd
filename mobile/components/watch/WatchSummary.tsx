import { isStaff, worksAt } from '@mohar/domain/access/permissions';
import { type Watch, watchesApi } from '@mohar/domain/watch/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { canRename } from '@mohar/domain/watch/term';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Divider, Row } from '@/components/common';
import { FormSheet } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { useChangeWatch } from '@/hooks/useWatches';
import { editedOf } from '@/lib/editedOf';
import { navigate } from '@/lib/navigation/navigate';
import { LogAlertButton, RenewWatchButton } from './WatchButtons';
import { WatchFields } from './WatchFields';
import { WatchHeading } from './WatchHeading';
import { say } from '@mohar/domain/wording/phrase';
import { credentialPhrase } from '@mohar/domain/experts/contract';

export function WatchSummary({ watch }: { watch: Watch }): ReactNode {
  const user = useUser();
  const isOwner = !isStaff(user);
  const change = useChangeWatch();
  const [editing, setEditing] = useState<Watch | null>(null);
  const { kind, subject, classes, ownerName, logoDocumentId, expert, threadId } = watch;
  const renamable = canRename(dayInIndia(watch.createdAt), watch.today);
  return (
    <>
      <WatchHeading watch={watch} />
      {isOwner && (
        <AppText variant="small" color="body">
          {expert
            ? say('watch.expert', { name: expert.name, credential: credentialPhrase(expert) })
            : say('watch.noExpert')}
        </AppText>
      )}
      <Divider />
      <Row wrap gap="xs">
        {(isOwner || worksAt(user, expert?.id)) && (
          <Button
            label={say('watch.chat')}
            variant="text"
            compact
            onPress={() => navigate('Thread', { threadId })}
          />
        )}
        {isOwner && (kind === 'trademark' || renamable) && (
          <Button label={say('watch.edit')} variant="text" compact onPress={() => setEditing(watch)} />
        )}
        {isOwner && (
          <Button
            label={say('copies.report')}
            variant="text"
            compact
            onPress={() => navigate('ReportCopy', { watchId: watch.id })}
          />
        )}
        {isOwner ? <RenewWatchButton watch={watch} /> : <LogAlertButton watch={watch} />}
      </Row>
      {editing && (
        <FormSheet
          title={say('watch.edit.title')}
          submitLabel={say('common.save')}
          schema={watchesApi.change.body}
          defaultValues={{ subject, classes, ownerName, logoDocumentId }}
          onSubmit={(values) =>
            change.mutateAsync({ params: { watchId: watch.id }, body: editedOf(values, editing) })
          }
          onClose={() => setEditing(null)}
        >
          {(form) => <WatchFields form={form} kind={kind} subjectIsFixed={!renamable} />}
        </FormSheet>
      )}
    </>
  );
}
