import { ESSENTIAL_QUESTIONS } from '@mohar/domain/drafting/disclosure';
import { awaitsFiling, matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { statusIs } from '../matters/find-matter';
import type { Chase } from '../notifications/chase';
import { describedAt, disclosedAnswers } from './disclosures';

/** For a row of `matters`: its expert lacks what a specification is written from, and has not written one without it. */
export const awaitsDescription = sql<boolean>`(
  matters."right" = 'patent' and matters.kind = 'application' and matters.expert_id is not null and ${statusIs(awaitsFiling)}
  and not coalesce(jsonb_strip_nulls(${disclosedAnswers}) ?& array[${sql.join(ESSENTIAL_QUESTIONS.map((name) => sql.lit(name)))}], false)
  and not exists (
    select from manuscript_versions as written join manuscript_approvals as sent on sent.version_id = written.id
    where written.matter_id = matters.id and manuscript = 'specification'))`;

export const disclosureChase: Chase = {
  kind: 'description',
  waiting: ({ db }) =>
    db
      .selectFrom('matters')
      .select(['id as key', 'title as about', 'userId'])
      .select(sql<Date>`greatest(created_at, ${describedAt})`.as('since'))
      .where(awaitsDescription),
  write: ({ key, about }) => ({
    topic: 'matters',
    title: phrase('drafting.disclosure.chase.title', { matter: about }),
    body: phrase('drafting.disclosure.chase.body'),
    link: matterLink(key),
  }),
};
