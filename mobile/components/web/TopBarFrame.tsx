import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOP_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { Input } from '../common/Input';

interface Props {
  /** Without one there is no search field. */
  searchLabel?: string;
  onSearch: (text: string | undefined) => void;
  children: ReactNode;
}

export function TopBarFrame({ searchLabel, onSearch, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [text, setText] = useState('');

  function search(): void {
    onSearch(text.trim() || undefined);
    setText('');
  }

  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, height: top + TOP_BAR_HEIGHT }]}>
      {searchLabel ? (
        <Input
          label={searchLabel}
          placeholder={searchLabel}
          icon="search-outline"
          value={text}
          onChangeText={setText}
          onSubmitEditing={search}
          enterKeyHint="search"
          maxLength={100}
          frameStyle={styles.search}
          style={styles.searchText}
        />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.xl,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  search: {
    flex: 1,
    maxWidth: 480,
    minHeight: TOUCH_TARGET,
    marginRight: 'auto',
    borderColor: colors.divider,
    backgroundColor: colors.sunken,
  },
  // The bar's height is fixed, so large text takes the field's padding.
  searchText: { paddingVertical: 0 },
}));
