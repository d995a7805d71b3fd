import type { Package } from '@mohar/domain/catalogue/contract';
import { FEE_TIERS, SERVICE_TYPES, type ServiceType } from '@mohar/domain/catalogue/kinds';
import {
  audienceOfTier,
  dependsOnOwner,
  ownAudience,
  soldDirectly,
  soldLater,
} from '@mohar/domain/catalogue/price-list';
import { governmentFeeNote, wordPackage } from '@mohar/domain/catalogue/wording';
import { formatRupees } from '@mohar/domain/india/money';
import { trackName } from '@mohar/domain/matters/wording';
import type { Operator } from '@mohar/domain/privacy/contract';
import { howToComplain } from '@mohar/domain/privacy/legal-document';
import { REFUND_TERMS } from '@mohar/domain/privacy/terms-of-use';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { LANGUAGE_CODES, LANGUAGES } from '@mohar/domain/wording/languages';
import { say, word } from '@mohar/domain/wording/phrase';
import escapeHtml from 'escape-html';
import { STYLES } from './styles';

function text(tag: string, words: string): string {
  return `<${tag}>${escapeHtml(words)}</${tag}>`;
}

function link(address: string, words: string, look: string = ''): string {
  return `<a class="${look}" href="${escapeHtml(address)}">${escapeHtml(words)}</a>`;
}

function otherLanguages(): string {
  return LANGUAGE_CODES.filter((code) => code !== currentLanguage())
    .map((code) => `<a lang="${code}" href="/prices?lang=${code}">${LANGUAGES[code].name}</a>`)
    .join('');
}

function list(points: string[], look: string = ''): string {
  return `<ul class="${look}">${points.map((point) => text('li', point)).join('')}</ul>`;
}

function banner(title: string, more: string = ''): string {
  return `<header><p class="brand">${say('common.mohar')}</p>${text('h1', title)}${text('p', say('door.prices.note'))}${more}</header>`;
}

function packageCard(offer: Package, audience: string | null): string {
  const { name, feeTier, priceInr, govFeeInr, inclusions, exclusions } = offer;
  return `<article class="${feeTier ?? ''}"><div class="price">${text('h3', name)}${text('b', formatRupees(priceInr))}</div>
${audience ? text('p', audience) : ''}${text('strong', governmentFeeNote(govFeeInr))}${list(inclusions, 'in')}
${exclusions.length > 0 ? text('h4', say('checkout.notIncluded')) + list(exclusions, 'out') : ''}</article>`;
}

/** The styles alone hide whatever follows it for the other kind of owner. */
function feeTierSwitch(service: ServiceType, offers: Package[]): string {
  if (!dependsOnOwner(offers)) return '';
  const sides = FEE_TIERS.map(
    (feeTier, at) => `<label><input type="radio" name="owner" value="${feeTier}" ${at === 0 ? 'checked' : ''}>
${escapeHtml(say('checkout.packages.owner.kind', { feeTier, service }))}</label>`,
  );
  const audiences = FEE_TIERS.map(
    (feeTier) => `<p class="${feeTier}">${escapeHtml(audienceOfTier(offers, feeTier) ?? '')}</p>`,
  );
  return `<form><fieldset>${text('legend', say('checkout.packages.owner'))}${sides.join('')}</fieldset></form><div>${audiences.join('')}</div>`;
}

function serviceSection(service: ServiceType, catalogue: Package[]): string {
  const direct = soldDirectly(service, catalogue);
  const cards = direct.map((offer) => packageCard(offer, ownAudience(offer, direct)));
  const folds = soldLater(service, catalogue).map(
    ({
      title,
      offers,
    }) => `<details>${text('summary', title)}${dependsOnOwner(direct) ? '' : feeTierSwitch(service, offers)}
<div class="cards">${offers.map((offer) => packageCard(offer, offer.audience)).join('')}</div></details>`,
  );
  return `<section id="${service}">${text('h2', trackName(service))}${feeTierSwitch(service, direct)}
<div class="cards">${cards.join('')}</div>${folds.join('')}</section>`;
}

/** Every package, the firm and its refund terms, as a whole page. */
export function pricesPage(offers: Package[], operator: Operator, webUrl: string): string {
  const catalogue = offers.map(wordPackage);
  const services = SERVICE_TYPES.filter((each) => catalogue.some(({ serviceType }) => serviceType === each));
  const links = [
    link(`${webUrl}/check-name`, say('door.checkName'), 'main'),
    otherLanguages(),
    link(`${webUrl}/what-to-protect`, say('guide.title')),
    link(`${webUrl}/sign-in`, say('door.signIn')),
    ...services.map((service) => link(`#${service}`, trackName(service))),
    link('#contact', say('door.contact')),
  ];
  return `<!doctype html>
<html lang="${currentLanguage()}-IN">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="description" content="${escapeHtml(say('door.about'))}">
${text('title', `${say('door.prices')} · ${say('common.mohar')}`)}
<style>${STYLES}</style>
<body class="door">
${banner(say('door.prices'), `<nav>${links.join('')}</nav>`)}
<main>${services.map((service) => serviceSection(service, catalogue)).join('')}
<section id="contact">${text('h2', say('door.contact'))}<article>
${text('p', say('door.contact.firm', { name: operator.name, address: operator.address }))}
${text('p', word(howToComplain(operator)))}${text('h3', word(REFUND_TERMS.heading))}${list(REFUND_TERMS.points.map(word))}
<p>${link(`${webUrl}/legal/terms`, say('terms.title'))} · ${link(`${webUrl}/legal/privacy`, say('privacy.title'))}</p>
</article></section></main>
</html>`;
}

/** Each service's lowest price, to read while the app's script loads. */
export function openingPrices(catalogue: Package[]): string {
  const rows = SERVICE_TYPES.map((service) => {
    const prices = soldDirectly(service, catalogue).map(({ priceInr }) => priceInr);
    if (prices.length === 0) return '';
    const from = say('door.prices.from', { price: Math.min(...prices) });
    return `<p class="price">${text('strong', trackName(service))}${text('b', from)}</p>`;
  });
  return `<style>${STYLES}</style><div class="door opening" lang="${currentLanguage()}-IN">${banner(say('door.about'))}
<main><article>${rows.join('')}</article><nav>${link('/prices', say('door.prices.all'), 'main')}${otherLanguages()}</nav>
${text('p', say('door.opening'))}</main></div>`;
}
