import type { InferType } from 'yup';
import { id, listOf, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { niceClassField, trademarkFields, type TrademarkIntake } from '../intake/trademark';
import { phrase } from '../wording/phrase';

export const MAX_BRAND_CLASSES = 10;

/** Words alone and a logo are separate marks, and each needs an application in each class. */
export const MARK_FORMS = ['name', 'logo'] as const;
export type MarkForm = (typeof MARK_FORMS)[number];

export type Ticks = Partial<Record<MarkForm, boolean | null>>;

const { niceClass: _class, description: goodsField, ...askedOnce } = trademarkFields;

/** One row of the grid. */
const brandClass = shape({
  niceClass: niceClassField,
  name: optional(yesOrNo()),
  logo: optional(yesOrNo()),
  description: optional(paragraph(phrase('brands.form.goods.missing'))).when(
    ['name', 'logo'],
    (ticks, anyText) => (ticks.some(Boolean) ? goodsField : anyText),
  ),
  /** The goods as they were filled in. A row that still has them follows the description of the business. */
  suggested: optional(paragraph(phrase('brands.form.goods.missing'))),
  /** First use is sworn to, so a class that the business has yet to enter is filed as proposed. */
  isUnused: optional(yesOrNo()),
  /** Which of the two the foreign application covers in this class. */
  priority: shape({ name: optional(yesOrNo()), logo: optional(yesOrNo()) }),
});
export type BrandClass = InferType<typeof brandClass>;

/** Each ticked box, the most important first: the name in every class, and then the logo. */
export function tickedIn<Row extends Ticks>(classes: readonly Row[]): { form: MarkForm; row: Row }[] {
  return MARK_FORMS.flatMap((form) => classes.filter((row) => row[form]).map((row) => ({ form, row })));
}

export const brandForm = shape({
  ...askedOnce,
  business: optional(paragraph(phrase('brands.form.business.missing'))),
  logoDocumentId: optional(id()).when('classes', ([classes = []], logo) =>
    classes.some((row: Ticks) => row.logo) ? logo.required(phrase('brands.form.logoMissing')) : logo,
  ),
  classes: listOf(brandClass, MAX_BRAND_CLASSES)
    .default([])
    .test('ticked', phrase('brands.form.nothingTicked'), (classes) => tickedIn(classes ?? []).length > 0),
  claimsPriority: askedOnce.claimsPriority.test(
    'covers',
    phrase('brands.form.priority.none'),
    (isClaimed, { parent }) =>
      !isClaimed || tickedIn<BrandClass>(parent.classes ?? []).some(({ form, row }) => row.priority[form]),
  ),
});
export type BrandForm = InferType<typeof brandForm>;

/** The applications that a brand form stands for. */
export function applicationsOf({
  business: _business,
  classes,
  logoDocumentId,
  ...answers
}: BrandForm): TrademarkIntake[] {
  return tickedIn(classes).map(({ form, row }) => ({
    ...answers,
    logoDocumentId: form === 'logo' ? logoDocumentId : null,
    niceClass: row.niceClass,
    description: row.description ?? '',
    ...(row.isUnused && { use: 'proposed', firstUsedOn: null }),
    claimsPriority: answers.claimsPriority && Boolean(row.priority[form]),
  }));
}
