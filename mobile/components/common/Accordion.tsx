import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Accordion({ title, startsOpen = false, children }: Props): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <AppText weight="medium" grow>
          {title}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {open && (
        <View style={styles.details}>
          {typeof children === 'string' ? <AppText color="body">{children}</AppText> : children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  details: { gap: space.sm, paddingBottom: space.md },
});
