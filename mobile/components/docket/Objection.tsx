import { nameObjection } from '@mohar/domain/docket/objections';
import type { CitedMark } from '@mohar/domain/docket/step-details';
import type { Stage } from '@mohar/domain/matters/stage';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Accordion, AppText, SplitRow, Stack, StatusChip } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { nameCopiedStatus } from '@/lib/renewals/statusOptions';

const UNDER_OBJECTION: Stage[] = ['objected', 'replied', 'hearing', 'heard'];

function CitedMarkRow({ cited }: { cited: CitedMark }): ReactNode {
  const styles = useStyles();
  const { mark, niceClass, proprietor, status, goods } = cited;
  const number = say('story.cited.number', { number: cited.number });
  const facts = [
    mark && number,
    niceClass && say('story.cited.class', { niceClass: String(niceClass) }),
    proprietor,
  ];
  return (
    <Stack gap="xxs" style={styles.mark}>
      <SplitRow gap="sm" end={status ? <StatusChip label={nameCopiedStatus(status)} tone="blue" /> : null}>
        <AppText variant="strong" selectable grow>
          {mark ?? number}
        </AppText>
      </SplitRow>
      <AppText variant="caption" selectable>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {goods ? (
        <AppText variant="small" color="body" numberOfLines={4}>
          {goods}
        </AppText>
      ) : null}
    </Stack>
  );
}

/** The latest report's grounds and cited marks, in plain words. */
export function Objection({ matter, stage }: { matter: MatterDetail; stage: Stage }): ReactNode {
  const report = matter.docket.steps.find(({ step }) => step.endsWith('examination_report'))?.details;
  const grounds = report?.grounds ?? [];
  const marks = (report?.citedMarks ?? []).map((cited, index) => <CitedMarkRow key={index} cited={cited} />);
  if (!UNDER_OBJECTION.includes(stage) || grounds.length + marks.length === 0) return null;
  return (
    <Stack gap="sm">
      <AppText variant="overline" heading>
        {say('story.objection.title')}
      </AppText>
      {grounds.map((ground) => (
        <Stack key={ground} gap="xxs">
          <AppText variant="strong">{nameObjection(ground)}</AppText>
          <AppText variant="small" color="body">
            {say(`details.objection.${ground}.meaning`)}
          </AppText>
        </Stack>
      ))}
      {marks.length > 0 && (
        <Accordion title={say('story.objection.cited', { count: marks.length })}>{marks}</Accordion>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { padding: space.md, borderRadius: radius.field, borderWidth: 1, borderColor: colors.divider },
}));
