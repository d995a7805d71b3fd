export const offline = {
  'offline.connect': 'आगे बढ़ने के लिए इंटरनेट से जुड़ें',
  'offline.backOnline': 'इंटरनेट वापस आ गया है। फिर कोशिश करें।',

  'offline.needsConnection': 'इसके लिए इंटरनेट चाहिए। अपना सिग्नल या वाई-फ़ाई देख लें।',
  'offline.bar': 'ऑफ़लाइन',
  'offline.bar.showing': 'डिवाइस में रखी जानकारी दिख रही है',
  'offline.otherTab.title': 'दूसरे टैब में खुला है',
  'offline.otherTab.why': 'मोहर ऐप एक बार में एक ही टैब में चलता है, ताकि आपके ड्राफ़्ट सही-सलामत रहें।',
  'offline.otherTab.useHere': 'यहाँ चलाएँ',
  'offline.noStorage.title': 'स्टोरेज नहीं मिल रहा',
  'offline.noStorage.why':
    'आपके ड्राफ़्ट इसी डिवाइस में रखे जाते हैं। कुछ जगह ख़ाली करें या प्राइवेट ब्राउज़िंग से बाहर आएँ, फिर कोशिश करें।',
};
