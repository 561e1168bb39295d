import { useShowToast } from '@/components/ui/toastStore';
import { useTapGuard } from '@/hooks/cutover/useTapGuard';
import { setIssueStatus } from '@/lib/commands/issues';
import type { Issue } from '@/types/entities';
import type { Action } from '@/types/ui';

import { useOpenLink } from '../useAppNavigation';
import { useProjectCommand } from '../useCommand';
import { useIsReadOnly } from '../useProject';

interface IssueActions {
  editAction: Action;
  /** Resolve or Reopen. */
  statusAction: Action;
}

/** Returns null in a read-only project. */
export function useIssueActions({ id: issueId, status }: Issue): IssueActions | null {
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const isReadOnly = useIsReadOnly();
  const { isGuarded, guardWrite } = useTapGuard();
  const command = useProjectCommand(setIssueStatus);

  function reopenIssue(): void {
    guardWrite(command.execute({ issueId, status: 'open' }), () =>
      showToast({ message: 'Issue reopened' }),
    );
  }

  function resolveIssue(): void {
    guardWrite(command.execute({ issueId, status: 'resolved' }), () =>
      showToast({ message: 'Issue resolved', action: { label: 'Undo', onPress: reopenIssue } }),
    );
  }

  if (isReadOnly) return null;
  const statusAction: Action =
    status === 'open'
      ? { label: 'Resolve', icon: 'check', onPress: resolveIssue }
      : { label: 'Reopen', icon: 'restore', onPress: reopenIssue };
  return {
    editAction: {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => openLink({ screen: 'IssueEditor', params: { issueId } }),
    },
    statusAction: { ...statusAction, isDisabled: isGuarded },
  };
}
