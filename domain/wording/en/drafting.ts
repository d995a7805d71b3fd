export const drafting = {
  'drafting.paper.examination_reply': 'Reply to the examination report',
  'drafting.paper.notice_of_opposition': 'Notice of opposition',
  'drafting.paper.counter_statement': 'Counter-statement',
  'drafting.paper.evidence_affidavit': 'Evidence affidavit',
  'drafting.paper.reliance_letter': 'Reliance letter',
  'drafting.paper.adjournment_request': 'Request for an adjournment',
  'drafting.paper.assignment_deed': 'Deed of assignment',
  'drafting.paper.specification': 'Patent specification',
  'drafting.paper.other_paper': 'Other paper',
  'drafting.version': '{paper}, version {number}',
  'drafting.against': 'Against {opponent}',
  'drafting.versionOf': 'Version {number} for {matter}',

  'drafting.status.unsent': 'Not sent yet',
  'drafting.status.pending': 'Waiting for approval',
  'drafting.status.approved': 'Approved',
  'drafting.status.change_asked': 'Changes asked for',
  'drafting.status.replaced': 'Replaced by a newer version',
  'drafting.status.withdrawn': 'Taken back',
  'drafting.status.overtaken': 'No answer is needed now',

  'drafting.title': 'Drafting',
  'drafting.card.title': 'Drafts',
  'drafting.card.read': 'Read the draft',
  'drafting.closed.title': 'This matter is closed',
  'drafting.closed.message': 'Its earlier drafts stay on the matter.',
  'drafting.openMatter': 'Open the matter',
  'drafting.versions.hint': 'Your client sees a version only once it is sent for approval.',

  'drafting.gone.title': 'This version is no longer here',
  'drafting.gone.message': 'The matter lists those that remain.',
  'drafting.askedChange': 'What should change',
  'drafting.gaps': '{count, plural, one {# gap is} other {# gaps are}} still to be filled',
  'drafting.sentAt': 'Sent on {at, date} at {at, time}.',
  'drafting.answeredAt':
    '{status, select, approved {{name} approved this file} other {{name} asked for changes}} on {at, date} at {at, time}.',
  'drafting.fingerprint': 'Which exact file is this?',
  'drafting.fingerprint.meaning':
    'Its SHA-256 fingerprint is {digest}. Any change to the file would give another.',
  'drafting.text.title': 'What it says',
  'drafting.text.hint': 'Open the file itself for its layout, numbering and pictures.',
  'drafting.approve': 'Approve',
  'drafting.approve.question': 'Approve this version?',
  'drafting.approve.meaning':
    'Approving tells your expert to go ahead with this file. It is not a legal signature.',
  'drafting.approve.confirm': 'Yes, approve',
  'drafting.answerSoon': 'Please answer soon. To keep a deadline, your expert may file without waiting.',
  'drafting.ask': 'Ask for changes',
  'drafting.ask.field': 'What should change?',
  'drafting.ask.submit': 'Send to your expert',
  'drafting.answered': 'Your expert has your answer',

  'drafting.event.sent': 'Sent for approval: {version}',
  'drafting.event.withdrawn': 'Taken back: {version}',
  'drafting.event.approved': 'Approved: {version}',
  'drafting.event.change_asked': 'Changes asked for: {version}',
  'drafting.notice.sent': 'A draft needs your approval: {matter}',
  'drafting.notice.sentBody':
    'Your expert has sent “{version}”. Read it, then approve it or ask for changes.',
  'drafting.chase.title': 'A draft still needs your approval: {matter}',
  'drafting.chase.body': 'Your expert sent it on {day, date}. Approve it, or ask for changes.',
  'drafting.waits.pending':
    '{reader, select, other {Your client has a draft to approve. You can file without waiting.}}',
  'drafting.waits.yours': 'Please read and approve “{version}”.',
  'drafting.waits.change_asked':
    '{reader, select, owner {Your expert is looking at the changes that you asked for.} other {Your client asked for changes to your draft.}}',
  'drafting.waits.description':
    '{reader, select, owner {Your expert needs a description of your invention.} other {The inventor has still to describe the invention, and is being reminded.}}',
  'drafting.use': 'A draft for {title}',
  'drafting.keptAsApproved': 'It is the version that was approved for “{title}”, which is still open.',

  'drafting.fileGone': 'This version’s file has been deleted.',
  'drafting.notAwaited': 'This version is no longer waiting for an answer',

  'drafting.evidence.request': 'Proof of use in {year}',
  'drafting.evidence.requestNote':
    'Send invoices, advertisements or packaging that show your mark and a date from April {from} to March {to}, as PDFs or photos.',

  'drafting.disclosure.card': 'Description of the invention',
  'drafting.disclosure.wanted':
    '{reader, select, owner {Answer five questions, so that your expert can write the specification.} other {The inventor has not sent one yet.}}',
  'drafting.disclosure.open':
    '{reader, select, owner {Describe your invention} other {Draft the specification}}',
  'drafting.disclosure.unfinished':
    '{reader, select, owner {Part of it has been sent. Your expert needs the problem, how it works and what is new.} other {The inventor has sent only part of it.}}',
  'drafting.disclosure.change': 'Add to your description',
  'drafting.disclosure.chase.title': 'Your expert needs a description of your invention: {matter}',
  'drafting.disclosure.chase.body':
    'Say what problem it solves, how it works and what is new. If you have already begun, finish on the same device and send it.',
  'drafting.disclosure.step': 'Step {number} of {count}',
  'drafting.disclosure.problem': 'What problem does it solve?',
  'drafting.disclosure.problem.hint':
    'Say who has the problem, how they manage today, and where that falls short.',
  'drafting.disclosure.solution': 'How does it work?',
  'drafting.disclosure.solution.hint':
    'Describe each part or step, so that someone in your field could make it. New matter cannot be added after filing.',
  'drafting.disclosure.novelty': 'What is new about it?',
  'drafting.disclosure.novelty.hint':
    'Name the closest thing that you know of, what yours does differently, and what that gains.',
  'drafting.disclosure.examples': 'What examples can you give?',
  'drafting.disclosure.examples.hint':
    'Give the best way that you know to make or use it, with materials, sizes and any test results.',
  'drafting.disclosure.figures': 'What do your figures show?',
  'drafting.disclosure.figures.hint':
    'Add sketches or photos if you have any, and say in a line what each one shows.',
  'drafting.disclosure.answer': 'Your answer',
  'drafting.disclosure.tooLong':
    'Keep it to {most, number} characters, and add anything longer to the matter as a document.',
  'drafting.disclosure.kept':
    'What you type is kept on this device, even offline. Your expert sees it once you send it.',
  'drafting.disclosure.back': 'Previous',
  'drafting.disclosure.next': 'Next',
  'drafting.disclosure.sent': 'Your description has been sent',
  'drafting.disclosure.event': 'Description of the invention sent',
  'drafting.disclosure.filed': 'This application has been filed, so its description cannot change',
  'drafting.filed.title': 'There is nothing to describe here',
  'drafting.filed.message': 'Only a patent application that is still to be filed takes a description.',
  'drafting.figure.caption': 'What figure {number} shows',
  'drafting.figure.open': 'Open figure {number}',
  'drafting.figure.remove': 'Remove figure {number}',
  'drafting.figure.add': 'New figure',

  'drafting.disclosure.answer.missing': 'Enter your answer',
  'drafting.figure.caption.missing': 'Say what it shows',
  'drafting.meaning.examination_reply':
    'This paper answers the examiner’s objections, and asks the office to accept your application.',
  'drafting.meaning.notice_of_opposition':
    'This paper asks the Registry, in your name, not to register another person’s mark.',
  'drafting.meaning.counter_statement':
    'This paper answers the opposition, and says why your mark should be registered.',
  'drafting.meaning.evidence_affidavit':
    'This paper states your facts and evidence on oath, so every word of it must be true.',
  'drafting.meaning.reliance_letter':
    'This paper tells the Registry that you file no evidence, and rely on what you have already said.',
  'drafting.meaning.adjournment_request': 'This paper asks the office to move your hearing to a later day.',
  'drafting.meaning.assignment_deed':
    'Once signed, this paper passes the right from its present owner to the new owner.',
  'drafting.meaning.specification':
    'This paper describes your invention to the Patent Office. What it leaves out is not protected.',
  'drafting.meaning.takedown': 'This notice asks the platform, in your name, to remove the copy.',
  'drafting.meaning.legal_notice':
    'This notice tells the seller, in your name, to stop copying or face a court case.',
  'drafting.meaning.other_paper':
    'Your expert has written this paper in your name. Ask about anything unclear before you approve it.',
  'drafting.inEnglish': 'The paper itself is in English. Your expert can explain any part of it in chat.',
} as const;
