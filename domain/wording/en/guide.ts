export const guide = {
  'guide.title': 'What should I protect?',
  'guide.hint': 'Find out in a few questions',
  'guide.unsure': 'Not sure what you need?',
  'guide.next': 'Continue',
  'guide.finish': 'See my answer',
  'guide.change': 'Change my answers',
  'guide.result': 'Your answer',
  'guide.summary':
    '{count, plural, =0 {Nothing to register just now} one {One thing is worth registering} other {# things are worth registering}}',
  'guide.summary.note':
    '{count, plural, =0 {We would rather say so than take a fee. Here is what you can do instead.} other {Prices include GST and government fees. These are starting prices: companies and further classes cost more.}}',
  'guide.verdict':
    '{verdict, select, urgent {Do this first} advised {Recommended} doubtful {Doubtful} extra {Optional} other {Cannot be registered}}',
  'guide.packages': '{service, select, consult {Talk to an expert} other {See the packages}}',
  'guide.checkFirst': 'Check the name first, for free',
  'guide.reportCopy': 'Report a copy',
  'guide.abroad': 'Selling abroad',
  'guide.abroad.why':
    'An Indian registration covers India only, though copyright holds in most countries. File here first: you then have six months for a mark or design, and twelve for a patent, to claim the same date abroad. We will remind you.',
  'guide.caution': 'This is general guidance from a few answers, not legal advice on your case.',
  'guide.more.design': 'Register a design',
  'guide.more.design.hint': 'The shape or pattern of a product',
  'guide.more.copy.hint': 'Stop someone who copies you',

  'guide.question.made': 'What have you made?',
  'guide.question.made.hint': 'Choose all that apply',
  'guide.question.name': 'What kind of name is it?',
  'guide.question.name.hint': 'Think of how a stranger would read it',
  'guide.question.shape': 'Has the public seen the product?',
  'guide.question.shape.hint': 'Selling it, advertising it and posting a photo all count',
  'guide.question.invention': 'Who knows how it works?',
  'guide.question.invention.hint': 'Selling, publishing or demonstrating it makes it public',
  'guide.question.plans': 'Does either of these apply?',
  'guide.question.plans.hint': 'If not, just go on',

  'guide.answer.name': 'A name or slogan',
  'guide.answer.name.hint': 'Of a business, a product or an app',
  'guide.answer.logo': 'A logo or label',
  'guide.answer.logo.hint': 'The picture that customers know you by',
  'guide.answer.shape': 'The look of a product',
  'guide.answer.shape.hint': 'Its shape or pattern: a bottle, a lamp, a fabric',
  'guide.answer.work': 'A creative work',
  'guide.answer.work.hint': 'Writing, music, art, photographs or video',
  'guide.answer.software': 'Software',
  'guide.answer.software.hint': 'An app, a website or other code',
  'guide.answer.invention': 'An invention',
  'guide.answer.invention.hint': 'A device, material or process that works in a new way',
  'guide.answer.recipe': 'A recipe or know-how',
  'guide.answer.recipe.hint': 'Something that you do better and keep to yourself',
  'guide.answer.idea': 'A business idea',
  'guide.answer.idea.hint': 'A plan or concept that is not built yet',
  'guide.answer.own_name': 'Made up, or unrelated to what I sell',
  'guide.answer.own_name.hint': 'Like Zorvika for snacks, or Peacock for tyres',
  'guide.answer.plain_name': 'It says what I sell, or praises it',
  'guide.answer.plain_name.hint': 'Like Fresh Juice Centre, or Best Basmati',
  'guide.answer.unsure_name': 'I am not sure',
  'guide.answer.unsure_name.hint': 'The free name check will help you tell',
  'guide.answer.unseen_shape': 'Not yet',
  'guide.answer.unseen_shape.hint': 'Only people who promised to keep it secret',
  'guide.answer.seen_shape': 'Yes',
  'guide.answer.seen_shape.hint': 'It has been sold or shown, anywhere in the world',
  'guide.answer.working_shape': 'Its shape is only there to make it work',
  'guide.answer.working_shape.hint': 'Like a gear or a clamp, which nobody buys for its looks',
  'guide.answer.secret': 'It is still secret',
  'guide.answer.secret.hint': 'Only people who promised to keep it so',
  'guide.answer.lately_shown': 'It became public in the last 12 months',
  'guide.answer.lately_shown.hint': 'In a paper, a talk, an exhibition or a sale',
  'guide.answer.long_public': 'It has been public for over a year',
  'guide.answer.long_public.hint': 'Anyone could have learnt how it works',
  'guide.answer.copied': 'Someone is copying me',
  'guide.answer.copied.hint': 'In a shop, on a marketplace or online',
  'guide.answer.exporting': 'I plan to sell outside India',
  'guide.answer.exporting.hint': 'Now, or within a few years',

  'guide.advice.copy': 'Act on the copy',
  'guide.advice.copy.why':
    'Save the link and screenshots before they disappear. Do not threaten the seller yourself: a groundless threat lets them sue you. An expert can send a notice, often even without a registration.',
  'guide.advice.patent': 'A patent for the invention',
  'guide.advice.patent.why':
    'File before you show or sell it. A provisional application holds your date for 12 months while you finish the work. It must be new and not obvious, and a patent then lasts up to 20 years.',
  'guide.advice.design': 'A design registration for its look',
  'guide.advice.design.why':
    'File before anyone sees it, since even your own advertisement rules it out. It protects how the product looks, not how it works, for up to 15 years.',
  'guide.advice.late_patent': 'It may be too late for a patent',
  'guide.advice.late_patent.why':
    'Making an invention public usually ends the chance of a patent. India forgives a few cases for 12 months, such as a paper read before a learned society. Ask an expert soon, before paying for a filing.',
  'guide.advice.name': 'A trademark for the name',
  'guide.advice.name.why':
    'It stops others from using a similar name for similar goods, lasts ten years and can be renewed for ever. A company name, GST number or web address gives no such right.',
  'guide.advice.logo': 'A trademark for the logo',
  'guide.advice.logo.why':
    'It protects the logo as it looks. A name and a logo are separate applications, so if you can afford only one, file the name first.',
  'guide.advice.work': 'Copyright in the work',
  'guide.advice.work.why':
    'It is yours already, from the moment you made it. Registering is optional, and gives you dated proof to show a platform or a court.',
  'guide.advice.software': 'Copyright in the code',
  'guide.advice.software.why':
    'It is protected already, and registering gives you dated proof. That covers the code, not the idea behind it. Software as such cannot be patented in India, though a technical invention that uses it can.',
  'guide.advice.plain_name': 'This name will probably be refused',
  'guide.advice.plain_name.why':
    'Nobody can own words that only describe or praise the goods, unless long use has made them known as yours. Add a word of your own, and check the new name for free.',
  'guide.advice.working_shape': 'A working shape is not a design',
  'guide.advice.working_shape.why':
    'A design registration covers only what appeals to the eye. If the shape works in a new way and is still secret, a patent may fit. An expert can tell you.',
  'guide.advice.artwork': 'Copyright in the logo’s artwork',
  'guide.advice.artwork.why':
    'This helps against someone who copies the picture for quite different goods. If a designer drew it, have them sign it over to you first.',
  'guide.advice.seen_shape': 'The look is no longer new',
  'guide.advice.seen_shape.why':
    'A design that the public has seen cannot be registered, unless it was leaked in breach of trust or shown only at a notified exhibition. File your next design before you launch it.',
  'guide.advice.public_invention': 'The invention is no longer new',
  'guide.advice.public_invention.why':
    'After a year in public it cannot be patented. An improvement that you have kept secret still can be.',
  'guide.advice.recipe': 'Keep it as a trade secret',
  'guide.advice.recipe.why':
    'India has no register for secrets, and a patent would publish yours. Tell few people, and have each of them sign a confidentiality agreement.',
  'guide.advice.idea': 'An idea alone cannot be owned',
  'guide.advice.idea.why':
    'Neither can a way of doing business. Share it under a confidentiality agreement, and come back when it has a name, a product or code.',
} as const;
