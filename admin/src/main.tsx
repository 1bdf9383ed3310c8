import 'leaflet/dist/leaflet.css';
import './styles/base.css';
import './styles/buttons.css';
import './styles/fields.css';
import './styles/lists.css';
import './styles/surfaces.css';
import './utils/validationConfig';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import ReactModal from 'react-modal';
import { BrowserRouter } from 'react-router-dom';
import { queryClient } from './api/queryClient';
import { App } from './App';

const rootElement = document.getElementById('root')!;
ReactModal.setAppElement(rootElement);

// No StrictMode: under its double mount, react-modal leaves the page locked after a modal closes.
createRoot(rootElement).render(
  <QueryClientProvider client={queryClient}>
    <BrowserRouter basename={import.meta.env.BASE_URL}>
      <App />
    </BrowserRouter>
  </QueryClientProvider>,
);
