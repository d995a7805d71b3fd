/** Lines of `Locarno subclass Short name: everyday names`. Model-written, and not WIPO's list. */
export const ARTICLES = `
01-01 Biscuits and sweets: biscuit, cookie, chocolate, candy, toffee, lollipop, sweet, mithai, cake, bread, ice cream, kulfi, pasta, noodle, snack, wafer, बिस्कुट, बिस्किट, चॉकलेट, टॉफ़ी, मिठाई, केक, आइसक्रीम, कुल्फ़ी, नमकीन
01-06 Animal feed: pet food, dog biscuit, cattle feed, पशु आहार, चारा
02-01 Underwear: underwear, bra, brief, vest, lingerie, nightwear, shapewear, diaper, बनियान, अंडरवियर, कच्छा
02-02 Garments: garment, dress, shirt, t shirt, kurta, kurti, saree, sari, lehenga, blouse, salwar, sherwani, jacket, coat, raincoat, trouser, jeans, skirt, uniform, apron, sweater, साड़ी, कुर्ता, कुर्ती, लहंगा, ब्लाउज़, सलवार, सूट, शेरवानी, क़मीज़, शर्ट, पैंट, जैकेट, कोट, धोती, पोशाक
02-03 Headwear: hat, cap, helmet, turban, pagdi, topi, टोपी, पगड़ी, हेलमेट
02-04 Footwear and socks: footwear, shoe, sandal, slipper, chappal, jutti, boot, sneaker, flip flop, clog, sole, insole, sock, जूता, चप्पल, जूती, सैंडल, मोज़ा, जुराब
02-05 Scarves and ties: scarf, stole, shawl, dupatta, necktie, handkerchief, दुपट्टा, चुनरी, शॉल, रूमाल, गमछा
02-06 Gloves: glove, mitten, दस्ताना
02-07 Clothing accessories: button, buckle, zip, zipper, belt, shoelace, बटन, बेल्ट, ज़िप
03-01 Bags and cases: bag, handbag, backpack, school bag, suitcase, luggage, trolley bag, briefcase, wallet, purse, clutch, keychain, key ring, phone case, phone cover, mobile cover, laptop sleeve, बैग, बस्ता, झोला, थैला, पर्स, बटुआ, सूटकेस, अटैची, मोबाइल कवर
03-03 Umbrellas and sticks: umbrella, parasol, walking stick, छाता, छतरी, छड़ी
04-01 Brooms and brushes: broom, jhadu, mop, brush, cleaning brush, झाड़ू, पोंछा, पोछा, ब्रश
04-02 Personal brushes: toothbrush, hairbrush, shaving brush, shoe brush, makeup brush, टूथब्रश
04-04 Paintbrushes: paintbrush
05-02 Lace: lace, लेस
05-03 Embroidery: embroidery, कढ़ाई, कशीदाकारी
05-04 Ribbons and trims: ribbon, braid, trimming, saree border, रिबन, गोटा
05-05 Fabrics: fabric, textile, cloth, dress material, block print, suiting, shirting, kapda, कपड़ा, थान, छपाई
05-06 Sheet materials: wallpaper, wrapping paper, gift wrap, laminate, leather sheet, tissue paper, वॉलपेपर
06-01 Seats: chair, armchair, sofa, couch, stool, bench, seat, recliner, bean bag, कुर्सी, सोफ़ा, स्टूल, बेंच, मूढ़ा
06-02 Beds: bed, cot, crib, cradle, hammock, charpai, पलंग, बेड, चारपाई, खाट, पालना
06-03 Tables: table, desk, workstation, teapoy, counter, मेज़, टेबल, तिपाई
06-04 Storage furniture: cupboard, wardrobe, almirah, cabinet, shelf, bookshelf, rack, drawer, locker, अलमारी, रैक, दराज़
06-06 Other furniture: furniture, room divider, coat stand, furniture leg, armrest, फ़र्नीचर
06-07 Mirrors and frames: mirror, photo frame, picture frame, शीशा, आईना, फ़ोटो फ़्रेम
06-08 Hangers: hanger, हैंगर
06-09 Mattresses and cushions: mattress, pillow, cushion, bolster, गद्दा, तकिया, कुशन
06-10 Curtains and blinds: curtain, blind, पर्दा, परदा
06-11 Carpets and mats: carpet, rug, mat, doormat, dhurrie, क़ालीन, दरी, चटाई, पायदान
06-13 Household linen: bedsheet, blanket, quilt, razai, bedspread, towel, tablecloth, napkin, cushion cover, pillow cover, चादर, कंबल, रज़ाई, तौलिया
07-01 Plates, cups and glasses: plate, thali, bowl, katori, cup, mug, glass, tumbler, kulhad, jug, teapot, saucer, dish, dinner set, crockery, flask, water bottle, sipper, feeding bottle, casserole, थाली, गिलास, प्लेट, कटोरी, कटोरा, कप, प्याला, मग, कुल्हड़, जग, लोटा, थर्मस, बर्तन
07-02 Cookware and cookers: cooker, pressure cooker, pan, tawa, kadai, handi, cooking pot, cookware, stove, chulha, cooktop, oven, microwave, toaster, kettle, air fryer, grill, idli maker, coffee maker, coffee filter, कुकर, तवा, कड़ाही, कढ़ाही, हांडी, पतीला, भगौना, चूल्हा, केतली, बर्तन
07-03 Cutlery: spoon, fork, table knife, cutlery, चम्मच, छुरी
07-04 Kitchen hand tools: grater, peeler, chopper, slicer, strainer, whisk, ladle, spatula, rolling pin, belan, squeezer, mortar, कद्दूकस, छलनी, बेलन, चकला, चिमटा, करछी
07-05 Washing and ironing: iron, ironing board, clothes peg, drying rack, dustpan, scrubber, इस्त्री, प्रेस
07-06 Other table utensils: bottle opener, coaster, salt shaker, napkin holder, spice rack, straw, tray, ट्रे
07-07 Household containers: bucket, balti, tub, lunch box, tiffin, tiffin box, dabba, food container, storage container, laundry basket, बाल्टी, टब, टिफ़िन, लंच बॉक्स, मटका, घड़ा
08-01 Drills and digging tools: drill, spade, shovel, hoe, फावड़ा, कुदाल, खुरपी, ड्रिल
08-02 Hammers: hammer, mallet, हथौड़ा, हथौड़ी
08-03 Cutting tools: knife, scissors, cutter, saw, blade, sickle, axe, चाकू, कैंची, आरी, कुल्हाड़ी, हंसिया
08-04 Screwdrivers: screwdriver, पेचकस
08-05 Other tools: tool, spanner, wrench, pliers, trowel, glue gun, औज़ार, पाना, प्लास
08-06 Handles and hinges: handle, knob, hinge, हैंडल, क़ब्ज़ा
08-07 Locks: lock, padlock, latch, key, door closer, aldrop, tower bolt, ताला, चाबी, कुंडी, चिटकनी
08-08 Fasteners and brackets: screw, bolt, nut, nail, hook, bracket, clamp, fastener, पेच, कील, हुक
08-09 Door and furniture fittings: castor, door stopper, drawer slide
09-01 Bottles: bottle, water bottle, flask, vial, carboy, botal, बोतल, शीशी
09-02 Drums and cans: drum, barrel, jerry can, gas cylinder, ड्रम, कनस्तर, सिलेंडर
09-03 Boxes, jars and tins: box, carton, container, jar, tin, can, crate, packaging, package, blister pack, डिब्बा, डिब्बी, डब्बा, बॉक्स, जार, मर्तबान, पैकिंग
09-04 Baskets: basket, hamper, crate, टोकरी
09-05 Pouches and tubes: pouch, sachet, packet, wrapper, tube, sack, carry bag, paper bag, थैली, पाउच, पैकेट, बोरी, ट्यूब
09-07 Caps and lids: cap, bottle cap, lid, closure, stopper, spray nozzle, ढक्कन
09-08 Pallets: pallet
09-09 Bins: dustbin, bin, trash can, composter, कूड़ेदान, डस्टबिन
10-01 Clocks: clock, घड़ी
10-02 Watches: watch, wristwatch, smartwatch, घड़ी
10-04 Measuring instruments: meter, weighing scale, weighing machine, thermometer, gauge, measuring tape, तराज़ू, मीटर
10-05 Detectors and testers: detector, sensor, tester
10-06 Bells and alarms: bell, doorbell, alarm, siren, horn, traffic signal, घंटी, हॉर्न
10-07 Watch parts: watch strap, watch dial, watch case
11-01 Jewellery: jewellery, jewelry, ring, earring, jhumka, necklace, pendant, bangle, bracelet, anklet, payal, mangalsutra, nose pin, brooch, अंगूठी, चूड़ी, गहना, ज़ेवर, हार, झुमका, बाली, कंगन, पायल, मंगलसूत्र, नथ
11-02 Ornaments and vases: vase, flower pot, planter, figurine, idol, murti, statue, showpiece, trophy, wall hanging, ornament, मूर्ति, फूलदान, गुलदान, गमला, शोपीस
11-03 Medals and badges: medal, badge, मेडल, बिल्ला
11-04 Artificial flowers: artificial flower, artificial plant
11-05 Festive decorations: flag, toran, garland, decoration, तोरण, झंडा, माला, राखी
12-02 Handcarts: handcart, wheelbarrow, trolley, ठेला
12-05 Lifts and hoists: lift, elevator, crane, hoist, conveyor, forklift, लिफ़्ट
12-06 Boats: boat, ship, kayak, नाव
12-07 Aircraft: drone, aircraft, helicopter, ड्रोन
12-08 Cars, buses and lorries: car, bus, truck, lorry, van, vehicle, rickshaw, कार, गाड़ी, बस, ट्रक, रिक्शा
12-09 Tractors: tractor, ट्रैक्टर
12-11 Cycles and motorcycles: bicycle, cycle, bike, motorcycle, scooter, moped, साइकिल, मोटरसाइकिल, बाइक, स्कूटर
12-12 Prams and wheelchairs: pram, stroller, wheelchair, stretcher
12-15 Tyres: tyre, tire, tyre tread, टायर
12-16 Vehicle parts: bumper, wheel, wheel rim, grille, dashboard, mudguard, rear view mirror, पहिया
13-01 Motors and generators: motor, generator, alternator, मोटर, जनरेटर
13-02 Batteries and chargers: battery, charger, power bank, inverter, transformer, stabiliser, adapter, बैटरी, चार्जर, इन्वर्टर
13-03 Switches and sockets: switch, switch plate, switchboard, socket, plug, connector, cable, extension board, junction box, circuit breaker, स्विच, सॉकेट, प्लग, तार
13-04 Solar equipment: solar panel, solar collector, सोलर पैनल
14-01 Audio equipment: speaker, headphone, earphone, earbud, microphone, soundbar, स्पीकर, हेडफ़ोन, ईयरफ़ोन
14-02 Computers: computer, laptop, tablet, keyboard, mouse, monitor, printer, scanner, pen drive, कंप्यूटर, लैपटॉप
14-03 Phones and televisions: phone, mobile, smartphone, television, tv, radio, remote, remote control, router, antenna, set top box, फ़ोन, मोबाइल, टीवी, रेडियो, रिमोट
14-04 Screen displays: user interface, gui, icon, app screen
15-01 Engines: engine, piston, silencer, इंजन
15-02 Pumps: pump, compressor, पंप
15-03 Farm machines: plough, harvester, thresher, seed drill, tiller, rotavator, lawn mower, chaff cutter, हल, थ्रेशर
15-04 Construction machines: excavator, concrete mixer, road roller
15-05 Washing and cleaning machines: washing machine, dishwasher, vacuum cleaner, वॉशिंग मशीन
15-06 Textile machines: sewing machine, loom, charkha, सिलाई मशीन, करघा, चरखा
15-07 Refrigerators: refrigerator, fridge, freezer, फ़्रिज
15-09 Machine tools: lathe, milling machine, welding machine, 3d printer
16-01 Cameras: camera, webcam, कैमरा
16-02 Projectors: projector
16-05 Camera accessories: tripod, selfie stick
16-06 Spectacles and optics: spectacles, spectacle frame, sunglasses, eyeglasses, eyewear, goggles, lens, microscope, binoculars, चश्मा, ऐनक
17-01 Keyboard instruments: piano, harmonium, हारमोनियम
17-02 Wind instruments: flute, bansuri, trumpet, बाँसुरी
17-03 Stringed instruments: guitar, sitar, violin, veena, सितार, गिटार, वीणा
17-04 Drums: tabla, dholak, drum, तबला, ढोलक, ढोल
19-01 Cards and writing paper: greeting card, wedding card, envelope, postcard, लिफ़ाफ़ा, शादी कार्ड
19-02 Office equipment: stapler, paper punch, paper clip, pen stand, desk organiser
19-03 Calendars: calendar, कैलेंडर
19-04 Books and notebooks: notebook, diary, book, folder, album, कॉपी, डायरी, किताब
19-06 Pens and art materials: pen, pencil, marker, crayon, eraser, sharpener, pencil box, कलम, पेन, पेंसिल
19-07 Teaching materials: globe, teaching aid, abacus, whiteboard
20-01 Vending machines: vending machine
20-02 Shop displays: display stand, display rack, mannequin
20-03 Signs: sign, signboard, hoarding, name plate, साइनबोर्ड, नेम प्लेट
21-01 Toys and games: toy, toy car, doll, game, board game, puzzle, rattle, kite, playing card, chess, carrom, building block, खिलौना, गुड़िया, पतंग, ताश, शतरंज, कैरम
21-02 Sports equipment: bat, ball, racket, dumbbell, treadmill, skateboard, exercise machine, yoga mat, बल्ला, गेंद
21-03 Playground equipment: swing, slide, seesaw, झूला
21-04 Tents: tent, तंबू, टेंट
22-03 Fireworks: firework, firecracker, पटाखा
22-05 Fishing tackle: fishing rod, fishing reel, fish hook
22-06 Pest control: mousetrap, insect trap, mosquito bat, mosquito racket, mosquito repellent, चूहेदानी
23-01 Taps, pipes and filters: tap, faucet, valve, pipe, pipe fitting, hose, sprinkler, sprayer, shower head, water tank, water purifier, water filter, नल, टोंटी, पाइप, टंकी, वॉटर फ़िल्टर
23-03 Heaters: heater, geyser, boiler, हीटर, गीज़र
23-04 Fans and coolers: fan, fan blade, cooler, air conditioner, air purifier, kitchen chimney, humidifier, diffuser, pankha, पंखा, कूलर, चिमनी
23-06 Baths and basins: wash basin, basin, sink, bathtub, वॉश बेसिन, सिंक
23-07 Toilets: toilet, toilet seat, commode, urinal, cistern, टॉयलेट, कमोड
23-08 Bathroom fittings: soap dish, soap dispenser, towel rail, साबुनदानी
24-01 Hospital and lab equipment: ventilator, x ray machine, steriliser, centrifuge, incubator, medical device
24-02 Medical instruments: syringe, stethoscope, catheter, forceps, surgical instrument, test tube, सिरिंज
24-03 Prostheses: prosthesis, implant, denture, artificial limb
24-04 Dressings and care: bandage, sanitary pad, sanitary napkin, menstrual cup, inhaler, splint
25-01 Building materials: tile, brick, paver, paver block, beam, roofing sheet, wall panel, aluminium profile, टाइल, ईंट
25-02 Doors, windows and gates: door, window, gate, railing, fence, shutter, jali, दरवाज़ा, खिड़की, गेट, जाली, रेलिंग
25-03 Buildings: kiosk, cabin, shed, greenhouse, shelter
25-04 Ladders: ladder, scaffold, staircase, सीढ़ी
26-01 Candlesticks: candle holder, candle stand, diya, oil lamp, दीया, दिया, दीपक
26-02 Torches and lanterns: torch, flashlight, lantern, टॉर्च, लालटेन
26-03 Outdoor lights: street light, floodlight, garden light
26-04 Bulbs and candles: bulb, tube light, candle, बल्ब, मोमबत्ती
26-05 Lamps: lamp, lampshade, light, chandelier, light fitting, downlight, luminaire, लैंप, झूमर
26-06 Vehicle lights: headlight, headlamp, tail light, tail lamp
27-02 Pipes and hookahs: hookah, smoking pipe, हुक़्क़ा
27-03 Ashtrays: ashtray
27-05 Lighters: lighter, लाइटर
28-01 Medicines: pill, capsule, tablet, गोली, कैप्सूल
28-02 Soaps and cosmetics: soap, soap bar, lipstick, kajal, cosmetic, साबुन, लिपस्टिक, काजल
28-03 Grooming: comb, razor, trimmer, shaver, hair dryer, hair clip, nail cutter, massager, tongue cleaner, कंघी, कंघा, रेज़र
29-01 Fire equipment: fire extinguisher
29-02 Safety equipment: mask, face shield, life jacket, safety harness, मास्क
30-02 Cages and kennels: cage, kennel, aquarium, पिंजरा
30-03 Feeders: bird feeder, pet bowl, trough
30-04 Saddlery: saddle, dog collar, leash
31-00 Kitchen machines: mixer, mixie, grinder, mixer grinder, blender, juicer, food processor, dough kneader, atta chakki, मिक्सी, मिक्सर, जूसर, चक्की
`;
