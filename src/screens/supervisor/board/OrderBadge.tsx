import type { ReactElement } from 'react';
import type { Order, OrderState } from '../../../../domain/board/orders';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { HStack } from '../../../components/layout/HStack';
import type { Tone } from '../../../theme/theme';

const LOOKS: Record<OrderState, { label: string; tone: Tone; icon: IconName }> = {
  queued: { label: 'Queued', tone: 'ochre', icon: 'time' },
  not_delivered: { label: 'Not delivered', tone: 'brick', icon: 'cloud-offline' },
  delivered: { label: 'Delivered', tone: 'teal', icon: 'checkmark' },
  acknowledged: { label: 'Acknowledged', tone: 'moss', icon: 'checkmark-done' },
};

/** How far an order has got. `named` says to whom, where that is not the operator beside it. */
export function OrderBadge({ order, named }: { order: Order; named?: boolean }): ReactElement {
  const { label, tone, icon } = LOOKS[order.state];
  return (
    <HStack gap={4}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="smallStrong" tone={tone}>
        {named ? `${order.to}: ${label.toLowerCase()}` : label}
      </AppText>
    </HStack>
  );
}
