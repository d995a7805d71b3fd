import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { docketApi } from '@mohar/domain/docket/contract';
import { quotesApi } from '@mohar/domain/docket/quotes';
import { serviceFor } from '@/lib/api/service';

export const docketService = serviceFor(docketApi);
export const calendarService = serviceFor(calendarApi);
export const quotesService = serviceFor(quotesApi);
