import { App } from '@/app/App';
import type { Services } from '@/lib/services/services';
import type { ReactElement } from 'react';

import type { DevControls } from './devControls';
import { PdfOverlay, SampleProjectsBar, SettingsBar, ShareBar, WritingBar } from './PreviewBars';
import { usePreviewStore } from './previewStore';

/**
 * On a phone a covered screen keeps its layout. In a browser the navigator gives it `display: none`,
 * under which a list measures each row as 0 high and then mounts all of them.
 */
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
`;

interface PreviewProps {
  services: Services;
  controls: DevControls;
}

/** The unmodified app, with the stand-ins' bars drawn outside it. */
export function Preview({ services, controls }: PreviewProps): ReactElement {
  const state = usePreviewStore();
  if (state.isWriting) return <WritingBar />;
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minWidth: 0 }}>
      <style>{COVERED_SCREEN_CSS}</style>
      {state.projectCount === 0 && <SampleProjectsBar controls={controls} />}
      {state.sharedFile && <ShareBar file={state.sharedFile} />}
      {state.isSettingsBarVisible && <SettingsBar />}
      <App services={services} />
      {state.previewedFile && <PdfOverlay file={state.previewedFile} />}
    </div>
  );
}
