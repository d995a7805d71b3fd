import type { Endpoint, InputOf } from '@mohar/domain/contract/endpoint';
import { type ReactNode, useState } from 'react';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import {
  AppText,
  Button,
  counted,
  expertsApi,
  FieldFrame,
  Icon,
  makeStyles,
  type Option,
  QueryState,
  SearchBar,
  Stack,
  Touchable,
  useField,
  useTheme,
} from './kit';
import type { ControlProps } from './RecordField';
import type { Field } from './RecordForm';
import { type RowOf, useList } from './requests';
import { inWords } from './words';

const PAGE = 6;

interface Source<E extends Endpoint> {
  from: E;
  query?: object;
  /** Null leaves the record out. */
  optionOf: (item: RowOf<E>) => Option<string> | null;
  /** Shown when there is nothing to choose. */
  none: string;
}

function Picker<E extends Endpoint>({
  from,
  query,
  optionOf,
  none,
  form,
  name,
  ...frame
}: Source<E> & ControlProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { value: chosenId, onChange, error, anchor } = useField(form, name);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Option<string>>();
  const list = useList(from, { query: { ...query, search, limit: PAGE } } as InputOf<E>);
  const found = list.items.flatMap((item) => optionOf(item) ?? []);
  const options = !chosen || found.some(({ value }) => value === chosen.value) ? found : [chosen, ...found];

  function choose(option: Option<string>): void {
    setChosen(option);
    onChange(option.value);
  }

  return (
    <FieldFrame {...frame} error={error && (chosenId ? error : 'Choose one')} anchor={anchor}>
      <SearchBar label="Search by name" value={search} onSearch={setSearch} />
      <QueryState query={list}>
        {() => (
          <Stack gap="xxs" role="radiogroup" aria-label={frame.label}>
            {options.map((option) => {
              const isChosen = option.value === chosenId;
              return (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-checked={isChosen}
                  onPress={() => choose(option)}
                  style={[styles.option, isChosen && styles.chosen]}
                >
                  <Icon
                    name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                    color={isChosen ? colors.link : colors.muted}
                  />
                  <Stack gap="xxs" grow>
                    <AppText weight="medium">{option.label}</AppText>
                    <AppText variant="caption" color="body">
                      {option.hint}
                    </AppText>
                  </Stack>
                </Touchable>
              );
            })}
            {found.length === 0 && !list.hasMore && (
              <AppText color="muted">{search ? 'Nothing matches.' : none}</AppText>
            )}
          </Stack>
        )}
      </QueryState>
      {list.hasMore && <Button label="Show more" variant="text" onPress={list.loadMore} />}
    </FieldFrame>
  );
}

/** A field that holds a record's id, and shows only names. */
export function pickFrom<E extends Endpoint>(label: string, source: Source<E>): Field {
  return { label, required: true, control: (props) => <Picker {...source} {...props} /> };
}

/** With a `threadId`, offers only those who may hold that work. */
export function pickExpert(
  label: string,
  { except, threadId }: { except?: string | null; threadId?: string } = {},
): Field {
  return pickFrom(label, {
    from: expertsApi.list,
    query: { threadId },
    optionOf: ({ id, name, credential, activeMatters, takesNewWork }) =>
      id === except
        ? null
        : {
            value: id,
            label: name,
            hint: `${inWords(credential)} · ${counted(activeMatters, 'active matter')}${takesNewWork ? '' : ' · takes no new work'}`,
          },
    none: 'No other expert may take this. Add one under Staff.',
  });
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.sunken },
}));
