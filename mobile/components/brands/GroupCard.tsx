import { type Group, nameOfBrand } from '@mohar/domain/brands/group-by-brand';
import { describeSize } from '@mohar/domain/brands/wording';
import type { MatterSummary } from '@mohar/domain/matters/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Icon, Row, SideIcon, Stack, Touchable } from '@/components/common';
import { MatterCard } from '@/components/matters/MatterCard';
import { navigate } from '@/lib/navigation/navigate';
import { MarkRows } from './MarkRows';

const MARKS_SHOWN = 6;

interface Props {
  group: Group<MatterSummary>;
  /** The card for a matter that stands alone. */
  Alone?: (props: { matter: MatterSummary }) => ReactNode;
}

/** One card for a brand's marks. */
export function GroupCard({ group, Alone = MatterCard }: Props): ReactNode {
  if (group.length === 1) return <Alone matter={group[0]} />;
  const open = (): void => navigate('Brand', { matterId: group[0].id });
  return (
    <Card style={styles.card}>
      <Touchable onPress={open}>
        <Row>
          <SideIcon icon="grid-outline" tone="orange" size={44} />
          <Stack gap="xxs" grow>
            <AppText variant="subheading" numberOfLines={2}>
              {nameOfBrand(group)}
            </AppText>
            <AppText variant="caption">{describeSize(group)}</AppText>
          </Stack>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
      <MarkRows marks={group.slice(0, MARKS_SHOWN)} />
      {group.length > MARKS_SHOWN && (
        <Button
          label={say('brands.more', { count: group.length - MARKS_SHOWN })}
          variant="text"
          onPress={open}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
