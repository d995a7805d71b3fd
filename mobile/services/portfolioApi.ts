import { pathOf } from '@mohar/domain/contract/endpoint';
import { fileTooLarge } from '@mohar/domain/files/refusals';
import {
  type ImportChoices,
  type ImportOutcome,
  type ImportReport,
  MAX_PORTFOLIO_BYTES,
  portfolioApi,
  REPORT_TYPES,
  type ReportFormat,
  TEMPLATE_NAME,
} from '@mohar/domain/portfolio/contract';
import { reportFileName } from '@mohar/domain/portfolio/wording';
import { call } from '@/lib/api/client';
import { serviceFor } from '@/lib/api/service';
import { formPartOf } from '@/lib/files/deviceFiles';
import type { LinkedFile, PickedFile } from '@/lib/files/pickedFile';

export const portfolioService = serviceFor(portfolioApi);

export function portfolioTemplate(forFirm: boolean): LinkedFile {
  return {
    name: TEMPLATE_NAME,
    mime: portfolioApi.template.response,
    getLink: async () => ({ url: pathOf(portfolioApi.template, { query: { forFirm } }) }),
  };
}

export function portfolioReport(clientId: string, format: ReportFormat): LinkedFile {
  return {
    name: reportFileName(format),
    mime: REPORT_TYPES[format],
    getLink: () => portfolioService.reportLink({ params: { clientId, format } }),
  };
}

export interface ChosenSheet {
  file: PickedFile;
  choices: ImportChoices;
}

async function formOf(file: PickedFile): Promise<FormData> {
  if (file.sizeBytes > MAX_PORTFOLIO_BYTES) throw fileTooLarge(MAX_PORTFOLIO_BYTES);
  const data = new FormData();
  data.append('file', await formPartOf(file));
  return data;
}

export async function previewPortfolio({ file, choices }: ChosenSheet): Promise<ImportReport> {
  return call(
    portfolioApi.preview,
    { query: { choices: JSON.stringify(choices) } },
    { data: await formOf(file) },
  );
}

export interface PortfolioImport extends ChosenSheet {
  /** Also take the file's details where they differ. */
  update: boolean;
}

export async function importPortfolio({ file, choices, update }: PortfolioImport): Promise<ImportOutcome> {
  return call(
    portfolioApi.import,
    { query: { update, background: true, choices: JSON.stringify(choices) } },
    { data: await formOf(file) },
  );
}

/** Removing thousands of matters outlasts the usual wait. */
export function undoImport(portfolioImportId: string): Promise<unknown> {
  return call(portfolioApi.undo, { params: { portfolioImportId } }, { timeout: 0 });
}
