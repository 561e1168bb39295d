import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { usePalette } from '@/components/ui/styling';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { PDF_KIND_LABELS } from '@/constants/reports';
import type { PdfJobState } from '@/hooks/reports/usePdfJob';
import { getUserMessage } from '@/lib/errors';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { PdfProgress } from '@/types/report';

import { PdfFileButtons } from './PdfFileButtons';

interface PdfJobBarProps {
  state: PdfJobState;
  onRetry: () => void;
  onClear: () => void;
}

function describeProgress(progress: PdfProgress): string {
  switch (progress.stage) {
    case 'reading':
      return 'Reading the project';
    case 'photos':
      return `Preparing photo ${progress.photoNumber} of ${progress.photoCount}`;
    case 'layout':
      return `Laying out page ${formatNumber(progress.pageCount)}`;
    case 'printing':
      return `Writing ${formatCount(progress.pageCount, 'page')}`;
  }
}

function describeJob(state: PdfJobState): { title: string; message: string } {
  switch (state.status) {
    case 'running':
      return {
        title: 'Creating the PDF',
        message: describeProgress(state.progress),
      };
    case 'failed':
      return {
        title: 'The PDF could not be created',
        message: getUserMessage(state.error),
      };
    case 'ready':
      return {
        title: `${PDF_KIND_LABELS[state.kind]} ready`,
        message: joinSummary([formatCount(state.pdf.pageCount, 'page'), state.pdf.file.fileName]),
      };
  }
}

function StatusIcon({ status }: Pick<PdfJobState, 'status'>): ReactElement {
  const palette = usePalette();
  switch (status) {
    case 'running':
      return <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />;
    case 'failed':
      return <IconTile icon="alert-circle-outline" tone="danger" size={TOUCH_TARGET_SIZE} />;
    case 'ready':
      return <IconTile icon="file-check-outline" tone="success" size={TOUCH_TARGET_SIZE} />;
  }
}

/** The bottom bar of Reports while a PDF is being created, has failed or is ready. */
export function PdfJobBar({ state, onRetry, onClear }: PdfJobBarProps): ReactElement {
  const { isPhone } = useLayout();
  const { title, message } = describeJob(state);
  const isRunning = state.status === 'running';
  const buttonLayout = { isLarge: isPhone, isFlexible: isPhone };

  useAnnouncement(title);

  const buttons = (
    <Row>
      {isRunning && <Button {...buttonLayout} label="Cancel" onPress={onClear} />}
      {state.status === 'failed' && (
        <Button {...buttonLayout} variant="filled" label="Retry" icon="refresh" onPress={onRetry} />
      )}
      {state.status === 'ready' && <PdfFileButtons {...buttonLayout} file={state.pdf.file} />}
    </Row>
  );

  return (
    <Column gap="md">
      <Row gap="md">
        <StatusIcon status={state.status} />
        <Column isFlexible accessible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" numberOfLines={3}>
            {message}
          </AppText>
        </Column>
        {!isPhone && buttons}
        {!isRunning && <IconButton label="Dismiss" icon="close" onPress={onClear} />}
      </Row>
      {isPhone && buttons}
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
