import { formatRupees } from '../india/money';
import type { ServiceType } from './kinds';

export const SERVICE_LABELS: Record<ServiceType, string> = {
  trademark: 'Trademark',
  copyright: 'Copyright',
  patent: 'Patent',
  watch: 'Watch',
  renewal: 'Renewal',
  consult: 'Consult',
};

export const SERVICE_PURPOSES: Record<ServiceType, string> = {
  trademark: 'Protect a brand name or logo, in one class',
  copyright: 'Register one creative work',
  patent: 'Apply to protect one invention',
  watch: 'Hear when someone comes close to what you own',
  renewal: 'Keep a registration in force',
  consult: 'Talk it through with a lawyer or agent',
};

export function governmentFeeNote(govFeeInr: number): string {
  return govFeeInr > 0 ? `${formatRupees(govFeeInr)} government fees included` : 'No government fee';
}
