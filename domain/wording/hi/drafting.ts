export const drafting = {
  'drafting.paper.examination_reply': 'जाँच रिपोर्ट का जवाब',
  'drafting.paper.notice_of_opposition': 'विरोध का नोटिस',
  'drafting.paper.counter_statement': 'विरोध का जवाब',
  'drafting.paper.evidence_affidavit': 'सबूत का हलफ़नामा',
  'drafting.paper.reliance_letter': 'पहले कही बातों पर क़ायम रहने का पत्र',
  'drafting.paper.adjournment_request': 'सुनवाई आगे बढ़ाने की अर्ज़ी',
  'drafting.paper.assignment_deed': 'मालिक बदलने का क़रारनामा',
  'drafting.paper.specification': 'पेटेंट स्पेसिफ़िकेशन',
  'drafting.paper.other_paper': 'अन्य काग़ज़',
  'drafting.version': '{paper}, वर्ज़न {number}',
  'drafting.against': '{opponent} के ख़िलाफ़',
  'drafting.versionOf': '{matter} के लिए वर्ज़न {number}',

  'drafting.status.unsent': 'अभी भेजा नहीं',
  'drafting.status.pending': 'मंज़ूरी बाक़ी है',
  'drafting.status.approved': 'मंज़ूरी मिली',
  'drafting.status.change_asked': 'बदलाव माँगे गए',
  'drafting.status.replaced': 'नया वर्ज़न आ चुका है',
  'drafting.status.withdrawn': 'वापस लिया गया',
  'drafting.status.overtaken': 'अब जवाब की ज़रूरत नहीं',

  'drafting.title': 'ड्राफ़्टिंग',
  'drafting.card.title': 'ड्राफ़्ट',
  'drafting.card.read': 'ड्राफ़्ट पढ़ें',
  'drafting.closed.title': 'यह केस बंद हो चुका है',
  'drafting.closed.message': 'पुराने ड्राफ़्ट केस में बने रहेंगे।',
  'drafting.openMatter': 'केस खोलें',
  'drafting.versions.hint': 'क्लाइंट को कोई वर्ज़न तभी दिखता है, जब उसे मंज़ूरी के लिए भेजा जाए।',

  'drafting.gone.title': 'यह वर्ज़न अब यहाँ नहीं है',
  'drafting.gone.message': 'बाक़ी वर्ज़न केस में दिखते हैं।',
  'drafting.askedChange': 'क्या बदलना है',
  'drafting.gaps': '{count, plural, one {# जगह अभी भरनी बाक़ी है} other {# जगहें अभी भरनी बाक़ी हैं}}',
  'drafting.sentAt': '{at, date} को {at, time} भेजा गया।',
  'drafting.answeredAt':
    '{status, select, approved {{name} ने {at, date} को {at, time} इस फ़ाइल को मंज़ूरी दी।} other {{name} ने {at, date} को {at, time} बदलाव माँगे।}}',
  'drafting.fingerprint': 'इस फ़ाइल की पक्की पहचान',
  'drafting.fingerprint.meaning':
    'इसका SHA-256 फ़िंगरप्रिंट {digest} है। फ़ाइल में ज़रा भी बदलाव हो, तो यह बदल जाएगा।',
  'drafting.text.title': 'इसमें क्या लिखा है',
  'drafting.text.hint': 'लेआउट, नंबरिंग और तस्वीरें देखने के लिए फ़ाइल खोलें।',
  'drafting.approve': 'मंज़ूरी दें',
  'drafting.approve.question': 'इस वर्ज़न को मंज़ूरी दें?',
  'drafting.approve.meaning': 'मंज़ूरी का मतलब है कि आपके एक्सपर्ट इसी फ़ाइल के साथ आगे बढ़ें। यह क़ानूनी साइन नहीं है।',
  'drafting.approve.confirm': 'हाँ, मंज़ूरी दें',
  'drafting.answerSoon':
    'कृपया जल्दी जवाब दें। आख़िरी तारीख़ न निकले, इसलिए आपके एक्सपर्ट बिना इंतज़ार किए फ़ाइल कर सकते हैं।',
  'drafting.ask': 'बदलाव माँगें',
  'drafting.ask.field': 'क्या बदलना है?',
  'drafting.ask.submit': 'एक्सपर्ट को भेजें',
  'drafting.answered': 'आपका जवाब एक्सपर्ट को मिल गया है',

  'drafting.event.sent': 'मंज़ूरी के लिए भेजा गया: {version}',
  'drafting.event.withdrawn': 'वापस लिया गया: {version}',
  'drafting.event.approved': 'मंज़ूरी मिली: {version}',
  'drafting.event.change_asked': 'बदलाव माँगे गए: {version}',
  'drafting.notice.sent': 'एक ड्राफ़्ट पर आपकी मंज़ूरी चाहिए: {matter}',
  'drafting.notice.sentBody': 'आपके एक्सपर्ट ने यह ड्राफ़्ट भेजा है: “{version}”। इसे पढ़ें, फिर मंज़ूरी दें या बदलाव माँगें।',
  'drafting.chase.title': 'एक ड्राफ़्ट पर आपकी मंज़ूरी अब भी बाक़ी है: {matter}',
  'drafting.chase.body': 'आपके एक्सपर्ट ने इसे {day, date} को भेजा था। मंज़ूरी दें, या बदलाव माँगें।',
  'drafting.waits.pending':
    '{reader, select, other {आपके क्लाइंट को एक ड्राफ़्ट पर मंज़ूरी देनी है। आप बिना इंतज़ार किए फ़ाइल कर सकते हैं।}}',
  'drafting.waits.yours': 'कृपया “{version}” पढ़ें और मंज़ूरी दें।',
  'drafting.waits.change_asked':
    '{reader, select, owner {आपने जो बदलाव माँगे हैं, आपके एक्सपर्ट उन्हें देख रहे हैं।} other {आपके क्लाइंट ने ड्राफ़्ट में बदलाव माँगे हैं।}}',
  'drafting.waits.description':
    '{reader, select, owner {आपके एक्सपर्ट को आपके आविष्कार का ब्योरा चाहिए।} other {आविष्कारक ने अभी ब्योरा नहीं दिया है। उन्हें याद दिलाया जा रहा है।}}',
  'drafting.use': '{title} के लिए ड्राफ़्ट',
  'drafting.keptAsApproved': '“{title}” के लिए इसी वर्ज़न को मंज़ूरी मिली थी, और वह केस अभी चल रहा है।',

  'drafting.fileGone': 'इस वर्ज़न की फ़ाइल मिटा दी गई है।',
  'drafting.notAwaited': 'इस वर्ज़न पर अब जवाब की ज़रूरत नहीं है',

  'drafting.evidence.request': '{year} में इस्तेमाल का सबूत',
  'drafting.evidence.requestNote':
    'ऐसे इनवॉइस, विज्ञापन या पैकेजिंग की PDF या फ़ोटो भेजें, जिनमें आपका मार्क और अप्रैल {from} से मार्च {to} तक की कोई तारीख़ दिखे।',

  'drafting.disclosure.card': 'आविष्कार का ब्योरा',
  'drafting.disclosure.wanted':
    '{reader, select, owner {पाँच सवालों के जवाब दें, ताकि आपके एक्सपर्ट स्पेसिफ़िकेशन लिख सकें।} other {आविष्कारक ने अभी ब्योरा नहीं भेजा है।}}',
  'drafting.disclosure.open': '{reader, select, owner {आविष्कार का ब्योरा दें} other {स्पेसिफ़िकेशन लिखें}}',
  'drafting.disclosure.unfinished':
    '{reader, select, owner {कुछ हिस्सा भेजा जा चुका है। आपके एक्सपर्ट को जानना है कि समस्या क्या है, यह कैसे काम करता है और इसमें नया क्या है।} other {आविष्कारक ने अभी कुछ ही हिस्सा भेजा है।}}',
  'drafting.disclosure.change': 'ब्योरे में और जोड़ें',
  'drafting.disclosure.chase.title': 'आपके एक्सपर्ट को आपके आविष्कार का ब्योरा चाहिए: {matter}',
  'drafting.disclosure.chase.body':
    'बताएँ कि यह कौन-सी समस्या सुलझाता है, कैसे काम करता है और इसमें नया क्या है। लिखना शुरू कर चुके हैं, तो उसी डिवाइस पर पूरा करके भेजें।',
  'drafting.disclosure.step': 'सवाल {number} / {count}',
  'drafting.disclosure.problem': 'यह कौन-सी समस्या सुलझाता है?',
  'drafting.disclosure.problem.hint': 'बताएँ कि समस्या किसे है, वे अभी कैसे काम चलाते हैं, और उसमें क्या कमी रह जाती है।',
  'drafting.disclosure.solution': 'यह कैसे काम करता है?',
  'drafting.disclosure.solution.hint':
    'हर हिस्सा या क़दम ऐसे समझाएँ कि आपके क्षेत्र का कोई व्यक्ति इसे बना सके। फ़ाइल होने के बाद नई बात नहीं जोड़ी जा सकती।',
  'drafting.disclosure.novelty': 'इसमें नया क्या है?',
  'drafting.disclosure.novelty.hint':
    'बताएँ कि आपकी जानकारी में इससे सबसे मिलती चीज़ कौन-सी है, आपका आविष्कार क्या अलग करता है, और उससे क्या फ़ायदा है।',
  'drafting.disclosure.examples': 'आप कौन-से उदाहरण दे सकते हैं?',
  'drafting.disclosure.examples.hint':
    'इसे बनाने या इस्तेमाल करने का जो सबसे अच्छा तरीक़ा आप जानते हैं, वह लिखें। सामग्री, नाप और टेस्ट के नतीजे हों, तो वे भी दें।',
  'drafting.disclosure.figures': 'आपके चित्रों में क्या दिखता है?',
  'drafting.disclosure.figures.hint': 'स्केच या फ़ोटो हों तो जोड़ें, और एक लाइन में बताएँ कि हर एक में क्या दिखता है।',
  'drafting.disclosure.answer': 'आपका जवाब',
  'drafting.disclosure.tooLong': 'ज़्यादा से ज़्यादा {most, number} अक्षर लिखें। इससे लंबी बात केस में दस्तावेज़ के रूप में जोड़ें।',
  'drafting.disclosure.kept':
    'आप जो लिखते हैं, वह इस डिवाइस पर सेव रहता है, इंटरनेट के बिना भी। एक्सपर्ट को यह आपके भेजने के बाद दिखेगा।',
  'drafting.disclosure.back': 'पिछला',
  'drafting.disclosure.next': 'अगला',
  'drafting.disclosure.sent': 'आपका ब्योरा भेज दिया गया है',
  'drafting.disclosure.event': 'आविष्कार का ब्योरा भेजा गया',
  'drafting.disclosure.filed': 'यह आवेदन फ़ाइल हो चुका है, इसलिए इसका ब्योरा नहीं बदल सकता',
  'drafting.filed.title': 'यहाँ कोई ब्योरा नहीं देना है',
  'drafting.filed.message': 'ब्योरा सिर्फ़ उस पेटेंट आवेदन में दिया जाता है, जो अभी फ़ाइल नहीं हुआ।',
  'drafting.figure.caption': 'चित्र {number} में क्या दिखता है',
  'drafting.figure.open': 'चित्र {number} खोलें',
  'drafting.figure.remove': 'चित्र {number} हटाएँ',
  'drafting.figure.add': 'नया चित्र',

  'drafting.disclosure.answer.missing': 'अपना जवाब लिखें',
  'drafting.figure.caption.missing': 'बताएँ कि इसमें क्या दिखता है',
  'drafting.meaning.examination_reply':
    'यह काग़ज़ जाँच अधिकारी की आपत्तियों का जवाब देता है, और ऑफ़िस से आपका आवेदन स्वीकार करने को कहता है।',
  'drafting.meaning.notice_of_opposition':
    'यह काग़ज़ आपकी ओर से रजिस्ट्री से कहता है कि दूसरे पक्ष का मार्क रजिस्टर न किया जाए।',
  'drafting.meaning.counter_statement':
    'यह काग़ज़ विरोध का जवाब है। इसमें लिखा है कि आपका मार्क क्यों रजिस्टर होना चाहिए।',
  'drafting.meaning.evidence_affidavit':
    'इस हलफ़नामे में आपकी बातें और सबूत शपथ के साथ दिए जाते हैं, इसलिए इसकी हर बात सच होनी चाहिए।',
  'drafting.meaning.reliance_letter':
    'यह काग़ज़ रजिस्ट्री को बताता है कि आप सबूत फ़ाइल नहीं कर रहे, और पहले कही बातों के आधार पर ही केस लड़ेंगे।',
  'drafting.meaning.adjournment_request': 'यह काग़ज़ ऑफ़िस से आपकी सुनवाई की तारीख़ आगे बढ़ाने को कहता है।',
  'drafting.meaning.assignment_deed': 'इस काग़ज़ पर साइन होने के बाद हक़ अभी के मालिक से नए मालिक के पास चला जाता है।',
  'drafting.meaning.specification':
    'यह काग़ज़ पेटेंट ऑफ़िस को आपके आविष्कार का ब्योरा देता है। जो बात इसमें नहीं है, वह सुरक्षित नहीं होगी।',
  'drafting.meaning.takedown': 'यह नोटिस आपकी ओर से प्लेटफ़ॉर्म को नक़ल हटाने के लिए कहता है।',
  'drafting.meaning.legal_notice':
    'यह नोटिस आपकी ओर से बेचने वाले से कहता है कि नक़ल बंद करें, नहीं तो कोर्ट में मुक़दमा होगा।',
  'drafting.meaning.other_paper':
    'यह काग़ज़ आपके एक्सपर्ट ने आपकी ओर से लिखा है। कुछ समझ न आए, तो मंज़ूरी देने से पहले पूछ लें।',
  'drafting.inEnglish': 'काग़ज़ अंग्रेज़ी में है। इसका कोई भी हिस्सा आप चैट में अपने एक्सपर्ट से समझ सकते हैं।',
};
