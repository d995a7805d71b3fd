import { isNotice, type MatterNature } from '@mohar/domain/matters/status';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, SideIcon, Stack, Touchable } from '@/components/common';
import { space } from '@/constants/layout';

/** For the cards that nobody needs again once a matter is filed. */
export function FoldedCards({
  kind,
  children,
}: Pick<MatterNature, 'kind'> & { children: ReactNode }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const words = isNotice(kind) ? 'copies.folded' : 'story.folded';
  return (
    <>
      <Card flush>
        <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.summary}>
          <SideIcon icon="document-text-outline" tone="blue" size={40} />
          <Stack gap="xxs" grow>
            <AppText variant="subheading">{say(`${words}.title`)}</AppText>
            <AppText variant="caption">{say(`${words}.hint`)}</AppText>
          </Stack>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
      </Card>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
});
