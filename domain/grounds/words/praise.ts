import { wordSet } from './word-set';

/** Praise that fits any goods or service. */
export const PRAISE = wordSet(`
  best better good great greatest super superb superfine superior supreme premium premier prime top finest fine first
  excellent excellence perfect perfection ideal ultimate deluxe luxury luxurious quality class grade standard special
  exclusive favourite favorite famous popular leading trusted reliable dependable genuine original authentic real true
  amazing awesome fantastic fabulous wonderful marvellous splendid outstanding exceptional unbeatable matchless unique
  nice lovely beautiful elegant classic select choicest value affordable cheap cheapest budget economy economical
  discount bargain expert professional advanced modern latest improved guaranteed certified no1 a1 number1
  uttam sarvottam shreshth shrestha badhiya badiya accha achha acha acchi behtar behtareen shandar lajawab zabardast
  umda khaas khas asli sabse sasta sasti mashhoor avval
  उत्तम सर्वोत्तम श्रेष्ठ बढ़िया अच्छा अच्छी बेहतरीन शानदार असली सबसे सस्ता खास बेस्ट सुपर
`);

/** Words that cannot make a mark distinctive, yet describe nothing alone. */
export const EMPTY_WORDS = wordSet(`
  the a an and n of for to in on at by from with my your our all very most more so too only just no non anti extra ultra
  high hi low long full multi double new made free plus care world price rate rated choice day hour hours time total
  complete one number ka ki ke wala wale pvt private ltd limited llp co company corporation group brand com
  enterprise enterprises industry industries product products service services solution solutions trader traders trading
  export exports agency works mill mills factory house centre center hub point corner zone mart shop store stores
  collection collections bhandar udyog son sons brothers bros associates ji wali dukan dukaan का की के वाला वाले भंडार
`);

/** Misspelling a word does not make it distinctive. */
export const TRADE_SPELLINGS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    kwik: 'quick',
    quik: 'quick',
    kwick: 'quick',
    xtra: 'extra',
    xpress: 'express',
    xpert: 'expert',
    kool: 'cool',
    kleen: 'clean',
    klean: 'clean',
    kare: 'care',
    kwality: 'quality',
    klassic: 'classic',
    krispy: 'crispy',
    lite: 'light',
    brite: 'bright',
    ezy: 'easy',
    eazy: 'easy',
    ezee: 'easy',
    gud: 'good',
    nu: 'new',
    tuff: 'tough',
    supa: 'super',
    tastee: 'tasty',
    phresh: 'fresh',
    organik: 'organic',
  }),
);
