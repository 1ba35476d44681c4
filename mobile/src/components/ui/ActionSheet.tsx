import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import { BottomSheet } from './BottomSheet';
import { DividedList } from './Card';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** `false` entries are left out, so an action can be written as `condition && action`. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <DividedList>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              kind={action.isDestructive ? 'error' : 'action'}
              onPress={() => runAction(action)}
            />
          ))}
      </DividedList>
    </BottomSheet>
  );
}
