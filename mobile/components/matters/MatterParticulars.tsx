import { describeLocarno } from '@mohar/domain/designs/locarno';
import { particularsOf } from '@mohar/domain/intake/particulars';
import { intakeOf, markAppliedFor } from '@mohar/domain/matters/intake-of';
import { describeRecord } from '@mohar/domain/matters/record';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import type { ReactNode } from 'react';
import { Divider, Facts, SectionCard } from '@/components/common';
import { DocumentImage } from '@/components/files';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';

export function MatterParticulars({ matter }: { matter: MatterDetail }): ReactNode {
  const styles = useStyles();
  const intake = intakeOf(matter, 'application');
  const logoId = markAppliedFor(matter)?.logoDocumentId;
  const { locarno } = matter.portfolio;
  const record = [
    ...describeRecord(matter),
    ...(locarno ? [{ label: say('design.locarno'), value: word(describeLocarno(locarno)) }] : []),
  ];
  if (!intake && record.length === 0) return null;
  return (
    <SectionCard title={say('matters.particulars')} icon="document-text-outline" tone="blue">
      {logoId ? (
        <DocumentImage
          documentId={logoId}
          label={say('matters.logoOf', { title: matter.title })}
          contentFit="contain"
          style={styles.logo}
        />
      ) : null}
      {intake && <Facts facts={worded(particularsOf(intake))} />}
      {intake && record.length > 0 && <Divider />}
      {record.length > 0 && <Facts facts={record} />}
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // White in both themes, as on the Registry's paper, so that a black logo with no background still shows.
  logo: {
    width: 128,
    height: 128,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.onHeader,
  },
}));
