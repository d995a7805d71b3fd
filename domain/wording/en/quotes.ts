export const quotes = {
  'quotes.ask': 'Ask for a quote',
  'quotes.ask.hint': 'For an appeal, a licence or any work that no package covers',
  'quotes.ask.message': 'Your expert will reply with a fixed price. Asking costs nothing.',
  'quotes.ask.send': 'Send the request',
  'quotes.subject': 'What you need',
  'quotes.subject.missing': 'Name the work in a few words',
  'quotes.particulars': 'Details',
  'quotes.particulars.missing': 'Give the details that your expert needs to price it',
  'quotes.waiting':
    '{side, select, firm {The client is waiting for your price} other {Your expert is working out a price}}',
  'quotes.drop': 'Cancel request',
  'quotes.drop.title': 'Close this request?',
  'quotes.description': 'Quoted work',
  'quotes.drop.message': 'Your expert is told. You can ask again later.',

  'quotes.yours': 'Your expert’s quote, with GST and government fees included',
  'quotes.holds': 'This price holds until {lastDay, date}.',

  'quotes.help.question': 'What if no package covers what I need?',
  'quotes.help.answer':
    'Open the matter and choose Ask for a quote. Your expert replies with a fixed price, which you can pay or decline. If you have no matter yet, book a call.',

  'quotes.event': '{fate, select, asked {Quote requested} other {Quote request closed}}',
  'quotes.fate':
    '{fate, select, offered {Quote sent} bought {Quote paid} refunded {Quote refunded} declined {Quote declined} other {Quote withdrawn}}',
  'quotes.lapsed': 'This quote has expired, was withdrawn or is already paid for. You can ask for a new one.',
  'quotes.work': 'Start the quoted work: {name}',
  'quotes.work.basis': 'The client paid on {day, date}. Close this once the work is in hand.',
  'quotes.noExpert': 'No expert is working on this matter now. Book a call to talk about further work.',
  'quotes.tooMany':
    'This matter already has {count} requests waiting for a price. Cancel one, or wait for an answer.',
} as const;
