import type { Package } from '@mohar/domain/catalogue/contract';
import { SERVICE_TYPES, type ServiceType, SOLD_DIRECTLY } from '@mohar/domain/catalogue/kinds';
import { everyPrice } from '@mohar/domain/catalogue/price-list';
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

function packageCard({ name, audience, priceInr, govFeeInr, inclusions, exclusions }: Package): string {
  return `<article><div class="price">${text('h4', name)}${text('b', formatRupees(priceInr))}</div>
${text('p', audience)}${text('strong', governmentFeeNote(govFeeInr))}${list(inclusions, 'in')}
${exclusions.length > 0 ? text('h5', say('checkout.notIncluded')) + list(exclusions, 'out') : ''}</article>`;
}

function serviceSection(service: ServiceType, catalogue: Package[]): string {
  const lists = everyPrice(service, catalogue).map(
    ({ title, offers }) =>
      `${text('h3', title)}<div class="cards">${offers.map(wordPackage).map(packageCard).join('')}</div>`,
  );
  return `<section id="${service}">${text('h2', trackName(service))}${lists.join('')}</section>`;
}

/** Every package, the firm and its refund terms, as a whole page. */
export function pricesPage(catalogue: Package[], operator: Operator, webUrl: string): string {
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
    const prices = catalogue
      .filter(({ serviceType, grants }) => serviceType === service && SOLD_DIRECTLY.includes(grants))
      .map(({ priceInr }) => priceInr);
    if (prices.length === 0) return '';
    const from = say('door.prices.from', { price: Math.min(...prices) });
    return `<p class="price">${text('strong', trackName(service))}${text('b', from)}</p>`;
  });
  return `<style>${STYLES}</style><div class="door opening" lang="${currentLanguage()}-IN">${banner(say('door.about'))}
<main><article>${rows.join('')}</article><nav>${link('/prices', say('door.prices.all'), 'main')}${otherLanguages()}</nav>
${text('p', say('door.opening'))}</main></div>`;
}
