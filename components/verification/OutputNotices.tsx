import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/dimensions';
import type { SwitchCheck } from '@/types/verification';

import { UnreadLinesNotice } from './UnreadLinesNotice';

/** What the log lacked, and what in it was left out. Renders nothing for a complete log. */
export function OutputNotices({ check }: { check: SwitchCheck }): ReactElement | null {
  const unreadLines = check.targetOutputs.flatMap(({ output }) => output.unreadLines);
  const namesWithoutMacTable = check.targetOutputs
    .filter(({ output }) => !output.hasMacTable)
    .map(({ deviceName }) => deviceName);
  if (unreadLines.length + namesWithoutMacTable.length + check.warnings.length === 0) return null;

  return (
    <Column gap="sm" style={styles.notices}>
      {check.warnings.length > 0 && <Notice tone="warning" message={check.warnings.join('\n')} />}
      {namesWithoutMacTable.length > 0 && (
        <Notice
          tone="warning"
          message={`The output of ${namesWithoutMacTable.join(', ')} has no MAC table, so swapped cables cannot be found.`}
        />
      )}
      {unreadLines.length > 0 && <UnreadLinesNotice lines={unreadLines} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { padding: SPACING.md } });
