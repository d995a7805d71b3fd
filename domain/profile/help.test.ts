import { beforeAll, expect, test } from 'vitest';
import { inLanguage, loadLanguage, messageFor } from '../wording/current-language';
import { ENGLISH } from '../wording/en/index';
import { termsIn } from './glossary';
import { findHelp, helpTopics } from './help';

beforeAll(() => loadLanguage('hi'));

const found = (language, search) =>
  inLanguage(language, () => findHelp('applicant', search).map(([question]) => question));

test.each([
  ['en', 'What does “objected” mean?', 'Objected'],
  ['en', 'tm-48 kya hai', 'Authorisation'],
  ['en', 'how do i get my invoice??', 'Where is my invoice?'],
  ['en', 'forgot password', 'How do I set, change or reset my password?'],
  ['en', 'email', 'How do I add or change my e-mail address?'],
  ['en', 'delete account', 'How do I delete my account?'],
  ['en', 'cancel', 'Can I cancel an order or a call, and get a refund?'],
  ['hi', 'आपत्ति का मतलब क्या है?', 'आपत्ति'],
  ['hi', 'हलफनामा', 'हलफ़नामा'],
  ['hi', 'जांच रिपोर्ट', 'जाँच रिपोर्ट'],
  ['hi', 'ईमेल बदलना है', 'ई-मेल पता कैसे जोड़ें या बदलें?'],
  ['hi', 'delete my account', 'अपना खाता (अकाउंट) कैसे मिटाएँ या डिलीट करें?'],
])('in %s, asking “%s” finds %s', (language, search, question) => {
  expect(found(language, search)).toContain(question);
});

test.each([
  ['password', ['pasword', 'password bhul gaya', 'पासवर्ड भूल गया']],
  ['email', ['change e-mail', 'email badalna hai']],
  ['deleting', ['close my account', 'khata band karna hai', 'खाता बंद करना है']],
  ['cancelling', ['cancellation', 'order cancel karna hai', 'ऑर्डर कैंसिल', 'refund']],
  ['code', ['OTP nahi aaya', 'ओटीपी नहीं आया']],
  ['unpaid', ['money deducted', 'paisa kat gaya', 'पैसा कट गया']],
  ['invoice', ['bill chahiye', 'रसीद']],
  ['newNumber', ['number change', 'नंबर बदलना है']],
  ['call', ['talk to lawyer', 'vakil se baat', 'वकील से बात करनी है']],
  ['howLong', ['kitna time lagega', 'कितना समय लगेगा']],
  ['reachUs', ['customer care', 'हेल्पलाइन']],
  ['renewing', ['renewal', 'रिन्यू']],
])('the answer on %s comes first, however it is asked for', (id, searches) => {
  for (const search of searches) {
    for (const language of /[a-z]/.test(search) ? ['en', 'hi'] : ['hi'])
      expect(found(language, search)[0], search).toBe(messageFor(`help.${id}.question`, language));
  }
});

test.each(['en', 'hi'])('in %s, every label that an answer quotes is on some screen', (language) => {
  const labels = Object.keys(ENGLISH)
    .filter((id) => !/\.(question|answer)$/.test(id))
    .map((id) => messageFor(id, language))
    .join('\n');
  const topics = inLanguage(language, () => helpTopics('applicant')).filter(({ id }) => id !== 'glossary');
  const quoted = String(topics.map(({ answers }) => answers)).match(/(?<=“)[^”]+/g);
  expect(quoted.filter((label) => !labels.includes(label))).toEqual([]);
});

test('an answer with every word hides those with only some, and unknown words find nothing', () => {
  expect(found('en', 'lost phone')).toEqual(['I lost my phone']);
  expect(found('hi', 'zebra')).toEqual([]);
});

test.each([
  ['en', 'Abandoned', 'Well-known mark'],
  ['hi', 'DPIIT और उद्यम', 'हलफ़नामा'],
])('in %s the glossary runs from %s to %s', (language, first, last) => {
  const terms = inLanguage(language, () => helpTopics('applicant').at(-1).answers).map(([term]) => term);
  expect([terms[0], terms.at(-1)]).toEqual([first, last]);
});

test('each of the Acts’ Hindi words is in the glossary', () => {
  const official =
    'व्यापार चिह्न,प्रतिलिप्यधिकार,डिजाइन,भौगोलिक उपदर्शन,पेटेंट,रजिस्ट्रीकरण,आवेदन,परीक्षण,विरोध,प्रतिकथन,साक्ष्य,सुनवाई,नवीकरण,प्रत्यावर्तन,समनुदेशन,अतिलंघन,स्वत्वधारी,अभिकर्ता,शपथपत्र,तामील के लिए पता,सुविख्यात,पूर्विकता';
  const glossary = inLanguage('hi', () => helpTopics('applicant').at(-1).answers.join(' '));
  expect(official.split(',').filter((term) => !glossary.includes(`“${term}`))).toEqual([]);
});

test.each([
  ['en', 'The Registry’s examiner objected to your mark.', ['examination', 'mark', 'objected', 'registry']],
  ['en', 'A no-objection letter for marketing', []],
  ['hi', 'हलफ़नामे के साथ विरोध का जवाब दें।', ['affidavit', 'counterStatement', 'opposition']],
  ['hi', 'ट्रेडमार्क की मार्केटिंग', []],
])('in %s, “%s” has the terms %j', (language, text, terms) => {
  expect(inLanguage(language, () => termsIn([text]))).toEqual(terms);
});
