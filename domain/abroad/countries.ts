import type * as yup from 'yup';
import { line, listOf } from '../contract/fields';
import { isIndia } from '../intake/fields';
import { typed } from '../wording/compose';
import { phrase, type Phrase } from '../wording/phrase';

/** Where Indian businesses most often file, by code, with what people call them. Any other country is kept as typed. */
const USUAL = {
  US: ['united states', 'united states of america', 'usa', 'america', 'अमेरिका', 'अमरीका'],
  EU: ['european union', 'यूरोपीय संघ'],
  GB: ['united kingdom', 'uk', 'britain', 'great britain', 'england', 'ब्रिटेन', 'इंग्लैंड', 'यूके'],
  AE: ['united arab emirates', 'uae', 'dubai', 'abu dhabi', 'संयुक्त अरब अमीरात', 'यूएई', 'दुबई'],
  JP: ['japan', 'जापान'],
  SG: ['singapore', 'सिंगापुर'],
  AU: ['australia', 'ऑस्ट्रेलिया'],
  CA: ['canada', 'कनाडा'],
  CN: ['china', 'चीन'],
  NP: ['nepal', 'नेपाल'],
  BD: ['bangladesh', 'बांग्लादेश'],
  LK: ['sri lanka', 'srilanka', 'श्रीलंका'],
};
type Code = keyof typeof USUAL;

export const USUAL_COUNTRIES = Object.keys(USUAL) as Code[];
const MAX_COUNTRIES = 40;

export function isUsualCountry(country: string): country is Code {
  return Object.hasOwn(USUAL, country);
}

/** Splits a typed list, knows the usual countries by any of their names, and drops repeats. */
function tidyCountries(given: string[]): string[] {
  const named = given
    .flatMap((each) => each.split(/[,;\n]/))
    .map((each) => each.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map((name) => {
      const plain = name.toLowerCase().replace(/\.|^the /g, '');
      return (
        USUAL_COUNTRIES.find((code) => code.toLowerCase() === plain || USUAL[code].includes(plain)) ?? name
      );
    });
  return [...new Map(named.map((name) => [name.toLowerCase(), name])).values()];
}

export function countriesField(): yup.ArraySchema<string[], yup.AnyObject> {
  return listOf(line(phrase('abroad.countries.missing'), 60), MAX_COUNTRIES)
    .transform((given: unknown) =>
      Array.isArray(given) && given.every((each) => typeof each === 'string')
        ? tidyCountries(given).slice(0, MAX_COUNTRIES + 1)
        : given,
    )
    .min(1, phrase('abroad.countries.missing'))
    .test(
      'foreign',
      phrase('owners.country.notIndia'),
      (countries) => !Array.isArray(countries) || !countries.some(isIndia),
    );
}

function countryName(country: string): Phrase {
  return isUsualCountry(country) ? phrase(`abroad.country.${country}`) : typed(country);
}

export function listCountries(countries: string[]): Phrase {
  return countries.map(countryName).reduce((first, next) => phrase('abroad.countries.list', { first, next }));
}
