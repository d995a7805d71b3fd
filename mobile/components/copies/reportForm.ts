import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { copiesApi } from '@mohar/domain/copies/contract';
import type { AppForm } from '@/components/form';

type Reported = InputOf<typeof copiesApi.report>['body'];

export type ReportForm = AppForm<Reported>;

/** What was copied, when the screen that led here says so. */
export type Original = Pick<Reported, 'right' | 'subject' | 'matterId' | 'watchId' | 'alertId'>;
