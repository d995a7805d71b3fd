import { isStaff } from '@mohar/domain/access/permissions';
import { documentIdsOf, roleInParticulars } from '@mohar/domain/intake/intake';
import { intakeOf } from '@mohar/domain/matters/intake-of';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type MatterDocument, requestsApi } from '@mohar/domain/requests/contract';
import { mayDetach } from '@mohar/domain/requests/rules';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, confirm, IconButton } from '@/components/common';
import { DocumentRow } from '@/components/files';
import { FormSheet, TextField } from '@/components/form';
import { useDetachDocument, useRejectAnswer } from '@/hooks/useRequests';
import { useUser } from '@/hooks/useSession';

function purposeOf({ id, answers, pageOf }: MatterDocument, matter: MatterDetail): string | undefined {
  if (pageOf) return say('story.upload.pageOf', pageOf);
  if (answers.length > 0)
    return say('requests.sentFor', { labels: answers.map(({ label }) => label).join('; ') });
  const intake = intakeOf(matter, 'application');
  const role = roleInParticulars(intake, id);
  const all = intake ? documentIdsOf(intake) : [];
  if (role && all.length > 1)
    return say('story.upload.numbered', { role, position: all.indexOf(id) + 1, count: all.length });
  return role ? say('requests.inApplication', { role }) : undefined;
}

export function MatterDocumentRow({
  matter,
  document,
}: {
  matter: MatterDetail;
  document: MatterDocument;
}): ReactNode {
  const { role } = useUser();
  const [rejected, setRejected] = useState<MatterDocument['answers'][number] | null>(null);
  const reject = useRejectAnswer();
  const detach = useDetachDocument();
  const { answers, name, fromExpert } = document;

  async function askToDetach(): Promise<void> {
    const agreed = await confirm({
      title: say('requests.detach.question'),
      message: fromExpert ? say('requests.detach.expert', { name }) : say('requests.detach.client', { name }),
      confirmLabel: say('common.remove'),
      destructive: true,
    });
    if (agreed) detach.mutate({ params: { matterId: matter.id, documentId: document.id } });
  }

  function controls(): ReactNode {
    if (matter.isClosed) return null;
    if (isStaff({ role }) && answers.length > 0) {
      return answers.map((answer) => (
        <Button
          key={answer.id}
          label={say('requests.sendBack')}
          aria-label={say('requests.sendBack.named', { label: answer.label })}
          variant="text"
          onPress={() => setRejected(answer)}
        />
      ));
    }
    return (
      mayDetach(role, matter, document) && (
        <IconButton icon="close" label={say('files.remove', { name })} onPress={askToDetach} />
      )
    );
  }

  return (
    <>
      <DocumentRow document={document} hint={purposeOf(document, matter)} trailing={controls()} />
      {rejected && (
        <FormSheet
          title={say('requests.sendBack.title', { label: rejected.label })}
          message={say('requests.sendBack.message')}
          submitLabel={say('requests.sendBack')}
          schema={requestsApi.reject.body}
          defaultValues={{ reason: '' }}
          onSubmit={(body) =>
            reject.mutateAsync({ params: { matterId: matter.id, requestId: rejected.id }, body })
          }
          onClose={() => setRejected(null)}
        >
          {(form) => (
            <TextField
              form={form}
              name="reason"
              label={say('common.reason')}
              placeholder={say('requests.sendBack.example')}
              multiline
              autoFocus
            />
          )}
        </FormSheet>
      )}
    </>
  );
}
