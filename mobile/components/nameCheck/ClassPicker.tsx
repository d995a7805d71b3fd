import { classLabel } from '@mohar/domain/classes/nice-classes';
import { type ReactNode, useState } from 'react';
import { ChoiceCard, SearchBar, Sheet, Stack } from '@/components/common';
import { useClassSearch } from '@/hooks/useClasses';
import { looksOfClass } from '@/lib/nameCheck/looks';
import { NoClassFound } from './NoClassFound';

interface Props {
  value: number | null;
  onPick: (niceClass: number) => void;
  onClose: () => void;
}

export function ClassPicker({ value, onPick, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const { classes, isLooking } = useClassSearch(search);
  return (
    <Sheet title="Choose a class" onClose={onClose}>
      <SearchBar label="Search classes" value={search} onSearch={setSearch} />
      {classes.length === 0 ? (
        <NoClassFound isLooking={isLooking} />
      ) : (
        <Stack role="radiogroup" aria-label="Classes" gap="sm">
          {classes.map(({ number, summary }) => (
            <ChoiceCard
              key={number}
              {...looksOfClass(number)}
              title={classLabel(number)}
              description={summary}
              selected={number === value}
              onPress={() => onPick(number)}
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
