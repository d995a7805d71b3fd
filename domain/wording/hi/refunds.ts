export const refunds = {
  'refunds.part':
    '“{title}” के आपके पेमेंट का कुछ हिस्सा रिफ़ंड किया गया है, और काम जारी रहेगा। पैसे उसी कार्ड या खाते में लौटेंगे जिससे पेमेंट हुआ था। वजह: {reason}',
  'refunds.netTotal': 'रिफ़ंड के बाद कुल',
  'refunds.openCreditNote': 'क्रेडिट नोट {serial} खोलें',
};
