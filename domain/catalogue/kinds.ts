export const SERVICE_TYPES = ['trademark', 'copyright', 'patent', 'watch', 'renewal', 'consult'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

/** Later steps of a matter that a package can pay for. */
export const COVERED_STEPS = ['examination_reply', 'hearing', 'counter_statement'] as const;
export type CoveredStep = (typeof COVERED_STEPS)[number];

/** What a package grants, and the variants that carry different government fees. */
export const GRANT_VARIANTS = {
  filing: ['mark', 'work', 'sound_recording', 'film', 'goods_artwork', 'provisional', 'complete'],
  add_on: [...COVERED_STEPS, 'fee_difference'],
  opposition: ['opposition'],
  renewal: [
    'on_time',
    'late',
    'restoration',
    'years_3_to_6',
    'years_7_to_10',
    'years_11_to_15',
    'years_16_to_20',
  ],
  maintenance: ['name_or_address', 'owner'],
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

/** The services under which a package of this kind and variant can be listed. */
export function servicesFor(grants: GrantKind, variant: string): readonly ServiceType[] {
  switch (grants) {
    case 'filing':
      return [FILING_SERVICES[variant as Variant<'filing'>]];
    case 'add_on':
      return ['trademark', 'copyright', 'patent', 'renewal'];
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
