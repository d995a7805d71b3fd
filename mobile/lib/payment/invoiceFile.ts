import { invoiceFileName, type InvoiceKind } from '@mohar/domain/invoices/invoice';
import { invoicesService } from '@/services/spendingApi';
import { transfersService } from '@/services/transfersApi';
import type { LinkedFile } from '../files/pickedFile';

export function invoiceFile(orderId: string, kind: InvoiceKind, serial: string, part?: number): LinkedFile {
  return {
    name: invoiceFileName(serial),
    mime: 'application/pdf',
    getLink: () => invoicesService.link({ params: { orderId, kind }, query: { part } }),
  };
}

export function proformaFile(orderId: string, code: string): LinkedFile {
  return {
    name: `${code}.pdf`,
    mime: 'application/pdf',
    getLink: () => transfersService.proformaLink({ params: { orderId } }),
  };
}
