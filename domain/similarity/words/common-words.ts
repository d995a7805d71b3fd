/** Praise, honorifics, colours and places: many traders use them, so they tell few marks apart. */
export const PRAISE_WORDS = `
  shree shri sri sree shrii om jai jay maa ma baba mr mrs dr st al my your our no
  ace active advance advanced best better big choice classic creative daily deluxe desi divine double easy eco elite
  excel excellent exclusive expert express extra fast fine first fresh general genuine global gold golden good grand
  great hi high hitech ideal imperial innovative integrated international king lite little magic master max maxi
  mega micro mini modern national natural neo new next nice nova one original perfect platinum plus popular premier
  premium prime pro pure quality quick rapid real rich royal select shahi shudh silver smart soft special standard star
  strong super superior supreme swadeshi top total triple true ultimate ultra unique united universal world worldwide
  black blue brown green grey pink purple red white yellow
  north south east west northern southern eastern western central city urban rural valley hill
  india indian indo bharat bharatiya hind hindustan asia asian america american usa uk euro london swiss
  andaman andhra arunachal assam bengal bihar chhattisgarh goa goan gujarat haryana himachal himalayan jammu jharkhand
  karnataka kashmir kerala ladakh maharashtra manipur meghalaya mizoram nagaland odisha pradesh punjab rajasthan sikkim
  tamil telangana tripura uttarakhand ahmedabad bangalore bengaluru bombay calcutta chandigarh chennai delhi hyderabad
  jaipur kolkata lucknow madras mumbai pondicherry pune surat
`;

/** Everyday words and names. They can make a mark, but sharing one says less than sharing a coined word. */
export const EVERYDAY_WORDS = `
  about age air all alliance alpha angel apex aqua baby back ball base bay beach bear bee bell beyond bird bite bliss
  body bond book boost box boy brain bridge bright build buy call cap card career cash cell chain champion check chef
  child circle class clean clear click cloud coast coastal code cold color colour comfort connect cool core corner
  country cover crest crop cross crown cure cut day deal deep delight diamond direct doctor dog door dream drive dry earth eat
  edge empire era ever every eye face fair family feel field fire fish fit five fix flex flow flower fly focus force
  forest forever fortune four free friend fun future galaxy garden gate get gift girl glow go grace grain grip grow
  growth guard guest hand happy head heal healthy heart heaven heritage honey hope horizon hot human ice idea image
  island jet joy just key kid kind lady lake land leaf life light like line link live living lock look lotus love luck
  lucky luxury made make maker man mark mate matrix me men metro mind mine miracle mission mix money moon more mother mount mountain
  move nation nature nest net night now ocean off office old only open orange out over palace paradise park path peak pearl
  people pet phone pioneer place planet play point pride queen rain ready rise rising river road rock roll room root rose run
  safe save sea secret secure sense seven share shield shine show side sight sign site sky sleep smile social soul sound
  source space spark speed spirit spot spring square state station step stock stone stop story street style success
  sun sunrise sure swift synergy talk taste tasty team ten test think three time touch tower town track trans tree trend
  trio trip two up us value view village vision vital walk wall wave way we well wheel wild win wind wing wise woman
  women wonder you young zen zero zone
  agarwal anand apna balaji bharati dev devi durga ganesh ganga gupta guru hari jain kisan krishna kumar lakshmi laxmi
  lal maha mahadev mata narayan nath patel raj raja ram sai shah shakti sharma shiv shiva shubh shyam singh vijay vikas
`;
