import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import type { ExportFile } from '@/lib/services/fileStore';

interface PdfFileButtonsProps {
  file: ExportFile;
  isLarge: boolean;
  isFlexible: boolean;
}

export function PdfFileButtons({ file, ...buttonLayout }: PdfFileButtonsProps): ReactElement {
  const { pdfPrinter, shareSheet } = useServices();
  const onError = useShowError();
  const preview = useMutation({ mutationFn: () => pdfPrinter.previewPdf(file), onError });
  const share = useMutation({
    mutationFn: () => shareSheet.shareFile(file, 'application/pdf'),
    onError,
  });

  return (
    <>
      <Button
        {...buttonLayout}
        label="Preview"
        icon="eye-outline"
        isLoading={preview.isPending}
        onPress={preview.mutate}
      />
      <Button
        {...buttonLayout}
        variant="filled"
        label="Share"
        icon="export-variant"
        isLoading={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
}
