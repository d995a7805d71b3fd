export const basket = {
  'basket.empty': 'पेमेंट के लिए कुछ जोड़ें',
  'basket.repeated': 'यह इस पेमेंट में दो बार जुड़ गया है।',
  'basket.description': '{first} और {others, number} अन्य',
  'basket.paid':
    'हमें {count, number} ऑर्डर के लिए {amount, number, currency} मिल गए हैं। हर ऑर्डर का अलग इनवॉइस “ख़र्च” में है।',
  'basket.application': '{title} (क्लास {niceClass} में {form, select, logo {लोगो} other {नाम}})',
  'basket.title': 'इस पेमेंट में',
  'basket.hint': 'सबका पेमेंट एक साथ होगा, और हर एक का अलग इनवॉइस मिलेगा।',
  'basket.total': 'कुल पेमेंट',
  'basket.remove': '{name} को इस पेमेंट से हटाएँ',
  'basket.leftOut': '{name} इस पेमेंट में शामिल नहीं है',
  'basket.dismiss': 'इसे हटाएँ',
  'basket.addWatch': '{price, number, currency} में एक साल की निगरानी जोड़ें',
  'basket.addRenewals': 'इसी पेमेंट में {count, number} और रिन्यू करें',
};
