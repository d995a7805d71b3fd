import type { IndianState } from '../india/states';
import type { Intake } from '../intake/intake';

/** Everything that an application's forms and papers are filled in from. */
export interface Filing<Kind extends Intake = Intake> {
  intake: Kind;
  client: { phone: string; email: string | null };
  /** `credential` reads like "Advocate D/1234/2015". */
  agent: {
    name: string;
    credential: string;
    address: string;
    state: IndianState;
    phone: string;
    email: string | null;
  };
  /** The applications that a general authorisation names, this one included. Null when it is for this one alone. */
  authorised: Kind[] | null;
  /** The applications that these owners ordered at one time, this one included. */
  orderedTogether: Kind[];
  govFeePaise: number;
  provisional: { applicationNo: string | null; filedOn: string | null } | null;
}

/** What the agent's authorisation cites, whom it is addressed to and what it is for. */
export interface AgentAuthority {
  law: string;
  addressee: string;
  purpose: string;
}
