import { translatedText } from '../contract/translations';
import { type Phrase, say, word } from '../wording/phrase';
import type { Package } from './contract';

export function governmentFeeNote(govFee: number): string {
  return govFee > 0 ? say('checkout.packages.govFee', { govFee }) : say('checkout.packages.noGovFee');
}

/** A package's name in every language, fit to store. */
export function packageLabel({ name, translations }: Pick<Package, 'name' | 'translations'>): Phrase {
  return translatedText(name, translations, (texts) => texts.name);
}

export function packageTerms(offer: Package, list: 'inclusions' | 'exclusions'): Phrase[] {
  return offer[list].map((term, at) =>
    translatedText(term, offer.translations, (texts) => texts[list]?.[at]),
  );
}

/** The package as it is shown now, in the reader's language. */
export function wordPackage(offer: Package): Package {
  return {
    ...offer,
    name: word(packageLabel(offer)),
    audience: word(translatedText(offer.audience, offer.translations, (texts) => texts.audience)),
    inclusions: packageTerms(offer, 'inclusions').map(word),
    exclusions: packageTerms(offer, 'exclusions').map(word),
  };
}
