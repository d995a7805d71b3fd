export const mails = {
  'mails.code.subject': 'आपका मोहर कोड',
  'mails.code.text':
    '{use} यह {minutes, number} मिनट तक चलेगा।\n\nअगर आपने यह कोड नहीं माँगा, तो इस मैसेज पर ध्यान न दें और कोड किसी को न बताएँ।',
  'mails.code.sign_in': 'साइन इन करने के लिए आपका कोड {code} है।',
  'mails.code.return': 'लंबे समय बाद साइन इन करने के लिए आपका कोड {code} है।',
  'mails.code.sign_up': 'अपना ई-मेल पता कन्फ़र्म करने के लिए आपका कोड {code} है।',
  'mails.code.reset': 'नया पासवर्ड बनाने के लिए आपका कोड {code} है।',
  'mails.code.proof': 'अपने खाते का मोबाइल नंबर या ई-मेल पता बदलने की इजाज़त देने के लिए आपका कोड {code} है।',
  'mails.code.new_contact': 'संपर्क की नई जानकारी कन्फ़र्म करने के लिए आपका कोड {code} है।',

  'mails.account.text': '{text}\n\nअगर यह आपने नहीं किया, तो तुरंत {address} पर लिखें।',
  'mails.contactChanged.subject':
    '{kind, select, phone {मोहर पर आपका मोबाइल नंबर बदला गया है} other {मोहर पर आपका ई-मेल पता बदला गया है}}',
  'mails.contactChanged.text': 'आपके खाते में अब {contact} दर्ज है।',
  'mails.deletion.subject': 'मोहर पर आपका खाता मिटा दिया जाएगा',
  'mails.deletion.text':
    'आपके कहे मुताबिक़ हम {at, date} को {at, time} (भारतीय समय) आपका खाता और उसमें रखा सब कुछ मिटा देंगे। सिर्फ़ इनवॉइस और क्रेडिट नोट रखे जाएँगे।\n\nखाता रखना हो, तो उससे पहले साइन इन करें और “मेरा खाता रहने दें” चुनें।',
  'mails.kept.subject': 'मोहर पर आपका खाता बना रहेगा',
  'mails.kept.text':
    'आपने खाता मिटाना रद्द कर दिया है। आपके केस और दस्तावेज़ वैसे ही हैं जैसे आपने छोड़े थे, और रिमाइंडर फिर से आने लगेंगे। कोई कॉल रद्द हुई हो, तो उसे दोबारा बुक करना होगा।',

  'mails.invoice.subject': 'मोहर से इनवॉइस {serial}',
  'mails.invoice.text':
    'धन्यवाद। हमें {packageName}: {subject} के लिए {amount, number, currency} मिल गए हैं।\n\nआपका इनवॉइस इस ई-मेल के साथ है। यह ऐप में “ख़र्च” में भी मिलेगा।',
  'mails.invoices.subject': 'मोहर से आपके {count} इनवॉइस',
  'mails.invoices.text':
    'धन्यवाद। हमें {count} ऑर्डर के लिए {amount, number, currency} मिल गए हैं।\n\nउनके इनवॉइस इस ई-मेल के साथ हैं: {serials}। ये ऐप में “ख़र्च” में भी मिलेंगे।',
  'mails.credit_note.subject': 'मोहर से क्रेडिट नोट {serial}',
  'mails.credit_note.text':
    'हम {packageName}: {subject} के लिए {amount, number, currency} रिफ़ंड कर रहे हैं।\n\nआपका क्रेडिट नोट इस ई-मेल के साथ है। यह ऐप में “ख़र्च” में भी मिलेगा।',
};
