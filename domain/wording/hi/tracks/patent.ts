export const patent = {
  'patent.name': 'पेटेंट',
  'patent.heading': 'पेटेंट',
  'patent.thing': 'पेटेंट',
  'patent.step.review': 'ड्राफ़्टिंग',
  'patent.step.filing': 'फ़ाइलिंग',
  'patent.step.office': 'जाँच',
  'patent.status.objected': 'आपत्ति आई',
  'patent.status.registered': 'पेटेंट मिला',
  'patent.status.refused': 'नामंज़ूर',
  'patent.applicationNo': 'आवेदन नंबर',
  'patent.next.in_review': 'आपके एक्सपर्ट क़ानूनी शर्तें जाँच रहे हैं और स्पेसिफ़िकेशन लिख रहे हैं।',
  'patent.next.filed':
    'आवेदन 18 महीने बाद छपता है, और अर्ज़ी देने पर उसकी जाँच होती है। पहली रिपोर्ट में एक साल या उससे ज़्यादा लग सकता है।',
  'patent.next.objected':
    'जाँच अधिकारी ने आपत्तियाँ भेजी हैं, जैसा ज़्यादातर आवेदनों में होता है। जवाब छह महीने के अंदर देना है।',
  'patent.next.hearing': 'कंट्रोलर सुनवाई करके फ़ैसला देंगे। आपकी ओर से आपके एक्सपर्ट पेश हो सकते हैं।',
  'patent.next.registered': 'पेटेंट चालू रखने के लिए हर साल फ़ीस देनी होती है। हम हर बार पहले से याद दिलाएँगे।',
  'patent.next.refused': 'ऑफ़िस ने इसे नामंज़ूर कर दिया है। अपील का समय कम होता है, इसलिए जल्दी अपने एक्सपर्ट से पूछें।',
  'patent.usual.applicationNo': 'बारह अंकों का होता है, जैसे 202741012345',
  'patent.usual.registrationNo': 'छह अंकों का होता है, जैसे 412345',
  'patent.termHint': 'फ़ाइलिंग की तारीख़ से बीस साल। इसे ख़ाली छोड़ दें, तो हम हिसाब लगा लेंगे।',
  'patent.purpose': 'एक आविष्कार की सुरक्षा के लिए आवेदन करें',
  'patent.tile': 'आविष्कार',
  'patent.title': 'नाम',
  'patent.files': 'ड्रॉइंग',
  'patent.registrationNo': 'पेटेंट नंबर',
  'patent.registeredOn': 'पेटेंट मिलने की तारीख़',
  'patent.registering': 'बीस साल की अवधि फ़ाइलिंग की तारीख़ से गिनी जाती है। क्लाइंट को तुरंत बताया जाता है।',
  'patent.expired': 'अवधि {expiresOn, date} को ख़त्म हो गई।',
  'patent.lastTerm': 'सभी सालों की फ़ीस जमा है। पेटेंट {expiresOn, date} से आगे के लिए रिन्यू नहीं हो सकता।',
  'patent.standing': `{period, select,
    not_open {साल {year} की फ़ीस {dueOn, date} तक देनी है। आप इसे यहाँ {opensOn, date} से दे सकेंगे।}
    on_time {पेटेंट चालू रखने के लिए साल {year} की फ़ीस {dueOn, date} तक दें।}
    late {साल {year} की फ़ीस {dueOn, date} तक देनी थी। यह अब भी {lastDay, date} तक दी जा सकती है, पर देरी के हर महीने की लेट फ़ीस लगेगी।}
    restoration {साल {year} की फ़ीस न देने से पेटेंट बंद हो गया है। आप {lastDay, date} तक बहाली की अर्ज़ी दे सकते हैं।}
    other {साल {year} की फ़ीस नहीं दी गई, और पेटेंट की बहाली का समय {lastDay, date} को ख़त्म हो गया।}
  }`,
  'patent.term.needsDate': 'फ़ाइलिंग की तारीख़ या अवधि ख़त्म होने की तारीख़ लिखें',
  'patent.term.ends': 'पेटेंट फ़ाइलिंग से 20 साल चलता है, इसलिए इसकी अवधि {termEnd, date} को ख़त्म होती है',
  'patent.term.grantOutside': 'पेटेंट मिलने की तारीख़ उसके 20 साल के अंदर की होनी चाहिए',
  'patent.term.needsPaidUntil': 'लिखें कि सालाना फ़ीस किस तारीख़ तक की जमा है',
  'patent.term.anniversary':
    'फ़ीस फ़ाइलिंग की किसी सालगिरह तक की जमा होती है। {first, date} से {termEnd, date} तक की कोई सालगिरह लिखें',
};
