export const news = {
  'news.masthead': 'Mohar news',
  'news.notAdvice':
    'Mohar news is general information, not legal advice. For your own case, ask your expert in the app.',
  'news.gone.title': 'This article is not available',
  'news.gone.message': 'It may have been removed. Go back to Mohar for the latest news.',
  'news.draft': 'Draft',
  'news.byline': '{date} · {minutes, number} min read',
  'news.read': 'Read',
  'news.none.title': 'No news yet',
  'news.none.message': 'We will let you know when there is something to read.',
} as const;
