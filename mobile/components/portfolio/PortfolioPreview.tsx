import {
  countToAdd,
  type ImportReport,
  ROW_OUTCOMES,
  type RowOutcome,
} from '@mohar/domain/portfolio/contract';
import { OUTCOME_LABELS, outcomeHeading } from '@mohar/domain/portfolio/wording';
import { counted } from '@mohar/domain/wording/counted';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  Card,
  type IconName,
  IconSquare,
  ListScreen,
  Notice,
  Row,
  SideIcon,
  SplitRow,
  Stack,
  StatusChip,
  toast,
} from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useImportPortfolio } from '@/hooks/usePortfolio';
import type { PickedFile } from '@/lib/files/pickedFile';
import { returnToRenewals } from '@/lib/renewals/returnToRenewals';

const OUTCOME_LOOKS: Record<RowOutcome, { icon: IconName; tone: Tone }> = {
  faulty: { icon: 'close', tone: 'red' },
  doubtful: { icon: 'alert', tone: 'amber' },
  ready: { icon: 'checkmark', tone: 'green' },
  known: { icon: 'checkmark-done', tone: 'grey' },
  unregistered: { icon: 'time-outline', tone: 'grey' },
};

interface Props {
  file: PickedFile;
  report: ImportReport;
  onChangeFile: () => void;
}

export function PortfolioPreview({ file, report, onChangeFile }: Props): ReactNode {
  const importPortfolio = useImportPortfolio();
  const { counts } = report;
  const toAdd = countToAdd(report);

  async function add(): Promise<void> {
    const done = await importPortfolio.mutateAsync(file);
    toast.success(`Added ${counted(countToAdd(done), 'registration')}`);
    returnToRenewals();
  }

  return (
    <ListScreen
      narrow
      title="Check and confirm"
      subtitle="Nothing has been added yet"
      overlap={
        <Stack>
          <SplitRow
            minWidth={150}
            end={
              <Button
                label="Change"
                aria-label="Change file"
                variant="text"
                disabled={importPortfolio.isPending}
                onPress={onChangeFile}
              />
            }
          >
            <SideIcon icon="grid-outline" tone="green" />
            <AppText variant="strong" numberOfLines={2} grow>
              {file.name}
            </AppText>
          </SplitRow>
          <Row gap="sm" wrap>
            {ROW_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
              <StatusChip
                key={outcome}
                tone={OUTCOME_LOOKS[outcome].tone}
                label={`${counts[outcome].toLocaleString('en-IN')} ${OUTCOME_LABELS[outcome]}`}
              />
            ))}
          </Row>
        </Stack>
      }
      header={
        counts.faulty > 0 &&
        toAdd > 0 && (
          <Notice message="You can add the good rows now, then fix the others and import the file again. Nothing is added twice." />
        )
      }
      footer={
        toAdd > 0 ? (
          <Button label={`Add ${counted(toAdd, 'registration')}`} onPress={add} />
        ) : (
          <Button label="Choose another file" variant="outlined" onPress={onChangeFile} />
        )
      }
      query={{ data: report, error: null, refetch: () => undefined }}
      items={report.rows.map((row, index) => ({ ...row, id: String(index) }))}
      groupOf={({ outcome }) => outcomeHeading(outcome, counts[outcome])}
      empty={{ icon: 'grid-outline', title: 'No rows', message: 'Choose another file.' }}
      renderItem={({ line, outcome, title, message }) => (
        <Card>
          <Row align="flex-start">
            <IconSquare {...OUTCOME_LOOKS[outcome]} size={32} round />
            <Stack gap="xxs" grow>
              <Row gap="sm">
                <AppText variant="strong" numberOfLines={2} grow>
                  {title}
                </AppText>
                <AppText variant="caption">Line {line}</AppText>
              </Row>
              <AppText variant="small" color="body">
                {message}
              </AppText>
            </Stack>
          </Row>
        </Card>
      )}
    />
  );
}
