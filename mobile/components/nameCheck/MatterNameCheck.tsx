import { markAppliedFor } from '@mohar/domain/matters/intake-of';
import { isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type ReactNode, useState } from 'react';
import { Button, Notice, Row, SectionCard } from '@/components/common';
import { FreshReportSheet, OrderReportSheet } from './ReportSheets';
import { RiskNotice } from './RiskNotice';
import { say } from '@mohar/domain/wording/phrase';

export function MatterNameCheck({ matter }: { matter: MatterDetail }): ReactNode {
  const { id, status, nameCheck } = matter;
  const intake = markAppliedFor(matter);
  const [reading, setReading] = useState<'saved' | 'fresh' | null>(null);
  if (!nameCheck || !intake) return null;
  const { markText, niceClass, description } = intake;
  const wasAmended =
    markText !== nameCheck.markText ||
    niceClass !== nameCheck.niceClass ||
    description !== nameCheck.description;
  const close = (): void => setReading(null);

  return (
    <SectionCard
      title={say('names.report.title')}
      hint={say('names.saved', { at: nameCheck.checkedAt })}
      icon="search"
      tone="blue"
    >
      {isActive(status) && <RiskNotice report={nameCheck} />}
      {wasAmended && <Notice tone="amber" message={say('names.amended')} />}
      <Row wrap gap="sm">
        <Button
          label={say('names.readReport')}
          variant="outlined"
          compact
          onPress={() => setReading('saved')}
        />
        <Button
          label={say('names.compare.retry')}
          variant="text"
          compact
          onPress={() => setReading('fresh')}
        />
      </Row>
      {reading === 'saved' && (
        <OrderReportSheet matterId={id} markText={nameCheck.markText} onClose={close} />
      )}
      {reading === 'fresh' && (
        <FreshReportSheet names={[{ markText, niceClass, description, matterId: id }]} onClose={close} />
      )}
    </SectionCard>
  );
}
