import { type Language, LANGUAGES, OTHER_LANGUAGES } from '@mohar/domain/wording/languages';
import type { ReactNode } from 'react';
import { ArticleField } from '@/components/desk/ArticleField';
import { DeskPage } from '@/components/desk/DeskPage';
import { call, newId, newsApi, openLink, StatusChip } from '@/components/desk/kit';
import { askFor, type Field } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { changeIfSure, type RowOf } from '@/components/desk/requests';
import { translationFields } from '@/components/desk/translationFields';
import { dayAndTime } from '@/components/desk/words';

type Post = RowOf<typeof newsApi.listAll>;

const TEXTS = {
  title: 'Title',
  summary: 'Summary',
  bodyHtml: {
    label: 'Article',
    hint: 'Anyone can read it. Pasted text keeps its links, lists and tables, and loses pictures and styles.',
    control: (props) => <ArticleField {...props} />,
  },
} satisfies Record<string, string | Field>;

const FIELDS = {
  ...TEXTS,
  ...translationFields(TEXTS),
  isDraft: 'Keep as a draft',
  publishedAt: {
    label: 'Publish at',
    hint: 'In India’s time. A new post goes out at once without one.',
    when: ({ isDraft }) => !isDraft,
  },
  isQuiet: 'Publish without a notification',
} satisfies Record<string, string | Field>;

function stateOf({ publishedAt }: Post): { label: string; tone: 'grey' | 'blue' | 'green' } {
  if (!publishedAt) return { label: 'Draft', tone: 'grey' };
  return new Date(publishedAt) > new Date()
    ? { label: 'Scheduled', tone: 'blue' }
    : { label: 'Published', tone: 'green' };
}

function write(): void {
  askFor(newsApi.write, {
    title: 'Write a post',
    fields: FIELDS,
    values: { id: newId() },
    done: 'The post is saved',
  });
}

function edit(post: Post): void {
  askFor(newsApi.edit, {
    params: { postId: post.id },
    title: 'Edit the post',
    fields: FIELDS,
    values: { ...post, isDraft: !post.publishedAt },
    onlyEdited: true,
    done: 'The post is saved',
  });
}

async function preview({ id }: Post, language: Language): Promise<void> {
  await openLink((await call(newsApi.previewLink, { params: { postId: id }, query: { language } })).url);
}

function remove({ id, title }: Post): Promise<void> {
  return changeIfSure(
    {
      title: 'Delete this post?',
      message: `“${title}” and its notifications go for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    },
    () => call(newsApi.remove, { params: { postId: id } }),
    'The post is deleted',
  );
}

export function NewsScreen(): ReactNode {
  return (
    <DeskPage subtitle="Articles for your clients" action={{ label: 'Write a post', onPress: write }}>
      <Records
        from={newsApi.listAll}
        columns={{
          Post: ({ title, summary }) => [title, summary],
          Date: ({ publishedAt }) => publishedAt && dayAndTime(publishedAt),
          State: (post) => <StatusChip {...stateOf(post)} />,
        }}
        actions={(post) => [
          { label: 'Edit', onPress: () => edit(post) },
          { label: 'Preview', onPress: () => preview(post, 'en') },
          ...OTHER_LANGUAGES.filter((code) => Object.values(post.translations[code] ?? {}).some(Boolean)).map(
            (code) => ({ label: `Preview in ${LANGUAGES[code].name}`, onPress: () => preview(post, code) }),
          ),
          { label: 'Delete', onPress: () => remove(post) },
        ]}
        empty={['No posts yet', 'Clients are notified of each one that you publish.']}
      />
    </DeskPage>
  );
}
