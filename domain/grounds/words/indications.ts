import { headedLists } from './word-set';

export interface Indication {
  /** What a mark must hold to claim it. */
  name: string;
  /** The goods that it is protected for, in the class finder's words. */
  goods: string;
  classes: readonly number[];
}

// Model-written. Each line gives classes and goods, then the names that are protected for them.
const INDICATIONS = `
30 tea: Darjeeling, Assam, Nilgiri, Kangra, Dooars, Ceylon, Berinag
30 coffee: Coorg, Araku, Chikmagalur, Bababudangiri, Wayanad, Monsooned Malabar, Blue Mountain, Colombian
30 31 rice: Basmati, Gobindobhog, Govindbhog, Tulaipanji, Kalanamak, Navara, Palakkadan Matta, Palakkad Matta, Pokkali, Jeerakasala, Gandhakasala, Kaipad, Ambemohar, Ajara Ghansal, Joha, Boka Chaul, Chak-Hao, Katarni, Jeeraphool, Chinnor, Mushqbudji, Adamchini, Marcha, Kalonunia, Kalajeera, Dubraj, Seeraga Samba
30 31 wheat and flour: Bhalia, Sharbati, Kathiya, Mangalwedha
30 31 spices: Malabar, Tellicherry, Alleppey, Coorg, Guntur, Byadgi, Byadagi, Naga Mircha, Mizo, Bhiwapur, Khola, Dalle Khursani, Ramnad Mundu, Erode, Sangli, Waigaon, Kandhamal, Lakadong, Sikkim, Kashmir, Kashmiri, Kanyakumari, Karbi Anglong, Ceylon
30 sweets: Tirupati, Tirupathi, Dharwad, Banglar Rasogolla, Odisha Rasagola, Bardhaman, Joynagar, Silao, Kovilpatti, Srivilliputtur, Bandar Laddu, Atreyapuram, Bebinca, Morena
30 29 namkeen: Bikaneri, Bikaner, Ratlami, Ratlam, Manapparai
30 jaggery and honey: Kolhapur, Kolhapuri, Marayoor, Muzaffarnagar, Travancore, Sundarban, Marthandam, Manuka
29 30 43 meat and prepared dishes: Hyderabad Haleem, Hyderabadi Haleem, Kadaknath, Parma, Kobe
29 pulses: Gulbarga, Tandur, Navapur, Bhaderwah, Munsyari
29 dry fruits: Goa, Vengurla, Sangli, Panruti
29 cheese: Parmigiano, Parmesan, Grana Padano, Gorgonzola, Asiago, Roquefort, Gruyère, Feta
31 32 fresh fruits and juices: Alphonso, Hapus, Ratnagiri, Devgad, Gir Kesar, Marathwada Kesar, Malihabadi, Dussehri, Banganapalle, Banaganapalle, Himsagar, Laxman Bhog, Fazli, Zardalu, Appimidi, Rataul, Banarasi Langda, Nagpur, Coorg, Khasi, Shahi Litchi, Tezpur, Nashik, Bangalore Blue, Mahabaleshwar, Solapur, Jalgaon, Nanjangud, Virupakshi, Sirumalai, Chengalikodan, Vazhakulam, Allahabad Surkha, Purandar, Dahanu, Gholvad, Devanahalli, Kachai
31 29 30 makhana: Mithila
31 fresh vegetables: Lasalgaon, Bangalore Rose, Mattu Gulla, Kodaikanal, Alibag, Vellore
31 flowers: Madurai Malli, Mysore Mallige, Udupi Mallige, Hadagali
31 34 betel leaves: Magahi, Banarasi, Banaras, Mahoba, Tirur, Kumbakonam
33 32 spirits: Scotch, Irish, Bourbon, Tennessee, Cognac, Armagnac, Calvados, Tequila, Mezcal, Pisco, Grappa, Ouzo, Feni
33 32 wines: Champagne, Prosecco, Porto, Douro, Sherry, Bordeaux, Burgundy, Chablis, Chianti, Barolo, Asti, Rioja, Tokaj, Napa, Nashik Valley, Judima
32 beer: Bavarian, Bayerisches, Münchener, Czech
24 25 23 sarees and fabrics: Banarasi, Banaras, Benarasi, Kanchipuram, Kancheepuram, Kanjeevaram, Kanjivaram, Pochampally, Pochampalli, Chanderi, Maheshwar, Ilkal, Paithani, Patola, Mysore Silk, Kota Doria, Muga, Baluchari, Dhaniakhali, Santipore, Shantipur, Tangail, Garad, Jamdani, Uppada, Venkatagiri, Mangalagiri, Dharmavaram, Gadwal, Narayanpet, Siddipet, Sambalpuri, Bomkai, Kotpad, Khandua, Habaspuri, Berhampur, Molakalmuru, Udupi, Guledgudd, Arani, Salem, Kovai Kora, Thirubuvanam, Sungudi, Kandangi, Chettinad, Negamam, Balaramapuram, Kasaragod, Kuthampully, Chendamangalam, Bhagalpur, Bhagalpuri, Champa Silk, Tangaliya, Karvati, Telia Rumal, Moirang Phee, Wangkhei Phee, Gamosa
24 25 shawls: Pashmina, Kani, Kullu, Kinnauri, Kachchh, Kutch, Chakhesang, Sozani
24 25 26 embroidery and printed fabrics: Lucknow Chikan, Lucknowi, Chikankari, Phulkari, Kasuti, Nakshi Kantha, Lambani, Sujini, Chamba Rumal, Zardozi, Surat Zari, Pipli, Sanganeri, Bagru, Bagh Print, Kalamkari, Ajrakh, Jamnagari Bandhani
24 towels and bed linen: Solapur, Solapuri, Cannanore
27 carpets: Bhadohi, Mirzapur, Kashmir, Kashmiri, Agra, Navalgund, Warangal, Bhavani Jamakkalam
25 18 footwear and leather goods: Kolhapuri, Kolhapur, Santiniketan, Chamba
28 20 toys: Channapatna, Kondapalli, Etikoppaka, Kinhal, Nirmal Toys, Thanjavur, Varanasi
16 paintings: Madhubani, Warli, Pattachitra, Thanjavur, Tanjore, Kangra, Cheriyal, Basohli, Gond, Pichwai, Sohrai, Pithora
14 jewellery: Thewa, Cuttack, Tarakasi, Karimnagar, Hupari, Gulabi Meenakari, Nagercoil
6 20 21 handicrafts and pottery: Bidriware, Bidri, Aranmula, Bastar, Dhokra, Dokra, Moradabad, Pembarthi, Swamimalai, Nachiarkoil, Saharanpur, Sankheda, Khurja, Jaipur Blue Pottery, Nizamabad, Gorakhpur, Molela, Bankura, Firozabad
19 marble and stone: Makrana, Chunar, Ambaji, Carrara
3 incense, soap and perfumes: Mysore, Kannauj, Ganjam Kewda
3 henna: Sojat
6 locks: Dindigul, Aligarh
7 wet grinders: Coimbatore
15 musical instruments: Miraj, Bobbili, Thanjavur
8 scissors: Meerut
14 watches: Swiss, Geneva
`;

export const KNOWN_INDICATIONS: readonly Indication[] = headedLists(INDICATIONS).flatMap(
  ({ heading, names }) => {
    const classes = (heading.match(/\d+/g) ?? []).map(Number);
    return names.map((name) => ({ name, classes, goods: heading.replace(/^[\d ]+/, '') }));
  },
);
