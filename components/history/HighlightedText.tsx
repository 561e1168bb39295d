import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStyleHook } from '@/components/ui/styling';
import { applyOpacity, DARK_PALETTE } from '@/constants/palette';
import { splitAtMatches } from '@/lib/format/searchMatches';

interface HighlightedTextProps {
  text: string;
  searchWords: readonly string[];
}

/** Marks each occurrence of a search word. Render it inside a text element. */
export function HighlightedText({ text, searchWords }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return splitAtMatches(text, searchWords).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyleHook((palette) => ({
  // The light theme's amber is a dark text color, too dull for a highlight.
  match: { color: palette.text, backgroundColor: applyOpacity(DARK_PALETTE.warning, 0.38) },
}));
