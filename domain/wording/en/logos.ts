export const logos = {
  'logos.reason': 'Its picture looks like the watched logo',
  'logos.outlined': 'The parts that look alike are outlined.',
  'logos.outline': 'The part that looks alike',
  'logos.notAPicture': 'Choose a JPG or PNG picture from your vault.',
  'logos.kept': 'It is the logo of your watch on “{subject}”. Remove it from that watch first.',
  'logos.field.label': 'Logo',
  'logos.field.prompt': 'Add your logo',
  'logos.field.watchHint':
    'We compare its emblem with every advertised logo, whatever name that carries. A watch started from a filing already has that filing’s logo.',
  'logos.check.title': 'Check your logo too',
  'logos.check.hint': 'A similar emblem can be objected to, even under another name',
  'logos.check.running': 'We are comparing your logo with advertised ones…',
  'logos.check.failed': 'The logo could not be checked just now. You can carry on.',
  'logos.check.result': 'Logo check',
  'logos.check.onlyLettering':
    'We found only lettering and plain shapes in this logo, so it is the name that needs checking.',
  'logos.check.nothingToCompare':
    'We hold no advertised logos in these classes yet, so this picture has not really been searched.',
  'logos.check.none':
    'We compared it with {count, plural, one {# advertised logo} other {# advertised logos}} and found none that looks like it.',
  'logos.check.found':
    '{count, plural, one {# advertised logo looks} other {# advertised logos look}} like yours. The parts that look alike are outlined.',
  'logos.check.picture': 'Logo of {proprietor}',
  'logos.check.application': 'Application {number} · {classes}',
  'logos.check.likeness': '{percent} alike',
  'logos.review.worrying': 'Closest to your clients’ marks',
  'logos.review.unsure': 'We are not sure of these words. Please compare them with the picture.',
  'logos.review.damaged':
    'This picture could not be read, so it has been compared with no watch. Please look at its page in the Journal.',
  'logos.review.lost':
    'Our copy of this picture is missing, so it has been compared with no watch. Importing its Journal again repairs it.',
} as const;
