import type { Intake } from '@mohar/domain/intake/intake';
import { changesBetween } from '@mohar/domain/paperwork/amendments';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import type { Amendment } from '@mohar/domain/paperwork/matter-part';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Grid, Notice, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useAnswerAmendment } from '@/hooks/usePaperwork';
import { AskForChangeSheet } from './AskForChangeSheet';
import { ChangeList } from './ChangeList';

function Answers(params: { matterId: string; amendmentId: string }): ReactNode {
  const answer = useAnswerAmendment();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Grid minWidth={200}>
        <Button
          label={say('drafting.approve')}
          icon="checkmark"
          onPress={() => answer.mutateAsync({ params, body: { approves: true } })}
        />
        <Button label={say('paperwork.amendment.ask')} variant="outlined" onPress={() => setAsking(true)} />
      </Grid>
      <AppText variant="caption">{say('paperwork.amendment.answerSoon')}</AppText>
      {isAsking && (
        <AskForChangeSheet
          title={say('paperwork.amendment.ask')}
          schema={paperworkApi.answerAmendment.body}
          onSubmit={(body) => answer.mutateAsync({ params, body })}
          onClose={() => setAsking(false)}
        />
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
  const mayAnswer = useMay('instruct') && status === 'pending';
  const changes = changesBetween(agreedIntake, intake);
  return (
    <SectionCard
      stripe={mayAnswer}
      icon="git-compare-outline"
      tone="orange"
      title={mayAnswer ? say('paperwork.toApprove') : say('paperwork.amendment')}
      hint={say('paperwork.amendment.sent', { status, at: sentAt })}
    >
      {note && <Notice icon="chatbubble-ellipses" title={say('paperwork.amendment.reason')} message={note} />}
      {changes.length === 0 && <AppText color="body">{say('paperwork.amendment.undone')}</AppText>}
      <ChangeList changes={changes} />
      {askedChange && (
        <Notice
          tone="amber"
          icon="chatbubble-ellipses"
          title={say('paperwork.amendment.asks')}
          message={askedChange}
        />
      )}
      {mayAnswer && <Answers matterId={matterId} amendmentId={id} />}
    </SectionCard>
  );
}
