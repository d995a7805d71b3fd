export const news = {
  'news.masthead': 'मोहर की ख़बरें',
  'news.notAdvice': 'मोहर की ख़बरें आम जानकारी हैं, क़ानूनी सलाह नहीं। अपने केस के बारे में ऐप में अपने एक्सपर्ट से पूछें।',
  'news.gone.title': 'यह लेख अब मौजूद नहीं है',
  'news.gone.message': 'हो सकता है इसे हटा दिया गया हो। ताज़ा ख़बरों के लिए मोहर पर वापस जाएँ।',
  'news.draft': 'ड्राफ़्ट',
  'news.byline': '{date} · {minutes, number} मिनट में पढ़ें',
  'news.read': 'पढ़ें',
  'news.none.title': 'अभी कोई ख़बर नहीं',
  'news.none.message': 'पढ़ने के लिए कुछ आएगा, तो हम आपको बताएँगे।',
};
