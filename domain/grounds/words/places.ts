import { INDIAN_STATES } from '../../india/states';
import { wordSet } from './word-set';

// Rivers, peaks and towns that are better known as personal names (Ganga, Everest, Anand) are left out:
// buyers do not take them for where the goods come from.
const NAMES = wordSet(`
  india indian bengal bengali kashmir kashmiri jammu himachal andhra arunachal andaman orissa punjabi gujarati
  rajasthani assamese goan konkan malabar kutch saurashtra marwar malwa awadh awadhi chettinad coorg nilgiri nilgiris
  south-india south-indian north-india north-indian
  agra ahmedabad ajmer alappuzha aligarh allahabad alleppey ambala ambur amritsar amritsari aurangabad ayodhya banaras
  banarasi bangalore bareilly baroda belgaum benares bengaluru bhadohi bhagalpur bhilwara bhiwandi bhopal bhubaneswar
  bikaner bikaneri bombay calcutta calicut chanderi channapatna chennai chikmagalur cochin coimbatore cuttack darjeeling
  dehradun dhanbad dharwad dilli dindigul erode faridabad firozabad gangtok ghaziabad gorakhpur guntur gurgaon gurugram guwahati
  gwalior haridwar howrah hubli hyderabad hyderabadi imphal indore indori jabalpur jaipur jaipuri jaisalmer jalandhar
  jalgaon jamnagar jamshedpur jhansi jodhpur kanchipuram kanjeevaram kangra kannauj kanpur kanyakumari karur khurja kochi
  kodaikanal kolhapur kolhapuri kolkata kota kozhikode kullu lonavala lucknow lucknowi ludhiana madras madurai
  mahabaleshwar makrana manali mangalore mangaluru mathura meerut mirzapur mohali moradabad morbi mumbai munnar mussoorie
  mysore mysuru nagpur nainital nashik nellore new-delhi noida ooty panipat patiala patna pochampally pondicherry
  prayagraj pune puneri raipur rajkot ranchi ratlam ratlami ratnagiri rishikesh saharanpur salem sambalpur sambalpuri
  shillong shimla siliguri simla sivakasi solapur srinagar surat thane thanjavur thiruvananthapuram thrissur tirunelveli
  tirupati tirupur tiruppur trichy trivandrum udaipur udupi ujjain vadodara varanasi vellore vijayawada visakhapatnam
  vizag warangal wayanad
`);

const ABROAD = wordSet(`
  africa african america american arabia arabian asia asian europe european afghanistan argentina australia australian
  bangladesh belgian belgium bhutan brazil brazilian britain british canada canadian ceylon china chinese colombia
  colombian denmark danish dutch egypt egyptian england france french german germany greece greek holland indonesia iran
  ireland irish israel italian italy japan japanese kenya korea korean malaysia mexican mexico nepal new-zealand norway
  pakistan persian portugal russia russian scotland scottish singapore spain spanish sri-lanka sweden swedish swiss
  switzerland taiwan thai thailand tibet tibetan turkey turkish usa vietnam
  amsterdam bangkok barcelona beijing berlin boston california chicago dubai geneva hong-kong istanbul london
  los-angeles manchester milano moscow new-york paris rome seoul shanghai sydney texas tokyo toronto venice zurich
`);

const FOREIGN_PLACES: readonly string[] = [...ABROAD].map((name) => name.replaceAll('-', ' '));

/** Buyers pay more for goods from these, so the word misleads even beside a distinctive one. */
export const PRIZED_ORIGINS = wordSet(
  'swiss switzerland german germany italian italy japanese japan korean korea france belgian belgium scottish usa paris london milano',
);

export const PLACES: readonly string[] = [
  ...[...NAMES].map((name) => name.replaceAll('-', ' ')),
  ...FOREIGN_PLACES,
  ...INDIAN_STATES.map((state) => state.toLowerCase()),
];
