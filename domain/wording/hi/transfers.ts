export const transfers = {
  'transfers.choose': 'बैंक ट्रांसफ़र से पेमेंट करें',
  'transfers.title': 'बैंक ट्रांसफ़र',
  'transfers.otherWay': 'दूसरे तरीक़े से पेमेंट करें',
  'transfers.showDetails': 'ट्रांसफ़र देखें',
  'transfers.howTo':
    'अपने बैंक से {amount, number, currency} भेजें और रिमार्क में रेफ़रेंस लिखें। हमारी पुष्टि के बाद काम शुरू होगा।',
  'transfers.payee.name': 'खाते का नाम',
  'transfers.payee.number': 'खाता नंबर',
  'transfers.payee.ifsc': 'IFSC',
  'transfers.payee.upiId': 'UPI ID',
  'transfers.payee.code': 'रेफ़रेंस',

  'transfers.state':
    '{state, select, reported {हम आपका ट्रांसफ़र जाँच रहे हैं} not_found {हमें आपका ट्रांसफ़र नहीं मिला} held {आपका ट्रांसफ़र पहुँच गया है} other {आपके ट्रांसफ़र का इंतज़ार है}}',
  'transfers.next':
    '{state, select, reported {{utr} वाला ट्रांसफ़र हमारे बैंक में पहुँचने पर हम आपको बताएँगे। दोबारा पेमेंट करने की ज़रूरत नहीं है।} not_found {{utr} से हमारे बैंक में कोई रक़म नहीं आई। UTR जाँचकर फिर से लिखें।} held {यह ऐसे किसी ऑर्डर से नहीं मिलता जिसका पेमेंट बाक़ी हो। हम इसे सही ऑर्डर में लगाएँगे या लौटा देंगे।} other {पैसे भेजने के बाद ट्रांसफ़र का UTR लिखें। अपनी भरी जानकारी बदलने पर यह ऑर्डर रद्द हो जाएगा।}}',
  'transfers.short':
    'इसमें {rest, number, currency} कम हैं। यह रक़म उसी रेफ़रेंस के साथ भेजकर उसका UTR लिखें। अगर आपने इसे TDS के तौर पर काटा है, तो हमें बताएँ।',
  'transfers.near':
    'एक काम की आख़िरी तारीख़ {dueOn, date} है, और ट्रांसफ़र की पुष्टि में एक-दो कामकाजी दिन लग सकते हैं। पैसे आज ही भेजें और अपने एक्सपर्ट को बताएँ।',
  'transfers.near.reported':
    'एक काम की आख़िरी तारीख़ {dueOn, date} है। अपने एक्सपर्ट को बताएँ कि आपने पेमेंट कर दिया है, ताकि हम समय रहते उसे जाँच लें।',
  'transfers.discard':
    'हो सकता है आपने इसके लिए बैंक ट्रांसफ़र भेजा हो। इसे हटाने पर ऑर्डर रद्द हो जाएगा, काम शुरू नहीं होगा और हमें पैसे लौटाने होंगे।',
  'transfers.alreadySent':
    '“{title}” के लिए इस खाते से भेजे गए एक बैंक ट्रांसफ़र की जाँच पहले से चल रही है। उसी चीज़ के लिए दोबारा पेमेंट करने की ज़रूरत नहीं है।',
  'transfers.locked':
    'आपके ट्रांसफ़र की जाँच होने तक यह जानकारी नहीं बदल सकती। कुछ ग़लत हो, तो ट्रांसफ़र पक्का होने पर अपने एक्सपर्ट को चैट में बताएँ।',

  'transfers.utr.enter': '{isGiven, select, true {UTR सुधारें} other {UTR लिखें}}',
  'transfers.utr.label': 'UTR',
  'transfers.utr.hint': 'ट्रांसफ़र होने के बाद आपका बैंक यह रेफ़रेंस नंबर दिखाता है',
  'transfers.utr.invalid': 'UTR लिखें। इसमें 12 से 22 अक्षर और अंक होते हैं',
  'transfers.utr.send': 'जाँच के लिए भेजें',
  'transfers.utr.spent': 'इस UTR से आपके दूसरे ऑर्डर का पेमेंट हो चुका है। हर ऑर्डर के लिए अलग ट्रांसफ़र चाहिए',
  'transfers.utr.known': 'यह ट्रांसफ़र हमें मिल चुका है। नए ट्रांसफ़र का UTR लिखें',
  'transfers.tds.label': 'काटा गया TDS (₹)',
  'transfers.tds.hint': 'तभी भरें जब आपके कारोबार ने इस पेमेंट से TDS काटा हो',
  'transfers.tds.invalid': 'रक़म रुपयों में लिखें',
  'transfers.tds.tooMuch': 'काटा गया टैक्स {most, number, currency} से ज़्यादा नहीं हो सकता',
  'transfers.tds.fact': 'काटा गया TDS',
  'transfers.tds.byBank': '{kind, select, credit_note {बैंक ट्रांसफ़र से लौटाई रक़म} other {बैंक ट्रांसफ़र से दी रक़म}}',
  'transfers.tds.notRefunded':
    'हम उतना ही लौटा सकते हैं जितना हमारे बैंक में आया। उसमें वे {tdsInr, number, currency} शामिल नहीं हैं जो आपने टैक्स में काटे थे।',
  'transfers.changed': 'इस ट्रांसफ़र में बदलाव हुआ है। इसे दोबारा देखें।',
  'transfers.notTaken': 'हम बैंक ट्रांसफ़र नहीं लेते।',

  'transfers.help.question': 'क्या मेरी कंपनी TDS काटकर बैंक ट्रांसफ़र से पेमेंट कर सकती है?',
  'transfers.help.answer':
    'हाँ, जब पेमेंट के समय “बैंक ट्रांसफ़र से पेमेंट करें” दिखे। वहाँ आपको प्रोफ़ॉर्मा इनवॉइस और एक रेफ़रेंस मिलेगा। पैसे भेजें, फिर UTR और काटा हुआ टैक्स लिखें। हमारी पुष्टि के बाद काम शुरू होगा।',

  'transfers.proforma.title': 'प्रोफ़ॉर्मा इनवॉइस',
  'transfers.proforma.open': 'प्रोफ़ॉर्मा इनवॉइस खोलें',
  'transfers.proforma.subtitle': 'यह टैक्स इनवॉइस नहीं है',
  'transfers.proforma.total': 'कुल देना है',
  'transfers.proforma.note':
    '{at, date} को बना। ट्रांसफ़र के रिमार्क में रेफ़रेंस लिखें, फिर मोहर में उसका UTR और काटा हुआ TDS भरें। पैसे पहुँचने के बाद आपका इनवॉइस मिलेगा।',
};
