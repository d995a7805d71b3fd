import type { Page } from '@mohar/domain/contract/paging';
import type { View } from '@mohar/domain/console/views';
import { describeCover, whoActs } from '@mohar/domain/docket/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { stageName } from '@mohar/domain/matters/stage';
import { statusName, trackName, trackOf } from '@mohar/domain/matters/wording';
import { word } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import type { Work } from '../platform/work';
import { type CsvCell, tabulate } from '../tables/write-csv';
import { type QueueRow, readQueue } from './read-queue';

const ROWS_PER_READ = 2000;

const COLUMNS: Record<string, (row: QueueRow) => CsvCell> = {
  Title: (row) => row.title,
  Client: (row) => row.clientName,
  Business: (row) => row.businessName,
  Type: (row) => trackName(trackOf(row)),
  Class: (row) => row.niceClass,
  Status: statusName,
  'Application number': (row) => row.applicationNo,
  'Registration number': (row) => row.registrationNo,
  'Next deadline': ({ deadline }) => deadline && word(deadline.title),
  'Due on': ({ deadline }) => deadline?.dueOn,
  'Date confirmed': ({ deadline }) => deadline && (deadline.isEstimate ? 'No' : 'Yes'),
  'Who acts': ({ deadline }) => deadline && word(whoActs(deadline, 'expert')),
  Cover: ({ deadline }) => deadline && worded(describeCover(deadline, 'expert')),
  'Waiting on client': (row) => (row.waitsOnClient ? 'Yes' : 'No'),
  'Unread messages': (row) => row.unread,
  'Opened on': (row) => dayInIndia(row.createdAt),
  'Hours waiting to be filed': (row) => row.hoursUnfiled,
  'Valid until': (row) => row.expiresOn,
  Stage: stageName,
};

async function* pagesOf(
  work: Work,
  expertId: string,
  view: View,
  search?: string,
): AsyncGenerator<QueueRow[]> {
  let cursor: string | null = null;
  do {
    const page: Page<QueueRow> = await readQueue(work, expertId, {
      view,
      search,
      cursor,
      limit: ROWS_PER_READ,
    });
    yield page.items;
    cursor = page.next;
  } while (cursor);
}

export function exportQueue(work: Work, expertId: string, view: View, search?: string): Promise<Buffer> {
  return tabulate(COLUMNS, pagesOf(work, expertId, view, search));
}
