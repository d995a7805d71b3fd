import { isStaff, may } from '@mohar/domain/access/permissions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useUser } from '@/hooks/useSession';
import { navigate } from '@/lib/navigation/navigate';
import { Avatar, Touchable } from '../common';
import { Bell } from '../common/frame/Bell';
import { TopBarFrame } from './TopBarFrame';
import { say } from '@mohar/domain/wording/phrase';

export function TopBar(): ReactNode {
  const { name, role } = useUser();
  return (
    <TopBarFrame
      searchLabel={may({ role }, 'followWork') ? say('shell.findMatter') : undefined}
      onSearch={(search) => navigate(isStaff({ role }) ? 'Console' : 'Matters', { search })}
    >
      <Bell />
      <Touchable
        aria-label={say('shell.yourAccount')}
        onPress={() => navigate('More')}
        style={styles.account}
      >
        <Avatar name={name} size={TOUCH_TARGET} />
      </Touchable>
    </TopBarFrame>
  );
}

const styles = StyleSheet.create({ account: { borderRadius: radius.round } });
