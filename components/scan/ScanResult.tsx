import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Flex';
import { InversePanel } from '@/components/ui/InversePanel';
import { FixedBody, ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { VirtualList } from '@/components/ui/VirtualList';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/dimensions';
import type { LookupResult } from '@/hooks/scan/useCodeLookup';
import { formatNumber } from '@/lib/format/numbers';
import type { ScanMatch } from '@/types/scanMatch';

import { ScanMatchRow } from './ScanMatchRow';
import { UnknownCodeActions } from './UnknownCodeActions';

function CodePanel({ code, matches }: LookupResult): ReactElement {
  const hasMatches = matches.length > 0;
  return (
    <InversePanel style={styles.codePanel}>
      <Row justify="space-between">
        <AppText variant="label">Code</AppText>
        <Badge
          label={hasMatches ? `${formatNumber(matches.length)} matches` : 'No match'}
          tone={hasMatches ? 'info' : 'warning'}
        />
      </Row>
      <AppText selectable isMonospace variant="figureSmall" numberOfLines={3}>
        {code}
      </AppText>
      {!hasMatches && (
        <AppText variant="secondary">
          No asset tag, cable label or port in this project has this code.
        </AppText>
      )}
    </InversePanel>
  );
}

interface ScanResultProps {
  result: LookupResult;
  onMatchPress: (match: ScanMatch) => void;
}

/** The chooser for a code with several matches, or the next steps for a code with none. */
export function ScanResult({ result, onMatchPress }: ScanResultProps): ReactElement {
  const { isShort } = useLayout();
  if (result.matches.length === 0) {
    return (
      <ScrollBody isNarrow>
        <CodePanel {...result} />
        <UnknownCodeActions code={result.code} />
      </ScrollBody>
    );
  }
  return (
    <View style={styles.chooser}>
      <FixedBody>
        {!isShort && <CodePanel {...result} />}
        <VirtualList
          title="Choose one to open"
          data={result.matches}
          keyExtractor={(match) => match.recordId}
          renderItem={({ item }) => (
            <ScanMatchRow match={item} onPress={() => onMatchPress(item)} />
          )}
        />
      </FixedBody>
    </View>
  );
}

const styles = StyleSheet.create({
  codePanel: { gap: SPACING.xs },
  chooser: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH },
});
