import { consoleApi, type Note } from '@mohar/domain/console/contract';
import { formatInstant } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  AppText,
  Button,
  confirm,
  IconButton,
  QueryState,
  Row,
  SectionCard,
  Stack,
} from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { radius, space } from '@/constants/layout';
import { useAddNote, useDeleteNote, useEditNote, useNotes } from '@/hooks/usePrivateNotes';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';

export function PrivateNotes({ matterId }: { matterId: string }): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const notes = useNotes(matterId);
  const add = useAddNote();
  const edit = useEditNote();
  const remove = useDeleteNote();
  const [writing, setWriting] = useState<Partial<Note> | null>(null);

  async function askToDelete(noteId: string): Promise<void> {
    const question = { title: 'Delete this note?', message: 'You cannot undo this.', confirmLabel: 'Delete' };
    if (await confirm({ ...question, destructive: true })) remove.mutate({ params: { matterId, noteId } });
  }

  return (
    <>
      <SectionCard
        title="Private notes"
        hint="The client never sees these"
        icon="lock-closed-outline"
        tone="amber"
        action={{ label: 'Add note', onPress: () => setWriting({}) }}
      >
        <QueryState query={notes}>
          {() =>
            notes.items.map((note) => (
              <Stack key={note.id} gap="xs" style={styles.note}>
                <AppText color="body" selectable>
                  {note.body}
                </AppText>
                <Row gap="xxs">
                  <AppText
                    variant="caption"
                    color="body"
                    grow
                  >{`${note.authorName} · ${formatInstant(note.writtenAt)}`}</AppText>
                  {note.authorId === user.id && (
                    <Row gap="xxs" style={styles.tools}>
                      <IconButton icon="create-outline" label="Edit note" onPress={() => setWriting(note)} />
                      <IconButton
                        icon="trash-outline"
                        label="Delete note"
                        onPress={() => askToDelete(note.id)}
                      />
                    </Row>
                  )}
                </Row>
              </Stack>
            ))
          }
        </QueryState>
        {notes.hasMore && (
          <Button
            label="Show older notes"
            variant="text"
            loading={notes.isLoadingMore}
            onPress={notes.loadMore}
          />
        )}
      </SectionCard>
      {writing && (
        <FormSheet
          title="Private note"
          message={say('teams.noteReaders')}
          submitLabel="Save note"
          schema={consoleApi.addNote.body}
          defaultValues={{ body: writing.body }}
          onSubmit={(body) =>
            writing.id
              ? edit.mutateAsync({ params: { matterId, noteId: writing.id }, body })
              : add.mutateAsync({ params: { matterId }, body })
          }
          onClose={() => setWriting(null)}
        >
          {(form) => <TextField form={form} name="body" label="Note" multiline autoFocus />}
        </FormSheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.sunken },
  tools: { margin: -space.sm, marginLeft: 0 },
}));
