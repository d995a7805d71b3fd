export const FOLDERS = ['certificates', 'applications', 'agreements', 'evidence', 'other'] as const;
export type Folder = (typeof FOLDERS)[number];

export const FOLDER_LABELS: Record<Folder, string> = {
  certificates: 'Certificates',
  applications: 'Applications',
  agreements: 'Agreements',
  evidence: 'Evidence',
  other: 'Other',
};

export const FOLDER_HINTS: Record<Folder, string> = {
  certificates: 'Registration certificates. Your expert adds each one as it is issued.',
  applications: 'Logos, works, drawings, signed forms and filing receipts.',
  agreements: 'Licences, assignments and confidentiality agreements.',
  evidence: 'Dated invoices, packaging and advertisements that show your use.',
  other: 'Anything else that you want to keep safe.',
};
