import { chatApi, chatEvents } from '@mohar/domain/chat/contract';
import { memberJoined, memberLeft } from '../accounts/memberships';
import { documentUsesWanted } from '../documents/document-uses';
import { keepChasing } from '../notifications/chase';
import type { FeatureHost } from '../platform/feature-host';
import { threadAssigned } from '../threads/threads';
import { addChatUses } from './attachments';
import { unreadChase } from './chase-unread';
import { findMessage, readConversation, readHistory } from './find-messages';
import { countUnreadMessages, listThreads } from './find-threads';
import { markThreadRead } from './mark-thread-read';
import { handOverNotices, noticeIfUnread, unreadNoticeJob } from './notices';
import { postMessage } from './post-message';
import { searchMessages } from './search-messages';
import { dropUnread, startUnread } from './unread-threads';

export function registerChat({ routes, sockets, jobs, hooks }: FeatureHost): void {
  routes.handle(chatApi.threads, ({ work, actor, query }) => listThreads(work, actor, query));
  routes.handle(chatApi.unread, ({ work, actor }) => countUnreadMessages(work, actor));
  routes.handle(chatApi.search, ({ work, actor, query }) => searchMessages(work, actor, query));
  routes.handle(chatApi.conversation, ({ work, actor, params }) =>
    readConversation(work, actor, params.threadId),
  );
  routes.handle(chatApi.history, ({ work, actor, params, query }) =>
    readHistory(work, actor, params.threadId, query),
  );
  routes.handle(chatApi.send, ({ work, actor, params, body }) =>
    postMessage(work, { ...body, ...params, senderId: actor.id }),
  );
  routes.handle(chatApi.markRead, ({ work, actor, params, body }) =>
    markThreadRead(work, actor, params.threadId, body.position),
  );

  sockets.on(chatEvents.send, async ({ work, actor, data, send }) =>
    send(chatEvents.ack, await postMessage(work, { ...data, senderId: actor.id })),
  );
  sockets.load(chatEvents.relayed, findMessage);

  jobs.handle(unreadNoticeJob, noticeIfUnread);
  hooks.on(threadAssigned, handOverNotices);
  hooks.on(memberJoined, startUnread);
  hooks.on(memberLeft, dropUnread);
  hooks.on(documentUsesWanted, addChatUses);
  keepChasing({ jobs, hooks }, unreadChase);
}
