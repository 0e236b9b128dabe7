import './panel/layout.css';
import './panel/controls.css';

import { PreviewPage } from './panel/PreviewPage';
import { renderIntoElement } from './renderIntoElement';

renderIntoElement('root', <PreviewPage />);
