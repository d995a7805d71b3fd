import { type Right, RIGHT_NAMES } from '../rights/names';
import { FEE_BANDS } from './fee-bands';
import { NOTICE_KINDS } from '../matters/status';

export const SERVICE_TYPES = [...RIGHT_NAMES, 'watch', 'renewal', 'consult'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

/** Later steps of a matter that a package can pay for. */
export const COVERED_STEPS = ['examination_reply', 'hearing', 'counter_statement', 'evidence'] as const;
export type CoveredStep = (typeof COVERED_STEPS)[number];

const WORKS = ['work', 'sound_recording', 'film', 'goods_artwork'] as const;
export type WorkKind = (typeof WORKS)[number];

/** The Patent Office's charge for paying a yearly fee one to six months late. */
export const LATE_CHARGES = ['late_1', 'late_2', 'late_3', 'late_4', 'late_5', 'late_6'] as const;

/** What falls due once a patent's restoration is allowed (Patents Rules r.86). */
export const RESTORATION_DUES = ['unpaid_year', 'restoration_fee'] as const;

/** Forms 7A and 7, which are filed against someone else. */
export const OPPOSITION_FEES = ['pre_grant_opposition', 'post_grant_opposition'] as const;

/** What the Patent Office charges in the course of a case: a further month of some period, or an opposition. */
const CASE_FEES = ['reply_month', 'statement_month', 'general_month', ...OPPOSITION_FEES] as const;

/** Each right's government fees, by what they buy. `tiered` names those that depend on the applicant. */
const FEES = {
  trademark: {
    filing: ['mark'],
    add_on: [],
    renewal: ['on_time', 'late', 'restoration'],
    // A new name has a fee of its own, which leaves `name_or_address` for an address.
    maintenance: ['name_or_address', 'name', 'owner'],
    tiered: ['filing'],
  },
  copyright: {
    filing: WORKS,
    add_on: [],
    renewal: [],
    maintenance: WORKS.flatMap((work) => [`${work}_name_or_address`, `${work}_owner`] as const),
    tiered: [],
  },
  patent: {
    filing: ['provisional', 'complete'],
    add_on: [...LATE_CHARGES, ...RESTORATION_DUES, ...CASE_FEES],
    renewal: [...FEE_BANDS, 'patent_restoration'],
    maintenance: ['patent_name_or_address', 'patent_owner'],
    tiered: ['filing', 'add_on', 'renewal', 'maintenance'],
  },
  design: {
    filing: ['design'],
    add_on: ['design_month'],
    renewal: ['design_extension', 'design_restoration'],
    maintenance: ['design_name_or_address', 'design_owner'],
    tiered: ['filing', 'add_on', 'renewal', 'maintenance'],
  },
} as const satisfies Record<Right, Record<FeeKind, readonly string[]> & { tiered: readonly FeeKind[] }>;

const FEE_KINDS = ['filing', 'add_on', 'renewal', 'maintenance'] as const;
type FeeKind = (typeof FEE_KINDS)[number];

function variantsOf<Kind extends FeeKind>(kind: Kind): (typeof FEES)[Right][Kind][number][] {
  return RIGHT_NAMES.flatMap((right) => FEES[right][kind]);
}

/** What a package grants, and the variants that carry different government fees. */
export const GRANT_VARIANTS = {
  filing: variantsOf('filing'),
  add_on: [...COVERED_STEPS, 'fee_difference', 'take_over', ...variantsOf('add_on')],
  opposition: ['opposition'],
  notice: NOTICE_KINDS,
  renewal: variantsOf('renewal'),
  maintenance: variantsOf('maintenance'),
  watch: ['year'],
  call: ['half_hour'],
} as const;
export type GrantKind = keyof typeof GRANT_VARIANTS;
export type Variant<Kind extends GrantKind = GrantKind> = (typeof GRANT_VARIANTS)[Kind][number];

/** `small` is the lower government fee for individuals, startups and small enterprises. */
export const FEE_TIERS = ['small', 'other'] as const;
export type FeeTier = (typeof FEE_TIERS)[number];

export const GRANT_KINDS = Object.keys(GRANT_VARIANTS) as GrantKind[];

/** The rest are bought for something that exists already: a matter, a registration, an alert or a reported copy. */
export const SOLD_DIRECTLY: readonly GrantKind[] = ['filing', 'watch', 'call'];

export function isAmong(variants: readonly Variant[], variant: string): boolean {
  return variants.some((each) => each === variant);
}

/** Undefined for a variant that any right can need, such as a hearing. */
export function rightOf(variant: string): Right | undefined {
  return RIGHT_NAMES.find((right) => FEE_KINDS.some((kind) => isAmong(FEES[right][kind], variant)));
}

export function feeDependsOnApplicant(variant: string): boolean {
  return Object.values(FEES).some((fees) => fees.tiered.some((kind) => isAmong(fees[kind], variant)));
}

/** The services under which a package of this kind and variant can be listed. */
export function servicesFor(grants: GrantKind, variant: string): readonly ServiceType[] {
  const right = rightOf(variant);
  switch (grants) {
    case 'filing':
      return right ? [right] : [];
    case 'add_on':
      if (isAmong([...LATE_CHARGES, ...RESTORATION_DUES], variant)) return ['renewal'];
      if (variant === 'take_over') return RIGHT_NAMES;
      return right ? [right] : [...RIGHT_NAMES, 'renewal'];
    case 'opposition':
      return ['trademark'];
    case 'renewal':
    case 'maintenance':
      return ['renewal'];
    case 'notice':
    case 'watch':
      return ['watch'];
    case 'call':
      return ['consult'];
  }
}
