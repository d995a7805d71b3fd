export const FOLDERS = ['certificates', 'applications', 'agreements', 'evidence', 'other'] as const;
export type Folder = (typeof FOLDERS)[number];
