import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook } from '@/components/ui/styling';
import { BORDER_WIDTH, SPACING } from '@/constants/dimensions';
import { useReopenProject } from '@/hooks/signOff/useReopenProject';
import { useProjectCommand } from '@/hooks/useCommand';
import { useProject, useReadOnlyReason } from '@/hooks/useProject';
import { setProjectArchived } from '@/lib/commands/projects';

function RestoreButton(): ReactElement {
  const command = useProjectCommand(setProjectArchived);
  return (
    <Button
      variant="text"
      label="Restore"
      isDisabled={command.isPending}
      onPress={() => command.run(false)}
    />
  );
}

function ReopenButton(): ReactElement {
  const { onPress } = useReopenProject();
  return (
    <Button
      variant="text"
      label="Reopen"
      accessibilityLabel="Reopen this project"
      onPress={onPress}
    />
  );
}

/** Says why the open project cannot be changed, and offers to unlock it. */
export function ReadOnlyBar(): ReactElement | null {
  const styles = useStyles();
  const project = useProject();
  const readOnlyReason = useReadOnlyReason();
  if (readOnlyReason === null) return null;

  return (
    <Row style={styles.bar}>
      <Icon name="lock-outline" size={16} tone="secondaryText" />
      <AppText variant="secondary" style={styles.text}>
        {readOnlyReason}
      </AppText>
      {project.archived ? <RestoreButton /> : <ReopenButton />}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: palette.separator,
    backgroundColor: palette.tile,
  },
  text: { flex: 1, paddingVertical: 6 },
}));
