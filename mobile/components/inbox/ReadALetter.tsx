import { LETTER_KINDS } from '@mohar/domain/inbox/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, ErrorState, LoadingState, Notice, SectionCard, Stack } from '@/components/common';
import { UploadCard } from '@/components/files';
import { useExplainLetter } from '@/hooks/useInbox';

/** For an owner whose application no expert follows. */
export function ReadALetter({ matterId }: { matterId: string }): ReactNode {
  const { data: letter, error, isPending, mutate, variables } = useExplainLetter();
  const explain = (documentId: string): void =>
    mutate({ body: { matterId, documentId } }, { onError: undefined });
  return (
    <SectionCard
      title={say('inbox.letter.ask')}
      hint={say('inbox.letter.hint')}
      icon="mail-open-outline"
      tone="orange"
    >
      {letter && (
        <Stack gap="sm" role="status">
          {letter.warning && <Notice tone="amber" message={letter.warning} />}
          <AppText variant="subheading">{letter.title}</AppText>
          <AppText>{letter.meaning}</AppText>
          {letter.dates.map((line) => (
            <AppText key={line} variant="strong">
              {line}
            </AppText>
          ))}
          <AppText variant="caption">{say('inbox.letter.kept')}</AppText>
        </Stack>
      )}
      {error && <ErrorState error={error} onRetry={() => explain(variables.body.documentId)} />}
      {isPending ? (
        <LoadingState label={say('inbox.letter.reading')} />
      ) : (
        <UploadCard
          label={say('inbox.letter.read')}
          kinds={LETTER_KINDS}
          folder="applications"
          compact
          value={null}
          onChange={(file) => file && 'id' in file && explain(file.id)}
        />
      )}
    </SectionCard>
  );
}
