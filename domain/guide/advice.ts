import type { Package } from '../catalogue/contract';
import type { ServiceType, Variant } from '../catalogue/kinds';
import { fitsFee } from '../catalogue/pick-package';
import { soldDirectly } from '../catalogue/price-list';
import { likelyFeeTier } from '../intake/needed-package';
import type { KnownOwner } from '../intake/owner';
import type { Answer } from './questions';

export type Verdict = 'urgent' | 'advised' | 'doubtful' | 'extra' | 'impossible';

interface Rule {
  /** Any one of these answers leads to it. */
  when: readonly Answer[];
  verdict: Verdict;
  /** Left out when there is nothing to buy. */
  service?: ServiceType;
  variant?: Variant;
}

/** Most pressing first: what one public showing would destroy, then what a rival could file before you. */
const RULES = {
  copy: { when: ['copied'], verdict: 'urgent' },
  patent: { when: ['secret'], verdict: 'urgent', service: 'patent' },
  design: { when: ['unseen_shape'], verdict: 'urgent', service: 'design' },
  late_patent: { when: ['lately_shown'], verdict: 'doubtful', service: 'consult' },
  name: { when: ['own_name', 'unsure_name'], verdict: 'advised', service: 'trademark' },
  logo: { when: ['logo'], verdict: 'advised', service: 'trademark' },
  work: { when: ['work'], verdict: 'advised', service: 'copyright' },
  software: { when: ['software'], verdict: 'advised', service: 'copyright', variant: 'work' },
  plain_name: { when: ['plain_name'], verdict: 'doubtful' },
  working_shape: { when: ['working_shape'], verdict: 'doubtful', service: 'consult' },
  artwork: { when: ['logo'], verdict: 'extra', service: 'copyright', variant: 'goods_artwork' },
  seen_shape: { when: ['seen_shape'], verdict: 'impossible' },
  public_invention: { when: ['long_public'], verdict: 'impossible' },
  recipe: { when: ['recipe'], verdict: 'impossible' },
  idea: { when: ['idea'], verdict: 'impossible' },
} satisfies Record<string, Rule>;

export interface Advice extends Rule {
  name: keyof typeof RULES;
}

export function adviseOn(answers: readonly Answer[]): Advice[] {
  return (Object.keys(RULES) as Advice['name'][])
    .map((name): Advice => ({ name, ...RULES[name] }))
    .filter(({ when }) => when.some((answer) => answers.includes(answer)));
}

/** Those that lead to a filing. */
export function countFilings(advice: Advice[]): number {
  return advice.filter(({ service, verdict }) => service && (verdict === 'urgent' || verdict === 'advised'))
    .length;
}

/** Null when the firm has nothing on sale for it. */
export function lowestPrice(
  { service, variant }: Advice,
  catalogue: Package[],
  recentOwners: KnownOwner[],
): number | null {
  if (!service) return null;
  const feeTier = likelyFeeTier(service, recentOwners);
  const prices = soldDirectly(service, catalogue)
    .filter((offer) => fitsFee(offer, { variant, feeTier }))
    .map(({ priceInr }) => priceInr);
  return prices.length > 0 ? Math.min(...prices) : null;
}
