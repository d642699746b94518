import type { ComponentProps } from 'react';
import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';

/** Renders the controls outside the app's own tree, when the window is wide enough to show them. */
export function mountControls(props: ComponentProps<typeof ControlPanel>): void {
  const container = document.getElementById('controls');
  if (container?.checkVisibility()) createRoot(container).render(<ControlPanel {...props} />);
}
