import { isStaff } from '@mohar/domain/access/permissions';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import { say, word } from '@mohar/domain/wording/phrase';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { radius, space } from '@/constants/layout';
import { useUser } from '@/hooks/useSession';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { AppText, Avatar, Icon, type IconName, Row, SplitRow, Stack, StatusChip } from '../common';
import { stateName } from '@mohar/domain/india/states';

/** Fills the card that overlaps a banner, edge to edge. */
export function IdentityCard(): ReactNode {
  const styles = useStyles();
  const { gradients } = useTheme();
  const { name, businessName, phone, email, state, role } = useUser();
  return (
    <LinearGradient colors={gradients.accent} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <SplitRow
        minWidth={160}
        end={
          isStaff({ role }) && <StatusChip label={say(`people.role.${role}`)} tone="orange" icon="ribbon" />
        }
      >
        <Avatar name={name} size={60} />
        <Stack gap="xxs" grow>
          <AppText variant="heading" weight="bold" color="onHeader">
            {name}
          </AppText>
          {businessName ? (
            <AppText variant="small" color="onHeader">
              {businessName}
            </AppText>
          ) : null}
        </Stack>
      </SplitRow>
      <Row wrap gap="sm">
        <Detail icon="call-outline" text={formatMobileNumber(phone)} />
        <Detail icon="location-outline" text={word(stateName(state))} />
        {email ? <Detail icon="mail-outline" text={email} /> : null}
      </Row>
    </LinearGradient>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={styles.detail}>
      <Icon name={icon} size={16} color={colors.onHeader} />
      <AppText variant="small" color="onHeader" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gradients }) => ({
  card: { margin: -space.lg, padding: space.lg, gap: space.lg, backgroundColor: colors.accentFill },
  detail: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: gradients.accent[1],
  },
  text: { flexShrink: 1 },
}));
