export const STAFF_ROLES = ['expert', 'paralegal', 'accounts', 'admin'] as const;

/** What a person is. */
export const USER_ROLES = ['applicant', ...STAFF_ROLES] as const;

/** What an applicant becomes while they work in an account that someone else owns. */
export const GUEST_ROLES = ['partner', 'accountant'] as const;

export const ROLES = [...USER_ROLES, ...GUEST_ROLES] as const;

export type Role = (typeof ROLES)[number];
export type GuestRole = (typeof GUEST_ROLES)[number];
