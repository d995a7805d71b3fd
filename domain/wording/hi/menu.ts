export const menu = {
  'menu.general': 'मुख्य',
  'menu.portfolio': 'पोर्टफ़ोलियो',
  'menu.practice': 'प्रैक्टिस',
  'menu.explore': 'खोजें',
  'menu.account': 'खाता',

  'menu.hint.Renewals': 'अपने अधिकार चालू रखें',
  'menu.hint.News': 'ट्रेडमार्क, कॉपीराइट और पेटेंट की ख़बरें',
  'menu.hint.More': 'खाता, सेटिंग और मदद',
  'menu.hint.Profile': 'नाम और संपर्क की जानकारी',
  'menu.hint.Password': 'ई-मेल से साइन इन करने के लिए',
  'menu.hint.Devices': 'आप कहाँ-कहाँ साइन इन हैं',
  'menu.hint.Help': 'सवालों के जवाब और हमसे संपर्क',
};
