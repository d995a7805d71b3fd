import { designForm } from './design-form';
import { locarno } from './locarno';

export const design = {
  ...designForm,
  ...locarno,
  'design.name': 'डिज़ाइन',
  'design.heading': 'डिज़ाइन',
  'design.thing': 'डिज़ाइन',
  'design.step.review': 'तैयारी',
  'design.step.filing': 'फ़ाइलिंग',
  'design.step.office': 'जाँच',
  'design.status.objected': 'आपत्ति आई',
  'design.status.registered': 'रजिस्टर्ड',
  'design.status.refused': 'नामंज़ूर',
  'design.applicationNo': 'आवेदन नंबर',
  'design.next.in_review': 'आपके एक्सपर्ट तस्वीरें और क्लास जाँच रहे हैं। फ़ाइल होने तक डिज़ाइन गुप्त रखें।',
  'design.next.filed':
    'आपकी फ़ाइलिंग की तारीख़ पक्की हो गई है, इसलिए अब आप प्रोडक्ट दिखा और बेच सकते हैं। आगे ऑफ़िस डिज़ाइन की जाँच करेगा।',
  'design.next.objected':
    'जाँच अधिकारी ने आपत्तियाँ उठाई हैं, जो आम बात है। इनका जवाब रिपोर्ट के तीन महीने के अंदर देना होगा, और साथ ही फ़ाइलिंग के छह महीने के अंदर भी।',
  'design.next.hearing': 'कंट्रोलर सुनवाई करके फ़ैसला देंगे। आपकी ओर से आपके एक्सपर्ट पेश हो सकते हैं।',
  'design.next.registered':
    'हर प्रोडक्ट पर डिज़ाइन नंबर के साथ “Registered” लिखें। ऐसा न करने पर हो सकता है कि आप नक़ल करने वाले से हर्जाना न माँग पाएँ।',
  'design.next.refused':
    'कंट्रोलर ने डिज़ाइन नामंज़ूर कर दिया है। अपील तीन महीने के अंदर करनी होती है, इसलिए जल्दी अपने एक्सपर्ट से पूछें।',
  'design.usual.applicationNo': 'छह और फिर तीन अंकों का होता है, जैसे 412345-001',
  'design.usual.registrationNo': 'छह अंकों का होता है, अक्सर तीन और अंकों के साथ, जैसे 412345-001',
  'design.termHint': 'फ़ाइलिंग या प्रायोरिटी तारीख़ से दस साल। अवधि बढ़वाई गई हो, तो पंद्रह साल।',
  'design.purpose': 'एक प्रोडक्ट का आकार या पैटर्न सुरक्षित करें',
  'design.tile': 'आकार या पैटर्न',
  'design.title': 'प्रोडक्ट का नाम',
  'design.files': 'तस्वीरें',
  'design.registrationNo': 'डिज़ाइन नंबर',
  'design.registeredOn': 'रजिस्ट्रेशन की तारीख़',
  'design.registering': 'दस साल की अवधि फ़ाइलिंग या प्रायोरिटी तारीख़ से गिनी जाती है। क्लाइंट को तुरंत बताया जाता है।',
  'design.expired': 'अवधि {expiresOn, date} को ख़त्म हो गई।',
  'design.lastTerm':
    'डिज़ाइन की अवधि एक ही बार बढ़ती है, और वह बढ़ चुकी है। इसे {expiresOn, date} से आगे के लिए रिन्यू नहीं किया जा सकता।',
  'design.standing': `{period, select,
    not_open {डिज़ाइन {dueOn, date} तक सुरक्षित है। {opensOn, date} से आप यहाँ इसकी अवधि पाँच साल बढ़वा सकेंगे।}
    on_time {डिज़ाइन को पाँच साल और रखने के लिए {dueOn, date} तक रिन्यू करें। इसके बाद कोई मोहलत नहीं मिलती।}
    restoration {डिज़ाइन की अवधि {dueOn, date} को ख़त्म हो गई। आप {lastDay, date} तक बहाली की अर्ज़ी दे सकते हैं, पर कंट्रोलर मना कर सकते हैं।}
    other {डिज़ाइन की बहाली का समय {lastDay, date} को ख़त्म हो गया। यह दोबारा रजिस्टर नहीं हो सकता।}
  }`,
  'design.term.needsStart': 'फ़ाइलिंग की तारीख़ लिखें। इससे पता चलता है कि डिज़ाइन की अवधि अब भी बढ़ सकती है या नहीं',
  'design.term.tooLong':
    'डिज़ाइन ज़्यादा से ज़्यादा 15 साल चलता है, इसलिए इसकी अवधि {latest, date} से आगे नहीं जा सकती',
  'design.term.likely':
    '{start, date} का डिज़ाइन {first, date} तक चलता है, और अवधि बढ़वाने पर {extended, date} तक। प्रायोरिटी तारीख़ हो, तो ये दोनों तारीख़ें पहले आती हैं।',

  'deadlines.design_priority_filing': 'प्रायोरिटी तारीख़ बचाने के लिए भारत में फ़ाइल करना',
  'deadlines.design_priority_filing.ifMissed':
    'विदेशी तारीख़ का फ़ायदा नहीं मिलेगा, और उसके बाद सामने आई कोई भी चीज़ डिज़ाइन का रजिस्ट्रेशन रोक सकती है।',
  'deadlines.design_priority_copy': 'विदेशी आवेदन की सर्टिफ़ाइड कॉपी फ़ाइल करना',
  'deadlines.design_priority_copy.ifMissed': 'आवेदन प्रायोरिटी तारीख़ के बिना आगे बढ़ेगा।',
  'deadlines.design_reply': 'जाँच रिपोर्ट का जवाब देना',
  'deadlines.design_reply.ifMissed': 'आवेदन वापस लिया हुआ माना जाएगा।',
  'deadlines.design_in_order': 'सभी आपत्तियाँ दूर करना',
  'deadlines.design_in_order.ifMissed': 'आवेदन छोड़ा हुआ माना जाएगा, चाहे जवाब देने का समय बाक़ी ही क्यों न हो।',
  'deadlines.design_appeal': 'हाई कोर्ट में अपील करना',
  'deadlines.design_appeal.ifMissed': 'कोर्ट देरी माफ़ न करे, तो फ़ैसला वही रहेगा।',

  'details.objection.design_not_new': 'डिज़ाइन शायद नया नहीं है',
  'details.objection.design_not_new.meaning':
    'जाँच अधिकारी को यह पहले के डिज़ाइनों से बहुत मिलता-जुलता लगा है। जवाब में बताया जाता है कि देखने में यह कैसे अलग है।',
  'details.objection.design_disclosed': 'डिज़ाइन शायद फ़ाइलिंग से पहले दिखाया जा चुका था',
  'details.objection.design_disclosed.meaning':
    'जाँच अधिकारी ने पाया है कि यह आपके आवेदन की तारीख़ से पहले लोगों के सामने था। जवाब में दिखाना होगा कि वह कोई और डिज़ाइन था, या कोई छूट लागू होती है।',
  'details.objection.not_a_design': 'ये ख़ूबियाँ शायद डिज़ाइन में नहीं गिनी जातीं',
  'details.objection.not_a_design.meaning':
    'काम करने का तंत्र, ट्रेडमार्क और कलाकृतियाँ डिज़ाइन में नहीं आते। जवाब में बताया जाता है कि यह रूप देखने में अच्छा लगने के लिए चुना गया है।',
  'details.objection.design_sheets': 'तस्वीरों या बयानों में सुधार चाहिए',
  'details.objection.design_sheets.meaning':
    'किसी तरफ़ की तस्वीर नहीं है या साफ़ नहीं है, या किसी बयान के शब्द बदलने हैं। नई शीट देने से आम तौर पर बात बन जाती है।',
  'details.objection.design_class': 'क्लास या प्रोडक्ट के नाम में सुधार चाहिए',
  'details.objection.design_class.meaning':
    'जाँच अधिकारी प्रोडक्ट का दूसरा नाम या दूसरी क्लास चाहते हैं। आवेदन में बदलाव से आम तौर पर बात बन जाती है।',
};
