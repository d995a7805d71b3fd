import type { Watch } from '@mohar/domain/watch/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Divider, Row, Touchable } from '@/components/common';
import { space } from '@/constants/layout';
import { navigate } from '@/lib/navigation/navigate';
import { AlertRow } from './AlertRow';
import { WatchHeading } from './WatchHeading';
import { say } from '@mohar/domain/wording/phrase';

export function WatchCard({ watch, action }: { watch: Watch; action: ReactNode }): ReactNode {
  const { counts, latestAlerts } = watch;
  const total = counts.new + counts.escalated + counts.dismissed;
  const open = (): void => navigate('Watch', { watchId: watch.id });
  return (
    <Card flush aria-label={say('watch.on', { subject: watch.subject })} style={styles.grow}>
      <Touchable onPress={open} style={styles.padded}>
        <WatchHeading watch={watch} />
      </Touchable>
      <View style={styles.grow}>
        {latestAlerts.map((alert) => (
          <Fragment key={alert.id}>
            <Divider />
            <AlertRow alert={alert} today={watch.today} />
          </Fragment>
        ))}
        {latestAlerts.length === 0 && (
          <>
            <Divider />
            <AppText variant="small" color="muted" style={styles.padded}>
              {total === 0 ? say('watch.noAlerts') : say('watch.allDismissed')}
            </AppText>
          </>
        )}
      </View>
      <Divider />
      <Row wrap justify="space-between" style={styles.footer}>
        <Button
          label={
            total > Math.max(1, latestAlerts.length) ? say('watch.viewAlerts', { total }) : say('watch.view')
          }
          variant="text"
          compact
          onPress={open}
        />
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  padded: { padding: space.lg },
  footer: { padding: space.sm, paddingRight: space.lg },
});
