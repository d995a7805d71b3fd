export const checkout = {
  'checkout.changeFee':
    '{change, select, name {नाम बदलने} owner {मालिक बदलने} other {इस बदलाव}} के लिए सरकारी फ़ीस का रेट अलग है।',
  'checkout.noPackage': '{reason} इसके लिए कोई पैकेज उपलब्ध नहीं है। अपने एक्सपर्ट से पूछें।',
  'checkout.subtitle': 'ऑर्डर जाँचें और पेमेंट करें',
  'checkout.notIncluded': 'शामिल नहीं',
  'checkout.alreadyPaid': 'दोबारा पेमेंट करने की ज़रूरत नहीं है',
  'checkout.paymentFound': 'आपका पिछला पेमेंट हमें मिल गया है, इसलिए दोबारा पैसे नहीं लिए गए।',
  'checkout.editDetails': 'ब्योरा बदलें',

  'checkout.begun.title': 'जहाँ छोड़ा था, वहीं से आगे बढ़ें?',
  'checkout.begun.message':
    'इस डिवाइस पर इसी तरह {count, plural, one {का आपका एक आवेदन अधूरा है} other {के आपके # आवेदन अधूरे हैं}}।',
  'checkout.begun.saved': '{at, date} को {at, time} सेव हुआ',
  'checkout.begun.startNew': 'नया आवेदन शुरू करें',
  'checkout.discard.message': 'आपने जो भरा है, वह इस डिवाइस से मिट जाएगा।',
  'checkout.discard.withOrder':
    'आपने जो भरा है, वह इस डिवाइस से मिट जाएगा और उसका बिना पेमेंट वाला ऑर्डर रद्द हो जाएगा। अगर आपका बैंक पेमेंट कर चुका है, तो ऑर्डर जारी रहेगा।',
  'checkout.fileGone': '“{name}” अब तिजोरी में नहीं है।',

  'checkout.repeats.mark': 'आप {owner} के लिए क्लास {niceClass} में “{title}” रजिस्टर कराने का पेमेंट कर चुके हैं।',
  'checkout.repeats.work':
    'आप {owner} के लिए “{title}” रजिस्टर कराने का पेमेंट कर चुके हैं। अगर यह दूसरी रचना है, तो इसे अलग नाम दें।',
  'checkout.repeats.invention':
    'आप {owner} के लिए “{title}” के आवेदन का पेमेंट कर चुके हैं। अगर यह दूसरा आविष्कार है, तो इसे अलग नाम दें।',
  'checkout.resembles.mark':
    'आप क्लास {niceClass} में “{title}” के लिए आवेदन कर चुके हैं, और फ़र्क़ सिर्फ़ लोगो का है। दोनों आवेदन चाहिए, तभी पेमेंट करें।',
  'checkout.resembles.work':
    'यह फ़ाइल “{title}” के आपके आवेदन में पहले से है। कोई दूसरी रचना रजिस्टर करा रहे हों, तभी पेमेंट करें।',
  'checkout.otherOwner':
    'आप {owner} के नाम से “{title}” के लिए आवेदन कर चुके हैं। मालिक का नाम सुधारना हो, तो दोबारा पेमेंट न करें, अपने एक्सपर्ट से कहें।',

  'checkout.authorDiffers': 'रचनाकार {author} हैं, पर मालिक {owner} हैं। “नहीं” चुनें, या दोनों जगह एक ही नाम लिखें।',
  'checkout.provisional.choose':
    'आपने “{title}” के लिए प्रोविज़नल आवेदन फ़ाइल किया है। उसकी तारीख़ बनाए रखने के लिए उसे “आपका प्रोविज़नल” में चुनें। आविष्कार दूसरा हो, तो उसे अलग नाम दें।',
  'checkout.provisional.unfiled':
    '“{title}” के लिए आपका प्रोविज़नल आवेदन अभी फ़ाइल नहीं हुआ है। उसके फ़ाइल होने के बाद ही उसे कम्प्लीट करें, ताकि उसकी तारीख़ बनी रहे।',
  'checkout.provisional.unlinked':
    'यह “{title}” के आपके प्रोविज़नल आवेदन से जुड़ा नहीं है। अगर आविष्कार वही है, तो ब्योरा बदलकर वह आवेदन चुनें, वरना आपको उसकी तारीख़ नहीं मिलेगी।',
  'checkout.provisional.lapsed':
    'आपके प्रोविज़नल के 12 महीने {dueOn, date} को पूरे हो गए, इसलिए अब उसकी तारीख़ नहीं मिलेगी। पेमेंट से पहले अपने एक्सपर्ट से पूछें।',

  'checkout.billing.invoice': 'इनवॉइस',
  'checkout.billing.change': 'बिल का ब्योरा बदलें',
  'checkout.billing.address': 'बिल का पता',
  'checkout.billing.remove': 'बिल का ब्योरा हटाएँ',
  'checkout.billing.add': 'GSTIN या बिल का ब्योरा जोड़ें',
  'checkout.billing.title': 'बिल का ब्योरा',
  'checkout.billing.why':
    'इनवॉइस पर आपका GSTIN हो, तो आपका कारोबार इनपुट टैक्स क्रेडिट ले सकता है। पेमेंट के बाद इनवॉइस बदला नहीं जा सकता।',
  'checkout.billing.name': 'इनवॉइस पर नाम',
  'checkout.billing.name.hint': 'GST सर्टिफ़िकेट हो, तो जैसा उस पर लिखा है',
  'checkout.billing.madeOutTo': '{name} के नाम पर',
  'checkout.billing.name.missing': 'इनवॉइस के लिए नाम लिखें',
  'checkout.billing.address.missing': 'बिल का पता लिखें',
  'checkout.choosePackage': 'पैकेज चुनें',
  'checkout.gstin.invalid': '15 अक्षरों और अंकों का GSTIN लिखें, जैसे 27AAAAA0000A1Z2',
  'checkout.gstin.mistyped': 'यह GSTIN लिखने में ग़लती हुई है। इसे अपने GST सर्टिफ़िकेट से मिलाएँ।',
  'checkout.gstin.noState': 'किसी राज्य का कोड {code} नहीं है। GSTIN जाँच लें।',
  'checkout.draft.notPaid': 'पेमेंट बाक़ी',
  'checkout.draft': 'ड्राफ़्ट',
  'checkout.draft.named': 'ड्राफ़्ट: {title}',
  'checkout.draft.discard': '{title} को हटाएँ',
  'checkout.draft.continue': 'आगे बढ़ें: {title}',
  'checkout.draft.saved': '{day}, {at, time} सेव हुआ',
  'checkout.confirming': 'आपके पेमेंट की पुष्टि हो रही है…',
  'checkout.switchPackage': 'यह पैकेज लें',
  'checkout.pay': '{amount, number, currency} का पेमेंट करें',
  'checkout.pay.again': '{amount, number, currency} का पेमेंट फिर से करें',
  'checkout.waiting': 'आपके पेमेंट का इंतज़ार है',
  'checkout.waiting.message': 'पेमेंट पेज पर कार्ड या UPI से पेमेंट पूरा करें।',
  'checkout.waiting.close': 'पेमेंट पेज बंद करें',
  'checkout.offline.paid': 'अगर आपने अभी पेमेंट किया है, तो दोबारा न करें। इंटरनेट आने पर हम उसकी पुष्टि कर देंगे।',
  'checkout.offline.saved': 'आपका ड्राफ़्ट इस डिवाइस पर सेव है।',
  'checkout.unpaid.still': 'आपके बैंक से अभी कोई जवाब नहीं आया',
  'checkout.unpaid': 'अभी पेमेंट नहीं मिला',
  'checkout.unpaid.message':
    'अगर आपने अभी पेमेंट किया है, तो दोबारा करने की ज़रूरत नहीं है। आपका बैंक पुष्टि करेगा तो हम आपको बताएँगे।',
  'checkout.unpaid.check': 'फिर से जाँचें',
  'checkout.setback.declined': 'पेमेंट नहीं हुआ',
  'checkout.setback.declined.message':
    'आपके बैंक ने मंज़ूरी नहीं दी। आपका ब्योरा सेव है, इसलिए आप कार्ड या UPI से फिर कोशिश कर सकते हैं।',
  'checkout.setback.wrong_amount': 'ग़लत रक़म कट गई',
  'checkout.setback.wrong_amount.message':
    'हम पूरी रक़म रिफ़ंड कर रहे हैं। आपका ब्योरा सेव है, इसलिए आप फिर कोशिश कर सकते हैं।',
  'checkout.setback.timed_out': 'पेमेंट का समय निकल गया',
  'checkout.setback.timed_out.message':
    '{minutes} मिनट के अंदर पेमेंट नहीं आया। अगर आपके खाते से पैसे कट गए हैं, तो उनके पहुँचते ही हम यह ऑर्डर पूरा कर देंगे। दूसरी बार कटे पैसे हमेशा रिफ़ंड होते हैं।',
  'checkout.setback.unfulfillable': 'हम यह ऑर्डर पूरा नहीं कर सके',
  'checkout.setback.unfulfillable.message': 'आपके पेमेंट के दौरान कुछ बदल गया, इसलिए हम आपकी पूरी रक़म रिफ़ंड कर रहे हैं।',
  'checkout.paidBeforeChange': '{title} का पेमेंट पहले ही हो चुका था',
  'checkout.paidBeforeChange.message': 'आपके बाद के बदलाव उसमें नहीं हैं। चैट में अपने एक्सपर्ट को बताएँ।',
  'checkout.edit': 'बदलें',
  'checkout.warning': 'पेमेंट से पहले',
  'checkout.summary': 'आपका ऑर्डर',
  'checkout.fees': 'फ़ीस का हिसाब',
  'checkout.fees.total': 'कुल',
  'checkout.fees.authority':
    'पेमेंट करके आप हमें अपनी ओर से सरकारी फ़ीस भरने का अधिकार देते हैं। हम उतनी ही लेते हैं जितनी भरते हैं, और उस पर GST नहीं लगता।',
  'checkout.fees.government': 'सरकारी फ़ीस',
  'checkout.fees.service': 'सर्विस फ़ीस',
  'checkout.fees.tax': '{percent}% {head}',
  'checkout.refused.open': 'उसे खोलें',
  'checkout.refused': 'इसका ऑर्डर नहीं हो सकता',
  'checkout.refused.details': 'कुछ जानकारी दोबारा देखनी होगी',
  'checkout.refused.package': 'आपके ब्योरे के हिसाब से दूसरा पैकेज लगेगा',
  'checkout.gone': 'यहाँ कोई पेमेंट बाक़ी नहीं है',
  'checkout.gone.message': 'इस ड्राफ़्ट का पेमेंट हो चुका है, इसे हटाया गया है, या यह किसी दूसरे डिवाइस पर शुरू हुआ था।',
  'checkout.gone.action': 'अपने पेमेंट देखें',
  'checkout.packages': 'पैकेज',
  'checkout.packages.title': '{service} के पैकेज',
  'checkout.packages.owner': 'मालिक कौन है?',
  /** The word joiner keeps a narrow switch from breaking the line at the hyphen. */
  'checkout.packages.owner.kind':
    '{feeTier, select, small {एक व्यक्ति, स्टार्टअप या छोटा कारोबार} other {{service, select, trademark {दूसरी कंपनी या सह-\u2060मालिक} other {कोई दूसरी कंपनी}}}}',
  'checkout.packages.allIn': 'क़ीमतों में सारे टैक्स शामिल हैं। पेमेंट के समय कुछ और नहीं जुड़ता।',
  'checkout.packages.renewal': 'पहले अपना रजिस्ट्रेशन चुनें',
  'checkout.packages.renewal.why': 'सरकारी फ़ीस उसकी तारीख़ों से तय होती है, इसलिए सही पैकेज हम चुन देंगे।',
  'checkout.packages.renewal.choose': 'चुनें कि क्या रिन्यू करना है',
  'checkout.packages.later': 'बाद में किसकी ज़रूरत पड़ सकती है',
  'checkout.packages.govFee': '{govFee, number, currency} सरकारी फ़ीस शामिल',
  'checkout.packages.noGovFee': 'कोई सरकारी फ़ीस नहीं',
  'checkout.packages.none': 'इसके लिए कोई पैकेज उपलब्ध नहीं है। अपने एक्सपर्ट से पूछें।',
  'checkout.priceChanged': 'क़ीमत अभी बदलकर {amount, number, currency} हो गई है। पेमेंट से पहले इसे देख लें।',
  'checkout.billing.needed': 'इतनी रक़म के इनवॉइस पर आपका पता ज़रूरी है। बिल का ब्योरा जोड़ें।',
};
