export const coverage = {
  'coverage.noIssue': 'इनमें ट्रेडमार्क जर्नल का कोई पूरा अंक नहीं है।',
  'coverage.empty.title': 'रजिस्टर का डेटा अभी लोड नहीं हुआ है',
  'coverage.empty': 'कहीं खोजा ही नहीं गया, इसलिए कुछ न मिलने का यह मतलब नहीं कि ऐसा कोई मार्क नहीं है।',
  'coverage.behind': 'इसके बाद के अंक लोड नहीं हुए हैं।',
  'coverage.notLive': 'यह रजिस्ट्री का लाइव रजिस्टर नहीं है।',
  'coverage.issue': 'इनमें ट्रेडमार्क जर्नल का अंक {latest} शामिल है।',
  'coverage.issues': 'इनमें ट्रेडमार्क जर्नल के अंक {first} से {latest} तक शामिल हैं।',
  'coverage.gaps': 'ये अंक हमारे पास नहीं हैं: {issues}।',
  'coverage.manyGaps': 'ये अंक हमारे पास नहीं हैं: {issues} और इनसे पहले के कुछ अंक।',
  'coverage.inPart': 'ये अंक अधूरे लोड हुए हैं: {issues}।',
  'coverage.updated': 'आख़िरी अपडेट {at, date} को हुआ।',
  'coverage.title': 'हम {entries, plural, one {# ट्रेडमार्क रिकॉर्ड} other {# ट्रेडमार्क रिकॉर्ड}} में खोजते हैं',
};
