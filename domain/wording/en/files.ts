export const files = {
  'files.busy': 'We are working through a lot of files just now. Please try again in a minute.',
  'files.tooHeavy': 'This is too much for us to work through in one go. Please try it in smaller parts.',
  'files.outage': 'We are having trouble on our side. Please try again in a few minutes.',
  'files.noAnswer':
    'This is taking far longer than it should. Please check in a few minutes whether it went through.',
  'files.lost':
    'We are sorry, our copy of this file is missing or damaged. Upload the same file again and it will be repaired wherever it is used.',
  'files.leftOutOfZip':
    'We are sorry, our copies of the files below are missing or damaged, so they are not in this download. Upload the same files to your vault again and they will be repaired.',
  'files.keptOnDocket': 'It is an official paper on the timeline of “{title}”, which is still active.',
  'files.importGivenUp':
    'This import kept failing, and the server’s log says why. Upload the same file again to carry on from where it stopped.',

  'files.tooLarge': 'Max {size}',
  'files.wrongKind': 'This is not a {kinds} file',
  'files.empty': 'This file is empty',
  'files.broken': 'The file did not arrive whole. Try again.',
  'files.notMultipart': 'Send one file, as multipart form data',
  'files.badRange': 'That range is outside the file',
  'files.limits': '{kinds}, up\u00a0to\u00a0{size}',

  'files.open': 'Open {name}',
  'files.remove': 'Remove {name}',
  'files.notShown': '{name} could not be shown',
  'files.share': 'Share',
  'files.download': 'Download',

  'files.share.named': 'Share {name}',
  'files.download.named': 'Download {name}',
} as const;
