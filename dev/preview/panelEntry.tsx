import './panel/layout.css';
import './panel/controls.css';

import { PreviewPage } from './panel/PreviewPage';
import { renderInto } from './renderInto';

renderInto('root', <PreviewPage />);
