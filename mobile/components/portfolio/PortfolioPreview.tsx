import {
  countToAdd,
  type ImportReport,
  ROW_OUTCOMES,
  type RowOutcome,
  SAMPLE_ROWS,
} from '@mohar/domain/portfolio/contract';
import { describePlace, outcomeHeading } from '@mohar/domain/portfolio/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  AppText,
  Button,
  Card,
  type IconName,
  IconSquare,
  ListScreen,
  Notice,
  Pills,
  Row,
  SideIcon,
  SplitRow,
  Stack,
  StatusChip,
  toast,
} from '@/components/common';
import { Checkbox } from '@/components/form';
import type { Tone } from '@/constants/colors';
import { useIsStaff } from '@/hooks/useAccess';
import { type ChosenSheet, useImportPortfolio } from '@/hooks/usePortfolio';
import { showImported } from '@/lib/renewals/showImported';
import { SheetQuestions } from './SheetQuestions';

const OUTCOME_LOOKS: Record<RowOutcome, { icon: IconName; tone: Tone }> = {
  queried: { icon: 'help', tone: 'red' },
  undated: { icon: 'calendar-outline', tone: 'red' },
  faulty: { icon: 'close', tone: 'red' },
  differs: { icon: 'swap-horizontal', tone: 'amber' },
  doubtful: { icon: 'alert', tone: 'amber' },
  ready: { icon: 'checkmark', tone: 'green' },
  known: { icon: 'checkmark-done', tone: 'grey' },
};

function actionLabel(added: number, updated: number): string {
  if (updated === 0) return say('portfolio.add', { count: added });
  return added === 0
    ? say('portfolio.update', { count: updated })
    : say('portfolio.addAndUpdate', { added, updated });
}

interface Props {
  sheet: ChosenSheet;
  report: ImportReport;
  /** The report is about to change, after an answer. */
  isReading: boolean;
  onAnswer: (sheet: ChosenSheet) => void;
  onChangeFile: () => void;
  /** A long import has begun, and goes on in the background. */
  onRunning: (importId: string) => void;
}

export function PortfolioPreview({
  sheet,
  report,
  isReading,
  onAnswer,
  onChangeFile,
  onRunning,
}: Props): ReactNode {
  const isStaff = useIsStaff();
  const { file, choices } = sheet;
  const importPortfolio = useImportPortfolio();
  const { counts } = report;
  const toAdd = countToAdd(report);
  const [alsoUpdate, setAlsoUpdate] = useState(false);
  const [chosen, setChosen] = useState<RowOutcome>();
  const outcomes = ROW_OUTCOMES.filter((outcome) => counts[outcome] > 0);
  const shown = outcomes.find((outcome) => outcome === chosen) ?? outcomes[0];
  const isLong = report.rows.length > SAMPLE_ROWS && outcomes.length > 1;
  // With nothing to add, updating is the one thing that the button can do.
  const update = counts.differs > 0 && (toAdd === 0 || alsoUpdate);

  async function confirm(): Promise<void> {
    const done = await importPortfolio.mutateAsync({ ...sheet, update });
    if (done.runningId) return onRunning(done.runningId);
    const added = countToAdd(done);
    toast.success(
      update
        ? say('portfolio.updated', { added, updated: done.counts.differs })
        : say('portfolio.added', { count: added }),
    );
    showImported(isStaff);
  }

  return (
    <ListScreen
      narrow
      title={say('portfolio.preview')}
      subtitle={say('portfolio.preview.subtitle')}
      overlap={
        <Stack>
          <SplitRow
            minWidth={150}
            end={
              <Button
                label={say('common.change')}
                aria-label={say('portfolio.changeFile')}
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
            {report.newClients > 0 && (
              <StatusChip tone="blue" label={say('portfolio.newClients', { count: report.newClients })} />
            )}
            {outcomes.map((outcome) => (
              <StatusChip
                key={outcome}
                tone={OUTCOME_LOOKS[outcome].tone}
                label={say('portfolio.count', { outcome, count: counts[outcome] })}
              />
            ))}
          </Row>
        </Stack>
      }
      header={
        <>
          <SheetQuestions
            report={report}
            choices={choices}
            onAnswer={(answered) => onAnswer({ file, choices: answered })}
          />
          {counts.faulty > 0 && toAdd > 0 && <Notice message={say('portfolio.preview.goodRowsNow')} />}
          {isLong && (
            <Pills
              wrap
              label={say('portfolio.rows')}
              options={outcomes.map((value) => ({
                value,
                label: say('portfolio.count', { outcome: value, count: counts[value] }),
              }))}
              value={shown}
              onChange={setChosen}
            />
          )}
        </>
      }
      footer={
        toAdd + counts.differs > 0 ? (
          <>
            {toAdd > 0 && counts.differs > 0 && (
              <Checkbox
                label={say('portfolio.alsoUpdate', { count: counts.differs })}
                checked={alsoUpdate}
                onChange={setAlsoUpdate}
              />
            )}
            <Button
              label={actionLabel(toAdd, update ? counts.differs : 0)}
              disabled={isReading}
              onPress={confirm}
            />
          </>
        ) : (
          <Button label={say('portfolio.chooseAnother')} variant="outlined" onPress={onChangeFile} />
        )
      }
      query={{ data: report, error: null, refetch: () => undefined }}
      items={report.rows
        .map((row, index) => ({ ...row, id: String(index) }))
        .filter(({ outcome }) => !isLong || outcome === shown)}
      groupOf={({ outcome }) => outcomeHeading(outcome, counts[outcome])}
      empty={{
        icon: 'grid-outline',
        title: say('portfolio.preview.empty'),
        message: say('portfolio.preview.empty.hint'),
      }}
      renderItem={({ outcome, title, message, ...place }) => (
        <Card>
          <Row align="flex-start">
            <IconSquare {...OUTCOME_LOOKS[outcome]} size={32} round />
            <Stack gap="xxs" grow>
              <SplitRow
                minWidth={100}
                end={<AppText variant="caption">{word(describePlace(place))}</AppText>}
              >
                <AppText variant="strong" numberOfLines={2} grow>
                  {title}
                </AppText>
              </SplitRow>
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
