/** Grammar and legal forms, which nobody remembers a mark by. */
export const FILLER_WORDS = `
  the and of for by in on at to with from an or is it its de la le el ka ki ke aur se wala wale
  pvt private ltd limited llp llc inc opc plc co company corp corporation firm group sons brothers bros
  com www org tm brand label logo device
`;

/** Words that name a trade, its goods or their form. Plurals are found from the singular. */
export const TRADE_WORDS = `
  academy accessory adhesive adventure advertising advisor advisory agarbatti agency agri agricultural agriculture
  agritech agro agrotech airline airways allied alloy aluminium analytics apartment app apparel appliance application
  architect art associate association atta auto automation automobile automotive aviation ayurveda ayurvedic
  bag baker bakery bank bar basmati battery bazaar bazar beauty beer beverage bhandar bhavan bidi bike bio biotech
  biryani biscuit board boutique bread brewery brewing brick broker broking buildcon builder building buildtech
  burger business cab cable cafe cake candy capital capsule car care cargo carrier caterer catering cement center
  centre ceramic chai charitable chem chemical chemist chicken chip chit chocolate cinema cleaner clinic cloth
  clothing club coaching coating coffee cola collection college commerce commercial commodity communication
  component computer concept concrete construction consultancy consultant consulting consumer container contractor
  control corporate cosmetic cotton council courier couture craft cream creation credit cuisine cycle dairy data
  dealer decor dental derma design designer detergent developer development dhaba diagnostic digital distillery
  distribution distributor drink drop drug ecommerce education educational edutech electric electrical electronic
  emporium energy engineer engineering enterprise entertainment equipment estate event exim export exporter fab
  fabric fabrication facility factory farm farmer farming fashion federation feed fertilizer film finance financial
  financier finserv fintech fishery fitness flour food footwear forex forging formulation forte foundation fruit fuel fund
  furnishing furniture gallery game garment gas gel gem generation ghee glass granite grill grocery gym hair
  handicraft handloom hardware health healthcare herb herbal hire holding holiday home hosiery hospital hospitality
  hotel house housing hub hydel hydro impex import industrial industry info informatics information infosystem
  infotech infra infracon infrastructure infratech inn innovation institute instrument insurance interior internet
  investment iron ispat jeans jewel jeweller jewellery jewelry juice kendra kirana kitchen lab laboratory learning leasing
  leather legal leisure lifecare lifescience lifestyle lighting logistic lotion lounge lubricant machine machinery
  mall management manpower manufacturer manufacturing marble marine market marketing mart masala material mattress
  med media medical medicare medicine medico metal milk mill mineral mining mobile motel motor mover multi music
  namkeen network news nidhi nirman nutrition oil online optical organic outsourcing overseas pack packaging packer
  paint paper parlour partner pay payment perfume petroleum pharma pharmaceutical pharmacy photography pickle pipe
  pizza placement plant plantation plast plastic ply plywood poly polymer polytechnic poultry powder power print
  printer printing processing processor producer product production professional project promoter property
  publication publisher publishing pump purchase realtor realty remedy renewable rental research residency resort
  resource restaurant retail retreat rice roadline roadways roofing rubber safety sale salon salt sanitary saree
  school science scientific security seed service shampoo shipping shirt shoe shop shoppe shopping silk skill skin
  snack soap society soda software solar solution spa speciality spice spinning sport spray steel storage store
  studio supermarket supplier supply surgical sweet synthetic syrup system tab tablet tailor tea tech technical
  techno technology telecom tex textile tile timber tobacco tool tour tourism tourist toy trade trader trading training
  transport travel trust tube tv tyre udyog university vastra venture vidyalaya vidyapeeth villa warehousing wash
  water wealth wear web welfare wellness whisky wine wire wood work yarn yoga
  mg ml gm kg sr xl xr er cr dt ds od mr md cv
`;

/** Endings and beginnings that medicines take from their ingredient or use, and so are common to the trade. */
export const MEDICINE_STEMS = `
  azole zole prazole cillin mycin floxacin flox sartan statin pril olol dipine gliptin formin fenac profen coxib
  cetamol tidine cycline vita vit cef cal gesic cort derm ortho neuro cardio gluco gyno medi nutri zyme
`;
