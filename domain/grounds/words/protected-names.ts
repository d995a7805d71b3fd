export interface ProtectedName {
  /** Completes "refers to …". */
  subject: string;
  spellings: readonly string[];
  /** Where the bar is not the Emblems and Names Act. */
  provision?: string;
}

export const EMBLEMS_ACT =
  'Section 9(2)(d), Trade Marks Act 1999; section 3, Emblems and Names (Prevention of Improper Use) Act 1950';

/** These are ordinary words too, so they count only alone or spelled out as initials. */
export const ALSO_WORDS: readonly string[] = ['un', 'who'];

/** Common surnames and given names (Gandhi, Shivaji, Ashoka) count only in the protected person's full name. */
export const PROTECTED_NAMES: readonly ProtectedName[] = [
  {
    subject: 'the United Nations or one of its agencies',
    spellings: [
      'united nations',
      'un',
      'unesco',
      'icao',
      'wmo',
      'iaea',
      'international civil aviation',
      'world meteorological',
      'international atomic energy',
    ],
  },
  {
    subject: 'the World Health Organization',
    spellings: [
      'world health organization',
      'world health organisation',
      'who',
      'who approved',
      'who certified',
      'who gmp',
    ],
  },
  { subject: 'the national flag', spellings: ['national flag', 'indian flag', 'flag of india', 'tiranga'] },
  {
    subject: 'a national emblem',
    spellings: [
      'ashoka chakra',
      'ashok chakra',
      'dharma chakra',
      'ashok stambh',
      'ashoka stambh',
      'ashoka pillar',
      'national emblem',
      'satyameva jayate',
      'satyamev jayate',
    ],
  },
  {
    subject: 'the government or its patronage',
    spellings: ['government', 'govt', 'bharat sarkar', 'republic of india', 'union of india'],
  },
  {
    subject: 'a high public office or its residence',
    spellings: [
      'president',
      'rashtrapati',
      'governor',
      'rajyapal',
      'raj bhavan',
      'raj bhawan',
      'prime minister',
      'pradhan mantri',
    ],
  },
  {
    subject: 'a legislature or court',
    spellings: [
      'parliament',
      'lok sabha',
      'rajya sabha',
      'vidhan sabha',
      'legislative assembly',
      'supreme court',
      'high court',
    ],
  },
  {
    subject: 'a national leader',
    spellings: [
      'mahatma gandhi',
      'gandhiji',
      'indira gandhi',
      'jawaharlal nehru',
      'pandit nehru',
      'chhatrapati shivaji',
      'chatrapati shivaji',
      'shivaji maharaj',
    ],
  },
  { subject: 'Interpol', spellings: ['interpol'] },
  { subject: 'the Olympic movement', spellings: ['olympic', 'olympics'] },
  {
    subject: 'an institution whose name is reserved',
    spellings: [
      'st john ambulance',
      'ramakrishna math',
      'ramakrishna mission',
      'sarada math',
      'bharat scouts',
      'auroville',
      'sathya sai central trust',
      'national human rights commission',
      'nhrc',
    ],
  },
  {
    subject: 'the Red Cross movement',
    spellings: ['red cross', 'red crescent', 'geneva cross'],
    provision: 'Section 12, Geneva Conventions Act 1960',
  },
];
