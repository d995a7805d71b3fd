export const upgrade = {
  'upgrade.datesChanged': 'तारीख़ें बदल गई हैं: {about}',
  'upgrade.rulesChanged': 'जिन नियमों से ये तारीख़ें गिनी जाती हैं, उन्हें हमने अपडेट किया है।',
  'upgrade.deadlineMoved': '“{title}” की तारीख़ {before, date} से बदलकर {after, date} हो गई है।',
  'upgrade.deadlineStarted': '“{title}” के लिए एक नई आख़िरी तारीख़ जुड़ी है: {after, date}।',
  'upgrade.deadlineEnded': '“{title}” की आख़िरी तारीख़ {before, date} थी। वह अब लागू नहीं है।',
  'upgrade.overrideStands':
    '“{title}” की तारीख़ {kept, date} ही रहेगी, जो एक्सपर्ट ने तय की थी। नियमों से अब {before, date} की जगह {after, date} बनती है।',
  'upgrade.renewalMoved': '{name} के रिन्यूअल की तारीख़ {before, date} से बदलकर {after, date} हो गई है।',
  'upgrade.restorationMoved': '{name} की बहाली की आख़िरी तारीख़ {before, date} से बदलकर {after, date} हो गई है।',
  'upgrade.oppositionMoved':
    '“{name}” का विरोध करने की आख़िरी तारीख़ {before, date} से बदलकर {after, date} हो गई है।',
  'upgrade.othersMoved': '{count, plural, one {एक और तारीख़ भी बदली है।} other {# और तारीख़ें भी बदली हैं।}}',

  'upgrade.appTooOld': 'आगे बढ़ने के लिए मोहर अपडेट करें। आपके ड्राफ़्ट और बिना भेजे मैसेज इस डिवाइस में सुरक्षित हैं।',
  'upgrade.updateTitle': 'मोहर को अपडेट करना होगा',
  'upgrade.updateWhy':
    'यह वर्ज़न इतना पुराना है कि इससे आपका खाता नहीं खुल सकता। आपके ड्राफ़्ट और बिना भेजे मैसेज इस डिवाइस में सुरक्षित हैं, और अपडेट के बाद भी मिलेंगे।',
  'upgrade.openStore': '{platform, select, ios {App Store खोलें} other {Google Play खोलें}}',
  'upgrade.reloadTitle': 'मोहर ऐप अपडेट हो गया है',
  'upgrade.reloadWhy': 'आगे बढ़ने के लिए यह पेज रीलोड करें। आपके ड्राफ़्ट और बिना भेजे मैसेज सुरक्षित हैं।',
  'upgrade.reload': 'रीलोड करें',
};
