import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { applyScenario } from './demo/applyScenario';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame';
import { createBrowserServices } from './standIns/createBrowserServices';

const container = document.getElementById('root')!;

if (isDesktopWindow()) {
  showPhoneFrame(container);
} else {
  applyScenario(createBrowserServices(), new URLSearchParams(window.location.search)).then(
    services => createRoot(container).render(<App services={services} />),
  );
}
