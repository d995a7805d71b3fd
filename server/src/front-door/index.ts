import type { Package } from '@mohar/domain/catalogue/contract';
import { GRANT_KINDS } from '@mohar/domain/catalogue/kinds';
import type { Page } from '@mohar/domain/contract/paging';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { type Language, LANGUAGE_CODES } from '@mohar/domain/wording/languages';
import type { FastifyRequest } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import { listPackages } from '../catalogue/find-packages';
import type { FeatureHost } from '../platform/feature-host';
import { appPageWith, sendPage } from '../platform/web-app';
import { languageOf } from '../platform/word-reply';
import type { Work } from '../platform/work';
import { openingPrices, pricesPage } from './price-pages';

const LONGEST_WAIT_FOR_PRICES_MS = 500;

async function packagesOnSale(work: Work): Promise<Package[]> {
  const offers: Package[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Package> = await listPackages(work, { cursor, limit: 100 }, [...GRANT_KINDS]);
    offers.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return offers;
}

function visitorsLanguage(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  return LANGUAGE_CODES.find((code) => code === lang) ?? languageOf(request);
}

/** What a browser can read with no script and no account. */
export function registerFrontDoor({ http, settings, beginWork }: FeatureHost): void {
  const { seller, grievance, webUrl, webRoot } = settings;
  const operator = { name: seller.name, address: seller.address, grievance };

  http.get('/prices', async (request, reply) => {
    const offers = await packagesOnSale(beginWork());
    return sendPage(
      reply,
      inLanguage(visitorsLanguage(request), () => pricesPage(offers, operator, webUrl)),
    );
  });
  if (!webRoot) return;
  http.get('/', async (request, reply) => {
    // The app works from the device's copy while the database is away, so its page cannot depend on one.
    const offers = await Promise.race([
      packagesOnSale(beginWork()).catch(() => []),
      setTimeout(LONGEST_WAIT_FOR_PRICES_MS, [], { ref: false }),
    ]);
    const prices =
      offers.length > 0 ? inLanguage(visitorsLanguage(request), () => openingPrices(offers)) : '';
    return sendPage(reply, await appPageWith(webRoot, prices));
  });
}
