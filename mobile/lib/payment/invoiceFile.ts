import { invoiceFileName, type InvoiceKind } from '@mohar/domain/invoices/invoice';
import { invoicesService } from '@/services/spendingApi';
import type { LinkedFile } from '../files/pickedFile';

export function invoiceFile(orderId: string, kind: InvoiceKind, serial: string): LinkedFile {
  return {
    name: invoiceFileName(serial),
    mime: 'application/pdf',
    getLink: () => invoicesService.link({ params: { orderId, kind } }),
  };
}
