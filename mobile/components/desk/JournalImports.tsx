import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import type { JournalImport, RemarkKind } from '@mohar/domain/journal/contract';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ImportPanel } from './ImportPanel';
import {
  AppText,
  call,
  counted,
  describeCoverage,
  describeRun,
  journalApi,
  MAX_JOURNAL_BYTES,
  Notice,
  Pills,
  ProgressBar,
  QueryState,
  registerApi,
  Sheet,
  Stack,
  StatusChip,
} from './kit';
import { PagedTable } from './Records';
import { deskQueries, useList, useReply } from './requests';
import { closeSheet, openSheet } from './sheets';
import { dayAndTime, inWords } from './words';

const PROGRESS_MS = 2000;

const REMARKS: Record<RemarkKind, string> = {
  unread:
    'Damaged, scanned or in an unknown layout. Nobody is alerted to these, so have an expert read them.',
  doubtful: 'Imported, but with a particular missing or the mark garbled.',
  corrigenda: 'These correct earlier advertisements.',
  continued: 'Each carries on the entry before it.',
  other: 'Indexes, dividers, notices and blank pages.',
};

function ReportSheet({ id: importId, fileName }: JournalImport): ReactNode {
  const [kind, setKind] = useState<RemarkKind>('unread');
  const report = useReply(journalApi.report, { params: { importId } });
  const remarks = useList(journalApi.remarks, { params: { importId }, query: { kind } });
  return (
    <Sheet title={fileName} onClose={closeSheet}>
      <QueryState query={report}>
        {({ source, failure, remarks: tallies }) => (
          <>
            {failure && <Notice tone="red" title="The import stopped" message={failure} />}
            <Pills
              label="Kind"
              options={(Object.keys(REMARKS) as RemarkKind[])
                .filter((value) => value === 'unread' || tallies[value].count > 0)
                .map((value) => ({ value, label: inWords(value), count: tallies[value].count }))}
              value={kind}
              onChange={setKind}
              wrap
            />
            {source === 'journal' && tallies[kind].count > 0 && (
              <AppText color="body">{REMARKS[kind]}</AppText>
            )}
            <PagedTable
              list={remarks}
              columns={{
                [source === 'journal' ? 'Page' : 'Line']: ({ position }) => position,
                Why: ({ reason }) => reason,
              }}
              empty={['Nothing is unread', 'No page or line has been passed over.']}
            />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

function stepOf({
  state,
  readTo,
  total,
  logos,
  logosTried,
}: JournalImport): [words: string, share: number] | null {
  if (state === 'failed') return null;
  if (state === 'running' && !total) return ['Starting', 0];
  if (state === 'running' && total && readTo < total) return [`Read ${readTo} of ${total}`, readTo / total];
  if (logosTried < logos) return [`Read ${logosTried} of ${counted(logos, 'logo')}`, logosTried / logos];
  return state === 'running' ? ['Finishing', 1] : null;
}

function progressOf(item: JournalImport): ReactElement {
  const step = stepOf(item);
  if (!step) return <StatusChip label={inWords(item.state)} tone={item.state === 'done' ? 'green' : 'red'} />;
  return (
    <Stack gap="xs">
      <ProgressBar label={`Importing ${item.fileName}`} value={step[1]} />
      <AppText variant="caption">{step[0]}</AppText>
    </Stack>
  );
}

export function JournalImports(): ReactNode {
  const [today] = useState(() => dayInIndia(new Date()));
  const { data: coverage } = useReply(registerApi.coverage);
  const imports = useList(journalApi.list, { query: {} });
  const words = coverage && describeCoverage(coverage, today);
  const lacking = (coverage?.partJournals ?? []).map(
    ({ journalNo, missingClasses }) =>
      `Journal ${journalNo}: class ${missingClasses.map(describeRun).join(', ')}`,
  );
  const isBusy = imports.items.some(stepOf);
  useEffect(() => {
    if (!isBusy) return;
    const timer = setInterval(() => deskQueries.invalidateQueries({}, { cancelRefetch: false }), PROGRESS_MS);
    return () => clearInterval(timer);
  }, [isBusy]);

  return (
    <>
      {words && (
        <Notice tone={words.fallsShort ? 'amber' : 'green'} title={words.title} message={words.message} />
      )}
      {lacking.length > 0 && <Notice tone="amber" title="Parts still to add" message={lacking.join('\n')} />}
      <ImportPanel
        title="Journal and register"
        status="Each week, add every part of the issue. Adding a file again repairs or resumes it, and doubles nothing."
        needs="PDFs of the Trade Marks Journal, or tables of register entries with the columns Application number, Mark and Class"
        endings={['.pdf', '.csv', '.tsv', '.xlsx']}
        maxBytes={MAX_JOURNAL_BYTES}
        multiple
        send={(upload) => call(journalApi.import, undefined, upload)}
      />
      <PagedTable
        list={imports}
        columns={{
          File: ({ fileName, failure, journalNo, publishedOn }) => [
            fileName,
            failure ??
              (journalNo !== null &&
                `Journal ${journalNo}${publishedOn ? ` of ${formatDay(publishedOn)}` : ''}`),
          ],
          Started: ({ startedAt }) => dayAndTime(startedAt),
          Found: ({ entries, entriesAdded }) => [counted(entries, 'entry', 'entries'), `${entriesAdded} new`],
          Unread: ({ unread }) =>
            unread > 0 ? <StatusChip label={`${unread} to check`} tone="amber" /> : 'None',
          Progress: progressOf,
        }}
        actions={(item) => [{ label: 'Report', onPress: () => openSheet(<ReportSheet {...item} />) }]}
        empty={['No file has been uploaded', 'Watches and name checks know only what you import.']}
      />
    </>
  );
}
