import type { TrademarkIntake } from '@mohar/domain/intake/trademark';
import { addUser } from '@mohar/server/src/accounts/users';
import type { Actor, Work } from '@mohar/server/src/platform/work';
import { demoNumber } from '../logins';
import { actorOf } from '../people';

// The lists' lengths share no factor, so that their combinations do not repeat.
const GIVEN_NAMES = 'Anil Farah Kiran Lata Imran Divya Joseph Nandini Rohit Tenzin Zoya'.split(' ');
const SURNAMES = 'Shah Nair Das Kulkarni Reddy Bhatia Menon Joshi Pillai Bora Saxena Thomas Ansari'.split(
  ' ',
);
const HOUSE_NAMES =
  'Amaltas Bulbul Chinar Dhanak Gulmohar Hariyal Jharna Kesar Koyal Mahua Nilgai Palash Rimjhim Saras Tarang Utsav Varsha Megh Parijat सरगम Konkan Aravali Sahyadri'.split(
    ' ',
  );
const RANGE_NAMES =
  'Aura Bloom Craft Dawn Echo Grove Haven Nest Orbit Prime Roots Spark Trail Vista Wave Yatra Zest'.split(
    ' ',
  );

const TRADES = [
  { trade: 'Foods', niceClass: 30, description: 'Spices; flour; biscuits and savoury snacks' },
  { trade: 'Textiles', niceClass: 25, description: 'Sarees; shirts; readymade garments' },
  { trade: 'Herbals', niceClass: 3, description: 'Soap; hair oil; skin creams' },
  { trade: 'Software', niceClass: 42, description: 'Software as a service; software design' },
  { trade: 'Electricals', niceClass: 11, description: 'Electric fans; lamps; water heaters' },
  { trade: 'Academy', niceClass: 41, description: 'Coaching classes; online courses' },
  { trade: 'Pharma', niceClass: 5, description: 'Medicines; dietary supplements' },
];

const PLACES = [
  { city: 'Pune', state: 'Maharashtra', pin: '411002' },
  { city: 'Surat', state: 'Gujarat', pin: '395003' },
  { city: 'Kochi', state: 'Kerala', pin: '682011' },
  { city: 'Jaipur', state: 'Rajasthan', pin: '302001' },
  { city: 'Guwahati', state: 'Assam', pin: '781001' },
] as const;

export interface Client {
  owner: Actor;
  /** A different mark of theirs for each number. */
  markNumbered(serial: number): TrademarkIntake;
}

/** Goes round the list. */
export function nth<Item>(list: readonly Item[], index: number): Item {
  return list[index % list.length] as Item;
}

export function clientNumber(index: number): string {
  return demoNumber(100 + index);
}

export async function addClient(work: Work, index: number): Promise<Client> {
  const name = `${nth(GIVEN_NAMES, index)} ${nth(SURNAMES, index)}`;
  const [house, place, { trade, ...goods }] = [
    nth(HOUSE_NAMES, index),
    nth(PLACES, index),
    nth(TRADES, index),
  ];
  const user = await addUser(work, {
    role: 'applicant',
    name,
    phone: clientNumber(index),
    state: place.state,
    businessName: `${house} ${trade}`,
  });
  return {
    owner: actorOf(user),
    markNumbered: (serial) => ({
      type: 'trademark',
      markText: `${house} ${nth(RANGE_NAMES, serial)}`,
      use: 'proposed',
      applicantType: 'individual',
      ownerName: name,
      address: `${index + 1}, Market Road`,
      ...goods,
      ...place,
    }),
  };
}
