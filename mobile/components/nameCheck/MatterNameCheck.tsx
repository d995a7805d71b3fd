import { formatInstant } from '@mohar/domain/india/dates';
import { isIntake } from '@mohar/domain/intake/intake';
import { isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type ReactNode, useState } from 'react';
import { Button, Notice, Row, SectionCard } from '@/components/common';
import { FreshReportSheet, OrderReportSheet } from './ReportSheets';
import { RiskNotice } from './RiskNotice';

export function MatterNameCheck({
  matter: { id, status, intake, nameCheck },
}: {
  matter: MatterDetail;
}): ReactNode {
  const [reading, setReading] = useState<'saved' | 'fresh' | null>(null);
  if (!nameCheck || !isIntake(intake) || intake.type !== 'trademark') return null;
  const { markText, niceClass, description } = intake;
  const wasAmended =
    markText !== nameCheck.markText ||
    niceClass !== nameCheck.niceClass ||
    description !== nameCheck.description;
  const close = (): void => setReading(null);

  return (
    <SectionCard
      title="Name check"
      hint={`Saved with the order on ${formatInstant(nameCheck.checkedAt, 'D MMM YYYY')}`}
      icon="search"
      tone="blue"
    >
      {isActive(status) && <RiskNotice report={nameCheck} />}
      {wasAmended && (
        <Notice
          tone="amber"
          message="The mark or what it covers has changed since. Check again for today’s result."
        />
      )}
      <Row wrap gap="sm">
        <Button label="Read the report" variant="outlined" compact onPress={() => setReading('saved')} />
        <Button label="Check again" variant="text" compact onPress={() => setReading('fresh')} />
      </Row>
      {reading === 'saved' && (
        <OrderReportSheet matterId={id} markText={nameCheck.markText} onClose={close} />
      )}
      {reading === 'fresh' && (
        <FreshReportSheet name={{ markText, niceClass, description, matterId: id }} onClose={close} />
      )}
    </SectionCard>
  );
}
