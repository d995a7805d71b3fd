import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { id, line, optional, paragraph, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { clientEvent, serverEvent } from '../contract/socket';
import { expertCard } from '../experts/contract';
import { phrase, type Words } from '../wording/phrase';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGES_PER_PAGE = 30;

/** Something in the app that a message is about, as it stood then. Only the server attaches one. */
export interface MessageCard {
  title: string;
  lines: { label: string; value: string }[];
  /** The app path that it opens. */
  link: string;
}

/** A card as it is kept, to be worded for each reader. */
export interface StoredCard extends Pick<MessageCard, 'link'> {
  title: Words;
  lines: { label: Words; value: Words }[];
}

const message = shape({
  id: reply.id,
  threadId: reply.id,
  /** Counts from 1 in each thread with no gaps, so a reader can tell when it has missed one. */
  position: reply.number,
  clientId: reply.id,
  senderId: reply.id,
  senderName: reply.text,
  body: reply.text,
  /** `documentId` is null once the file has been deleted. */
  attachment: shape({
    documentId: reply.id.nullable(),
    name: reply.text,
    mime: reply.text,
    sizeBytes: reply.number,
  }).nullable(),
  card: reply.json<MessageCard>().nullable(),
  sentAt: reply.instant,
});
export type Message = InferType<typeof message>;

const foundMessage = shape({
  id: reply.id,
  threadId: reply.id,
  position: reply.number,
  senderId: reply.id,
  senderName: reply.text,
  sentAt: reply.instant,
  threadTitle: reply.text,
  excerpt: reply.text,
});
export type FoundMessage = InferType<typeof foundMessage>;

const readMarks = {
  /** The position up to which each side has read. */
  clientReadTo: reply.number,
  expertReadTo: reply.number,
};

const thread = shape({
  id: reply.id,
  kind: reply.oneOf(['matter', 'watch', 'consultation']),
  title: reply.text,
  /** The app path of what the thread is about. */
  link: reply.text,
  client: shape({ id: reply.id, name: reply.text }),
  expert: expertCard.nullable(),
  ...readMarks,
  unread: reply.number,
  lastMessage: shape({
    position: reply.number,
    senderId: reply.id,
    senderName: reply.text,
    preview: reply.text,
    sentAt: reply.instant,
  }).nullable(),
});
export type ThreadSummary = InferType<typeof thread>;

const conversation = shape({ thread, messages: reply.list(message) });
/** A thread and an unbroken run of its messages, newest first. */
export type Conversation = InferType<typeof conversation>;

export const messageText = optional(paragraph(phrase('chat.write'), MAX_MESSAGE_LENGTH));

const outgoingFields = {
  /** Made by the sender's device. A message sent again with the same one is stored once. */
  clientId: id(),
  body: messageText,
  attachmentId: optional(id()),
};

const threadParams = shape({ threadId: id() });
const position = wholeNumber(phrase('chat.input.position'), 1, 2 ** 31 - 1);

export const chatApi = {
  threads: endpoint({
    method: 'GET',
    path: '/threads',
    summary: "Threads, most recently active first. Only a search finds an added registration's unused thread",
    roles: WHO_MAY.talk,
    query: shape({
      search: optional(line(phrase('chat.input.nameOrTitle'), 100)),
      unreadOnly: optional(yesOrNo()),
      ...pageQuery,
    }),
    response: reply.page(thread),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/threads/unread',
    summary: 'How many messages are unread, and in how many threads',
    roles: WHO_MAY.talk,
    response: shape({ messages: reply.number, threads: reply.number }),
  }),
  search: endpoint({
    method: 'GET',
    path: '/threads/messages',
    summary:
      "The messages in all of the caller's threads whose text or file name holds every word, newest first",
    roles: WHO_MAY.talk,
    query: shape({ search: line(phrase('chat.input.word'), 100), ...pageQuery }),
    response: reply.page(foundMessage),
  }),
  conversation: endpoint({
    method: 'GET',
    path: '/threads/:threadId',
    summary: 'A thread with its newest messages',
    roles: WHO_MAY.talk,
    params: threadParams,
    response: conversation,
  }),
  history: endpoint({
    method: 'GET',
    path: '/threads/:threadId/messages',
    summary: 'A page of the messages before a position, newest first',
    roles: WHO_MAY.talk,
    params: threadParams,
    query: shape({ before: optional(position), limit: pageQuery.limit }),
    response: shape({ items: reply.list(message) }),
  }),
  send: endpoint({
    method: 'POST',
    path: '/threads/:threadId/messages',
    summary: 'Send a message when the socket does not answer',
    roles: WHO_MAY.talk,
    params: threadParams,
    body: shape(outgoingFields),
    response: message,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/threads/:threadId/read',
    summary: 'Mark a thread as read up to a position',
    roles: WHO_MAY.talk,
    params: threadParams,
    body: shape({ position }),
    response: reply.nothing,
  }),
};

export const chatEvents = {
  send: clientEvent({
    name: 'message.send',
    roles: WHO_MAY.talk,
    data: shape({ threadId: id(), ...outgoingFields }),
  }),
  /** To the socket that sent it, each time that it is sent. */
  ack: serverEvent({ name: 'message.ack', data: message }),
  /** To every device of both people, once. */
  relayed: serverEvent({ name: 'message.send', data: message }),
  read: serverEvent({ name: 'message.read', data: shape({ threadId: reply.id, ...readMarks }) }),
};
