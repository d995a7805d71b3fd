export const reminders = {
  'reminders.deadline.title':
    '{days, plural, =0 {आज आख़िरी दिन है} =1 {कल आख़िरी दिन है} other {# दिन बाक़ी}}: {matter}',
  'reminders.deadline.missed': 'तारीख़ निकले {days, plural, one {# दिन हो गया} other {# दिन हो गए}}: {matter}',
  'reminders.deadline.waitOver': 'इंतज़ार की अवधि पूरी हुई: {matter}',
  'reminders.renewal.inClass': '{title} (क्लास {niceClass})',
  'reminders.renewal.ofTerm': '{period, select, restoration {बहाली} late {देर से रिन्यूअल} other {रिन्यूअल}}',
  'reminders.renewal.ofYear':
    '{period, select, restoration {बहाली} late {साल {year} की लेट फ़ीस} other {साल {year} की फ़ीस}}',
  'reminders.renewal.title':
    '{renewal} के लिए {days, plural, =0 {आज आख़िरी दिन है} one {# दिन बाक़ी} other {# दिन बाक़ी}}: {name}',
  'reminders.renewal.several': '{count, number} रजिस्ट्रेशन रिन्यू करने हैं',
  'reminders.renewal.line': '{name}: {renewal} की आख़िरी तारीख़ {day, date} है',
  'reminders.renewal.unnamed': 'इनके अलावा {count, number} और',
  'reminders.opposition.task': 'विरोध',
  'reminders.opposition.title':
    '{days, plural, =0 {विरोध का आज आख़िरी दिन है} one {विरोध के लिए # दिन बाक़ी} other {विरोध के लिए # दिन बाक़ी}}: {name}',
  'reminders.opposition.body':
    'आख़िरी तारीख़ {day, date} है, और यह आगे नहीं बढ़ सकती। {others, plural, =0 {} one {# और अलर्ट का समय भी निकल रहा है। } other {# और अलर्ट का समय भी निकल रहा है। }}किसी अलर्ट के रिमाइंडर रोकने के लिए उसे हटा दें।',
  'reminders.watch.task': 'निगरानी का रिन्यूअल',
  'reminders.watch.ending.title': '“{subject}” की निगरानी {day, date} को ख़त्म होगी',
  'reminders.watch.ending.body':
    'इसे रिन्यू करें। नई अवधि इस अवधि के ख़त्म होने पर शुरू होगी।{others, plural, =0 {} one { आपको # और निगरानी भी रिन्यू करनी है।} other { आपको # और निगरानियाँ भी रिन्यू करनी हैं।}}',
  'reminders.watch.ended.title': '“{subject}” की निगरानी {day, date} को ख़त्म हो गई',
  'reminders.watch.ended.body':
    'पुराने अलर्ट बने रहेंगे, लेकिन रिन्यू करने तक नए अलर्ट नहीं आएँगे।{others, plural, =0 {} one { आपको # और निगरानी भी रिन्यू करनी है।} other { आपको # और निगरानियाँ भी रिन्यू करनी हैं।}}',
  'reminders.request.title': 'आपके एक्सपर्ट आपका इंतज़ार कर रहे हैं: {matter}',
  'reminders.request.body': 'उनके माँगे हुए दस्तावेज़ अपलोड करें। न कर सकें, तो उन्हें चैट में बता दें।',
  'reminders.approval.title': 'बदलावों पर आपकी मंज़ूरी अभी बाक़ी है: {matter}',
  'reminders.approval.body': 'आपके एक्सपर्ट ने {day, date} को आवेदन की जानकारी बदली थी। उसे मंज़ूरी दें, या बदलाव माँगें।',
  'reminders.message.title': 'आपके एक्सपर्ट ने आपको मैसेज भेजा है: {thread}',
  'reminders.message.body': 'उनका {day, date} का मैसेज अभी तक पढ़ा नहीं गया है।',
};
