export const abroad = {
  'abroad.protect': 'Protect it abroad',
  'abroad.title': 'Outside India',
  'abroad.row.open': 'Optional: file abroad by {lastDay, date} to claim your Indian date',
  'abroad.row.filings': '{count, plural, one {# filing} other {# filings}} tracked abroad',
  'abroad.row.automatic': 'Already protected in most countries',
  'abroad.row.other': 'An Indian right covers India only',

  'abroad.option.left':
    '{days, plural, =0 {Open until tonight} one {Open until tomorrow} other {Open for # more days}}',
  'abroad.option.ended': 'No longer open',
  'abroad.option.who': '{reader, select, owner {Only if you want to} other {The client’s choice}}',
  'abroad.option.reminder': 'Taking {matter} abroad?',
  'abroad.option.explained':
    '{reader, select, owner {If you file abroad by {lastDay, date}, you can claim your Indian filing date there. If India is all you need, there is nothing to do.} other {The client has asked about filing abroad. Priority can be claimed until {lastDay, date}.}}',
  'abroad.option.setAside': 'Set aside by the owner',
  'abroad.option.takenUp': 'Taken up: the filing abroad has been paid for',
  'abroad.option.gone': 'This option is no longer open, so it has no reminders.',
  'abroad.reminders': 'Remind me of this date',
  'abroad.reminders.hint': 'Twice at most, and it shows among your dates',

  'abroad.standing.open': 'You can claim your Indian date abroad',
  'abroad.standing.open.why':
    'File in another country by this day, and you rank there as if you had filed on the day of your first Indian application. If India is all you need, there is nothing to do.',
  'abroad.standing.takenUp.why':
    'The filing abroad has been paid for, so this day is now the expert’s deadline.',
  'abroad.standing.passed': 'An Indian right covers India only',
  'abroad.standing.passed.why':
    'A new application abroad would take its own date, not your Indian one. What you have already filed is not affected.',
  'abroad.standing.claimed': 'This was first filed elsewhere',
  'abroad.standing.claimed.why':
    'This application took its date from an earlier one. Only that first filing gives a date to claim in other countries.',
  'abroad.standing.undated': 'We need the filing date',
  'abroad.standing.undated.why':
    'Add the filing date to this application’s details, and we will show how long it counts abroad.',
  'abroad.standing.automatic': 'There is no date to keep',
  'abroad.standing.automatic.why':
    'Under the Berne Convention, your work is protected in about 180 countries without filing anything there.',
  'abroad.standing.ifFirst': 'This holds only if it was the first application for it anywhere.',
  'abroad.advice':
    '{right, select, trademark {A mark can be filed abroad at any time, but without the Indian date it ranks behind anyone who filed there sooner. One Madrid application can cover many countries.} patent {Without the Indian date, your own publication or sales can rule out a patent abroad. Talk to an expert first: filing abroad within six weeks of India needs the Patent Office’s permission, and it must be told of every foreign application.} copyright {A few countries, such as the United States, keep a register that helps in court.} other {Most countries register only a design that is new. Without the Indian date, your own registration or sales can rule it out.}}',

  'abroad.quote.message':
    'Tell us where. An expert will advise on the route and reply with a fixed price. Asking costs nothing.',
  'abroad.quote.soon':
    'To claim your Indian date, you must file abroad by {lastDay, date}. Asking does not hold it, so tell your expert in chat too.',
  'abroad.quote.particulars': 'Anything we should know',
  'abroad.quote.particulars.hint': 'Such as what you will sell there, and when',
  'abroad.quote.subject': 'Filing abroad: {countries}',
  'abroad.quote.change': 'Change the countries',
  'abroad.quote.call': 'Book a call',
  'abroad.paid': 'File abroad with the Indian date: {name}',
  'abroad.paying.soon':
    'You can claim your Indian date abroad only until {lastDay, date}. Ask your expert whether they can still file by then.',
  'abroad.paying.late':
    'The time to claim your Indian date abroad ended on {lastDay, date}. Ask your expert whether this filing still makes sense.',

  'abroad.countries': 'Countries',
  'abroad.countries.one': 'Country',
  'abroad.countries.others': 'Other countries',
  'abroad.countries.others.hint': 'Others, such as Kenya, Oman',
  'abroad.countries.list': '{first}, {next}',
  'abroad.countries.missing': 'Choose or type at least one country',
  'abroad.countries.onlyOne': 'A direct filing is in one country. Add the others separately',
  'abroad.country.US': 'United States',
  'abroad.country.EU': 'European Union',
  'abroad.country.GB': 'United Kingdom',
  'abroad.country.AE': 'UAE',
  'abroad.country.JP': 'Japan',
  'abroad.country.SG': 'Singapore',
  'abroad.country.AU': 'Australia',
  'abroad.country.CA': 'Canada',
  'abroad.country.CN': 'China',
  'abroad.country.NP': 'Nepal',
  'abroad.country.BD': 'Bangladesh',
  'abroad.country.LK': 'Sri Lanka',

  'abroad.filings': 'Filings abroad',
  'abroad.filings.asEntered': 'These are shown as entered. Mohar does not read foreign registers.',
  'abroad.brand.hint': 'Get a quote, or track a filing you have made',
  'abroad.brand.filing': '{status} · {mark}',
  'abroad.filing.madrid': 'Madrid no. {number}',
  'abroad.filing.pct': 'International application {number}',
  'abroad.filing.national': '{country} no. {number}',
  'abroad.filing.add': 'Track a foreign filing',
  'abroad.filing.add.hint': 'Whoever filed it, we will keep its renewal date',
  'abroad.filing.correct': 'Update',
  'abroad.filing.correct.title': 'Update this filing',
  'abroad.filing.save': 'Save the filing',
  'abroad.filing.remove.title': 'Stop tracking {filing}?',
  'abroad.filing.remove.confirm': 'Stop tracking',
  'abroad.filing.remove.message': 'Its reminders and warnings stop. The filing itself is not affected.',
  'abroad.filing.event':
    '{change, select, added {Foreign filing added} corrected {Foreign filing updated} other {Foreign filing removed}}',
  'abroad.filing.facts': '{status}, dated {filedOn, date}.',
  'abroad.filing.renews': 'Renew by {renewsOn, date}.',
  'abroad.filing.enters': 'Enter the national phase by {renewsOn, date}.',
  'abroad.filing.notHere':
    'A foreign filing can be tracked only on a trademark, patent or design that has been filed in India.',
  'abroad.filing.repeated': 'This number is already tracked here',
  'abroad.filing.tooMany': 'A matter can have {most} foreign filings. Remove one that has ended first.',
  'abroad.filing.stale':
    'Someone else has just changed this filing. Close this form and open it again to see their change.',
  'abroad.route': 'How it was filed',
  'abroad.route.madrid': 'Through Madrid',
  'abroad.route.pct': 'Through the PCT',
  'abroad.route.national': 'Directly',
  'abroad.route.hint': 'Madrid is one application, through India, for several countries',
  'abroad.route.pct.hint': 'A PCT application keeps many countries open while you choose',
  'abroad.route.missing': 'Choose how it was filed',
  'abroad.route.wrong': 'That way of filing is not open to this kind of right',
  'abroad.number': 'Number',
  'abroad.number.missing': 'Enter its application or registration number',
  'abroad.status': 'Where it stands',
  'abroad.status.pending': 'Pending',
  'abroad.status.registered': 'Registered',
  'abroad.status.ended': 'Ended',
  'abroad.status.missing': 'Choose where it stands',
  'abroad.filedOn': '{route, select, madrid {International date} other {Filing date}}',
  'abroad.filedOn.hint': 'The registration date that WIPO gives, or until then the day it was filed',
  'abroad.filedOn.missing': 'Enter the date on its receipt or certificate',
  'abroad.renewsOn': 'Next renewal',
  'abroad.renewsOn.hint':
    '{route, select, madrid {Leave it empty and we will count ten-year terms} other {Each country sets its own term, so copy this from the certificate}}',
  'abroad.renewsOn.unknown': 'Not entered, so no reminders',
  'abroad.renewsOn.tooEarly': 'This must come after the filing date',
  'abroad.entersBy': 'Last day for the national phase',
  'abroad.entersBy.hint':
    'Most countries allow 30 or 31 months from the first filing. Enter the earliest that you need',
  'abroad.renewal': 'Renew abroad: {filing}',
  'abroad.renewal.basis': 'Once it is renewed, enter its next renewal date under Outside India.',
  'abroad.renewal.ifMissed':
    'The registration abroad can lapse. Many offices allow a few more months for a surcharge.',
  'abroad.nationalPhase': 'Enter the national phase: {filing}',
  'abroad.nationalPhase.basis':
    'Once you have entered, mark it as ended under Outside India, and track each country’s application.',
  'abroad.nationalPhase.ifMissed': 'The application ends in every country that you have not entered.',

  'abroad.depends': 'It depends on the Indian mark until {lastDay, date}.',
  'abroad.independent': 'It no longer depends on the Indian mark.',
  'abroad.threat.title': '{filing} is at risk',
  'abroad.threat.body':
    '{threat, select, objected {The Registry has objected to the Indian mark that it depends on. If that mark is refused, the Madrid filing falls in every country, so answer the objection in time.} opposed {The Indian mark that it depends on has been opposed. If that mark is lost, the Madrid filing falls in every country, so defend it in time.} challenged {Someone has asked to remove the Indian mark that it depends on. If they succeed, the Madrid filing falls in every country.} expired {The Indian mark that it depends on has expired. Renew that mark, or the Madrid filing can fall in every country.} other {The Indian mark that it depends on has been refused or has ended. Unless that is reversed, WIPO will cancel the Madrid filing. There are then three months to turn it into national applications that keep its date. Talk to an expert now.}}',
  'abroad.threat.over.title': '{filing} is no longer at risk',
  'abroad.threat.over.body': 'The Indian mark that it depends on is out of trouble.',

  'abroad.nothing': 'Nothing to take abroad here',
  'abroad.nothing.message':
    'Once an application is filed in India, its own page shows how to protect it in other countries.',
  'abroad.nothing.back': 'Open the matter',

  'abroad.revision.missing': 'Give the revision that was read',
} as const;
