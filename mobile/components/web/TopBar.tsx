import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOP_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/layout';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';
import { Avatar, Touchable } from '../common';
import { Input } from '../form/Input';
import { Bell } from '../notifications/Bell';

export function TopBar(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { name, role } = useUser();
  const [text, setText] = useState('');

  function search(): void {
    navigate(role === 'expert' ? 'Console' : 'Matters', { search: text.trim() || undefined });
    setText('');
  }

  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, height: top + TOP_BAR_HEIGHT }]}>
      <Input
        label="Find a matter"
        placeholder="Find a matter"
        icon="search-outline"
        value={text}
        onChangeText={setText}
        onSubmitEditing={search}
        enterKeyHint="search"
        maxLength={100}
        frameStyle={styles.search}
        style={styles.searchText}
      />
      <Bell />
      <Touchable aria-label="Your account" onPress={() => navigate('More')} style={styles.account}>
        <Avatar name={name} size={TOUCH_TARGET} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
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
  account: { borderRadius: radius.round },
}));
