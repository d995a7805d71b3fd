export const composer = {
  'composer.fileGone': 'फ़ाइल “{name}” मिटाई जा चुकी है। इसे दोबारा जोड़ें, या इसके बिना भेजने के लिए इसे हटा दें।',
  'composer.uploadCutOff':
    'ऐप बंद होने तक फ़ाइल “{name}” पूरी अपलोड नहीं हुई थी। इसे दोबारा जोड़ें, या इसके बिना भेजने के लिए इसे हटा दें।',
  'composer.sentFileGone': 'यह मैसेज जाने से पहले ही फ़ाइल “{name}” मिटा दी गई।',
  'composer.sendWithoutFile': 'फ़ाइल के बिना भेजें',
  'composer.share.question': '“{name}” क्लाइंट को भेजें?',
  'composer.share.warning': 'यह फ़ाइल “{matter}” में और उनकी तिजोरी में जुड़ जाएगी।',
  'composer.share.confirm': 'क्लाइंट को भेजें',
};
