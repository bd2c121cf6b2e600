import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { SimulatorPage } from './simulator-page';
import './styles/theme.css';
import './styles/controls.css';
import './styles/layout.css';
import './styles/board-card.css';

const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});

createRoot(document.body).render(
  <QueryClientProvider client={queryClient}>
    <SimulatorPage />
  </QueryClientProvider>,
);
