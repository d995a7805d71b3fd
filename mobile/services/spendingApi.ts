import { invoicesApi } from '@mohar/domain/invoices/contract';
import { spendingApi } from '@mohar/domain/spending/contract';
import { serviceFor } from '@/lib/api/service';

export const spendingService = serviceFor(spendingApi);
export const invoicesService = serviceFor(invoicesApi);
