export const details = {
  'details.opponentAndNumber': '{opponent}, विरोध नं. {oppositionNo}',
  'details.oppositionNo': 'विरोध नं. {oppositionNo}',
  'details.withOpponent': '{title} ({opponent})',
  'details.journalNo': 'जर्नल नं. {journalNo}',
  'details.hearingTime': 'समय: {hearingTime}',
  'details.hearingPlace': 'जगह: {hearingPlace}',
  'details.cited':
    '{count, plural, one {पहले के # मार्क का हवाला दिया गया है} other {पहले के # मार्क का हवाला दिया गया है}}',
  'details.objection.not_distinctive': 'मार्क की अलग पहचान नहीं बनती',
  'details.objection.not_distinctive.meaning':
    'जाँच अधिकारी को नहीं लगता कि ग्राहक इसे किसी एक कारोबार का ब्रांड समझेंगे। जवाब में दिखाया जा सकता है कि पूरा मार्क मिलाकर अलग पहचान रखता है, या इस्तेमाल से मशहूर हो चुका है।',
  'details.objection.descriptive': 'मार्क वही बताता है जो आप बेचते हैं',
  'details.objection.descriptive.meaning':
    'जाँच अधिकारी को लगता है कि यह सामान की क़िस्म, क्वालिटी या उसके बनने की जगह बताता है। आम तौर पर जवाब यह होता है कि मार्क इनकी तरफ़ सिर्फ़ इशारा करता है।',
  'details.objection.customary': 'मार्क इस कारोबार का आम शब्द है',
  'details.objection.customary.meaning':
    'जाँच अधिकारी को लगता है कि आपकी लाइन में सभी लोग ये शब्द इस्तेमाल करते हैं। जवाब में यह सबूत दिया जा सकता है कि ग्राहक इन्हें आपसे जोड़ते हैं।',
  'details.objection.prohibited': 'मार्क गुमराह कर सकता है या ठेस पहुँचा सकता है',
  'details.objection.prohibited.meaning':
    'जाँच अधिकारी को लगता है कि इससे ग्राहकों को धोखा हो सकता है, भावनाओं को ठेस लग सकती है, या इसमें ऐसा नाम हो सकता है जिस पर क़ानूनी रोक है। लंबे इस्तेमाल से यह आपत्ति दूर नहीं होती, इसलिए जवाब इसी बात का देना होगा।',
  'details.objection.shape': 'मार्क सामान का आकार ही है',
  'details.objection.shape.meaning':
    'जो आकार सामान के लिए ज़रूरी हो, या जिससे उसकी क़ीमत बनती हो, वह किसी एक कारोबार का नहीं हो सकता।',
  'details.objection.similar_mark': 'मार्क पहले के एक मार्क से बहुत मिलता-जुलता है',
  'details.objection.similar_mark.meaning':
    'जाँच अधिकारी को लगता है कि ग्राहक दोनों में धोखा खा सकते हैं। जवाब में दिखाया जाता है कि मार्क या सामान कैसे अलग हैं, या यह कि आपने अपना मार्क पहले इस्तेमाल किया।',
  'details.objection.well_known_mark': 'मार्क एक मशहूर मार्क से बहुत मिलता-जुलता है',
  'details.objection.well_known_mark.meaning':
    'मशहूर मार्क को दूसरे सामान पर भी सुरक्षा मिलती है। जवाब में दिखाना होगा कि आपके मार्क से उसकी याद नहीं आती।',
  'details.objection.specification': 'सामान या सेवाओं की सूची दोबारा लिखनी होगी',
  'details.objection.specification.meaning':
    'सूची साफ़ नहीं है, या उसका कुछ हिस्सा दूसरी क्लास में आता है। आम तौर पर सूची सुधारने से बात बन जाती है।',
  'details.objection.not_new': 'हो सकता है आविष्कार नया न हो',
  'details.objection.not_new.meaning':
    'जाँच अधिकारी को यह पहले से कहीं छपा हुआ मिला है। जवाब में फ़र्क़ दिखाया जाता है, या दावों का दायरा छोटा किया जाता है।',
  'details.objection.obvious': 'हो सकता है आविष्कार आसानी से सूझने वाला हो',
  'details.objection.obvious.meaning':
    'जाँच अधिकारी को लगता है कि कोई जानकार पहले की जानकारी से ही इस तक पहुँच जाता। जवाब में दिखाया जाता है कि यह उससे आगे कैसे है।',
  'details.objection.not_patentable': 'हो सकता है इस विषय पर पेटेंट न मिल सके',
  'details.objection.not_patentable.meaning':
    'क़ानून कुछ चीज़ों पर पेटेंट नहीं देता, जैसे कारोबार के तरीक़े और सिर्फ़ सॉफ़्टवेयर। जवाब में दिखाया जाता है कि आपका आविष्कार इनमें क्यों नहीं आता।',
  'details.objection.unclear': 'ब्योरा या दावे साफ़ नहीं हैं',
  'details.objection.unclear.meaning':
    'जाँच अधिकारी चाहते हैं कि आविष्कार का ब्योरा या उसके दावे और सटीक हों। आम तौर पर सुधार करने से बात बन जाती है।',
};
