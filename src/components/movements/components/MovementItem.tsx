import type { ReactElement } from 'react';
import type { Movement } from '../../../../domain/records';
import { ListItem, SOURCE_ICONS, StatusPill } from '../../common';
import { useMovementText } from '../hooks/useMovementText';

export interface MovementItemProps {
  movement: Movement;
  isSelected?: boolean;
  onPress(): void;
}

export function MovementItem({
  movement,
  ...itemProps
}: MovementItemProps): ReactElement {
  const text = useMovementText(movement);
  return (
    <ListItem
      testID="movement"
      {...itemProps}
      {...SOURCE_ICONS[movement.type]}
      title={text.type}
      subtitle={text.context}
      value={text.amount}
      badge={<StatusPill status={movement.status} />}
      alert={text.alert}
    />
  );
}
