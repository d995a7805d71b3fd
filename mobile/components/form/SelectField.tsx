import { type ReactNode, use, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { Option } from '@/lib/controls';
import type { ChoiceProps } from '../common/Pills';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { RevealContext } from '../common/frame/ScrollArea';
import { FieldFrame } from './FieldFrame';
import { Input, useFieldBox } from '../common/Input';
import { SheetKeys } from './SheetKeys';
import { type FieldProps, useField } from './useField';
import { foldSpelling } from '@mohar/domain/wording/search';
import { say } from '@mohar/domain/wording/phrase';

const MOST_WITHOUT_SEARCH = 8;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
  placeholder?: string;
  searchable?: boolean;
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  options,
  placeholder = say('shell.form.choose'),
  searchable,
  ...frame
}: Props<Values>): ReactNode {
  const { value, onChange, error, anchor } = useField(form, name);
  const box = useFieldBox(Boolean(error));
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      <Touchable
        aria-label={`${frame.label}: ${chosen?.label ?? placeholder}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[box, { paddingVertical: space.xs }]}
      >
        <AppText
          variant="subheading"
          weight="regular"
          color={chosen ? 'text' : 'muted'}
          grow
          numberOfLines={2}
        >
          {chosen?.label ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {open && (
        <OptionSheet
          label={frame.label}
          options={
            frame.optional && chosen ? [{ value: null, label: say('shell.form.none') }, ...options] : options
          }
          searchable={searchable ?? options.length > MOST_WITHOUT_SEARCH}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function OptionSheet<Value>({
  onChange,
  onClose,
  searchable,
  ...choice
}: ChoiceProps<Value> & { searchable?: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <OptionList
        {...choice}
        searchable={searchable ?? choice.options.length > MOST_WITHOUT_SEARCH}
        onChange={(next) => {
          onChange(next);
          onClose();
        }}
      />
    </Sheet>
  );
}

function OptionList<Value>({
  label,
  options,
  value,
  onChange,
  searchable,
}: ChoiceProps<Value> & { searchable: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const words = foldSpelling(search).split(/\s+/);
  const matches = options.filter((option) =>
    words.every((word) =>
      foldSpelling([option.label, option.hint, option.alsoFoundBy].join(' ')).includes(word),
    ),
  );
  const [only, ...others] = matches;

  const reveal = use(RevealContext);
  const chosenWords = useRef<View>(null);
  // Only once, or editing the search would scroll its field away.
  const mustReveal = useRef(options.findIndex((option) => option.value === value) >= MOST_WITHOUT_SEARCH);
  function revealChosen(): void {
    if (mustReveal.current && chosenWords.current) reveal(chosenWords.current);
    mustReveal.current = false;
  }

  return (
    <>
      {searchable && <SheetKeys onSubmit={() => only && others.length === 0 && onChange(only.value)} />}
      {searchable && (
        <Input
          label={say('shell.search')}
          placeholder={say('shell.search')}
          icon="search-outline"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup" aria-label={label} style={searchable && styles.steady}>
        {matches.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <View
                style={styles.words}
                ref={chosen ? chosenWords : undefined}
                onLayout={chosen ? revealChosen : undefined}
              >
                <AppText weight={chosen ? 'semibold' : 'regular'}>{option.label}</AppText>
                {option.hint ? <AppText variant="caption">{option.hint}</AppText> : null}
              </View>
              {chosen && <Icon name="checkmark-circle" color={colors.link} />}
            </Touchable>
          );
        })}
        {matches.length === 0 && (
          <AppText color="muted" center>
            {say('shell.form.noMatch')}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  steady: { minHeight: 240 },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.sunken },
  words: { flex: 1 },
}));
