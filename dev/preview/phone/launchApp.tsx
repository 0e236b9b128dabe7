import './phone.css';

import type { Root } from 'react-dom/client';

import type { AppServices } from 'services/AppServices';

import { App } from '../../../App';
import { renderIntoElement } from '../renderIntoElement';
import { SystemBars } from './SystemBars';

const PAGE_PATH = location.pathname;

let roots: Root[] = [];

export async function launchApp(services: AppServices): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  roots = [
    renderIntoElement('root', <App services={services} />),
    renderIntoElement('system-bars', <SystemBars services={services} />),
  ];
}

export function closeApp(): void {
  roots.forEach(root => root.unmount());
  roots = [];
  // The next launch would read the last screen's path as a link.
  history.replaceState(null, '', PAGE_PATH);
}
