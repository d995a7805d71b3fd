export const orders = {
  'orders.subject.call': 'एक्सपर्ट से वीडियो कॉल',
  'orders.subject.watch': 'मार्क या रचना की निगरानी',
  'orders.subject.opposition': '{mark} का विरोध',
  'orders.subject.patentFee': '{title}, {period, select, restoration {बहाली} other {साल {year}}}',

  'orders.paid.title': 'पेमेंट मिल गया',
  'orders.paid.body': 'हमें “{title}” के लिए {amount, number, currency} मिल गए हैं। आपका इनवॉइस “ख़र्च” में है।',
  'orders.refunding.title': 'हम {amount, number, currency} रिफ़ंड कर रहे हैं',
  'orders.refunding.charge': '{title}: {cause} पैसे उसी कार्ड या खाते में लौटेंगे जिससे पेमेंट हुआ था।',
  'orders.refunding.order':
    '“{title}” का आपका ऑर्डर रिफ़ंड कर दिया गया है। पैसे उसी कार्ड या खाते में लौटेंगे जिससे पेमेंट हुआ था। वजह: {reason}',

  'orders.cause.paid_twice': 'इसका पेमेंट पहले ही हो चुका था।',
  'orders.cause.order_closed': 'यह पेमेंट आने से पहले ऑर्डर बदला या रद्द किया जा चुका था।',
  'orders.cause.wrong_amount': 'कटी हुई रक़म ऑर्डर की क़ीमत से अलग थी।',
  'orders.cause.unfulfillable': 'जब यह पेमेंट आया, तब ऑर्डर पूरा करना मुमकिन नहीं रहा था।',
  'orders.cause.unknown_order': 'यह पेमेंट किसी ऑर्डर में नहीं लगाया जा सका।',
  'orders.cause.order_refunded': 'ऑर्डर का पैसा रिफ़ंड किया गया।',
  'orders.cause.dashboard': 'इसे पेमेंट कंपनी के डैशबोर्ड से रिफ़ंड किया गया।',
  'orders.cause.chargeback': 'पेमेंट करने वाले के बैंक ने इसे वापस ले लिया।',

  'orders.alreadyPaid': 'आप इसका पेमेंट कर चुके हैं।',
  'orders.notOpened': 'पेमेंट पेज नहीं खुला, और कोई पैसा नहीं कटा। यह विंडो बंद करके फिर कोशिश करें।',
  'orders.opening': 'पेमेंट पेज खुल रहा है',
  'orders.closed': 'इस ऑर्डर पर अब पेमेंट नहीं लिया जा रहा।',

  'orders.wholePaise': 'रक़म पूरे पैसों में दें',
  'orders.provider.missing': 'पेमेंट की सुविधा अभी चालू नहीं हुई है। आपका ड्राफ़्ट सेव है।',
  'orders.provider.silent': 'पेमेंट सेवा जवाब नहीं दे रही। कुछ मिनट बाद फिर कोशिश करें।',
  'orders.offSale': '“{name}” अभी उपलब्ध नहीं है।',
  'orders.back': 'मोहर पर लौटें',
  'orders.back.message': 'आपका पेमेंट हुआ या नहीं, यह मोहर में दिखेगा।',
  'orders.back.close': 'आप यह विंडो बंद कर सकते हैं।',
  'orders.back.open': 'मोहर खोलें',
};
