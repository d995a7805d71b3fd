export const account = {
  'account.passwordTooPlain': 'कम से कम 8 अक्षर रखें, जो सब एक जैसे न हों। शुरू और आख़िर की ख़ाली जगह नहीं गिनी जाती।',
  'account.passwordChanged.subject': 'मोहर पर आपका पासवर्ड बदला गया है',
  'account.passwordChanged.text': 'आपके खाते का पासवर्ड बदल गया है, और आपके बाक़ी डिवाइस साइन आउट कर दिए गए हैं।',
  'account.numberReplaced.title': 'आपका मोबाइल नंबर बदल दिया गया है',
  'account.numberReplaced.body': 'आपके खाते का नंबर अब {phone} है। अगर आपने यह नहीं करवाया, तो तुरंत हमसे संपर्क करें।',

  'account.proof.title': 'पहले अपनी पहचान पक्की करें',
  'account.proof.why': 'इससे आपका डिवाइस किसी और के हाथ लग जाए, तो भी वह आपका खाता नहीं हथिया सकेगा।',
  'account.proof.sendTo': '{address} पर कोड भेजें',
  'account.proof.sentTo': 'हमने {address} पर जो कोड भेजा है, उसे लिखें।',
  'account.proof.usePassword': 'पासवर्ड इस्तेमाल करें',
  'account.proof.password': 'मौजूदा पासवर्ड',
  'account.proof.code': '6 अंकों का कोड',
  'account.proof.anotherWay': 'दूसरा तरीक़ा चुनें',
  'account.proof.lost': 'अगर अब आपको ये कोड नहीं मिल सकते, तो “मदद” में जाकर हमसे संपर्क करें। हम आपका नंबर बदल देंगे।',
  'account.proof.continue': 'आगे बढ़ें',
  'account.proof.needed': 'अपने पासवर्ड से, या अपने मौजूदा नंबर या ई-मेल पर आए कोड से, अपनी पहचान पक्की करें।',

  'account.signOutOthers': 'सिर्फ़ यही डिवाइस साइन इन रहेगा। किसी दूसरे डिवाइस पर बना कैलेंडर लिंक बंद हो जाएगा।',
  'account.calendarEnded.title': 'आपका कैलेंडर लिंक बंद हो गया है',
  'account.calendarEnded.body':
    'यह जिस डिवाइस पर बना था, वह साइन आउट हो चुका है। आख़िरी तारीख़ें अपने कैलेंडर में देखते रहने के लिए नया लिंक बनाएँ।',

  'account.terms.title': 'हमारी शर्तें बदल गई हैं',
  'account.terms.message':
    '{version, date} से इस्तेमाल की नई शर्तें और नया प्राइवेसी नोटिस लागू हैं। इन्हें पढ़ें और हमें बताएँ कि ये आपको मंज़ूर हैं।',
  'account.terms.read': 'इन्हें पढ़ें',
  'account.terms.accept': 'मुझे मंज़ूर है',
  'account.terms.accepted': 'धन्यवाद। हमने आपकी मंज़ूरी दर्ज कर ली है।',
  'account.terms.outdated': 'ये सबसे नई शर्तें नहीं हैं। नई शर्तें पढ़ने और मंज़ूर करने के लिए ऐप अपडेट करें।',
};
