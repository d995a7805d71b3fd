export const people = {
  'people.departed': 'कोई जो अब खाते में नहीं है',
  'people.accountChanged': 'अब आप किसी दूसरे खाते में काम कर रहे हैं। देख लें कि कौन-सा खाता खुला है, फिर कोशिश करें।',
  'people.seatTaken':
    '{name} पहले से इस कॉल में हैं, और इसमें हर तरफ़ से एक ही व्यक्ति जुड़ सकता है। उनके निकलने पर आप जुड़ सकेंगे।',
  'people.alreadyIn': '{name} पहले से इस खाते में हैं। उनकी भूमिका बदलनी हो, तो उन्हें हटाकर दोबारा न्योता दें।',
  'people.tooMany': 'एक खाते में मालिक के अलावा {count, number} लोग हो सकते हैं। किसी को हटाएँ, या कोई न्योता वापस लें।',
  'people.tooManyAccounts': 'आप ज़्यादा से ज़्यादा {count, number} खातों में रह सकते हैं। पहले कोई एक छोड़ें।',
  'people.wrongCode': 'यह इस न्योते का कोड नहीं है। {name} से कोड पूछें।',
  'people.ownerStays': 'मालिक को हटाया नहीं जा सकता। वे चाहें तो खाता किसी पार्टनर को सौंप सकते हैं।',
  'people.handOn.notPartner': 'सिर्फ़ पार्टनर ही मालिक बन सकते हैं।',
  'people.handOn.hasOwn':
    '{name} के अपने खाते में रिकॉर्ड या लोग हैं, और दो खातों को मिलाया नहीं जा सकता। किसी दूसरे पार्टनर को चुनें, या {name} को दूसरे नंबर पर न्योता दें।',
  'people.invited.title': 'आपको एक खाते से जुड़ने का न्योता मिला है',
  'people.invited.body': 'न्योता खोलकर देखें कि किसने भेजा है, और उनका दिया हुआ कोड लिखें।',
  'people.joined.title': '{name} आपके खाते से जुड़ गए हैं',
  'people.joined.body':
    '{inviter} ने उन्हें {role, select, partner {पार्टनर} other {अकाउंटेंट}} के तौर पर न्योता दिया था। आप उन्हें “लोग” में जाकर हटा सकते हैं।',
  'people.left.title': '{name} अब आपके खाते में नहीं हैं',
  'people.left.body':
    '{isByThemselves, select, true {उन्होंने ख़ुद खाता छोड़ा है।} other {{remover} ने उन्हें हटाया है।}} उन्होंने जो कुछ जोड़ा था, वह बना रहेगा।',
  'people.removed.title': 'आप एक शेयर किए गए खाते में अब नहीं हैं',
  'people.removed.body':
    'उसे सँभालने वाले किसी व्यक्ति ने आपको हटा दिया है। आपका अपना खाता वैसा ही है, जैसा आपने छोड़ा था।',
  'people.handedOn.title': 'अब खाते के मालिक {name} हैं',
  'people.handedOn.body':
    '{former} ने खाता सौंप दिया है, और वे पार्टनर बने रहेंगे। इससे रजिस्टर में किसी अधिकार का मालिक नहीं बदलता।',

  'people.role.applicant': 'मालिक',
  'people.role.partner': 'पार्टनर',
  'people.role.accountant': 'अकाउंटेंट',
  'people.role.expert': 'एक्सपर्ट',
  'people.role.paralegal': 'एक्सपर्ट के सहायक',
  'people.role.accounts': 'अकाउंट्स टीम',
  'people.role.admin': 'एडमिन',
  'people.roles':
    'पार्टनर वह सब कर सकते हैं जो मालिक कर सकते हैं, बस खाता नहीं मिटा सकते और मालिक को नहीं हटा सकते। अकाउंटेंट को सिर्फ़ “ख़र्च” और उसके इनवॉइस दिखते हैं।',
  'people.title': 'लोग',
  'people.subtitle': 'इस खाते में कौन-कौन है',
  'people.alone': 'इस खाते में सिर्फ़ आप हैं',
  'people.invite': 'किसी को न्योता दें',
  'people.invite.name': 'उनका नाम',
  'people.invite.phone': 'उनका मोबाइल नंबर',
  'people.invite.role': 'उनकी भूमिका',
  'people.invite.submit': 'न्योता बनाएँ',
  'people.sent.status': 'न्योता दिया',
  'people.sent.code': 'उनका कोड {code} है',
  'people.sent.next':
    '{invitedBy} ने उन्हें {role, select, partner {पार्टनर} other {अकाउंटेंट}} के तौर पर न्योता दिया है। कोड आप ख़ुद उन्हें भेजें। उन्हें इसी नंबर से साइन इन करके {expiresAt, date} तक कोड लिखना होगा।',
  'people.sent.copy': 'न्योता कॉपी करें',
  'people.sent.copied': 'न्योता कॉपी हो गया है। इसे मैसेज में पेस्ट करके {name} को भेजें।',
  'people.sent.text':
    '{invitedBy} ने आपको मोहर ऐप में अपने खाते से जुड़ने का न्योता दिया है। {phone} से साइन इन करें, न्योता खोलें और {expiresAt, date} तक कोड {code} लिखें।',
  'people.sent.withdraw': 'वापस लें',
  'people.remove': 'हटाएँ',
  'people.remove.named': '{name} को हटाएँ',
  'people.remove.title': '{name} को हटाएँ?',
  'people.remove.message': 'उन्हें यह खाता दिखना तुरंत बंद हो जाएगा। उन्होंने जो कुछ जोड़ा है, वह बना रहेगा।',
  'people.handOn': 'मालिक बनाएँ',
  'people.handOn.title': 'यह खाता {name} को सौंपें?',
  'people.handOn.message':
    'आप पार्टनर बन जाएँगे, और खाता सिर्फ़ वही आपको लौटा सकेंगे। जिन ड्राफ़्ट का पेमेंट नहीं हुआ, वे खाते के साथ नहीं जाएँगे, इसलिए पहले उन्हें पूरा कर लें। रजिस्टर में किसी अधिकार का मालिक इससे नहीं बदलता।',
  'people.handOn.proof': 'खाता सौंपने से पहले हम आपकी पहचान पक्की करते हैं।',
  'people.onDeleting': 'जिन लोगों के साथ आपने यह खाता शेयर किया है, वे इससे हटा दिए जाएँगे।',
  'people.onDeleting.joined':
    'आपके साथ शेयर किए गए {count, plural, one {खाते} other {# खातों}} से आप बाहर हो जाएँगे।',

  'people.accounts.title': 'खाता बदलें',
  'people.accounts.subtitle': 'आपका अपना, और आपके साथ शेयर किए गए खाते',
  'people.accounts.standing':
    '{role, select, partner {आप यहाँ पार्टनर हैं} accountant {आप यहाँ अकाउंटेंट हैं} other {यह आपका अपना खाता है}}',
  'people.accounts.current': 'अभी खुला है',
  'people.accounts.open': 'खोलें',
  'people.accounts.open.named': '{name} खोलें',
  'people.accounts.oneAtATime':
    'आप अपने सभी डिवाइस पर एक बार में एक ही खाते में काम करते हैं। एक खाते के लोग दूसरा खाता नहीं देख सकते।',
  'people.accounts.none': 'जब कोई आपके नंबर को अपने खाते से जुड़ने का न्योता देगा, तो वह यहाँ दिखेगा।',
  'people.leave': 'छोड़ें',
  'people.leave.named': '{name} का खाता छोड़ें',
  'people.leave.title': '{name} का खाता छोड़ें?',
  'people.leave.message': 'आपने जो कुछ जोड़ा है, वह वहीं रहेगा। लौटने के लिए आपको नया न्योता चाहिए होगा।',
  'people.invitation.title': '{name} ने आपको अपने खाते से जुड़ने का न्योता दिया है',
  'people.invitation.partner':
    'पार्टनर बनकर आप उस खाते के केस देख सकते हैं, उसके एक्सपर्ट से चैट कर सकते हैं और काम का पेमेंट कर सकते हैं। आपका अपना खाता निजी रहेगा।',
  'people.invitation.accountant':
    'अकाउंटेंट बनकर आप उस खाते का ख़र्च देख सकते हैं और इनवॉइस डाउनलोड कर सकते हैं। आपका अपना खाता निजी रहेगा।',
  'people.invitation.accept': 'न्योता स्वीकार करें',
  'people.invitation.decline': 'मना करें',
  'people.invitation.askCode': '{name} ने आपको जो छह अंक दिए हैं, उन्हें लिखें।',
  'people.invitation.code': 'न्योते का कोड',
  'people.invitation.join': 'खाते से जुड़ें',
  'people.bar.workingIn': 'आप {name} के खाते में हैं',
  'people.bar.switch': 'बदलें',
  'people.bar.answer': 'जवाब दें',
  'people.previewFrom': '{senderName}: {preview}',
  'people.callChangedBy': '{status, select, cancelled {आख़िरी बदलाव किसने किया} other {किसने तय की}}',
  'people.alertAnsweredBy':
    '{status, select, dismissed {किसने हटाया} escalated {किसने एक्सपर्ट को भेजा} other {किसने वापस खोला}}',

  'people.ask.name': 'उनका नाम लिखें',
  'people.ask.role': 'चुनें कि वे क्या कर सकेंगे',
};
