import { expect, test } from 'vitest';
import { inLanguage, loadLanguage } from '../wording/current-language';
import { word } from '../wording/phrase';
import { citeParts } from './provisions';
import { RULES } from './rules';

await loadLanguage('hi');

test.each([
  [RULES.complete_specification.provision, 'Patents Act s.9(1)', 'पेटेंट अधिनियम, धारा 9(1)'],
  [
    RULES.examination_request.provision,
    'Patents Act s.11B, Rules r.24B(1)',
    'पेटेंट अधिनियम, धारा 11B; नियमावली, नियम 24B(1)',
  ],
  [RULES.design_in_order.provision, 'Designs Rules r.18, r.21', 'डिज़ाइन नियमावली, नियम 18, नियम 21'],
  [RULES.filing_abroad.provision, 'Paris Convention art.4, PCT art.8', 'पेरिस कन्वेंशन, अनुच्छेद 4, PCT, अनुच्छेद 8'],
  [citeParts('s.4(a), (c)'), 's.4(a), (c)', 'धारा 4(a), (c)'],
])('a provision reads in either language (%#)', (provision, english, hindi) => {
  expect([word(provision), inLanguage('hi', () => word(provision))]).toEqual([english, hindi]);
});
