import { headedLists } from './word-set';

/** These are ordinary words too, so they count only alone or spelled out as initials. */
export const ALSO_WORDS: readonly string[] = ['un', 'who'];

/**
 * Model-written, under what each points to. Common surnames and given names (Gandhi, Shivaji, Ashoka) count only in
 * the protected person's full name.
 */
export const PROTECTED_NAMES = headedLists(`
unitedNations: united nations, un, unesco, icao, wmo, iaea, international civil aviation, world meteorological, international atomic energy, world health organization, world health organisation, who, who approved, who certified, who gmp, unicef, undp, unhcr, wipo, world bank, world trade organization, international monetary fund
emblem: national flag, indian flag, flag of india, tiranga, ashoka chakra, ashok chakra, dharma chakra, ashok stambh, ashoka stambh, ashoka pillar, national emblem, satyameva jayate, satyamev jayate
government: government, govt, bharat sarkar, republic of india, union of india, sarkari, ministry of health, ministry of ayush, ministry of finance, ministry of defence, make in india, digital india, startup india, skill india, incredible india, swachh bharat, ayushman bharat, jan aushadhi, jan dhan, pm kisan, bharat ratna, padma bhushan, padma vibhushan, param vir chakra
office: president, rashtrapati, governor, rajyapal, raj bhavan, raj bhawan, prime minister, pradhan mantri, chief minister, mukhyamantri, pmo
legislature: parliament, lok sabha, rajya sabha, vidhan sabha, legislative assembly, supreme court, high court, sansad, vidhan parishad, lok adalat
leader: mahatma gandhi, gandhiji, indira gandhi, jawaharlal nehru, pandit nehru, chhatrapati shivaji, chatrapati shivaji, shivaji maharaj, mohandas gandhi, sardar patel, subhas chandra bose, lal bahadur shastri, babasaheb ambedkar
institution: interpol, st john ambulance, ramakrishna math, ramakrishna mission, sarada math, bharat scouts, auroville, sathya sai central trust, national human rights commission, nhrc
olympics: olympic, olympics
redCross: red cross, red crescent, geneva cross
stateBody: reserve bank, rbi, sebi, irdai, trai, isro, drdo, cbi, niti aayog, election commission, income tax department, enforcement directorate, intelligence bureau, central bureau of investigation, national investigation agency, anti corruption bureau, crime branch, indian army, indian navy, indian air force, indian coast guard, bharatiya sena, crpf, cisf, border security force, indian police, delhi police, mumbai police, indian railways, bharatiya rail, india post, doordarshan, akashvani, all india radio, aadhaar, uidai, digilocker, fssai, agmark, isi mark, bureau of indian standards, aiims, iit, iim, icmr, csir, ugc, aicte, cbse, ncert, upsc, nabard, nhai, epfo, municipal corporation, nagar nigam, gram panchayat, lokpal, nasa, fbi
`);
