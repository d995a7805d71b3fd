import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';
import { AppText } from '../common/AppText';
import { Row, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { EntryLink } from './EntryButtons';

const DOORS = [
  ['NameCheck', 'door.checkName'],
  ['Prices', 'door.prices'],
  ['Classes', 'door.findClass'],
  ['News', 'door.news'],
  ['Guide', 'guide.title'],
] as const;

/** What needs no account. It has no icons, whose font would hold Sign in back. */
export function LookAround(): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" role="navigation" aria-label={say('door.lookAround')} style={styles.section}>
      <AppText variant="small" color="body" center>
        {say('door.lookAround')}
      </AppText>
      <Row gap="sm" wrap>
        {DOORS.map(([screen, label]) => (
          <Touchable key={screen} onPress={() => navigate(screen)} style={styles.door}>
            <AppText variant="small" weight="semibold" color="link" center>
              {say(label)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <EntryLink label={say('door.contact')} onPress={() => navigate('Contact')} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.divider },
  door: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 48,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
