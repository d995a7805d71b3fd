export const notices = {
  'takedown.name': 'हटाने का नोटिस',
  'takedown.addressee': 'प्लेटफ़ॉर्म के नाम',
  'takedown.step.review': 'ड्राफ़्टिंग',
  'takedown.step.filing': 'भेजा गया',
  'takedown.step.office': 'प्लेटफ़ॉर्म',
  'takedown.status.objected': 'हल नहीं हुआ',
  'takedown.status.registered': 'नक़ल हटी',
  'takedown.status.refused': 'नक़ल नहीं हटी',
  'takedown.applicationNo': 'शिकायत नंबर',
  'takedown.next.in_review': 'आपके एक्सपर्ट आपके सबूत जाँच रहे हैं। वे नोटिस आपकी मंज़ूरी के लिए भेजेंगे।',
  'takedown.next.filed': 'प्लेटफ़ॉर्म से नक़ल हटाने को कहा गया है।',
  'takedown.next.objected': 'नक़ल अब भी ऑनलाइन है। आगे क्या करना है, यह चुनने के लिए यह केस खोलें।',
  'takedown.next.registered': 'नक़ल हट गई है। वह फिर दिखे, तो अपनी रिपोर्ट में नए स्क्रीनशॉट जोड़ें।',
  'legal_notice.name': 'क़ानूनी नोटिस',
  'legal_notice.addressee': 'विक्रेता के नाम',
  'legal_notice.step.review': 'ड्राफ़्टिंग',
  'legal_notice.step.filing': 'भेजा गया',
  'legal_notice.step.office': 'जवाब',
  'legal_notice.status.objected': 'हल नहीं हुआ',
  'legal_notice.status.registered': 'नक़ल रुकी',
  'legal_notice.status.refused': 'नक़ल नहीं रुकी',
  'legal_notice.applicationNo': 'डाक की रसीद का नंबर',
  'legal_notice.next.in_review': 'आपके एक्सपर्ट आपके सबूत जाँच रहे हैं। वे नोटिस आपकी मंज़ूरी के लिए भेजेंगे।',
  'legal_notice.next.filed': 'विक्रेता से नक़ल रोकने को कहा गया है, और जवाब देने की आख़िरी तारीख़ दी गई है।',
  'legal_notice.next.objected': 'विक्रेता ने नक़ल नहीं रोकी है। आगे क्या करना है, यह चुनने के लिए यह केस खोलें।',
  'legal_notice.next.registered': 'नक़ल रुक गई है। वह फिर शुरू हो, तो अपनी रिपोर्ट में नए स्क्रीनशॉट जोड़ें।',

  'notice.status.filed': 'भेजा गया',
  'notice.status.abandoned': 'बंद',
  'notice.step.outcome': 'नतीजा',
  'notice.happened': `{status, select,
    submitted {ऑर्डर मिल गया है}
    in_review {नोटिस तैयार हो रहा है}
    info_needed {नोटिस रुका हुआ है}
    other {{name}}
  }`,
  'notice.expertNext.in_review': 'हक़ और सबूत जाँचें। क्लाइंट ड्राफ़्ट को मंज़ूरी दे दें, तो उसे भेजें और तारीख़ दर्ज करें।',
  'notice.expertNext.filed': 'कोई जवाब आए तो दर्ज करें, और देखें कि नक़ल अब भी है या नहीं।',
  'notice.expertNext.objected': 'क्लाइंट को बाक़ी रास्ते बताएँ। वे आगे न बढ़ें, तो केस बंद करें।',
  'notice.expertNext.registered': 'देख लें कि हर लिखित वादा या पुष्टि क्लाइंट की तिजोरी में है।',
  'notice.waits.draft': 'नोटिस लिखें, और क्लाइंट को मंज़ूरी के लिए भेजें।',
  'notice.draft': 'नोटिस लिखें',
  'notice.waits.unanswered':
    '{reader, select, owner {उन्हें दिया गया समय निकल चुका है। नक़ल अब भी है, तो आप आगे की कार्रवाई कर सकते हैं।} other {उन्हें दिया गया समय निकल चुका है। देखें कि नक़ल अब भी है या नहीं, और जो मिले उसे दर्ज करें।}}',
  'notice.waits.recorded':
    '{reader, select, owner {आप आगे की कार्रवाई कर सकते हैं, या इसे वापस लेकर अपने सबूत रख सकते हैं।} other {क्लाइंट तय कर रहे हैं कि आगे कार्रवाई करनी है या नहीं।}}',
  'notice.chooseNext': 'अगला क़दम चुनें',
  'notice.withdraw.title': 'इस नक़ल पर आगे कोई कार्रवाई नहीं होगी',
  'notice.withdraw.message':
    'जो नोटिस जा चुका है, वह वापस नहीं मँगाया जा सकता, और उसका कोई जवाब आया तो हम उसे नहीं सँभालेंगे। आपके सबूत आपकी रिपोर्ट में बने रहेंगे।',
  'story.needs.copy': '{what, select, other {नक़ल नहीं रुकी है। अगला क़दम चुनें}}',

  'steps.dated.seen': 'जाँचने की तारीख़',
  'steps.takedown_sent': 'हटाने का नोटिस भेजा गया',
  'steps.takedown_sent.meaning': 'प्लेटफ़ॉर्म से नक़ल हटाने को कहा गया है।',
  'steps.notice_sent': 'क़ानूनी नोटिस भेजा गया',
  'steps.notice_sent.meaning':
    'विक्रेता से नक़ल रोकने को कहा गया है। वे आपसे संपर्क करें, तो किसी बात पर हाँ न कहें और अपने एक्सपर्ट को बताएँ।',
  'steps.notice_answered': 'जवाब मिला',
  'steps.notice_answered.meaning': 'उन्होंने जवाब दिया है। आपके एक्सपर्ट बताएँगे कि उसका क्या मतलब है।',
  'steps.listing_removed': 'नक़ल इंटरनेट से हटाई गई',
  'steps.listing_removed.meaning': 'प्लेटफ़ॉर्म ने नक़ल ब्लॉक कर दी है। आपके एक्सपर्ट जाँचेंगे कि वह वापस तो नहीं आई।',
  'steps.notice_ignored': 'नोटिस अनदेखा किया गया',
  'steps.notice_ignored.meaning':
    'उन्होंने समय रहते कुछ नहीं किया, और नक़ल अब भी है। अब यह नोटिस सबूत है कि उन्हें चेतावनी दी गई थी।',
  'steps.notice_rejected': 'माँग ठुकराई गई',
  'steps.notice_rejected.meaning':
    'उन्होंने कुछ करने से मना कर दिया है। आपके एक्सपर्ट बता सकते हैं कि उनकी दलीलों में कितना दम है।',
  'steps.listing_restored': 'नक़ल फिर ऑनलाइन आई',
  'steps.listing_restored.meaning':
    'प्लेटफ़ॉर्म ने नक़ल वापस लगा दी है। अब इसे हटवाने के लिए कोर्ट का आदेश लेना पड़ सकता है।',
  'steps.suit_filed': 'मुक़दमा दायर हुआ',
  'steps.suit_filed.meaning': 'मामला कोर्ट में है, जो नक़ल रोकने का आदेश दे सकता है।',
  'steps.court_order_served': 'कोर्ट का आदेश पहुँचाया गया',
  'steps.court_order_served.meaning': 'उन्हें कोर्ट का आदेश मिल गया है, और उन्हें इसे मानना होगा।',
  'steps.copy_stopped': 'नक़ल रुक गई',
  'steps.copy_stopped.meaning': 'नक़ल हट गई है। वह फिर दिखे, तो अपनी रिपोर्ट में नए स्क्रीनशॉट जोड़ें।',

  'deadlines.setBy.notice': 'नोटिस में तय की गई',
  'deadlines.copier_reply': 'विक्रेता का जवाब आना है',
  'deadlines.copier_reply.ifMissed': 'विक्रेता न जवाब दे और न रुके, तो अगला क़दम कोर्ट में मुक़दमा हो सकता है।',
  'deadlines.platform_reply': 'प्लेटफ़ॉर्म का फ़ैसला आना है',
  'deadlines.platform_reply.ifMissed':
    'नक़ल तब भी न हटे, तो अगला क़दम विक्रेता को क़ानूनी नोटिस या कोर्ट में मुक़दमा हो सकता है।',
  'deadlines.platform_blocking': 'प्लेटफ़ॉर्म को नक़ल ब्लॉक करनी है',
  'deadlines.platform_blocking.ifMissed':
    'नोटिस मिलने के बाद उसके पास 36 घंटे होते हैं। नक़ल तब भी न हटे, तो अगला क़दम क़ानूनी नोटिस या कोर्ट में मुक़दमा हो सकता है।',
  'deadlines.court_order': 'प्लेटफ़ॉर्म तक कोर्ट का आदेश पहुँचाना',
  'deadlines.court_order.ifMissed': 'प्लेटफ़ॉर्म नक़ल को वापस लगा सकता है।',
  'deadlines.platform_appeal': 'प्लेटफ़ॉर्म के इनकार के ख़िलाफ़ अपील करना',
  'deadlines.platform_appeal.ifMissed':
    'हो सकता है शिकायत अपील समिति फिर इसे न सुने। कोर्ट में मुक़दमा तब भी हो सकता है।',
};
