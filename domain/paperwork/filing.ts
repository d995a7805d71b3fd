import type { Intake } from '../intake/intake';

/** Everything that an application's forms and papers are filled in from. */
export interface Filing<Kind extends Intake = Intake> {
  intake: Kind;
  client: { phone: string; email: string | null };
  /** `credential` reads like "Advocate D/1234/2015". */
  agent: { name: string; credential: string; address: string; phone: string; email: string | null };
  govFeePaise: number;
  provisional: { applicationNo: string | null; filedOn: string | null } | null;
}
