import { fileURLToPath } from 'node:url';
import { openDatabase } from '@mohar/server/src/platform/database';
import { openPool } from '@mohar/server/src/platform/pool';
import { migrate } from '@mohar/server/src/platform/migrate';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createThrowAwayDatabase } from './database';

const PHRASE_COLUMNS = {
  'add_on_offers.note': 'Phrase | null',
  'deadlines.title': 'Phrase',
  'deadlines.basis': 'Phrase | null',
  'deadlines.if_missed': 'Phrase | null',
  'deadlines.outcome': 'Phrase | null',
  'document_requests.label': 'Phrase',
  'document_requests.note': 'Phrase | null',
  'orders.package_label': 'Phrase | null',
  'orders.subject': 'Phrase | null',
  'threads.last_preview': 'Phrase | string | null',
  'timeline_events.title': 'Phrase',
  'timeline_events.note': 'Phrase | null',
  'alerts.source': 'Phrase',
  'alerts.reasons': 'Phrase[]',
  'notifications.title': 'Phrase',
  'notifications.body': 'Phrase',
};

const scratch = await createThrowAwayDatabase();
const pool = openPool(scratch.url, 4, () => undefined);
try {
  await migrate(pool);
  await generate({
    db: openDatabase(pool).withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.*',
    customImports: {
      Phrase: '@mohar/domain/wording/phrase',
      Language: '@mohar/domain/wording/languages',
      PackageTranslations: '@mohar/domain/catalogue/contract',
      StepDetails: '@mohar/domain/docket/step-details',
      DocketStage: '@mohar/domain/matters/stage',
      Progress: '@mohar/domain/renewals/registration',
      Right: '@mohar/domain/rights/names',
      Finding: '@mohar/domain/inbox/finding',
      PaperAction: '@mohar/domain/inbox/actions',
      Need: '@mohar/domain/notifications/needs',
      PostTranslations: '@mohar/domain/news/contract',
      SmsContent: '../ports/sms',
    },
    overrides: {
      columns: {
        ...PHRASE_COLUMNS,
        'docket_steps.details': 'Generated<StepDetails>',
        'matters.docket_stage': 'DocketStage | null',
        'matters.right': 'Right',
        'copy_reports.right': 'Right',
        'conflict_reviews.right': 'Generated<Right>',
        'inbox_proposals.action': 'PaperAction | null',
        'inbox_proposals.finding': 'Finding',
        'matters.entered': 'Progress | null',
        'imported_matters.former': 'object | null',
        'import_rows.registration': 'object | null',
        'matters.intake': 'object',
        'news_posts.translations': 'Generated<PostTranslations>',
        'notifications.needs': 'Need[] | null',
        'notifications.sms': 'SmsContent | null',
        'orders.intake': 'object',
        'packages.translations': 'Generated<PackageTranslations>',
        'users.language': 'Language | null',
      },
    },
    typeMapping: { int8: 'number' },
    outFile: fileURLToPath(new URL('../server/src/platform/tables.ts', import.meta.url)),
  });
} finally {
  await pool.end();
  await scratch.drop();
}
