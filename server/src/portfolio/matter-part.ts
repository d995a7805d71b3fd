import { RULE_NAMES, RULES } from '@mohar/domain/docket/rules';
import type { Step } from '@mohar/domain/docket/steps';
import type { PortfolioOnMatter } from '@mohar/domain/portfolio/matter-part';
import {
  ANSWER_PATTERNS,
  dateAskedFor,
  type MissingDate,
  stepBehindStatus,
} from '@mohar/domain/portfolio/progress';
import { REGISTER_STATUS_NAMES, REGISTER_STATUSES } from '@mohar/domain/portfolio/register-status';
import { RIGHT_NAMES } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';

/** The step itself, and those after which its date no longer matters. */
function stepsSettling(step: Step): Step[] {
  const started = RULE_NAMES.map((name) => RULES[name]).filter(({ from }) => from.includes(step));
  const later = started.flatMap(({ metBy, endedBy = [] }) => [...(metBy ? [metBy] : []), ...endedBy]);
  return [step, ...later, ...(step === 'advertised' ? ['opposed' as const] : [])];
}

const ASKED = RIGHT_NAMES.flatMap((right) =>
  REGISTER_STATUS_NAMES.flatMap((name) => {
    const step = stepBehindStatus(right, name);
    const { status, paper } = REGISTER_STATUSES[name];
    // The empty pattern takes any next date, and null takes none.
    const answer = dateAskedFor(right, name) === 'dueOn' ? '' : ((paper && ANSWER_PATTERNS[paper]) ?? null);
    return step ? [[`${right} ${status} ${name}`, { paper, answer, settledBy: stepsSettling(step) }]] : [];
  }),
);
const asked = sql`(${sql.lit(JSON.stringify(Object.fromEntries(ASKED)))}::jsonb
  -> concat_ws(' ', matters."right", matters.status, matters.entered ->> 'status'))`;
const isAnswerDue = sql`(matters.entered ->> 'dueOn' is not null
  and coalesce(matters.entered ->> 'nextAction', '') ~* (${asked} ->> 'answer'))`;
const withTerm = sql.join(RIGHT_NAMES.filter((right) => RIGHTS[right].term).map(sql.lit));

/** For a query on `matters`. Nothing is stored, so taking back the step that gave the date asks for it again. */
export const missingDate = sql<MissingDate | null>`case
  when matters.entered is null or matters.is_closed then null
  when matters.status = 'registered' then case when matters.expires_on is null and matters."right" in (${withTerm}) then 'expiry' end
  when ${asked} is not null and ${isAnswerDue} is not true and not exists (
    select from docket_steps as dated where dated.matter_id = matters.id and ${asked} -> 'settledBy' ? dated.step
  ) then ${asked} ->> 'paper'
end`;

/** An application that was abandoned at some unknown time is asked about only on its own screen. */
export const needsDate = sql<boolean>`(matters.status <> 'abandoned' and matters.expires_on is null and ${missingDate} is not null)`;

export const selectPortfolioOnMatter: MatterPart<PortfolioOnMatter> = ({ ref }) =>
  jsonBuildObject({
    entered: ref('matters.entered'),
    missingDate,
    reference: ref('matters.reference'),
    locarno: ref('matters.locarno'),
    hasClientJoined: sql<boolean>`(select not is_unclaimed from users where users.id = matters.user_id)`,
  });
