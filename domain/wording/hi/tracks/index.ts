import { copyright } from './copyright';
import { notices } from './notices';
import { design } from './design';
import { patent } from './patent';
import { proceedings } from './proceedings';
import { trademark } from './trademark';

export const tracks = {
  ...trademark,
  ...copyright,
  ...patent,
  ...design,
  ...proceedings,
  ...notices,
  'track.status.draft': 'ड्राफ़्ट',
  'track.status.submitted': 'जमा हुआ',
  'track.status.in_review': 'तैयारी जारी',
  'track.status.info_needed': 'जानकारी चाहिए',
  'track.status.filed': 'फ़ाइल हुआ',
  'track.status.objected': 'आपत्ति आई',
  'track.status.hearing': 'सुनवाई',
  'track.status.registered': 'रजिस्टर्ड',
  'track.status.refused': 'नामंज़ूर',
  'track.status.abandoned': 'छोड़ा गया',
  'track.status.continued': 'आगे जारी',
  'track.status.active': 'चालू',
  'track.next.draft': 'इसे एक्सपर्ट को भेजने के लिए पेमेंट करें।',
  'track.next.submitted': 'आपका पेमेंट मिल गया है, और हम आपके एक्सपर्ट चुन रहे हैं। अभी आपको कुछ नहीं करना है।',
  'track.next.info_needed': 'फ़ाइल करने से पहले आपके एक्सपर्ट को आपसे एक दस्तावेज़ चाहिए।',
  'track.next.abandoned': 'यह केस बंद है, और इस पर कोई काम नहीं कर रहा। इसके काग़ज़ आपकी तिजोरी में बने रहेंगे।',
  'track.next.provisional':
    'आपकी फ़ाइलिंग की तारीख़ पक्की हो गई है। 12 महीने के अंदर कम्प्लीट स्पेसिफ़िकेशन फ़ाइल न हुआ, तो यह तारीख़ हाथ से निकल जाएगी।',
  'track.next.continued': 'यह आवेदन अब अपने कम्प्लीट स्पेसिफ़िकेशन में आगे चल रहा है।',
  'track.needsNoRenewal': '{right} को रिन्यू नहीं कराना पड़ता।',
  'track.lastDayToRenew':
    'आख़िरी तारीख़ {lastDay, date} है। {loss, select, final {तब तक फ़ाइलिंग न हो पाई, तो {thing} की बहाली नहीं हो सकेगी।} ceases {तब तक फ़ाइलिंग न हो पाई, तो {thing} की सुरक्षा ख़त्म हो जाएगी।} other {तब तक फ़ाइलिंग न हो पाई, तो ज़्यादा सरकारी फ़ीस लगेगी।}} पेमेंट करते ही अपने एक्सपर्ट को मैसेज करें।',
  'track.needsExpiry': 'अवधि ख़त्म होने की तारीख़ लिखें',
  'track.fileGone': 'एक फ़ाइल अब आपकी तिजोरी में नहीं है। उसे फिर से जोड़ें।',
  'track.notAPicture': 'यह JPG या PNG तस्वीर होनी चाहिए',
  'track.whoOwns': '{thing} के मालिक कौन हैं?',
  'track.chooseOwner': 'चुनें कि {thing} के मालिक कौन हैं',
  'track.unusualNumber': 'यह नंबर आम तौर पर {form}। आपका नंबर ऑफ़िस के काग़ज़ से मिलता है, तो आप इसे सेव कर सकते हैं।',
  'renewal.purpose': 'रजिस्ट्रेशन चालू रखें',
  'renewal.tile': 'हक़ बनाए रखें',
  'watch.name': 'निगरानी',
  'watch.purpose': 'कोई आपकी चीज़ से मिलता-जुलता कुछ लाए, तो ख़बर पाएँ',
  'watch.tile': 'नक़ल पकड़ें',
  'consult.name': 'सलाह',
  'consult.purpose': 'वकील या एजेंट से खुलकर बात करें',
  'consult.tile': 'वीडियो कॉल',
};
