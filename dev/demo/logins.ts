export const DEMO_PASSWORD = 'mohar-demo';

/** Every made-up person's number starts so. */
export const DEMO_NUMBER_PREFIX = '+919000000';

export const DEMO_MAIL_DOMAIN = '@mohar.example';

export function demoNumber(serial: number): string {
  return `${DEMO_NUMBER_PREFIX}${String(serial).padStart(3, '0')}`;
}

function contact(mailbox: string, serial: number): { email: string; phone: string } {
  return { email: `${mailbox}${DEMO_MAIL_DOMAIN}`, phone: demoNumber(serial) };
}

export const DEMO_PEOPLE = {
  owner: { role: 'applicant', name: 'Asha Rao', ...contact('asha', 1) },
  expert: { role: 'expert', name: 'Meera Iyer', ...contact('meera', 2) },
  admin: { role: 'admin', name: 'Operations', ...contact('admin', 3) },
  largeOwner: { role: 'applicant', name: 'Harpreet Gill', ...contact('harpreet', 4) },
  busyExpert: { role: 'expert', name: 'Vikram Sethi', ...contact('vikram', 5) },
  paralegal: { role: 'paralegal', name: 'Dev Nair', ...contact('dev', 20) },
  accounts: { role: 'accounts', name: 'Lata Menon', ...contact('lata', 21) },
  partner: { role: 'applicant', name: 'Kiran Rao', ...contact('kiran', 22) },
  accountant: { role: 'applicant', name: 'Suresh Pai', ...contact('suresh', 23) },
} as const;

export type DemoLogin = keyof typeof DEMO_PEOPLE;

export const LOGIN_PURPOSES: Record<DemoLogin, string> = {
  owner: 'applicant with some of everything',
  expert: 'her expert, who gets all new work',
  admin: 'admin, at the operations desk',
  largeOwner: 'applicant with 40 marks',
  busyExpert: 'expert with 400 live matters',
  paralegal: 'paralegal on Meera’s team',
  accounts: 'accounts staff',
  partner: 'partner in Asha’s account',
  accountant: 'accountant of Asha and Harpreet',
};
