import { describeCredential } from '@mohar/domain/experts/contract';
import { type Watch, watchesApi } from '@mohar/domain/watch/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { canRename } from '@mohar/domain/watch/term';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Row } from '@/components/common';
import { FormSheet } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { useChangeWatch } from '@/hooks/useWatches';
import { navigate } from '@/lib/navigation/navigate';
import { LogAlertButton, RenewWatchButton } from './WatchButtons';
import { WatchFields } from './WatchFields';
import { WatchHeading } from './WatchHeading';

export function WatchSummary({ watch }: { watch: Watch }): ReactNode {
  const user = useUser();
  const isOwner = user.role === 'applicant';
  const change = useChangeWatch();
  const [editing, setEditing] = useState(false);
  const { kind, subject, classes, ownerName, expert, threadId } = watch;
  const renamable = canRename(dayInIndia(watch.createdAt), watch.today);
  return (
    <>
      <WatchHeading watch={watch} />
      {isOwner && (
        <AppText variant="small" color="body">
          {expert
            ? `Your expert is ${expert.name}, ${describeCredential(expert)}.`
            : 'An expert will be assigned soon. You can write to them now.'}
        </AppText>
      )}
      <Row wrap gap="sm">
        {(isOwner || user.id === expert?.id) && (
          <Button
            label="Chat"
            icon="chatbubbles-outline"
            variant="outlined"
            compact
            onPress={() => navigate('Thread', { threadId })}
          />
        )}
        {isOwner && (kind === 'trademark' || renamable) && (
          <Button
            label="Edit"
            icon="create-outline"
            variant="outlined"
            compact
            onPress={() => setEditing(true)}
          />
        )}
        {isOwner ? <RenewWatchButton watch={watch} /> : <LogAlertButton watch={watch} />}
      </Row>
      {editing && (
        <FormSheet
          title="Edit this watch"
          submitLabel="Save"
          schema={watchesApi.change.body}
          defaultValues={{ subject, classes, ownerName }}
          onSubmit={(body) => change.mutateAsync({ params: { watchId: watch.id }, body })}
          onClose={() => setEditing(false)}
        >
          {(form) => <WatchFields form={form} kind={kind} subjectIsFixed={!renamable} />}
        </FormSheet>
      )}
    </>
  );
}
