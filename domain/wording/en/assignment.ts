export const assignment = {
  'assignment.handOver.client.title': 'Your expert is now {successor}',
  'assignment.handOver.client.body': '{successor}, {credential}, has taken over your work from {former}.',

  'assignment.paper.not_requested': 'Not requested',
  'assignment.paper.requested': 'Requested',
  'assignment.paper.received': 'Received',
  'assignment.paper.outdated': 'Needs signing again',

  'assignment.review.needed.title': 'We need to confirm this first',
  'assignment.review.needed':
    'Our office has to confirm that we can take on this opposition. You pay nothing until it has.',
  'assignment.review.ask': 'Ask the office to confirm',
  'assignment.review.goHome': 'Go to Home',
  'assignment.review.waiting.title': 'We have your request',
  'assignment.review.waiting':
    'We will tell you as soon as our office has answered, and you can pay then. The last day to oppose is {opposeBy, date}.',
  'assignment.review.accepted.title': 'We can take on your opposition to {mark}',
  'assignment.review.accepted':
    'You can now order and pay for it. The last day to oppose is {opposeBy, date}.',
  'assignment.review.declined.title': 'We cannot take on your opposition to {mark}',
  'assignment.review.declined':
    'We are sorry that we cannot act in this opposition. Another lawyer can still file it by {opposeBy, date}, so please ask one soon.',
} as const;
