export const composer = {
  'composer.fileGone': '“{name}” has been deleted. Attach it again, or remove it to send without it.',
  'composer.uploadCutOff':
    '“{name}” had not finished uploading when the app closed. Attach it again, or remove it to send without it.',
  'composer.sentFileGone': '“{name}” was deleted before this message could be sent.',
  'composer.sendWithoutFile': 'Send without the file',
  'composer.share.question': 'Send “{name}” to the client?',
  'composer.share.warning': 'It will be added to “{matter}” and to their vault.',
  'composer.share.confirm': 'Send to client',
} as const;
