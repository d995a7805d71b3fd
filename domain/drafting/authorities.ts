import type { Argument } from './argument-names';

export interface Authority {
  id: string;
  argument: Argument;
  citation: string;
  /** A whole sentence. */
  proposition: string;
}

export const MAX_FIRM_AUTHORITIES = 100;

const LISTED: [id: string, argument: Argument, citation: string, proposition: string][] = [
  [
    'roche',
    'whole_mark',
    'Hoffmann-La Roche v Geoffrey Manners, AIR 1970 SC 2062',
    'A word is to be judged as a whole.',
  ],
  [
    'oswaal',
    'suggestive',
    'Oswaal Books v Registrar, Delhi High Court, LPA 571/2025',
    'An everyday phrase that is only suggestive may be registered.',
  ],
  [
    'khadi',
    'device',
    'Khadi and Village Industries Commission v Registrar, Bombay High Court, Commercial Miscellaneous Petition (L) 31636/2023',
    'A device mark is not to be dissected under section 9.',
  ],
  [
    'abu-dhabi',
    'device',
    'Abu Dhabi Global Market v Registrar, 2023:DHC:3476',
    'A place name within a composite mark is no bar to registration.',
  ],
  [
    'disruptive',
    'acquired',
    'Disruptive Health Solutions v Registrar, Delhi High Court, C.A.(COMM.IPD-TM) 133/2022',
    'A descriptive mark that has acquired a secondary meaning may be registered.',
  ],
  [
    'amritdhara',
    'dissimilar',
    'Amritdhara Pharmacy v Satya Deo Gupta, AIR 1963 SC 449',
    'The test is that of a buyer of average intelligence and imperfect recollection.',
  ],
  [
    'cadila',
    'dissimilar',
    'Cadila Health Care v Cadila Pharmaceuticals, (2001) 5 SCC 73',
    'Deceptive similarity depends on several factors taken together, and is judged more strictly for medicines.',
  ],
  [
    'vishnudas',
    'other_goods',
    'Vishnudas v Vazir Sultan, (1997) 4 SCC 201',
    'A proprietor has no monopoly over goods in which it does not trade.',
  ],
  [
    'nandhini',
    'other_goods',
    'Nandhini Deluxe v Karnataka Co-operative Milk Producers Federation, (2018) 9 SCC 183',
    'Like marks may stand in one class for different goods.',
  ],
  [
    'micronix',
    'common_part',
    'J.R. Kapoor v Micronix, 1994 Supp (3) SCC 215',
    'Nobody can claim a descriptive prefix for themselves.',
  ],
  [
    'pernod',
    'common_part',
    'Pernod Ricard v Karanveer Singh Chhabra, 2025 INSC 981',
    'One shared laudatory word does not make two marks deceptively similar.',
  ],
  [
    'durex',
    'concurrent_use',
    'London Rubber v Durex Products, AIR 1963 SC 1882',
    'Honest concurrent use admits even an identical mark to the register.',
  ],
];

export const LISTED_AUTHORITIES: Authority[] = LISTED.map(([id, argument, citation, proposition]) => ({
  id,
  argument,
  citation,
  proposition,
}));
