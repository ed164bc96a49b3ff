import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { LeagueSection } from './LeagueSection';
import { MailSection } from './MailSection';
import { NetworkSection } from './NetworkSection';
import { forwardInboxMessages } from './previewServices';
import { PushSection } from './PushSection';
import { TestLoginSection } from './TestLoginSection';
import { TransferSection } from './TransferSection';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <iframe
      className="phone"
      title="Naru app"
      src="/preview/"
      onLoad={forwardInboxMessages}
    />
    <main className="panel">
      <header className="row">
        <h1>Dev panel</h1>
        <a href="/backoffice/" target="_blank">
          Open the back office
        </a>
      </header>
      <TestLoginSection />
      <NetworkSection />
      <TransferSection />
      <LeagueSection />
      <PushSection />
      <MailSection />
    </main>
  </QueryClientProvider>,
);
