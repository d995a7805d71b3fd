import { abroadApi } from '@mohar/domain/abroad/contract';
import type { FeatureHost } from '../platform/feature-host';
import { docketNearRenewals } from './docket-renewals';
import { askToFileAbroad, setAbroadReminders } from './plan-abroad';
import { addForeignFiling, correctForeignFiling, removeForeignFiling } from './save-filing';
import { warnOfThreats } from './warn-of-threats';

export function registerAbroad({ routes, jobs }: FeatureHost): void {
  routes.handle(abroadApi.askForQuote, (call) => askToFileAbroad(call.work, call.actor.id, call));
  routes.handle(abroadApi.setReminders, (call) => setAbroadReminders(call.work, call.actor.id, call));
  routes.handle(abroadApi.addFiling, (call) => addForeignFiling(call.work, call.actor.id, call));
  routes.handle(abroadApi.correctFiling, (call) => correctForeignFiling(call.work, call.actor.id, call));
  routes.handle(abroadApi.removeFiling, ({ work, actor, params }) =>
    removeForeignFiling(work, actor.id, params),
  );

  jobs.sweep('abroad.renewals', docketNearRenewals);
  jobs.sweep('abroad.threats', warnOfThreats, { each: 'hour' });
}
