// All made up. The numbers lie beyond any that the Registry has given.
import type { Drawing } from '../pictures';

export type Listing = [
  applicationNo: string,
  mark: string,
  niceClass: number,
  proprietor: string,
  goods: string,
  logo?: Drawing,
];

const RIVER: Drawing = { device: 'river', colour: '#0f5e7a' };
const POT: Drawing = { device: 'pot', colour: '#b91c1c' };
const LEAF: Drawing = { device: 'leaf', colour: '#2f6b2f' };
const LOTUS: Drawing = { device: 'lotus', colour: '#a3266b' };
const SUN: Drawing = { device: 'sun', colour: '#b45309' };

export const OLDER_MARKS: Listing[] = [
  ['9001204', 'MALNAD MORN', 30, 'Hill Mist Estates', 'Tea'],
  ['9002871', 'RAAGI RAJA', 30, 'Tumakuru Millet Works', 'Millet flour'],
  ['9003390', 'LAXMI TARANG', 30, 'Tarang Rice Mills', 'Rice; flour'],
  ['9004518', 'SURYA KIRTI', 9, 'Kirti Solar LLP', 'Solar panels; batteries'],
  ['9005026', 'KAMAL DHAGA', 25, 'Dhaga Apparel', 'Sarees; kurtas', LOTUS],
  ['9006743', 'CHAI CHAUPAL JUNCTION', 43, 'Chaupal Hospitality', 'Tea shops; cafés'],
  ['9007155', 'NEEMVEDA', 3, 'Neemveda Naturals', 'Soap; hair oil', LEAF],
  ['9008632', 'KHATAPILOT', 42, 'Pilot Ledger Systems', 'Accounting software as a service'],
];

/** Oldest first. */
export const WEEKLY_ISSUES: Listing[][] = [
  [
    ['9160114', 'KAVERI DAIRY', 29, 'Mandya Milk Traders', 'Milk; ghee; paneer'],
    ['9160482', 'TEEKHA TADKA CO', 30, 'Rasoi Ventures', 'Sauces; spice pastes'],
    ['9161027', 'URBAN JOOTI LAB', 25, 'Jooti Lab LLP', 'Footwear'],
  ],
  [
    ['9163350', 'CAUVERY KITCHENS', 30, 'Delta Masala Company', 'Spices; curry powders', RIVER],
    ['9163918', 'HARIT PATTI', 30, 'Dooars Leaf Traders', 'Green tea', LEAF],
    ['9164205', '', 29, 'Padma Oil Mills', 'Edible oils', LOTUS],
  ],
  [
    ['9166071', 'RAGI RAANI', 30, 'Deccan Grain Foods', 'Biscuits; cereal bars'],
    ['9166539', 'LAKSHMI TARANG', 29, 'Tarang Dry Fruits', 'Roasted nuts'],
    ['9167283', '', 30, 'Udaya Flour Mills', 'Wheat flour; semolina', SUN],
  ],
  [
    ['9169446', 'KAVERY KITCHEN', 30, 'Kavery Home Foods', 'Instant mixes; spices', POT],
    ['9169810', 'कावेरी किचन', 29, 'Narmada Achar Udyog', 'Pickles; fruit preserves'],
    ['9170357', '', 30, 'Handi Spice Works', 'Spices', POT],
    ['9170692', 'MONSOON CYCLE WORKS', 12, 'Monsoon Mobility', 'Bicycles'],
  ],
];
