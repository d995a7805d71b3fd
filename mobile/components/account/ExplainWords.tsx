import { termsIn } from '@mohar/domain/profile/glossary';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Sheet, Stack } from '@/components/common';
import { say } from '@mohar/domain/wording/phrase';

/** Offers the meaning of each legal word in these texts, if they have any. */
export function ExplainWords({ texts }: { texts: string[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const terms = termsIn(texts);
  if (terms.length === 0) return null;
  return (
    <>
      <Button
        label={say('glossary.explain')}
        icon="help-circle-outline"
        variant="text"
        onPress={() => setOpen(true)}
        style={styles.link}
      />
      {isOpen && (
        <Sheet title={say('glossary.title')} onClose={() => setOpen(false)}>
          {terms.map((term) => (
            <Stack key={term} gap="xxs">
              <AppText variant="strong">{say(`glossary.${term}`)}</AppText>
              <AppText color="body">{say(`glossary.${term}.meaning`)}</AppText>
            </Stack>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
