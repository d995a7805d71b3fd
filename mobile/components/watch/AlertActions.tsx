import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import type { ReactNode } from 'react';
import { Button, Grid, Row, toast } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { useAskExpert, useDismissAlert } from '@/hooks/useAlerts';
import { useResponsive } from '@/hooks/useResponsive';
import { goBack, navigate } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

export function AlertActions({ alert }: { alert: AlertDetail }): ReactNode {
  const isOwner = useMay('instruct');
  const { isWide } = useResponsive();
  const dismiss = useDismissAlert();
  const askExpert = useAskExpert(alert);
  const params = { alertId: alert.id };
  const isDismissed = alert.status === 'dismissed';
  const openChat = (): void => navigate('Thread', { threadId: alert.watch.threadId });

  async function toggleDismissed(): Promise<void> {
    await dismiss.mutateAsync({ params, body: { isDismissed: !isDismissed } });
    if (isDismissed) return;
    toast.success(say('alerts.dismiss.done'), say('alerts.dismiss.kept'));
    goBack();
  }

  if (!isOwner)
    return <Button label={say('alerts.chatWithClient')} icon="chatbubbles-outline" onPress={openChat} />;
  const buttons = [
    <Button
      key="dismiss"
      label={isDismissed ? say('alerts.restore') : say('alerts.dismiss')}
      variant="outlined"
      compact={isWide}
      onPress={toggleDismissed}
    />,
    <Button key="ask" {...askExpert} compact={isWide} />,
  ];
  return isWide ? (
    <Row justify="flex-end">{buttons}</Row>
  ) : (
    <Grid minWidth={140} maxColumns={2}>
      {buttons}
    </Grid>
  );
}
