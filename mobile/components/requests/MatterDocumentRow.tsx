import { roleInParticulars } from '@mohar/domain/intake/intake';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type MatterDocument, requestsApi } from '@mohar/domain/requests/contract';
import { mayDetach, takesDocuments } from '@mohar/domain/requests/rules';
import { type ReactNode, useState } from 'react';
import { Button, confirm, IconButton } from '@/components/common';
import { DocumentRow } from '@/components/files';
import { FormSheet, TextField } from '@/components/form';
import { useDetachDocument, useRejectAnswer } from '@/hooks/useRequests';
import { useUser } from '@/hooks/useSession';

function purposeOf({ id, answers }: MatterDocument, { intake }: MatterDetail): string | undefined {
  if (answers.length > 0) return `Sent for: ${answers.map(({ label }) => label).join('; ')}`;
  const role = roleInParticulars(intake, id);
  return role ? `In the application: ${role}` : undefined;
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
      title: 'Remove from this matter?',
      message: fromExpert
        ? `${name} also leaves the client's vault, unless it is used elsewhere. The timeline records the removal.`
        : `${name} stays in your vault.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) detach.mutate({ params: { matterId: matter.id, documentId: document.id } });
  }

  function controls(): ReactNode {
    if (!takesDocuments(matter.status)) return null;
    if (role === 'expert' && answers.length > 0) {
      return answers.map((answer) => (
        <Button
          key={answer.id}
          label="Send back"
          aria-label={`Send back ${answer.label}`}
          variant="text"
          onPress={() => setRejected(answer)}
        />
      ));
    }
    return (
      mayDetach(role, matter, document) && (
        <IconButton icon="close" label={`Remove ${name}`} onPress={askToDetach} />
      )
    );
  }

  return (
    <>
      <DocumentRow document={document} hint={purposeOf(document, matter)} trailing={controls()} />
      {rejected && (
        <FormSheet
          title={`Send back “${rejected.label}”`}
          message="The request opens again, and the client sees your reason."
          submitLabel="Send back"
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
              label="Reason"
              placeholder="The second page is not signed"
              multiline
              autoFocus
            />
          )}
        </FormSheet>
      )}
    </>
  );
}
