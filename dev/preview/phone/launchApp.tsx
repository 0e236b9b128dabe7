import './phone.css';

import type { AppServices } from 'services/AppServices';

import { App } from '../../../App';
import { renderInto } from '../renderInto';
import { SystemBars } from './SystemBars';

/** Resolves with the function that closes the app. */
export async function launchApp(services: AppServices): Promise<() => void> {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const roots = [
    renderInto('root', <App services={services} />),
    renderInto('system-bars', <SystemBars services={services} />),
  ];
  return () => roots.forEach(root => root.unmount());
}
