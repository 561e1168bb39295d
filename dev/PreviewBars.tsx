/** What the preview draws outside the app. Plain DOM, so that it is never taken for the app. */

import type { ExportFile } from '@/lib/services/fileStore';
import { useRef, type CSSProperties, type ReactElement } from 'react';

import type { DevControls } from './devControls';
import { usePreviewStore } from './previewStore';

const BAR_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 12,
  padding: 6,
  font: '13px system-ui, sans-serif',
  colorScheme: 'dark',
  color: 'CanvasText',
  background: 'Canvas',
};

const OVERLAY_STYLE: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  colorScheme: 'light',
  background: 'Canvas',
};

export function SampleProjectsBar({ controls }: { controls: DevControls }): ReactElement {
  return (
    <aside style={BAR_STYLE}>
      Browser preview
      <button onClick={() => void controls.loadSampleProjects()}>Load sample projects</button>
    </aside>
  );
}

export function WritingBar(): ReactElement {
  return <aside style={{ ...BAR_STYLE, flex: 1 }}>Writing to the database…</aside>;
}

export function ShareBar({ file }: { file: ExportFile }): ReactElement {
  return (
    <aside style={BAR_STYLE} aria-label="Share sheet">
      Share sheet
      <a href={file.uri} download={file.fileName.replace(/\.pdf$/, '.html')}>
        Download {file.fileName}
      </a>
      <button onClick={() => usePreviewStore.setState({ sharedFile: null })}>
        Close share sheet
      </button>
    </aside>
  );
}

export function SettingsBar(): ReactElement {
  function allowCamera(): void {
    usePreviewStore.setState({ cameraPermission: 'granted', isSettingsBarVisible: false });
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <aside style={BAR_STYLE}>
      System settings
      <button onClick={allowCamera}>Allow camera</button>
    </aside>
  );
}

export function PdfOverlay({ file }: { file: ExportFile }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <div style={OVERLAY_STYLE}>
      <aside style={BAR_STYLE}>
        {file.fileName}
        <button onClick={() => frameRef.current?.contentWindow?.print()}>Print to PDF</button>
        <button onClick={() => usePreviewStore.setState({ previewedFile: null })}>
          Close preview
        </button>
      </aside>
      <iframe ref={frameRef} title="PDF preview" src={file.uri} style={{ flex: 1, border: 0 }} />
    </div>
  );
}
