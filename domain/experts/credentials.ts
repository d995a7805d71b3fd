export const CREDENTIALS = ['advocate', 'trademark_agent', 'patent_agent'] as const;
export type Credential = (typeof CREDENTIALS)[number];
