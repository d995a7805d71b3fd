/** One of the 45 classes of the Nice Classification, in plain words. */
export interface NiceClass {
  number: number;
  title: string;
  summary: string;
  examples: readonly string[];
}

export const NICE_CLASSES: readonly NiceClass[] = [
  {
    number: 1,
    title: 'Industrial and farm chemicals',
    summary: 'Chemicals sold to factories, laboratories and farms',
    examples: ['fertiliser', 'industrial adhesive', 'construction chemicals'],
  },
  {
    number: 2,
    title: 'Paints and dyes',
    summary: 'Anything that colours, coats or protects a surface',
    examples: ['wall paint', 'varnish', 'printing ink'],
  },
  {
    number: 3,
    title: 'Cosmetics and cleaning',
    summary: 'Beauty, personal care, fragrance and household cleaners',
    examples: ['soap', 'hair oil', 'agarbatti', 'detergent'],
  },
  {
    number: 4,
    title: 'Oils, fuels and candles',
    summary: 'What lubricates a machine or is burnt for heat and light',
    examples: ['engine oil', 'LPG', 'candles'],
  },
  {
    number: 5,
    title: 'Medicines and health products',
    summary: 'Drugs, supplements, hygiene products and pest killers',
    examples: ['ayurvedic medicine', 'protein powder', 'sanitary pads', 'pesticide'],
  },
  {
    number: 6,
    title: 'Metal goods',
    summary: 'Common metals, and building material and hardware made of them',
    examples: ['TMT bars', 'steel pipes', 'locks'],
  },
  {
    number: 7,
    title: 'Machines and motors',
    summary: 'Machinery, power tools, engines and their parts',
    examples: ['water pumps', 'mixer grinders', 'generators'],
  },
  {
    number: 8,
    title: 'Hand tools and cutlery',
    summary: 'Tools worked by hand, blades and shaving equipment',
    examples: ['spanners', 'knives', 'razors'],
  },
  {
    number: 9,
    title: 'Electronics and software',
    summary: 'Devices, downloadable apps, electrical parts and safety gear',
    examples: ['phones', 'mobile apps', 'wires', 'helmets'],
  },
  {
    number: 10,
    title: 'Medical devices',
    summary: 'Instruments and aids for doctors, hospitals and patients',
    examples: ['surgical instruments', 'hearing aids', 'knee supports'],
  },
  {
    number: 11,
    title: 'Lights and home appliances',
    summary: 'Lighting, cooking, cooling, heating and water fittings',
    examples: ['LED bulbs', 'fans', 'water purifiers', 'taps'],
  },
  {
    number: 12,
    title: 'Vehicles',
    summary: 'Whatever carries people or goods, and its parts',
    examples: ['e-rickshaws', 'bicycles', 'tyres'],
  },
  {
    number: 13,
    title: 'Fireworks and firearms',
    summary: 'Crackers, explosives, guns and ammunition',
    examples: ['sparklers', 'air rifles', 'detonators'],
  },
  {
    number: 14,
    title: 'Jewellery and watches',
    summary: 'Real and imitation jewellery, gems and timepieces',
    examples: ['gold ornaments', 'bangles', 'wall clocks'],
  },
  {
    number: 15,
    title: 'Musical instruments',
    summary: 'Instruments, with their cases, strings and stands',
    examples: ['tabla', 'guitars', 'harmoniums'],
  },
  {
    number: 16,
    title: 'Paper and stationery',
    summary: 'Printed matter, office and art supplies, and paper packaging',
    examples: ['notebooks', 'pens', 'cartons'],
  },
  {
    number: 17,
    title: 'Rubber and plastic materials',
    summary: 'Half-finished rubber and plastic, insulation and hoses',
    examples: ['plastic granules', 'gaskets', 'hose pipes'],
  },
  {
    number: 18,
    title: 'Bags and leather',
    summary: 'Luggage, purses, umbrellas and leather itself',
    examples: ['handbags', 'wallets', 'school bags'],
  },
  {
    number: 19,
    title: 'Building materials',
    summary: 'Construction material that is not metal',
    examples: ['cement', 'tiles', 'plywood', 'PVC pipes'],
  },
  {
    number: 20,
    title: 'Furniture',
    summary: 'Furniture, mattresses, and decor of wood or plastic',
    examples: ['sofas', 'mattresses', 'photo frames'],
  },
  {
    number: 21,
    title: 'Kitchen and household ware',
    summary: 'Utensils, crockery, brushes and cleaning tools',
    examples: ['cookware', 'water bottles', 'brooms'],
  },
  {
    number: 22,
    title: 'Ropes, tents and sacks',
    summary: 'Cordage, nets, bulk bags and raw fibres',
    examples: ['tarpaulins', 'jute sacks', 'fishing nets'],
  },
  {
    number: 23,
    title: 'Yarn and thread',
    summary: 'Spun fibre for weaving, knitting and sewing',
    examples: ['cotton yarn', 'sewing thread', 'knitting wool'],
  },
  {
    number: 24,
    title: 'Fabrics and home textiles',
    summary: 'Cloth by the metre, and linen for the home',
    examples: ['dress material', 'bedsheets', 'curtains'],
  },
  {
    number: 25,
    title: 'Clothing and footwear',
    summary: 'Whatever people wear, from head to toe',
    examples: ['sarees', 'T-shirts', 'shoes', 'caps'],
  },
  {
    number: 26,
    title: 'Trimmings and hair accessories',
    summary: 'Tailoring notions, hair ornaments and artificial flowers',
    examples: ['lace', 'buttons', 'hair clips', 'wigs'],
  },
  {
    number: 27,
    title: 'Carpets and wallpaper',
    summary: 'Coverings for floors and walls',
    examples: ['rugs', 'yoga mats', 'artificial grass'],
  },
  {
    number: 28,
    title: 'Toys and sports goods',
    summary: 'Games, playthings, and sports and gym equipment',
    examples: ['board games', 'cricket bats', 'treadmills'],
  },
  {
    number: 29,
    title: 'Dairy, oils and preserved food',
    summary: 'Milk products, meat, pulses, and processed fruit and vegetables',
    examples: ['ghee', 'cooking oil', 'pickles', 'dry fruits'],
  },
  {
    number: 30,
    title: 'Staples, spices and sweets',
    summary: 'Tea, coffee, grain foods, bakery, sauces and confectionery',
    examples: ['rice', 'masala', 'biscuits', 'ice cream'],
  },
  {
    number: 31,
    title: 'Farm produce',
    summary: 'Fresh and unprocessed crops, plants, animals and their feed',
    examples: ['fresh fruit', 'seeds', 'pet food'],
  },
  {
    number: 32,
    title: 'Soft drinks and beer',
    summary: 'Water, juices, other drinks without alcohol, and beer',
    examples: ['packaged water', 'fruit juice', 'soda'],
  },
  {
    number: 33,
    title: 'Wine and spirits',
    summary: 'Alcoholic drinks other than beer',
    examples: ['whisky', 'wine', 'rum'],
  },
  {
    number: 34,
    title: 'Tobacco and matches',
    summary: "Tobacco products and smokers' articles",
    examples: ['bidis', 'hookahs', 'matchboxes'],
  },
  {
    number: 35,
    title: 'Shops and business services',
    summary: 'Selling goods, advertising and helping businesses run',
    examples: ['retail shop', 'online store', 'marketing agency', 'accounting'],
  },
  {
    number: 36,
    title: 'Finance and property',
    summary: 'Money, insurance and real estate dealings',
    examples: ['loans', 'insurance agency', 'property dealer'],
  },
  {
    number: 37,
    title: 'Construction and repair',
    summary: 'Building, installing, servicing and cleaning',
    examples: ['builder', 'garage', 'laundry'],
  },
  {
    number: 38,
    title: 'Telecom and broadcasting',
    summary: 'Carrying calls, data and programmes',
    examples: ['broadband', 'cable TV', 'messaging'],
  },
  {
    number: 39,
    title: 'Transport and travel',
    summary: 'Moving and storing goods, and arranging journeys',
    examples: ['courier', 'taxi', 'tour operator'],
  },
  {
    number: 40,
    title: 'Printing and job work',
    summary: "Processing material or making things to another's order",
    examples: ['printing press', 'tailoring', 'recycling'],
  },
  {
    number: 41,
    title: 'Education and entertainment',
    summary: 'Teaching, sport, events, media and publishing',
    examples: ['coaching classes', 'gym', 'film production'],
  },
  {
    number: 42,
    title: 'Technology and design services',
    summary: 'Software, engineering, research and design done for clients',
    examples: ['app development', 'SaaS', 'architects'],
  },
  {
    number: 43,
    title: 'Restaurants and hotels',
    summary: 'Serving food and drink, and short stays',
    examples: ['cafe', 'catering', 'homestay'],
  },
  {
    number: 44,
    title: 'Health, beauty and farm services',
    summary: 'Care for people, animals and plants',
    examples: ['clinic', 'salon', 'landscaping'],
  },
  {
    number: 45,
    title: 'Legal and personal services',
    summary: 'Law, security, and social and religious services',
    examples: ['law firm', 'security guards', 'matrimony', 'astrology'],
  },
];

export function niceClassOf(number: number): NiceClass {
  const found = NICE_CLASSES[number - 1];
  if (!found) throw new RangeError(`There is no class ${number}`);
  return found;
}

/** Classes 1 to 34 hold goods, and the rest hold services. */
export function isServiceClass(number: number): boolean {
  return number >= 35;
}

export function classLabel(number: number): string {
  return `Class ${number} · ${niceClassOf(number).title}`;
}

export function nameClasses(classes: readonly number[]): string | null {
  return classes.length === 0 ? null : `${classes.length > 1 ? 'Classes' : 'Class'} ${classes.join(', ')}`;
}
