import { awaitsFiling } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import {
  isPaperToSign,
  type PaperProgress,
  progressOfPapers,
  unrequestedPapers,
} from '@mohar/domain/paperwork/papers';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Grid, Notice, SectionCard, SplitRow, Stack, StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useMay } from '@/hooks/useAccess';
import { useRequestPapers } from '@/hooks/usePaperwork';
import { navigate } from '@/lib/navigation/navigate';

const TONES: Record<PaperProgress, Tone> = {
  not_requested: 'grey',
  requested: 'amber',
  received: 'green',
  outdated: 'red',
};

interface Props {
  matter: MatterDetail;
}

export function ExpertPapersCard({ matter }: Props): ReactNode {
  const { id: matterId, status, paperwork } = matter;
  const request = useRequestPapers();
  const isApplication = matter.kind === 'application';
  const mayAmend = useMay('file') && awaitsFiling(status) && isApplication;
  const missing = unrequestedPapers(matter, paperwork.paperRequests).length;
  const papers = progressOfPapers(matter, paperwork.paperRequests);
  return (
    <SectionCard
      icon="documents-outline"
      tone="blue"
      title={say('paperwork.card')}
      hint={say('paperwork.card.hint')}
    >
      {papers.map(({ paper, progress }) => (
        <SplitRow
          key={paper}
          end={<StatusChip label={say(`assignment.paper.${progress}`)} tone={TONES[progress]} />}
        >
          <AppText weight="medium" grow>
            {say(`paperwork.paper.${paper}`)}
          </AppText>
        </SplitRow>
      ))}
      {papers.some(({ progress }) => progress === 'outdated') && (
        <Notice tone="amber" message={say('assignment.authorisation.outdated')} />
      )}
      {missing > 0 && (
        <Button
          label={say('paperwork.request', { count: missing })}
          icon="paper-plane-outline"
          variant="outlined"
          onPress={() => request.mutateAsync({ params: { matterId } })}
        />
      )}
      <Grid minWidth={200}>
        <Button
          label={say('paperwork.filingSheet')}
          icon="clipboard-outline"
          variant="outlined"
          onPress={() => navigate(isApplication ? 'FilingSheet' : 'Drafting', { matterId })}
        />
        {mayAmend && (
          <Button
            label={say('paperwork.amend')}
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
export function PapersAheadCard({ matter }: Props): ReactNode {
  const papers = unrequestedPapers(matter, matter.paperwork.paperRequests);
  // The firm may be on record for a registration already, so the expert decides whether to ask.
  const isCertain = matter.kind === 'application' || matter.kind === 'opposition';
  if (!isCertain || papers.length === 0 || !awaitsFiling(matter.status)) return null;
  return (
    <SectionCard
      icon="documents-outline"
      tone="blue"
      title={say('paperwork.ahead')}
      hint={say('paperwork.ahead.hint')}
    >
      {papers.map((paper) => (
        <Stack key={paper} gap="xxs">
          <AppText weight="medium">{say(`paperwork.paper.${paper}`)}</AppText>
          <AppText variant="caption">
            {isPaperToSign(paper) ? say('paperwork.ahead.filledIn') : say(`paperwork.paper.${paper}.note`)}
          </AppText>
        </Stack>
      ))}
    </SectionCard>
  );
}
