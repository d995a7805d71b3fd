import { nameForm, type NameToCheck } from '@mohar/domain/name-check/contract';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Grid, Notice, Sheet, Stack } from '@/components/common';
import { TextField } from '@/components/form';
import { useAppForm } from '@/hooks/useAppForm';
import { ComparedName } from './ComparedName';

const MOST_COMPARED = 5;
const otherName = nameForm.pick(['markText']);

function AddName({ taken, onAdd }: { taken: string[]; onAdd: (markText: string) => void }): ReactNode {
  const form = useAppForm({
    schema: otherName,
    defaultValues: { markText: '' },
    onSubmit: ({ markText }) => {
      if (taken.some((each) => each.toLowerCase() === markText.toLowerCase()))
        throw invalidFields({ markText: say('names.compare.repeated') });
      onAdd(markText);
      form.reset();
    },
  });
  return (
    <Stack gap="sm">
      <TextField
        form={form}
        name="markText"
        label={say('names.compare.field')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Button label={say('names.compare.add')} icon="add" onPress={form.submit} />
    </Stack>
  );
}

export function CompareButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button
      label={say('names.compare.open')}
      icon="git-compare-outline"
      variant="outlined"
      compact
      onPress={onPress}
    />
  );
}

interface Props {
  name: NameToCheck;
  isOpen: boolean;
  onChoose: (markText: string) => void;
  onClose: () => void;
}

/** The way on from a risky name. Names that were tried stay when the sheet is closed. */
export function CompareNames({ name, isOpen, onChoose, onClose }: Props): ReactNode {
  const [tried, setTried] = useState<string[]>([]);
  const others = tried.filter((each) => each !== name.markText);

  function choose(markText: string): void {
    onClose();
    onChoose(markText);
  }

  if (!isOpen) return null;
  return (
    <Sheet title={say('names.compare.title')} onClose={onClose}>
      <AppText variant="small" color="body">
        {say('names.compare.hint', { most: MOST_COMPARED, niceClass: name.niceClass })}
      </AppText>
      {others.length + 1 < MOST_COMPARED ? (
        <AddName taken={[name.markText, ...others]} onAdd={(markText) => setTried([markText, ...others])} />
      ) : (
        <Notice message={say('names.compare.full')} />
      )}
      <Grid maxColumns={3}>
        {others.map((markText) => (
          <ComparedName
            key={markText}
            name={{ ...name, markText }}
            actions={{
              choose: () => choose(markText),
              remove: () => setTried(others.filter((each) => each !== markText)),
            }}
          />
        ))}
        <ComparedName name={name} />
      </Grid>
    </Sheet>
  );
}
