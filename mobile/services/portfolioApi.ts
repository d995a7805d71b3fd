import { pathOf } from '@mohar/domain/contract/endpoint';
import { fileTooLarge } from '@mohar/domain/files/refusals';
import {
  type ImportReport,
  MAX_PORTFOLIO_BYTES,
  portfolioApi,
  TEMPLATE_NAME,
} from '@mohar/domain/portfolio/contract';
import { call } from '@/lib/api/client';
import { formPartOf } from '@/lib/files/deviceFiles';
import type { LinkedFile, PickedFile } from '@/lib/files/pickedFile';

export const portfolioTemplate: LinkedFile = {
  name: TEMPLATE_NAME,
  mime: portfolioApi.template.response,
  getLink: async () => ({ url: pathOf(portfolioApi.template) }),
};

export async function sendPortfolio(step: 'preview' | 'import', file: PickedFile): Promise<ImportReport> {
  if (file.sizeBytes > MAX_PORTFOLIO_BYTES) throw fileTooLarge(MAX_PORTFOLIO_BYTES);
  const data = new FormData();
  data.append('file', await formPartOf(file));
  return call(portfolioApi[step], undefined, { data });
}
