/** Goods and services that one business tends to offer together, by how their filing wordings begin. */
export const ALLIED_GOODS: readonly string[] = `
Pharmaceutical|Medicines for|Ayurvedic and|Medicated creams|Dietary|Veterinary prep|Food for babies
Soaps|Cosmetics|Nail care|Skin care|Hair care|Hair colour|Perfumes|Essential oils for cos|Toothpaste|Shaving|Toiletries
Skin care|Hair care|Medicated creams|Beauty salons|Skin and hair
Soaps|Laundry detergents|Household cleaning|Polishes|Disinfectants
Incense|Room fragrances|Perfumes|Essential oils|Candles|Wicks|Pooja utensils
Fertilizers|Manure|Plant nutrients|Soil cond|Pesticides|Seeds for
Paints|Primers|Varnishes|Protective coatings|Thinners|Construction chemicals
Clothing|Sarees|Ethnic wear|Shirts|Winter and|Innerwear|Children's clothing|Sportswear|Footwear|Headwear|Suiting
Textiles and|Suiting|Bed linen|Blankets|Towels|Curtains
Bags|Backpacks|Luggage|Wallets|Leather and
Jewellery|Imitation jew|Necklaces|Precious
Spices|Tea|Coffee|Rice|Flour|Cereal prep|Salt|Sugar|Pulses|Edible oils|Ghee|Pickles
Bread and|Indian sweets|Chocolate|Ice cream|Savoury snacks|Potato, fruit|Dry fruits|Noodles
Milk and milk|Ghee|Ice cream
Pickles|Jams|Sauces|Preserved fruits
Packaged drinking|Soft drinks|Fruit juices|Energy and sports|Syrups and
Beer|Alcoholic|Spirits|Wines|Country liquor
Tobacco|Cigarettes|Smokers
Restaurants|Fast food|Cafes|Bars|Catering|Hotels
Downloadable software|Software|Website design|Information technology|Artificial intelligence
Computers and|Mobile phones|Audio and video|Wearable|Cameras
Wires and cables|Switches|Lighting app|Lamps and|Fans and
Fans and|Air conditioning|Refrigerating|Cooking appliances|Heating and drying|Electric kitchen
Batteries|Solar panels
Taps and|Sanitary ware|Rigid pipes|Metal pipes|Flexible pipes
Cement|Concrete|Bricks|Tiles|Building materials
Iron and steel|Common metals|Metal building|Metal pipes
Metal hardware|Metal fasteners|Locks and|Metal doors
Furniture|Office and school furn|Cabinets|Mattresses|Plywood
Kitchen utensils|Cookware|Tableware|Bottles and|Cutlery|Household articles
Motor vehicles|Two-wheelers|Electric vehicles|Parts of vehicles|Vehicle accessories|Tyres|Engine parts
Medical and surgical|Diagnostic app|Medical disposables|Orthopaedic|Implants|Dental app
Hospital and|Specialist medical|Dentistry|Medical testing|Telemedicine|Physiotherapy|Alternative medicine
Beauty salons|Hairdressing|Skin and hair|Spa and
Stationery|Notebooks|Writing instr|Artists|Paper and
Toys|Games and puzzles|Video game
Education|Coaching|Online learning|Training|Career and
Entertainment|Film, video|Event management|Broadcasting
Retail store|Online retail|Wholesale
Advertising|Marketing|Business management
Financial services|Banking|Loans|Insurance|Investment|Payment and
Real estate|Building construction
Transport of goods|Courier|Packing and moving|Warehousing
Passenger transport|Travel arrangement|Vehicle rental
`
  .trim()
  .split('\n');

/** Goods that the 13th edition of the Nice Classification moved. Marks filed before 2026 stay in the old class. */
export const FORMER_CLASSES: Record<string, number> = {
  'Spectacles and lenses': 9,
  'Rescue vehicles': 9,
  'Essential oils for aromatherapy': 3,
  'Essential oils for industrial use': 3,
  'Essential oils for flavouring food': 3,
  'Electrically heated clothing': 11,
  'Patio umbrellas': 18,
};
