import { counted } from '@mohar/domain/wording/counted';
import type { Intake } from '@mohar/domain/intake/intake';
import { awaitsFiling } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import {
  isPaperToSign,
  PAPER_PROGRESS_LABELS,
  type PaperProgress,
  PAPERS,
  progressOfPapers,
  unrequestedPapers,
} from '@mohar/domain/paperwork/papers';
import type { ReactNode } from 'react';
import { AppText, Button, Grid, SectionCard, SplitRow, Stack, StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useRequestPapers } from '@/hooks/usePaperwork';
import { navigate } from '@/lib/navigation/navigate';

const TONES: Record<PaperProgress, Tone> = { not_requested: 'grey', requested: 'amber', received: 'green' };

interface Props {
  matter: MatterDetail;
  intake: Intake;
}

export function ExpertPapersCard({ matter: { id: matterId, status, paperwork }, intake }: Props): ReactNode {
  const request = useRequestPapers();
  const missing = unrequestedPapers(intake, paperwork.paperRequests).length;
  return (
    <SectionCard icon="documents-outline" tone="blue" title="Paperwork" hint="What this filing needs">
      {progressOfPapers(intake, paperwork.paperRequests).map(({ paper, progress }) => (
        <SplitRow
          key={paper}
          end={<StatusChip label={PAPER_PROGRESS_LABELS[progress]} tone={TONES[progress]} />}
        >
          <AppText weight="medium" grow>
            {PAPERS[paper].label}
          </AppText>
        </SplitRow>
      ))}
      {missing > 0 && (
        <Button
          label={`Request ${counted(missing, 'paper')}`}
          icon="paper-plane-outline"
          onPress={() => request.mutateAsync({ params: { matterId } })}
        />
      )}
      <Grid minWidth={200}>
        <Button
          label="Filing sheet"
          icon="clipboard-outline"
          variant="outlined"
          onPress={() => navigate('FilingSheet', { matterId })}
        />
        {awaitsFiling(status) && (
          <Button
            label="Amend particulars"
            icon="create-outline"
            variant="outlined"
            onPress={() => navigate('AmendParticulars', { matterId })}
          />
        )}
      </Grid>
    </SectionCard>
  );
}

/** Requested papers have cards of their own, so the applicant sees only what is still to come. */
export function PapersAheadCard({ matter, intake }: Props): ReactNode {
  const papers = unrequestedPapers(intake, matter.paperwork.paperRequests);
  if (papers.length === 0 || !awaitsFiling(matter.status)) return null;
  return (
    <SectionCard
      icon="documents-outline"
      tone="blue"
      title="Papers to expect"
      hint="Your expert will ask when they are needed"
    >
      {papers.map((paper) => (
        <Stack key={paper} gap="xxs">
          <AppText weight="medium">{PAPERS[paper].label}</AppText>
          <AppText variant="caption">
            {isPaperToSign(paper) ? 'It comes filled in, ready to sign.' : PAPERS[paper].note}
          </AppText>
        </Stack>
      ))}
    </SectionCard>
  );
}
