import type { QueueItem } from '@mohar/domain/console/contract';
import type { Page } from '@mohar/domain/contract/paging';
import type { View } from '@mohar/domain/console/views';
import { describeCover, whoActs } from '@mohar/domain/docket/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { statusName, TRACK_NAMES, trackOf } from '@mohar/domain/matters/wording';
import type { Work } from '../platform/work';
import { type CsvCell, writeCsv } from '../tables/write-csv';
import { readQueue } from './read-queue';

const ROWS_PER_READ = 2000;

const COLUMNS: Record<string, (row: QueueItem) => CsvCell> = {
  Title: (row) => row.title,
  Client: (row) => row.clientName,
  Business: (row) => row.businessName,
  Type: (row) => TRACK_NAMES[trackOf(row)],
  Class: (row) => row.niceClass,
  Status: statusName,
  'Application number': (row) => row.applicationNo,
  'Registration number': (row) => row.registrationNo,
  'Next deadline': ({ deadline }) => deadline?.title,
  'Due on': ({ deadline }) => deadline?.dueOn,
  'Date confirmed': ({ deadline }) => deadline && (deadline.isEstimate ? 'No' : 'Yes'),
  'Who acts': ({ deadline }) => deadline && whoActs(deadline, 'expert'),
  Cover: ({ deadline }) => deadline && describeCover(deadline, 'expert'),
  'Waiting on client': (row) => (row.waitsOnClient ? 'Yes' : 'No'),
  'Unread messages': (row) => row.unread,
  'Opened on': (row) => dayInIndia(row.createdAt),
  'Hours waiting to be filed': (row) => row.hoursUnfiled,
  'Valid until': (row) => row.expiresOn,
};

export async function exportQueue(work: Work, expertId: string, view: View): Promise<string> {
  const rows: QueueItem[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<QueueItem> = (
      await readQueue(work, expertId, { view, cursor, limit: ROWS_PER_READ })
    ).parse();
    rows.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return writeCsv(
    Object.keys(COLUMNS),
    rows.map((row) => Object.values(COLUMNS).map((cellOf) => cellOf(row))),
  );
}
