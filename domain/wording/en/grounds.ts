export const grounds = {
  'grounds.descriptive.title': 'It only describes what you sell',
  'grounds.descriptive.why':
    '“{words}” says what your goods or services are, or what they are like. The Registry keeps such words free for every trader, in any language.',
  'grounds.descriptive.law': 'Section 9(1)(b), Trade Marks Act 1999',
  'grounds.descriptive.remedy':
    'Add an invented or unrelated word and lead with it. If buyers already know you by this name, proof of long use can overcome the objection.',
  'grounds.laudatory.title': 'It only praises what you sell',
  'grounds.laudatory.why':
    'Any trader could say “{words}”, so it does not tell buyers that the goods or services are yours.',
  'grounds.laudatory.law': 'Section 9(1)(a) and (b), Trade Marks Act 1999',
  'grounds.laudatory.remedy':
    'Use an invented or unrelated word as the name, and keep the praise for your tagline.',
  'grounds.place_name.title': 'It rests on a place name',
  'grounds.place_name.why':
    'Buyers will take “{words}” for where the goods or services come from, and other traders there must stay free to say so.',
  'grounds.place_name.law': 'Section 9(1)(b), Trade Marks Act 1999',
  'grounds.place_name.remedy':
    'Add a distinctive word of your own. If you have no link with the place, leave it out, because a misleading name is refused too.',
  'grounds.protected_name.title': 'It contains a protected name',
  'grounds.protected_name.why':
    '“{words}” points to {subject, select, unitedNations {the United Nations or another international body} emblem {the national flag or a national emblem} government {the government or its patronage} office {a high public office or its residence} legislature {a legislature or court} leader {a national leader} olympics {the Olympic movement} redCross {the Red Cross movement} stateBody {a state body or the armed forces} other {an institution whose name is reserved}}. The law bars such names from trade, however long they have been used.',
  'grounds.protected_name.law':
    '{subject, select, redCross {Section 12, Geneva Conventions Act 1960} other {Section 9(2)(d), Trade Marks Act 1999; section 3, Emblems and Names (Prevention of Improper Use) Act 1950}}',
  'grounds.protected_name.remedy': 'Take “{words}” out of the name, and any matching emblem out of the logo.',
  'grounds.well_known_mark.title': 'It is too close to the famous brand {brand}',
  'grounds.well_known_mark.why':
    'Buyers who see “{words}” will think of {brand}. A well-known mark blocks look-alikes even for other goods, and its owner is likely to oppose or sue.',
  'grounds.well_known_mark.law': 'Section 11(1) and (2), Trade Marks Act 1999',
  'grounds.well_known_mark.remedy':
    'Choose another name, unless you own this brand or have its owner’s written consent. Changing the spelling or adding a word will not help.',
  'grounds.drug_name.title':
    '{kind, select, stem {It reads like the common name of a drug} chemical {It is the name of a chemical} other {It uses the common name of a drug}}',
  'grounds.drug_name.why':
    '{kind, select, stem {“{words}” ends in “{name}”, which the World Health Organization keeps for the non-proprietary names of a family of drugs.} chemical {“{words}” names a chemical that every maker must be free to name.} other {“{words}” will be read as {name}, a non-proprietary name that every maker must be free to use.}} No one can register such a name or a near copy of it.',
  'grounds.drug_name.law': 'Section 13, Trade Marks Act 1999',
  'grounds.drug_name.remedy':
    'Invent a name that does not sound like the ingredient, and print the ingredient separately on the pack.',
  'grounds.geographical_indication.title': 'It uses the geographical indication {name}',
  'grounds.geographical_indication.why':
    '“{words}” is kept for {goods, select, none {goods} other {{goods}}} from one region, and belongs to all the producers there. A trademark that holds it is refused if it could mislead buyers.',
  'grounds.geographical_indication.law':
    'Section 25, Geographical Indications of Goods Act 1999; section 9, Trade Marks Act 1999',
  'grounds.geographical_indication.remedy':
    'File your own distinctive word without “{words}”. If your goods really come from the region, apply to be an authorised user of the indication.',
  'grounds.false_origin.title': 'It suggests a foreign origin',
  'grounds.false_origin.why':
    'Buyers will take “{words}” for where the goods come from. A name that misleads them about that is refused.',
  'grounds.false_origin.law': 'Section 9(2)(a), Trade Marks Act 1999',
  'grounds.false_origin.remedy': 'Leave “{words}” out, unless the goods are made there and you can prove it.',
  'grounds.religious.title': 'It uses the name of a holy book or a revered figure',
  'grounds.religious.why':
    'No trader may own “{words}”, and using it to sell things may hurt religious feeling.',
  'grounds.religious.law': 'Section 9(2)(b), Trade Marks Act 1999',
  'grounds.religious.remedy': 'Build the name on a distinctive word of your own, and leave “{words}” out.',
  'grounds.living_person.title': 'It suggests a link with {person}',
  'grounds.living_person.why':
    '“{words}” points to a well-known person. The Registry asks for written consent from anyone living, or from the heirs of someone who died in the last 20 years.',
  'grounds.living_person.law': 'Section 14, Trade Marks Act 1999',
  'grounds.living_person.remedy':
    'Get that consent, or leave the name out. If it is your own name too, tell your expert.',
  'grounds.surname.title': 'It rests on a common surname',
  'grounds.surname.why':
    'Many traders are called “{words}”, so the name does not point to you alone, and you could not stop them from using it honestly.',
  'grounds.surname.law': 'Sections 9(1)(a) and 35, Trade Marks Act 1999',
  'grounds.surname.remedy':
    'Add an invented word or file a distinctive logo. Proof of long use can also overcome the objection.',
  'grounds.obscene.title': 'It contains an offensive word',
  'grounds.obscene.why':
    'Many people will find “{words}” obscene or scandalous, and the Registry must refuse such a name.',
  'grounds.obscene.law': 'Section 9(2)(c), Trade Marks Act 1999',
  'grounds.obscene.remedy': 'Take the word out. Another spelling or script will not help.',
} as const;
