import { headedLists } from './word-set';

/** Model-written: the plain word for some goods or trade in Hindi and its neighbours, under its English name. */
export const HINDI_GOODS = headedLists(`
milk: doodh, dudh, dugdh, paal
curd: dahi
butter: makhan, makkhan
buttermilk: chaas, chhachh, mattha
oil: tel, tail
eggs: anda, ande
meat: gosht, maans
fish: machli, machhli, meen
chicken: murga, murgi
pickles: achar, achaar
pulses: dal, daal
almonds: badam
cashew: kaju
dry fruits: mewa, meva
tea: chai, chaay, chaha, chaipatti
rice: chawal, chaval, arisi
flour: atta, aata
wheat: gehu, gehun
salt: namak
sugar: cheeni, chini, shakkar
jaggery: gur, gud
honey: shahad, shehad, madhu
spices: masala, masale
turmeric: haldi
chilli: mirch, mirchi
cumin: jeera
mustard: sarson
sweets: mithai, mishthan, mishtan, mishti
bread: roti, pav
water: pani, paani, jal, neer
juice: ras
liquor: sharab, daru, madira
tobacco: tambaku, tambakhu
matches: machis, maachis
fruits: phal, fal
mango: aam
vegetables: sabzi, sabji, tarkari
flowers: phool
seeds: beej
fertilizer: khad, khaad, urvarak
cattle feed: pashu aahar, chara
soap: sabun, saabun
perfume: itra, ittar, attar, khushboo, sugandh
toothpaste: manjan, dant manjan
henna: mehndi, mehendi
medicine: dawa, dawai, dava, aushadhi, aushadh
clothing: kapda, kapde, kapra, vastra, poshak, libas, paridhan
shoes: joota, joote, juta, jute, jutti
caps: topi
socks: moza, moze
thread: dhaga, dhaaga
blankets: kambal, razai
bed sheets: chadar
carpets: kaleen, galicha
bags: thaila, jhola, basta
umbrellas: chhata, chhatri
jewellery: gehna, gehne, gahna, zevar, jewar, abhushan
gold: sona, swarn
silver: chandi
watches: ghadi, ghari
utensils: bartan
brooms: jhadu, jhaadu
locks: tala, taala
knives: chaku, churi
fans: pankha
lamps: batti, diya
candles: mombatti
chairs: kursi
beds: palang
mattresses: gadda
wood: lakdi
iron: loha
TMT bars: sariya, saria
bricks: eent
paints: rang
paper: kagaz, kaagaz
books: kitab, kitaab, pustak
pens: kalam
toys: khilona, khilone, khilauna
fireworks: pataka, patakha, patakhe
vehicles: gaadi, gadi, vahan
spectacles: chashma, ainak
restaurant: bhojanalaya, bhojan, khana
hospital: aspatal, chikitsalaya, dawakhana
school: vidyalaya, pathshala, shiksha
insurance: bima, beema
loans: karz, karza, udhaar
travel: yatra, safar
transport: parivahan
tailoring: darzi, silai
laundry: dhobi, dhulai
lawyer: vakil, vakeel
construction: nirman
`);
