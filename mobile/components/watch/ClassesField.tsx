import { classLabel } from '@mohar/domain/classes/nice-classes';
import { distinctClasses } from '@mohar/domain/watch/contract';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, Button, Sheet } from '@/components/common';
import { Checkbox, FieldFrame, type FieldProps, Input, useField } from '@/components/form';
import { filterClasses } from '@mohar/domain/classes/filter-classes';
import { say } from '@mohar/domain/wording/phrase';

interface ChoiceProps {
  chosen: number[];
  onChange: (classes: number[]) => void;
}

function ClassBoxes({ listed, chosen, onChange }: ChoiceProps & { listed: number[] }): ReactNode {
  return (
    <View>
      {listed.map((number) => (
        <Checkbox
          key={number}
          label={classLabel(number)}
          checked={chosen.includes(number)}
          onChange={(checked) =>
            onChange(
              checked ? distinctClasses([...chosen, number]) : chosen.filter((other) => other !== number),
            )
          }
        />
      ))}
    </View>
  );
}

/** Holds the text inside the sheet. From outside it would arrive a render late, and a phone's cursor would jump. */
function ClassSearch(choice: ChoiceProps): ReactNode {
  const [search, setSearch] = useState('');
  const listed = filterClasses(search);
  return (
    <>
      <Input
        label={say('classes.search')}
        placeholder={say('classes.searchHint')}
        icon="search"
        value={search}
        onChangeText={setSearch}
      />
      {listed.length === 0 && <AppText color="muted">{say('classes.noneMentions')}</AppText>}
      <ClassBoxes listed={listed} {...choice} />
    </>
  );
}

export function ClassesField<Values extends FieldValues>({
  form,
  name,
  ...frame
}: FieldProps<Values>): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = (value ?? []) as number[];
  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      {chosen.length > 0 && <ClassBoxes listed={chosen} chosen={chosen} onChange={onChange} />}
      <Button
        label={say('classes.chooseSeveral')}
        icon="add"
        variant="outlined"
        compact
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={say('classes.chooseSeveral')}
          onClose={close}
          footer={<Button label={say('classes.done')} onPress={close} />}
        >
          <ClassSearch chosen={chosen} onChange={onChange} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
