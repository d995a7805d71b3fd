import { formatInstant } from '@mohar/domain/india/dates';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';
import { say, word } from '@mohar/domain/wording/phrase';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import { languageOf } from '../platform/word-reply';
import { frameArticle } from './article-frame';
import { type PostRow, textOf } from './find-posts';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

function pageOf(post: PostRow | undefined): string {
  if (!post) return frameArticle(say('news.gone.title'), '', `<p>${say('news.gone.message')}</p>`);
  const date = post.publishedAt ? formatInstant(post.publishedAt, 'D MMMM YYYY') : say('news.draft');
  return frameArticle(
    word(textOf(post, 'title')),
    say('news.byline', { date, minutes: post.readingMinutes }),
    `<p class="summary">${escapeHtml(word(textOf(post, 'summary')))}</p>${word(textOf(post, 'bodyHtml'))}`,
  );
}

/** A reader may follow a cached headline to a post that has gone, so that too is answered with a page. */
export function sendArticle(
  reply: FastifyReply,
  post: PostRow | undefined,
  language?: Language | null,
): string {
  reply.header('content-security-policy', POLICY).status(post ? 200 : 404);
  return inLanguage(language ?? languageOf(reply.request), () => pageOf(post));
}
