import { nameList } from './word-set';

/** Model-written. Gods' names are common in trade and are registered every week, so they are not here. */
export const SACRED_NAMES = nameList(`
  Guru Granth Sahib, Granth Sahib, Bhagavad Gita, Bhagwat Geeta, Bhagwad Gita, Srimad Bhagavatam, Ramcharitmanas
  Hanuman Chalisa, Holy Bible, Holy Quran, Quran Sharif, Zend Avesta, Prophet Muhammad, Prophet Mohammed, Jesus Christ
  Lord Buddha, Gautam Buddha, Guru Nanak, Guru Gobind Singh, Guru Tegh Bahadur, Guru Arjan Dev, Ek Onkar, Ik Onkar, Sarada Devi
`);

/** A holy book's name cannot be owned by itself, though it may stand beside a distinctive word. */
export const HOLY_BOOKS = nameList(`
  Ramayan, Ramayana, Ramayanam, Mahabharat, Mahabharata, Quran, Koran, Bible, Torah, Gurbani, Rigveda, Samaveda, Yajurveda
  Atharvaveda, Upanishad, Tripitaka, Dhammapada, Hadith, Shiv Puran, Vishnu Puran, Allah
`);

/** Model-written. */
export const OBSCENE_WORDS = nameList(`
  fuck, fucker, fucking, fucked, fuckoff, fck, fuk, phuck, motherfucker, shit, shitty, bullshit, bitch, bastard, asshole, arsehole
  cunt, dickhead, cocksucker, pussy, slut, whore, wanker, twat, blowjob, porn, porno, boobs, tits, nigger, nigga, faggot, rapist
  chutiya, chutiye, chootiya, chutia, chutiyapa, chutiyaram, choot, madarchod, maderchod, behenchod, bhenchod, behanchod, bahanchod
  benchod, bhosdi, bhosdike, bhosadike, bhosda, gaand, gandu, gaandu, lund, lauda, lavda, lawda, randi, harami, haramkhor, haramzada
  bhadwa, bakchod, bakchodi, jhaant, chodu, chudai, thevidiya, punda, bokachoda
`);

/** These are part of no innocent word. */
export const OBSCENE_INSIDE = /fuck|chutiya|mad[ae]rchod|henchod|bhosd|bullshit|asshole/;
