import { termsIn } from '@mohar/domain/profile/glossary';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Sheet, Stack } from '@/components/common';

/** Offers the meaning of each legal word in these texts, if they have any. */
export function ExplainWords({ texts }: { texts: string[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const terms = termsIn(texts);
  if (terms.length === 0) return null;
  return (
    <>
      <Button
        label="Explain these words"
        icon="help-circle-outline"
        variant="text"
        onPress={() => setOpen(true)}
        style={styles.link}
      />
      {isOpen && (
        <Sheet title="Words explained" onClose={() => setOpen(false)}>
          {terms.map(({ name, meaning }) => (
            <Stack key={name} gap="xxs">
              <AppText variant="strong">{name}</AppText>
              <AppText color="body">{meaning}</AppText>
            </Stack>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
