import { isIntake } from '@mohar/domain/intake/intake';
import { particularsOf } from '@mohar/domain/intake/particulars';
import { describeRecord } from '@mohar/domain/matters/record';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { Divider, Facts, SectionCard } from '@/components/common';
import { DocumentImage } from '@/components/files';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';

export function MatterParticulars({ matter }: { matter: MatterDetail }): ReactNode {
  const styles = useStyles();
  const intake = isIntake(matter.intake) ? matter.intake : undefined;
  const logoId = intake?.type === 'trademark' && intake.logoDocumentId;
  const record = describeRecord(matter);
  if (!intake && record.length === 0) return null;
  return (
    <SectionCard title="Particulars" icon="document-text-outline" tone="blue">
      {logoId ? (
        <DocumentImage
          documentId={logoId}
          label={`Logo of ${matter.title}`}
          contentFit="contain"
          style={styles.logo}
        />
      ) : null}
      {intake && <Facts facts={particularsOf(intake)} />}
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
