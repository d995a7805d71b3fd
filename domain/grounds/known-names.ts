import { NameIndex } from './name-index';
import { DRUG_NAMES } from './words/drug-names';
import { FAMOUS_BRANDS, type FamousBrand } from './words/famous-brands';
import { type Indication, KNOWN_INDICATIONS } from './words/indications';

/** The lists to which an admin can add the official ones. */
export interface KnownNames {
  brands: NameIndex<FamousBrand>;
  drugs: NameIndex<string>;
  indications: NameIndex<Indication>;
}

export function indexOfNames(names: Iterable<string>): NameIndex<string> {
  return new NameIndex([...names].map((name) => [name, name]));
}

export function builtInNames(): KnownNames {
  return {
    brands: new NameIndex(FAMOUS_BRANDS.map((brand) => [brand.name, brand])),
    drugs: indexOfNames(DRUG_NAMES),
    indications: new NameIndex(KNOWN_INDICATIONS.map((indication) => [indication.name, indication])),
  };
}
