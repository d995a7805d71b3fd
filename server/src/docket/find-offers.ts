import { addOnFor } from '@mohar/domain/docket/cover';
import { QUOTE_DAYS } from '@mohar/domain/docket/quotes';
import { RULE_NAMES } from '@mohar/domain/docket/rules';
import type { Day } from '@mohar/domain/india/dates';
import { isActive } from '@mohar/domain/matters/status';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { matterIsEngaged, statusIs } from '../matters/find-matter';
import { isRunning } from './find-deadlines';

const addOnByRule = sql.lit(
  JSON.stringify(Object.fromEntries(RULE_NAMES.map((rule) => [rule, addOnFor(rule)]))),
);

function paysForDeadline(that: Expression<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select from deadlines join packages as offered on offered.id = add_on_offers.package_id
    where deadlines.matter_id = add_on_offers.matter_id and ${addOnByRule}::jsonb ->> rule = any (offered.covers) and ${that}
  )`;
}

/** The domain's `takesQuotes`, for a query on `matters`. */
export const matterTakesQuotes = sql<boolean>`(${matterIsEngaged} or matters.status = 'registered' or matters.is_tracked)`;

/**
 * For a query on `add_on_offers` and `matters`. An offer stands while its work is due and unpaid. One made ahead of any
 * deadline stands until that work is over, or the matter is decided or reopened. Nothing is deleted, so a take-back restores it.
 * A quote stands for its days, while there is an expert to do the work.
 */
export function offerStands(today: Day | Expression<Day>): RawBuilder<boolean> {
  return sql`(case when exists (select from packages as quote where quote.id = add_on_offers.package_id and client_id is not null)
  then ${matterTakesQuotes} and matters.expert_id is not null
    and (add_on_offers.offered_at at time zone 'Asia/Kolkata')::date + ${sql.lit(QUOTE_DAYS)} >= ${today}
  else (${matterIsEngaged} or (matters.status = 'registered' and add_on_offers.offered_in = 'registered')) and (
    ${paysForDeadline(sql`${isRunning(today)} and not is_covered`)}
    or (
      not add_on_offers.was_due
      and (${statusIs(isActive, 'addOnOffers.offeredIn')}) = (${statusIs(isActive)})
      and not ${paysForDeadline(sql`closed_at > add_on_offers.offered_at`)}
    )
  ) end)`;
}
