import type { ReactElement, ReactNode } from 'react';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { INPUT_FONT_SIZE } from '@/constants/typography';

import { AppText } from '../AppText';
import { Column } from '../Flex';
import { createStyleHook } from '../styling';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  errorMessage?: string;
}

/** The label above a field, and the hint or error under it. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  useAnnouncement(errorMessage);

  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <AppText variant="secondary" tone="danger" role="alert">
          {errorMessage}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="secondary">{hint}</AppText>
      )}
    </Column>
  );
}

/** The box and text styles that all fields share. */
export const useFieldStyles = createStyleHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: palette.card,
  },
  focusedBox: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalidBox: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  readOnlyBox: { borderColor: palette.separator, backgroundColor: palette.page },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    fontSize: INPUT_FONT_SIZE,
    color: palette.text,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
