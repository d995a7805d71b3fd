import { formatInstant } from '@mohar/domain/india/dates';
import type { Intake } from '@mohar/domain/intake/intake';
import { AMENDMENT_LABELS, changesBetween } from '@mohar/domain/paperwork/amendments';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import type { Amendment } from '@mohar/domain/paperwork/matter-part';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Grid, Notice, SectionCard } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useAnswerAmendment } from '@/hooks/usePaperwork';
import { useUser } from '@/hooks/useSession';
import { ChangeList } from './ChangeList';

function Answers(params: { matterId: string; amendmentId: string }): ReactNode {
  const answer = useAnswerAmendment();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Grid minWidth={200}>
        <Button
          label="Approve"
          icon="checkmark"
          onPress={() => answer.mutateAsync({ params, body: { approves: true } })}
        />
        <Button label="Ask for a change" variant="outlined" onPress={() => setAsking(true)} />
      </Grid>
      <AppText variant="caption">
        Answer soon: your expert may file without waiting, to secure your date.
      </AppText>
      {isAsking && (
        <FormSheet
          title="Ask for a change"
          submitLabel="Send to your expert"
          schema={paperworkApi.answerAmendment.body}
          defaultValues={{ approves: false }}
          onSubmit={(body) => answer.mutateAsync({ params, body })}
          onClose={() => setAsking(false)}
        >
          {(form) => (
            <TextField form={form} name="askedChange" label="What should change?" multiline autoFocus />
          )}
        </FormSheet>
      )}
    </>
  );
}

interface Props {
  matterId: string;
  intake: Intake;
  amendment: Amendment;
}

export function AmendmentCard({ matterId, intake, amendment }: Props): ReactNode {
  const { id, status, agreedIntake, note, askedChange, sentAt } = amendment;
  const mayAnswer = useUser().role === 'applicant' && status === 'pending';
  const changes = changesBetween(agreedIntake, intake);
  return (
    <SectionCard
      stripe={mayAnswer}
      icon="git-compare-outline"
      tone="orange"
      title={mayAnswer ? 'Changes for you to approve' : 'Amended particulars'}
      hint={`${AMENDMENT_LABELS[status]} · sent ${formatInstant(sentAt, 'D MMM, h:mm a')}`}
    >
      {note && <Notice icon="chatbubble-ellipses" title="The expert's reason" message={note} />}
      {changes.length === 0 && (
        <AppText color="body">The earlier changes were undone. Everything is as it was.</AppText>
      )}
      <ChangeList changes={changes} />
      {askedChange && (
        <Notice tone="amber" icon="chatbubble-ellipses" title="The applicant asks" message={askedChange} />
      )}
      {mayAnswer && <Answers matterId={matterId} amendmentId={id} />}
    </SectionCard>
  );
}
