export const trademark = {
  'trademark.name': 'ट्रेडमार्क',
  'trademark.heading': 'ट्रेडमार्क',
  'trademark.thing': 'मार्क',
  'trademark.step.review': 'तैयारी',
  'trademark.step.filing': 'फ़ाइलिंग',
  'trademark.step.office': 'जाँच',
  'trademark.status.objected': 'आपत्ति आई',
  'trademark.status.registered': 'रजिस्टर्ड',
  'trademark.status.refused': 'नामंज़ूर',
  'trademark.applicationNo': 'आवेदन नंबर',
  'trademark.next.in_review': 'आपके एक्सपर्ट मार्क, क्लास और सामान जाँच रहे हैं। इसके बाद वे आवेदन फ़ाइल करेंगे।',
  'trademark.next.filed':
    'अब रजिस्ट्री मार्क की जाँच करेगी, जिसमें कई महीने लग सकते हैं। स्वीकार होने पर यह जर्नल में छपेगा, और चार महीने तक दूसरे लोग इसका विरोध कर सकेंगे।',
  'trademark.next.objected': 'जाँच अधिकारी ने आपत्ति उठाई है, जो आम बात है। जवाब रिपोर्ट के एक महीने के अंदर देना है।',
  'trademark.next.hearing': 'रजिस्ट्रार सुनवाई करके फ़ैसला देंगे। आपकी ओर से आपके एक्सपर्ट पेश हो सकते हैं।',
  'trademark.next.registered': 'मार्क इस्तेमाल करते रहें, और हर दस साल में रिन्यू करें। हम समय रहते याद दिलाएँगे।',
  'trademark.next.refused':
    'रजिस्ट्री ने मार्क नामंज़ूर कर दिया है। अपील तीन महीने के अंदर करनी होती है, इसलिए जल्दी अपने एक्सपर्ट से पूछें।',
  'trademark.usual.applicationNo': 'सात अंकों का होता है, जैसे 5123456',
  'trademark.usual.registrationNo': 'सात अंकों का होता है, जैसे 5123456',
  'trademark.termHint':
    'दस साल आवेदन की तारीख़ से गिने जाते हैं, सर्टिफ़िकेट की तारीख़ से नहीं। IP India पर अवधि ख़त्म होने की तारीख़ “Valid upto” के आगे लिखी होती है।',
  'trademark.purpose': 'ब्रांड का नाम या लोगो एक क्लास में सुरक्षित करें',
  'trademark.tile': 'नाम या लोगो',
  'trademark.title': 'मार्क',
  'trademark.files': 'लोगो',
  'trademark.registrationNo': 'रजिस्ट्रेशन नंबर',
  'trademark.registeredOn': 'रजिस्ट्रेशन की तारीख़',
  'trademark.registering': 'दस साल की अवधि फ़ाइलिंग की तारीख़ से गिनी जाती है। क्लाइंट को तुरंत बताया जाता है।',
  'trademark.expired':
    'अवधि {expiresOn, date} को ख़त्म हो गई। इसके बाद एक साल तक मार्क देर से रिन्यू या बहाल कराया जा सकता है।',
  'trademark.lastTerm': 'इसे {expiresOn, date} से आगे के लिए रिन्यू नहीं किया जा सकता।',
  'trademark.standing': `{period, select,
    not_open {मार्क {dueOn, date} तक मान्य है। रजिस्ट्री इसका रिन्यूअल {opensOn, date} से लेगी।}
    on_time {मार्क को दस साल और रखने के लिए {dueOn, date} तक रिन्यू करें। उसके बाद सरकारी फ़ीस बढ़ जाती है।}
    late {मार्क की अवधि {dueOn, date} को ख़त्म हो गई। सरकारी लेट फ़ीस देकर आप इसे अब भी {lastDay, date} तक रिन्यू कर सकते हैं।}
    restoration {मार्क की अवधि {dueOn, date} को ख़त्म हो गई। आप {lastDay, date} तक बहाली की अर्ज़ी दे सकते हैं, पर रजिस्ट्रार मना कर सकते हैं।}
    other {मार्क की बहाली का समय {lastDay, date} को ख़त्म हो गया। इसे फिर सुरक्षित करने के लिए नया आवेदन फ़ाइल करें।}
  }`,
  'trademark.term.likely': '{filedOn, date} को फ़ाइल हुए मार्क की अवधि {likely, date} को ख़त्म होनी चाहिए।',
  'trademark.term.fromRegistration':
    'यह तारीख़ रजिस्ट्रेशन से दस साल बाद की है। मार्क उससे पहले फ़ाइल हुआ था, तो अवधि भी पहले ख़त्म होगी।',
  'trademark.term.tooFar': 'मार्क इतने आगे तक के लिए रिन्यू नहीं हो सकता।',
};
