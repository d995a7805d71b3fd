import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import type { Headline } from '@mohar/domain/news/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Divider, Icon, Row, Stack, toast } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';
import { openArticle } from '@/lib/openArticle';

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
          {say('news.byline', {
            date: formatDay(dayInIndia(post.publishedAt)),
            minutes: post.readingMinutes,
          })}
        </AppText>
        <AppText variant="strong" color="accent">
          {say('news.read')}
        </AppText>
        <Icon name="arrow-forward" size={16} color={colors.accent} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
