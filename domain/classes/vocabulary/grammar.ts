import { wordSet } from '../../grounds/words/word-set';

/** Words that say nothing of what is sold. */
export const FILLERS = wordSet(`
  a an the i we me my our us you your they their them its this that these those which who what is are am was be been
  being have has had do does doing did will would can want wants need also just only very all any some other others
  such etc too so if s ll ve thereof therefor aforesaid aforementioned foregoing included class kind kinds type types
  sell sells selling sold sale make makes making manufacture manufactures manufacturer manufacturers run runs own
  offer offers offering provide provides providing provision provider deal deals dealing start starting started
  launch launching open opening supplier suppliers brand company firm unit factory startup venture named
  called new small best premium good various related things stuff purpose purposes use used nature field
  fields people customers clients india indian instagram whatsapp amazon flipkart meesho
  hum main mai mera meri mere hamara hamari hamare apna apni ka ki ke ko se mein par liye hai hain hu hun hoon ek
  bhi wala wali wale kaam dhanda karta karti karte karna banata banati banate banane bechta bechti bechte bechna bechne
  हम मैं मेरा मेरी हमारा हमारी का की के को से में लिए है हैं हूँ हूं एक भी वाला वाली वाले काम करते करता करती बनाते बनाता बनाती बेचते बेचता बेचती
`);

/** Words that may end a phrase without being what it is about: "dairy products", "travel business". */
export const VAGUE_HEADS = wordSet(`
  service product good item article business preparation solution set kit accessory part material equipment apparatus
  device system center studio agency work supply range line collection online home manufacturing
  consultancy consultant consulting consultation advice advisory information management point partner expert pack
`);

export const CONJUNCTIONS = wordSet('and or n plus aur evam ya tatha और एवं या तथा');

/** What follows one of these describes the thing sold, and is not the thing itself. */
export const PREPOSITIONS = wordSet(`
  for of with from in on at to by into via through over near about against under as made using containing relating
  featuring regarding
`);

/** These open a new item, as a comma does. */
export const LIST_OPENERS = wordSet('namely including like particular especially');

/** What follows one of these is not sold. */
export const EXCLUSIONS = wordSet('except excluding not without than');
