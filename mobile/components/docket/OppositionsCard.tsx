import { oppositionOf, standingOppositions } from '@mohar/domain/docket/oppositions';
import { nameOpposition } from '@mohar/domain/docket/step-details';
import { stepTitle } from '@mohar/domain/docket/steps';
import type { Stage } from '@mohar/domain/matters/stage';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, SectionCard, SplitRow, Stack, StatusChip } from '@/components/common';
import { TRACK_LOOKS } from '@/lib/matters/looks';

/** Each opponent, and how far their case has come. */
export function OppositionsCard({ matter, stage }: { matter: MatterDetail; stage: Stage }): ReactNode {
  const { steps } = matter.docket;
  const standing = standingOppositions(steps);
  if (stage !== 'opposed' && !standing.some(({ step }) => step === 'post_grant_opposed')) return null;
  const all = steps.filter((step) => oppositionOf(step) === step.id);
  return (
    <SectionCard title={say('story.oppositions.title', { count: all.length })} {...TRACK_LOOKS.opposition}>
      {all.map((opening) => {
        const latest = steps.find((step) => oppositionOf(step) === opening.id) ?? opening;
        const stands = standing.includes(opening);
        return (
          <SplitRow
            key={opening.id}
            end={
              <StatusChip
                label={say(stands ? 'story.oppositions.stands' : 'story.oppositions.ended')}
                tone={stands ? 'red' : 'green'}
              />
            }
          >
            <Stack gap="xxs" grow>
              <AppText variant="strong">{nameOpposition(opening)}</AppText>
              <AppText variant="caption">
                {say('story.oppositions.latest', { step: stepTitle(latest.step), day: latest.happenedOn })}
              </AppText>
            </Stack>
          </SplitRow>
        );
      })}
    </SectionCard>
  );
}
