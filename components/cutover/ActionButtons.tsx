import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import type { CableAction } from '@/hooks/cutover/useCableActions';

interface ActionButtonsProps {
  actions: readonly CableAction[];
  menuTitle: string;
}

/** One row of large buttons: the menu, the secondary actions, then the main one under the thumb. */
export function ActionButtons({ actions, menuTitle }: ActionButtonsProps): ReactElement {
  const dialogs = useDialogs();
  const mainAction = actions.find(({ placement }) => placement === 'main');
  const secondaryActions = actions.filter(({ placement }) => placement === 'secondary');
  const menuActions = actions.filter(({ placement }) => placement === 'menu');
  const menuAction = {
    label: 'Cable actions',
    icon: 'dots-horizontal',
    onPress: () => dialogs.showMenu({ title: menuTitle, actions: menuActions }),
  } as const;

  return (
    <Row>
      {menuActions.length > 0 &&
        (mainAction ? (
          <IconButton {...menuAction} isLarge />
        ) : (
          <Button {...menuAction} isLarge isFlexible />
        ))}
      {secondaryActions.map((action) => (
        <Button
          key={action.label}
          {...action}
          tone={action.isDestructive ? 'danger' : 'text'}
          isLarge
        />
      ))}
      {mainAction && <Button {...mainAction} variant="filled" isLarge isFlexible />}
    </Row>
  );
}
