// Browser entry point: the same <App>, with stand-ins for what only a phone has.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App.jsx';
import { loadSampleData } from '../sampleData/index.js';
import { createBrowserServices } from './browserServices.js';
import { DevControls } from './DevControls.jsx';
import { readDevSetting } from './devSettings.js';
import { imitatePhoneKeyboard } from './imitatePhoneKeyboard.js';
import { linking } from './linking.js';
import { scaleStylesheetText } from './scaleStylesheetText.js';

const { services, billingControls } = await createBrowserServices();
const devApi = { services, billingControls, loadSampleData: () => loadSampleData(services) };

// Browser tests and benchmarks drive the same controls as the panel.
window.piecewiseDev = devApi;

imitatePhoneKeyboard();
scaleStylesheetText(readDevSetting('fontScale'));
createRoot(document.getElementById('app')).render(<App services={services} linking={linking} />);
createRoot(document.getElementById('dev-controls')).render(
  <DevControls {...devApi} billingState={await billingControls.readState()} />,
);
