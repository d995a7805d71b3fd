import { expect, test } from 'vitest';
import { likelyFeeTier } from '../intake/needed-package';
import { atFeeTier, audienceOfTier, dependsOnOwner, ownAudience } from './price-list';

const plain = { name: 'File', feeTier: 'small', audience: 'For people' };
const defend = { ...plain, name: 'Defend' };
const company = { name: 'Corporate special', feeTier: 'other', audience: 'For firms' };
const flat = { name: 'Hearing', feeTier: null, audience: 'For a hearing' };

test('each owner sees what is on sale to them, whatever it is called and though its pair is withdrawn', () => {
  const offers = [plain, defend, company, flat];
  expect(atFeeTier(offers, 'small')).toEqual([plain, defend, flat]);
  expect(atFeeTier(offers, 'other')).toEqual([company, flat]);
});

test('the switch stays while one side has nothing, and goes when no price depends on it', () => {
  expect(dependsOnOwner([company])).toBe(true);
  expect(dependsOnOwner([flat])).toBe(false);
});

test('whom packages are for is said once, until the admin words one differently', () => {
  const offers = [plain, defend, company, flat];
  expect(audienceOfTier(offers, 'small')).toBe('For people');
  expect(offers.map((offer) => ownAudience(offer, offers))).toEqual([null, null, null, 'For a hearing']);

  const added = [...offers, { ...plain, audience: 'For students' }];
  expect(audienceOfTier(added, 'small')).toBeNull();
  expect(ownAudience(plain, added)).toBe('For people');
  expect(ownAudience(company, added)).toBeNull();
});

const joint = { applicantType: 'individual', jointOwners: [{ ownerName: 'Vikram Shah' }] };

test.each([
  ['a newcomer', 'trademark', [], 'small'],
  ['a company whose last filing was a copyright', 'patent', [{}, { applicantType: 'other' }], 'other'],
  [
    'a company that has since become a startup',
    'design',
    [{ applicantType: 'startup' }, { applicantType: 'other' }],
    'small',
  ],
  ['joint owners of a mark', 'trademark', [joint], 'other'],
  ['one of them, with a patent', 'patent', [joint], 'small'],
])('the switch starts right for %s', (_who, service, owners, feeTier) => {
  expect(likelyFeeTier(service, owners)).toBe(feeTier);
});
