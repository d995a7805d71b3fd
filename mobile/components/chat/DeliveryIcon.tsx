import type { ReactNode } from 'react';
import { Icon } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';
import type { Delivery } from '@/lib/chat/messageRows';

const DELIVERY_MARKS = {
  pending: { icon: 'time-outline', color: 'muted' },
  sent: { icon: 'checkmark', color: 'muted' },
  read: { icon: 'checkmark-done', color: 'success' },
  failed: { icon: 'alert-circle', color: 'danger' },
} as const;

export function DeliveryIcon({ delivery, onBubble }: { delivery: Delivery; onBubble?: boolean }): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = DELIVERY_MARKS[delivery];
  return <Icon name={icon} size={15} color={colors[onBubble ? 'onPrimary' : color]} />;
}
