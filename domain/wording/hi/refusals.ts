export const refusals = {
  'refusals.notFound':
    '{what, select, document {हमें यह दस्तावेज़ नहीं मिला} account {हमें यह खाता नहीं मिला} report {हमें यह रिपोर्ट नहीं मिली} paper {हमें यह काग़ज़ नहीं मिला} order {हमें यह ऑर्डर नहीं मिला} matter {हमें यह केस नहीं मिला} watch {हमें यह निगरानी नहीं मिली} package {हमें यह पैकेज नहीं मिला} conversation {हमें यह चैट नहीं मिली} version {हमें यह वर्ज़न नहीं मिला} invitation {हमें यह न्योता नहीं मिला} call {हमें यह कॉल नहीं मिली} brand {हमें यह ब्रांड नहीं मिला} application {हमें यह आवेदन नहीं मिला} alert {हमें यह अलर्ट नहीं मिला} invoice {हमें यह इनवॉइस नहीं मिला} registration {हमें यह रजिस्ट्रेशन नहीं मिला} file {हमें यह फ़ाइल नहीं मिली} device {हमें यह डिवाइस नहीं मिला} other {हमें यह नहीं मिला}}',
  'refusals.signedOut': 'आगे बढ़ने के लिए साइन इन करें',
  'refusals.forbidden': 'आपके खाते से यह काम नहीं हो सकता',
  'refusals.ourFault': 'हमारी तरफ़ से कुछ गड़बड़ हो गई। फिर कोशिश करें।',
  'refusals.unknownFault': 'कुछ गड़बड़ हो गई। फिर कोशिश करें।',
  'refusals.unknownEvent': 'यह इवेंट पहचाना नहीं गया',

  'refusals.tooManyTries.minutes': 'बहुत बार कोशिश हो चुकी है। {minutes, number} मिनट बाद फिर कोशिश करें।',
  'refusals.tooManyTries.hours': 'बहुत बार कोशिश हो चुकी है। {hours, number} घंटे बाद फिर कोशिश करें।',
  'refusals.linkExpired': 'यह लिंक अब नहीं चलता। इसे ऐप से दोबारा खोलें।',
};
