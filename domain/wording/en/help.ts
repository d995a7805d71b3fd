export const help = {
  'help.search': 'Search help',
  'help.search.fillers':
    'what,whats,how,why,when,where,is,are,do,does,can,get,i,me,my,a,an,the,to,of,for,want,please,mean,means,meaning,kya,hai,kaise,kab,kahan,mera,meri,mujhe,ka,ki,ke,ko,se,kare,karen,karna,karo,ho,hoga,gaya,gaye,gayi,chahiye,milega,lagega',
  'help.search.synonyms':
    'code,otp;not,nahi,nahin;come,aaya,received,arrived;sign,login,signin,logout;invoice,bill,receipt,rasid;money,paisa,paise;left,deducted,debited,kat,kata;refund,wapas,vapas;cost,price,charges,kharcha,kimat,fees;delete,close,deactivate,band,hatana,mitana;account,khata;cancel,radd;change,update,badalna,badle,badlo;forgot,bhul,bhool;lost,stolen,kho,chori;expert,lawyer,advocate,vakil;talk,speak,baat;objected,objection,aapatti;document,kagaz,kagaj,papers;copying,fake,duplicate,nakal,nakli;long,time,samay,kitna,kitne,din;reach,contact,support,helpline,customer,care,complaint,shikayat;authorisation,authorization,poa;language,bhasha,english;connection,offline,internet;name,naam',
  'help.none.title': 'No answer found',
  'help.none.message': 'Try other words, or write to us.',
  'help.expert.title': 'A question about your matter?',
  'help.expert.message': 'Your expert knows it best.',
  'help.expert.chat': 'Open Chat',
  'help.legal': 'Legal',
  'help.contact.title': 'Questions and complaints',
  'help.contact.write': 'Write to {name}',
  'help.contact.call': 'Call',
  'help.contact.noApp': 'No app here can do that',
  'help.contact.reachUs': 'Reach us at {address}.',

  'help.topic.filing': 'After you order',
  'help.topic.choosing': 'What to file',
  'help.whichRight.question': 'Do I need a trademark, a copyright or a patent?',
  'help.whichRight.answer':
    'A trademark protects the name or logo that you trade under. Copyright protects writing, music, art, films and software. A patent protects a new invention. If you are unsure, choose Consult on Home to talk to an expert.',
  'help.nameOrLogo.question': 'Should I file my name, my logo or both?',
  'help.nameOrLogo.answer':
    'They are separate marks, and each needs an application in each class. On a small budget, start with the name in your main class. To file several at once, choose Trademark on Home and then “A name and a logo, or several classes?”.',
  'help.brand.question': 'Where do I see all the applications for one brand?',
  'help.brand.answer':
    'Open any of them under Matters and choose “See the whole brand”. It shows the name and the logo in each class, and where each stands.',
  'help.design.question': 'Can I protect how my product looks?',
  'help.design.answer':
    'Yes, by registering its design. Choose “More services” on Home, then “Register a design”, and photograph the product. File before you show it, because a design that has been sold, advertised or posted anywhere cannot be registered.',
  'help.jointOwners.question': 'Can my co-founder and I own a mark together?',
  'help.jointOwners.answer':
    'Yes. Add another owner at the foot of the form. Each of you signs the authorisation, and joint owners do not get the lower government fee. If you have a startup or a small enterprise, it pays less when it applies alone.',
  'help.highRisk.question': 'The name check says High risk. Can I still file?',
  'help.highRisk.answer':
    'Yes, but the Registry is likely to object, and government fees are not refunded. Read the report to see why, then choose Try other names to compare up to five. If the brand that it names is your own, carry on and tell your expert.',
  'help.afterPaying.question': 'What happens after I pay?',
  'help.afterPaying.answer':
    'Your matter opens at once and is given to an expert. They check your details, ask for any papers that are needed and then file. You are told of each step, and can chat with them throughout.',
  'help.howLong.question': 'How long does registration take?',
  'help.howLong.answer':
    'Your expert files as soon as they have your papers. The government office then works at its own pace, which means months and often more than a year. Your matter always shows where it stands and what comes next.',
  'help.request.question': 'How do I send a document that my expert asked for?',
  'help.request.answer':
    'Open it under “Needs you” on Home. Upload a file, or photograph each page with your phone, and then send it.',
  'help.authorisation.question': 'Why must I sign an authorisation?',
  'help.authorisation.answer':
    'It lets your expert deal with the government office for you, and you stay the owner. Your matter has it filled in, and says whether it needs stamp paper. Print it, sign it and send a photograph.',
  'help.approving.question': 'What does approving a draft mean?',
  'help.approving.answer':
    'It tells your expert to go ahead with that exact file. It is not a legal signature. If something is wrong, choose Ask for changes. To keep a deadline, your expert may file without your answer.',
  'help.call.question': 'How do I talk to my expert?',
  'help.call.answer':
    'Write to them in Chat at any time, or open your matter and book a video call. Neither costs extra while the matter is active.',
  'help.symbols.question': 'When can I use ™ and ®?',
  'help.symbols.answer':
    'Your matter shows ™ once the application is filed. Use ® only after the mark is registered, and only while the registration is in force.',
  'help.letter.question': 'I have had a letter from the Registry. What does it mean?',
  'help.letter.answer':
    'If an expert has your matter, send them the letter in its chat. If you only track the application, open it and photograph the letter there. Mohar tells you what it means and by when to act.',
  'help.objected.question': 'My application was objected to. Is it over?',
  'help.objected.answer':
    'No. An objection is the examiner’s first view, and you can reply. The time to reply is short, so open the matter to see the grounds in plain words, the date, and who acts next.',
  'help.tracking.question': 'Can I track an application or registration from elsewhere?',
  'help.tracking.answer':
    'Yes, free. Choose “Track an application” under Matters, and enter its number and its status on the register. We count its deadlines from what you enter, and remind you.',
  'help.takeOver.question': 'Can you take over from another agent?',
  'help.takeOver.answer':
    'Yes. Track the application first, then open it and choose “Take over my application”. Your expert sends you an authorisation to sign.',
  'help.abroad.question': 'Can I protect it abroad?',
  'help.abroad.answer':
    'An Indian trademark, design or patent covers India only. Open a filed matter and choose “Outside India” to ask for a quote. Your first filing’s date counts abroad for 6 months, or 12 for a patent. Asking for a quote does not hold that date.',

  'help.topic.watching': 'Deadlines, renewals and copies',
  'help.notInPackage.question': 'A deadline says “Not in your package”',
  'help.notInPackage.answer':
    'That step is not paid for yet, and its time is running. Add it now on the deadline’s card, or ask your expert there.',
  'help.reminders.question': 'How will I hear of a deadline if I have no e-mail?',
  'help.reminders.answer':
    'Everything appears under the bell in the app. If notifications cannot reach your phone either, we send an SMS whenever you need to act.',
  'help.renewing.question': 'When and how do I renew?',
  'help.renewing.answer':
    'A trademark is renewed every 10 years, a design once, and a patent by a yearly fee. Copyright needs no renewal. We remind you in good time. Choose “Renewal” on Home to see each date and to pay.',
  'help.watchLogo.question': 'Does a watch cover my logo?',
  'help.watchLogo.answer':
    'Yes. Open the watch, choose Edit and add your logo. We compare its emblem with every logo advertised in your own and related classes, whatever name that carries.',
  'help.alert.question': 'I got a watch alert. What should I do?',
  'help.alert.answer':
    'Open it and compare the two marks. Dismiss it if they would not be confused, or choose Ask expert. An advertised mark can be opposed for four months, and the alert shows the last day.',
  'help.copied.question': 'Someone is copying me. What can I do?',
  'help.copied.answer':
    'Choose “More services” on Home, then “Report a copy”. Add the link or address, and screenshots. Keeping this proof is free. The report then shows what fits, such as a takedown notice or a legal notice, with its price.',

  'help.topic.payments': 'Payments',
  'help.governmentFees.question': 'What does it cost, and are government fees included?',
  'help.governmentFees.answer':
    'Choose a service on Home to see its prices. Each includes the government fee shown and any GST. The package also lists what it does not cover.',
  'help.unpaid.question': 'Money left my account, but the order is not paid',
  'help.unpaid.answer':
    'Do not pay again. We keep checking with the payment provider and complete the order when it confirms. If you are charged twice, the second charge is refunded automatically.',
  'help.invoice.question': 'Where is my invoice?',
  'help.invoice.answer':
    'Under Spending. It is also e-mailed to you if your profile has an address. To have your GSTIN on it, enter that at checkout, because an invoice cannot be changed once it is issued.',
  'help.cancelling.question': 'Can I cancel an order or a call, and get a refund?',
  'help.cancelling.answer':
    'You can cancel a call up to 2 hours before it starts, and book it again. To stop work on a matter, open it and choose “More you can do”, then Withdraw. That is final, and is not by itself a refund. To ask for a refund, write to us. We cannot recover a fee already paid to an office.',

  'help.topic.account': 'Your account',
  'help.language.question': 'Can I use Mohar in Hindi?',
  'help.language.answer':
    'Yes. Choose your language under More, or on the sign-in screen. Notifications and e-mail follow it. Papers for the government offices, and the screens that our staff use, stay in English.',
  'help.partners.question': 'Can my business partner or accountant use my account?',
  'help.partners.answer':
    'Yes, each with their own mobile number. Open More, then People, invite them and send them the code. A partner can do all but delete the account or remove you, and an accountant sees only Spending. You can remove either at any time, or make a partner the owner.',
  'help.code.question': 'My code has not come',
  'help.code.answer':
    'Check the number and your signal, wait a minute, and choose “Send a new code”. Use the newest code that you get, and never tell it to anyone.',
  'help.password.question': 'How do I set, change or reset my password?',
  'help.password.answer':
    'Open More, then Password. You need an e-mail address on your profile first. If you forgot your password, choose “Forgot your password?” when signing in by e-mail, or sign in with a code by SMS.',
  'help.email.question': 'How do I add or change my e-mail address?',
  'help.email.answer':
    'Open More, then Profile. You confirm that it is you, and we send a code to the new address.',
  'help.newNumber.question': 'How do I change my mobile number?',
  'help.newNumber.answer':
    'Change it under Profile. You confirm that it is you, and we send a code to the new one. If you have lost the old number and cannot sign in, write to us and we will replace it.',
  'help.lostPhone.question': 'I lost my phone',
  'help.lostPhone.answer':
    'Sign in on another device, open Devices under More, and sign the lost one out. It can then no longer reach your account.',
  'help.offline.question': 'What works without a connection?',
  'help.offline.answer':
    'You can read the matters, document list and news headlines that were last loaded. Drafts and chat messages wait on your device. Payments, uploads and calls need a connection.',
  'help.reachUs.question': 'How do I reach you, or make a complaint?',
  'help.reachUs.answer':
    'For anything about a matter, write to your expert in Chat. For anything else, use the details under “Questions and complaints” on this screen.',

  'help.download.question': 'How do I download my data?',
  'help.download.answer':
    'Open More, then My data. You get one ZIP file with your documents, invoices, matters, chats and profile.',
  'help.deleting.question': 'How do I delete my account?',
  'help.deleting.answer':
    'Open More and choose “Delete my account”. Any active matter must be withdrawn first. After you ask, you have {days, number} days to sign in and cancel the deletion.',
} as const;
