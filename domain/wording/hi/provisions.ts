export const provisions = {
  'provisions.law.trademark': 'ट्रेडमार्क',
  'provisions.law.patent': 'पेटेंट',
  'provisions.law.copyright': 'कॉपीराइट',
  'provisions.law.design': 'डिज़ाइन',
  'provisions.law.intermediaries': 'आईटी (मध्यवर्ती दिशानिर्देश)',
  'provisions.law.paris': 'पेरिस कन्वेंशन',
  'provisions.law.pct': 'PCT',
  'provisions.part': '{unit, select, s {धारा {number}} r {नियम {number}} other {अनुच्छेद {number}}}',
  'provisions.act': '{law} अधिनियम, {sections}',
  'provisions.rules': '{law} नियमावली, {rules}',
  'provisions.actAndRules': '{law} अधिनियम, {sections}; नियमावली, {rules}',
  'provisions.treaty': '{law}, {articles}',
};
