import { classLabel, classSummary } from '@mohar/domain/classes/nice-classes';
import { type ReactNode, useState } from 'react';
import { ChoiceCard, SearchBar, Sheet, Stack } from '@/components/common';
import { useClassSearch } from '@/hooks/useClasses';
import { looksOfClass } from '@/lib/nameCheck/looks';
import { NoClassFound } from './NoClassFound';
import { say, word } from '@mohar/domain/wording/phrase';

interface Props {
  value: number | null;
  onPick: (niceClass: number) => void;
  onClose: () => void;
}

export function ClassPicker({ value, onPick, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const { classes, isLooking } = useClassSearch(search);
  return (
    <Sheet title={say('classes.choose')} onClose={onClose}>
      <SearchBar label={say('classes.search')} value={search} onSearch={setSearch} />
      {classes.length === 0 ? (
        <NoClassFound isLooking={isLooking} />
      ) : (
        <Stack role="radiogroup" aria-label={say('classes.plural')} gap="sm">
          {classes.map((number) => (
            <ChoiceCard
              key={number}
              {...looksOfClass(number)}
              title={classLabel(number)}
              description={word(classSummary(number))}
              selected={number === value}
              onPress={() => onPick(number)}
            />
          ))}
        </Stack>
      )}
    </Sheet>
  );
}
