export const ROLES = ['applicant', 'expert', 'admin'] as const;

export type Role = (typeof ROLES)[number];

/** The two people on a matter. */
export const APPLICANT_OR_EXPERT = ['applicant', 'expert'] as const;
