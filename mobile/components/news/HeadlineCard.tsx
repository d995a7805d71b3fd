import { pathOf } from '@mohar/domain/contract/endpoint';
import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { type Headline, newsApi } from '@mohar/domain/news/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Divider, Icon, Row, Stack, toast } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';
import { requireOnline } from '@/lib/api/connectivity';
import { openLink } from '@/lib/openLink';

async function openArticle(postId: string): Promise<void> {
  requireOnline();
  await openLink(pathOf(newsApi.article, { params: { postId } }));
}

export function HeadlineCard({ post }: { post: Headline }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card onPress={() => openArticle(post.id).catch(toast.error)} style={styles.fill}>
      <Stack gap="xs" style={styles.fill}>
        <AppText variant="subheading">{post.title}</AppText>
        <AppText variant="small" color="body">
          {post.summary}
        </AppText>
      </Stack>
      <Divider />
      <Row gap="xs">
        <AppText variant="caption" grow>
          {formatDay(dayInIndia(post.publishedAt))} · {post.readingMinutes} min read
        </AppText>
        <AppText variant="strong" color="accent">
          Read
        </AppText>
        <Icon name="arrow-forward" size={16} color={colors.accent} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
