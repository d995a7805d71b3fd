import { brandsApi, togetherApi } from '@mohar/domain/brands/contract';
import { recordStep } from '../docket/record-step';
import { advanceMatter } from '../matters/advance-matter';
import { requestPapers } from '../paperwork/request-papers';
import type { FeatureHost } from '../platform/feature-host';
import { actTogether } from './act-together';
import { estimateBrand } from './estimate-brand';
import { readBrand } from './read-brand';
import { regroupMark } from './regroup-mark';

export function registerBrands({ routes, settings }: FeatureHost): void {
  routes.handle(brandsApi.estimate, ({ work, params, body }) => estimateBrand(work, params.packageId, body));
  routes.handle(brandsApi.get, ({ work, actor, params }) => readBrand(work, actor.id, params.matterId));
  routes.handle(brandsApi.regroup, ({ work, actor, params, body }) =>
    regroupMark(work, actor.id, params.matterId, body.name),
  );

  routes.handle(togetherApi.requestPapers, ({ work, actor, body }) =>
    actTogether(work, actor.id, body.matterIds, (work, id) =>
      requestPapers(work, actor, id, settings.seller),
    ),
  );
  routes.handle(togetherApi.file, ({ work, actor, body }) => {
    const numbers = new Map(body.filings.map(({ matterId, applicationNo }) => [matterId, applicationNo]));
    return actTogether(work, actor.id, [...numbers.keys()], (work, id) =>
      advanceMatter(work, actor.id, id, { to: 'filed', applicationNo: numbers.get(id) }),
    );
  });
  routes.handle(togetherApi.recordStep, ({ work, actor, body: { matterIds, ...step } }) =>
    actTogether(work, actor.id, matterIds, (work, id) => recordStep(work, actor.id, id, step)),
  );
}
