export const assignment = {
  'assignment.handOver.client.title': 'अब आपके एक्सपर्ट {successor} हैं',
  'assignment.handOver.client.body': '{successor} ({credential}) ने {former} की जगह आपका काम सँभाल लिया है।',
  'assignment.paper.not_requested': 'माँगा नहीं गया',
  'assignment.paper.requested': 'माँगा गया',
  'assignment.paper.received': 'मिल गया',
  'assignment.paper.outdated': 'दोबारा साइन करना है',
  'assignment.review.needed.title': 'पहले हमें यह पक्का करना होगा',
  'assignment.review.needed':
    'हमारे ऑफ़िस को पक्का करना है कि हम विरोध का यह केस ले सकते हैं। तब तक आपको कोई पेमेंट नहीं करना है।',
  'assignment.review.ask': 'हमारे ऑफ़िस से पक्का करवाएँ',
  'assignment.review.goHome': 'होम पर जाएँ',
  'assignment.review.waiting.title': 'आपका अनुरोध हमें मिल गया है',
  'assignment.review.waiting':
    'हमारे ऑफ़िस का जवाब आते ही हम आपको बताएँगे, और तब आप पेमेंट कर सकेंगे। विरोध करने की आख़िरी तारीख़ {opposeBy, date} है।',
  'assignment.review.accepted.title': 'हम {mark} के ख़िलाफ़ आपका केस ले सकते हैं',
  'assignment.review.accepted':
    'अब आप इसका ऑर्डर देकर पेमेंट कर सकते हैं। विरोध करने की आख़िरी तारीख़ {opposeBy, date} है।',
  'assignment.review.declined.title': 'हम {mark} के ख़िलाफ़ आपका केस नहीं ले सकते',
  'assignment.review.declined':
    'माफ़ करें, हम इस विरोध में आपकी तरफ़ से काम नहीं कर सकते। कोई दूसरे वकील इसे {opposeBy, date} तक फ़ाइल कर सकते हैं, इसलिए जल्दी किसी वकील से बात करें।',
};
