export const pictures = {
  'pictures.damaged': 'यह तस्वीर ख़राब है, इसलिए पढ़ी नहीं जा सकी।',
  'pictures.damagedPage': 'इस PDF का पेज {number} ख़राब है, इसलिए पढ़ा नहीं जा सका।',
  'pictures.huge': 'यह तस्वीर {most} मेगापिक्सल से बड़ी है, इसलिए पढ़ी नहीं जा सकती।',
};
