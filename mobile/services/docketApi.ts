import { calendarApi, docketApi } from '@mohar/domain/docket/contract';
import { serviceFor } from '@/lib/api/service';

export const docketService = serviceFor(docketApi);
export const calendarService = serviceFor(calendarApi);
