import './phone.css';

import type { AppServices } from 'services/AppServices';

import { App } from '../../../App';
import { renderInto } from '../renderInto';
import { SystemBars } from './SystemBars';

export async function launchApp(services: AppServices): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  renderInto('root', <App services={services} />);
  renderInto('system-bars', <SystemBars services={services} />);
}
