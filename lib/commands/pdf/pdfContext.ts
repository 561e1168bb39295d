import type { Services } from '@/lib/services/services';
import type { PdfProgress } from '@/types/report';

import type { StoreContext } from '../context';

/** Creating a PDF changes no project data, so it needs no operator and works when read-only. */
export interface PdfContext extends StoreContext, Pick<Services, 'imageEncoder' | 'pdfPrinter'> {
  system: Pick<Services['system'], 'appVersion'>;
  projectId: string;
  /** Awaited between batches of work. A rejection stops the job. */
  onProgress?: (progress: PdfProgress) => Promise<void>;
}
