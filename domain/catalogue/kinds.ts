export const SERVICE_TYPES = ['trademark', 'copyright', 'patent', 'watch', 'renewal', 'consult'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

/** Later steps of a matter that a package can pay for. */
export const COVERED_STEPS = ['examination_reply', 'hearing', 'counter_statement', 'evidence'] as const;
export type CoveredStep = (typeof COVERED_STEPS)[number];

const WORKS = ['work', 'sound_recording', 'film', 'goods_artwork'] as const;
export type WorkKind = (typeof WORKS)[number];

const YEARLY_FEES = ['years_3_to_6', 'years_7_to_10', 'years_11_to_15', 'years_16_to_20'] as const;

/** The Patent Office's charge for paying a yearly fee one to six months late. */
export const LATE_CHARGES = ['late_1', 'late_2', 'late_3', 'late_4', 'late_5', 'late_6'] as const;

/** What falls due once a patent's restoration is allowed (Patents Rules r.86). */
export const RESTORATION_DUES = ['unpaid_year', 'restoration_fee'] as const;

const PATENT_CHANGES = ['patent_name_or_address', 'patent_owner'] as const;
const COPYRIGHT_CHANGES = WORKS.flatMap((work) => [`${work}_name_or_address`, `${work}_owner`] as const);

/** What a package grants, and the variants that carry different government fees. */
export const GRANT_VARIANTS = {
  filing: ['mark', ...WORKS, 'provisional', 'complete'],
  add_on: [...COVERED_STEPS, 'fee_difference', ...LATE_CHARGES, ...RESTORATION_DUES],
  opposition: ['opposition'],
  renewal: ['on_time', 'late', 'restoration', ...YEARLY_FEES, 'patent_restoration'],
  maintenance: ['name_or_address', 'owner', ...PATENT_CHANGES, ...COPYRIGHT_CHANGES],
  watch: ['year'],
  call: ['half_hour'],
} as const;
export type GrantKind = keyof typeof GRANT_VARIANTS;
export type Variant<Kind extends GrantKind = GrantKind> = (typeof GRANT_VARIANTS)[Kind][number];

/** `small` is the lower government fee for individuals, startups and small enterprises. */
export const FEE_TIERS = ['small', 'other'] as const;
export type FeeTier = (typeof FEE_TIERS)[number];

export const GRANT_KINDS = Object.keys(GRANT_VARIANTS) as GrantKind[];

/** The rest are bought for something that exists already: a matter, a registration or an alert. */
export const SOLD_DIRECTLY: readonly GrantKind[] = ['filing', 'watch', 'call'];

const FILING_SERVICES: Record<Variant<'filing'>, ServiceType> = {
  mark: 'trademark',
  work: 'copyright',
  sound_recording: 'copyright',
  film: 'copyright',
  goods_artwork: 'copyright',
  provisional: 'patent',
  complete: 'patent',
};

export function isAmong(variants: readonly Variant[], variant: string): boolean {
  return variants.some((each) => each === variant);
}

/** The right that a package of the renewal service is for. */
export function rightKeptBy(variant: string): 'trademark' | 'patent' | 'copyright' {
  if (isAmong(COPYRIGHT_CHANGES, variant)) return 'copyright';
  const isForPatent = isAmong(
    [...YEARLY_FEES, ...LATE_CHARGES, 'patent_restoration', ...RESTORATION_DUES, ...PATENT_CHANGES],
    variant,
  );
  return isForPatent ? 'patent' : 'trademark';
}

export function feeDependsOnApplicant(variant: string): boolean {
  return isAmong(['mark', 'provisional', 'complete'], variant) || rightKeptBy(variant) === 'patent';
}

/** The services under which a package of this kind and variant can be listed. */
export function servicesFor(grants: GrantKind, variant: string): readonly ServiceType[] {
  switch (grants) {
    case 'filing':
      return [FILING_SERVICES[variant as Variant<'filing'>]];
    case 'add_on':
      return rightKeptBy(variant) === 'patent'
        ? ['renewal']
        : ['trademark', 'copyright', 'patent', 'renewal'];
    case 'opposition':
      return ['trademark'];
    case 'renewal':
    case 'maintenance':
      return ['renewal'];
    case 'watch':
      return ['watch'];
    case 'call':
      return ['consult'];
  }
}
