export const portfolio = {
  'portfolio.line': 'Line {line}',
  'portfolio.lineOfSheet': 'Line {line} of “{sheet}”',
  'portfolio.inSheet': 'There is a problem in the sheet “{sheet}”. {problem}',
  'portfolio.repeated': '{place} is the same.',
  'portfolio.clashes': '{place} has the same number with other details.',
  'portfolio.expiry': 'Expiry {expiresOn, date}',
  'portfolio.unknownStatus': 'We cannot tell what the status “{words}” means.',
  'portfolio.lapsedTooSoon':
    'The dates in this row say that it is still in force. Correct the status or the dates',
  'portfolio.lapsedUndated': 'Enter the day it expired, since it may still be restored',
  'portfolio.onlyIndia': 'Only what is filed in India can be imported',
  'portfolio.tooManyClasses': 'Max {most, number} rows, counting one for each class. This file has more.',
  'portfolio.tooManyUpdates':
    'We can update {most, number} matters at a time. Import the file again afterwards for this one.',
  'portfolio.renewedUntil':
    'We renewed this until {day, date}, so the date cannot be earlier. If that looks wrong, please ask your expert.',
  'portfolio.goesBack': 'It is registered in Mohar, so an older status is not taken from a sheet.',
  'portfolio.filedHere': 'This was filed through Mohar, and the file gives it other details.',
  'portfolio.known': '{side, select, client {Already in your portfolio.} other {Already in Mohar.}}',
  'portfolio.heldWithoutClass': 'You already have this number with no class. Give that one its class first.',
  'portfolio.atAnotherDesk': 'Another expert already handles this, and only their team can update it.',
  'portfolio.anothersNumber':
    'The firm already handles this number for another client. Check the number and the client.',
  'portfolio.ask.statuses': 'What do these statuses mean?',
  'portfolio.ask.number': 'Which column holds the application or registration number?',
  'portfolio.ask.unanswered': 'Not answered, so left out',
  'portfolio.ask.answer': '{answer} · {rows, plural, one {# row} other {# rows}}',
  'portfolio.columns': 'How we read your columns',
  'portfolio.columns.unread': 'Columns that we did not recognise',
  'portfolio.columns.skip': 'Left out',
  'portfolio.columns.reading': '{reading} · such as “{sample}”',
  'portfolio.field':
    '{field, select, title {Mark or title} type {Type of right} applicationNo {Application number} registrationNo {Number} niceClass {Class} status {Status} filedOn {Filing date} registeredOn {Registration date} expiresOn {Expiry date} paidUntil {Patent fees paid until} noticeOn {Date of the notice behind the status} examinedOn {Date of the examination report} repliedOn {Date the reply was filed} hearingOn {Date of the hearing} advertisedOn {Date of the Journal} opposedOn {Date the opposition was served} counteredOn {Date the counter-statement was filed} orderedOn {Date of the order} dueOn {Next due date} nextAction {Next action} reference {File reference} country {Country} client {Client} contactName {Contact person} phone {Client’s mobile number} email {Client’s e-mail address} other {Attorney}}',
  'portfolio.title': '{side, select, client {Import a portfolio} other {Import the firm’s sheet}}',
  'portfolio.subtitle':
    '{side, select, client {Add many applications and registrations at once} other {Clients are sent nothing until you invite them}}',
  'portfolio.limits':
    'CSV or XLSX, up to {rows, number} rows and {size}\nNothing is added until you confirm.',
  'portfolio.guide.hint':
    'One row for each application or registration. Keep your own column names, and we will ask about any that we do not know.',
  'portfolio.guide.number': 'Title, Type, Number and Class',
  'portfolio.guide.number.value':
    'The type is the kind of right, such as trademark or patent. List several classes as 9, 35',
  'portfolio.guide.status': 'Status, with its Notice date or Hearing date',
  'portfolio.guide.status.value':
    'As the register words it, such as Objected. Deadlines are counted from the date',
  'portfolio.guide.dates': 'Filing date, Registration date and Expiry date',
  'portfolio.guide.dates.value':
    'Day first, such as 05/03/2021. A granted patent also needs the date to which its fees are paid',
  'portfolio.add': 'Add {count, plural, one {# matter} other {# matters}}',
  'portfolio.added': 'Added {count, plural, one {# matter} other {# matters}}',
  'portfolio.alsoUpdate': 'Also update {count, plural, one {# matter} other {# matters}} from this file',
  'portfolio.update': 'Update {count, plural, one {# matter} other {# matters}}',
  'portfolio.addAndUpdate': 'Add {added, number} and update {updated, number}',
  'portfolio.updated':
    '{added, plural, =0 {Updated {updated, plural, one {# matter} other {# matters}}} one {Added # matter and updated {updated, number}} other {Added # matters and updated {updated, number}}}',
  'portfolio.count':
    '{count, number} {outcome, select, queried {waiting for an answer} faulty {to fix} differs {changed} undated {missing a date} doubtful {to check} ready {ready} other {already added}}',
  'portfolio.heading':
    '{outcome, select, queried {Left out until you answer} faulty {Left out until fixed} differs {Already added, with other details} undated {Will be added, but a deadline cannot be counted} doubtful {Will be added, but worth checking} ready {Ready to add} other {Already added}}',
  'portfolio.sampledHeading': '{heading}: the first {count, number}',
  'portfolio.rows': 'Rows to show',
  'portfolio.imports': 'Your latest imports',
  'portfolio.imports.summary': '{added, number} added and {updated, number} updated on {day, date}',
  'portfolio.imports.leftOut':
    '{count, plural, one {# row was} other {# rows were}} left out, because something changed during the import. Choose the file again to see what it would add.',
  'portfolio.running': 'Importing {fileName}',
  'portfolio.running.count': '{done, number} of {total, number} rows are in.',
  'portfolio.running.mayLeave': 'You can leave this screen or close Mohar. The import goes on.',
  'portfolio.running.stop': 'Stop and undo',
  'portfolio.finished': '{fileName} is imported',
  'portfolio.finished.see': '{side, select, client {See your matters} other {See the clients}}',
  'portfolio.stillRunning':
    '{fileName} is still being imported. Wait for it to finish before you import again.',
  'portfolio.undo': 'Undo',
  'portfolio.undo.title': 'Undo the import of {fileName}?',
  'portfolio.undo.message': 'What it added is removed from Mohar, and what it changed is put back.',
  'portfolio.undo.done': 'The import is undone',
  'portfolio.undo.touched': 'This import cannot be undone, because “{title}” has been worked on since.',
  'portfolio.undo.invited': 'This import cannot be undone, because some of its clients have been invited.',
  'portfolio.report': 'Portfolio report',
  'portfolio.report.pdf': 'PDF, to read or send on',
  'portfolio.report.xlsx': 'Excel workbook, to sort and filter',
  'portfolio.report.subtitle': '{client}, as on {today, date}',
  'portfolio.report.column':
    '{field, select, title {Mark or title} right {Type} number {Number} niceClass {Class} stage {Stage} filedOn {Filing date} registeredOn {Registration date} expiresOn {Expiry date} next {What comes next} dueOn {By when} handledBy {Handled by} other {Reference}}',
  'portfolio.report.group':
    '{group, select, pending {Pending} registered {Registered} other {Expired or ended}} ({count, number})',
  'portfolio.report.class': 'Class {niceClass}',
  'portfolio.report.expired': 'Expired',
  'portfolio.report.tracked': 'Tracked by the owner',
  'portfolio.report.note':
    'This report shows what has been recorded in Mohar. The government’s registers have the last word.',
  'portfolio.report.tooLong':
    'A PDF holds up to {most, number} matters. Please choose the workbook for this portfolio.',
  'portfolio.unusable': 'We could not use {fileName}',
  'portfolio.reading': 'Reading your file…',
  'portfolio.drop': 'Drop it here',
  'portfolio.choose': 'Choose a spreadsheet',
  'portfolio.chooseAnother': 'Choose another file',
  'portfolio.changeFile': 'Change file',
  'portfolio.guide': 'What the sheet needs',
  'portfolio.template': 'Get the template',
  'portfolio.preview': 'Check and confirm',
  'portfolio.preview.subtitle': 'Nothing has been added yet',
  'portfolio.preview.goodRowsNow':
    'You can add the good rows now, then fix the others and import the file again. Nothing is added twice.',
  'portfolio.preview.empty': 'No rows',
  'portfolio.preview.empty.hint': 'Choose another file.',
  'portfolio.noTitle': 'No title',
  'portfolio.numbered': '{right} {number}',
  'portfolio.facts': '{first} · {second}',
  'portfolio.input.cell': 'Give it as the sheet has it',
  'portfolio.input.questionKey': 'Give the question’s key',
  'portfolio.input.choices': 'Give the choices as JSON',
} as const;
