import { announcePosts } from '@mohar/server/src/news/announce-posts';
import { writePost } from '@mohar/server/src/news/save-post';
import { daysAgo, type Stage, type Story } from '../stage';

const POSTS = [
  {
    age: 96,
    title: '™ or ®: which may you print?',
    summary: 'One only says that you claim the name. The other needs a registration.',
    bodyHtml: `<p>™ tells people that you treat a name or logo as your trademark. It needs nobody’s permission.</p>
      <h2>Wait for the certificate</h2>
      <p>® says that the mark is registered. Claiming that falsely is penalised by section 107 of the Trade Marks Act, and a pending application is not a registration.</p>
      <p>A registration covers only the goods and services that it lists. If yours is for spices, keep ® off your café’s signboard.</p>`,
    translations: {
      hi: {
        title: '™ या ®: आप कौन-सा छाप सकते हैं?',
        summary: 'एक सिर्फ़ नाम पर आपका दावा बताता है। दूसरे के लिए रजिस्ट्रेशन चाहिए।',
        bodyHtml: `<p>™ बताता है कि आप किसी नाम या लोगो को अपना ट्रेडमार्क मानते हैं। इसके लिए किसी की इजाज़त नहीं चाहिए।</p>
          <h2>सर्टिफ़िकेट का इंतज़ार करें</h2>
          <p>® का मतलब है कि मार्क रजिस्टर्ड है। ऐसा झूठा दावा करने पर ट्रेडमार्क अधिनियम की धारा 107 में जुर्माना है, और सिर्फ़ आवेदन करना रजिस्ट्रेशन नहीं है।</p>
          <p>रजिस्ट्रेशन उसी सामान और उन्हीं सेवाओं के लिए होता है जो उसमें लिखी हैं। आपका रजिस्ट्रेशन मसालों का है, तो अपने कैफ़े के बोर्ड पर ® न लगाएँ।</p>`,
      },
    },
  },
  {
    age: 58,
    title: 'File your invention before you show it',
    summary: 'A launch video or a sale can cost you the patent.',
    bodyHtml: `<p>An invention must be new on the day that you apply. Your own sale, post or pitch in public counts against you, because India has no general grace period.</p>
      <h2>If you are not ready</h2>
      <p>File a provisional specification. It holds your date for what it describes, and gives you 12 months to file the complete one. Miss that day and the application is treated as abandoned.</p>
      <p>Until you file, have anyone who must see the invention sign a confidentiality agreement.</p>`,
    translations: {
      hi: {
        title: 'आविष्कार दिखाने से पहले फ़ाइल करें',
        summary: 'एक लॉन्च वीडियो या बिक्री से पेटेंट हाथ से जा सकता है।',
        bodyHtml: `<p>आवेदन के दिन आविष्कार नया होना चाहिए। आपकी अपनी बिक्री, पोस्ट या सबके सामने दी गई जानकारी भी आपके ख़िलाफ़ जाती है, क्योंकि भारत में इसके लिए आम तौर पर कोई छूट नहीं है।</p>
          <h2>अगर आप तैयार नहीं हैं</h2>
          <p>प्रोविज़नल स्पेसिफ़िकेशन फ़ाइल करें। उसमें जो लिखा है, उसके लिए आपकी तारीख़ पक्की हो जाती है, और कम्प्लीट स्पेसिफ़िकेशन के लिए 12 महीने मिलते हैं। वह तारीख़ निकल गई, तो आवेदन छोड़ा गया माना जाता है।</p>
          <p>फ़ाइल करने तक जिसे भी आविष्कार दिखाना पड़े, उससे गोपनीयता का एग्रीमेंट साइन कराएँ।</p>`,
      },
    },
  },
  {
    age: 27,
    title: 'Your mark’s ten years began when you filed',
    summary: 'The date on the certificate is not the one to count from.',
    bodyHtml: `<p>A trademark is registered for ten years from the day of the application, however long the certificate took.</p>
      <ul><li>You can renew in the year before it expires.</li>
      <li>For six months afterwards you can still renew, with a surcharge.</li>
      <li>Up to a year after expiry you can ask for the mark to be restored, which costs more and can be refused.</li></ul>
      <p>Add your older registrations under Renewals, and Mohar will remind you of each.</p>`,
    translations: {
      hi: {
        title: 'मार्क के दस साल फ़ाइलिंग के दिन से गिने जाते हैं',
        summary: 'सर्टिफ़िकेट पर लिखी तारीख़ से न गिनें।',
        bodyHtml: `<p>ट्रेडमार्क आवेदन के दिन से दस साल के लिए रजिस्टर होता है, सर्टिफ़िकेट आने में चाहे जितना समय लगा हो।</p>
          <ul><li>अवधि ख़त्म होने से पहले के एक साल में आप रिन्यू कर सकते हैं।</li>
          <li>उसके बाद छह महीने तक लेट फ़ीस देकर रिन्यू कर सकते हैं।</li>
          <li>अवधि ख़त्म होने के एक साल बाद तक बहाली माँग सकते हैं। इसमें ख़र्च ज़्यादा है, और यह नामंज़ूर भी हो सकती है।</li></ul>
          <p>अपने पुराने रजिस्ट्रेशन “रिन्यूअल” में जोड़ें। हम हर एक की याद दिलाएँगे।</p>`,
      },
    },
  },
  {
    age: 2,
    title: '“Objected” does not mean refused',
    summary: 'What an examination report is, and the one date in it that matters.',
    bodyHtml: `<p>An examiner usually objects for one of two reasons: the mark only describes the goods (section 9), or it is close to an earlier mark (section 11).</p>
      <h2>You have one month</h2>
      <p>Without a reply in that time the Registry may treat the application as abandoned. A report sent by e-mail counts as served when it is sent, so do not count from the day that you read it.</p>
      <h2>What helps</h2>
      <p>Send your expert your earliest dated invoices, labels and advertisements. If the reply does not settle it, you can be heard before the Registry decides.</p>`,
    translations: {
      hi: {
        title: 'आपत्ति का मतलब नामंज़ूरी नहीं',
        summary: 'जाँच रिपोर्ट क्या होती है, और उसमें कौन-सी एक तारीख़ सबसे ज़रूरी है।',
        bodyHtml: `<p>जाँच अधिकारी आम तौर पर दो में से किसी एक वजह से आपत्ति करते हैं: मार्क सिर्फ़ सामान के बारे में बताता है (धारा 9), या वह पहले के किसी मार्क से मिलता-जुलता है (धारा 11)।</p>
          <h2>आपके पास एक महीना है</h2>
          <p>इतने समय में जवाब न जाए, तो रजिस्ट्री आवेदन को छोड़ा गया मान सकती है। ई-मेल से आई रिपोर्ट उसी दिन मिली मानी जाती है जिस दिन वह भेजी गई, इसलिए पढ़ने के दिन से न गिनें।</p>
          <h2>किससे मदद मिलती है</h2>
          <p>अपने एक्सपर्ट को तारीख़ वाले सबसे पुराने इनवॉइस, लेबल और विज्ञापन भेजें। जवाब से बात न बने, तो रजिस्ट्री के फ़ैसले से पहले आपकी सुनवाई हो सकती है।</p>`,
      },
    },
  },
];

export async function* news(stage: Stage): Story {
  for (const { age, ...post } of POSTS) {
    yield daysAgo(stage, age, '09:00');
    await writePost(stage, post);
    await announcePosts(stage);
  }
}
