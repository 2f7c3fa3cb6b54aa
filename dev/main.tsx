import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame';
import { createBrowserServices } from './standIns/createBrowserServices';

const container = document.getElementById('root')!;

if (isDesktopWindow()) {
  showPhoneFrame(container);
} else {
  createRoot(container).render(<App services={createBrowserServices()} />);
}
