import { Bug, Compass } from 'lucide-react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/Placeholders';

export function NotFoundPage() {
  return (
    <EmptyState
      Icon={Compass}
      title="There is no page here"
      message="Check the address, or choose a page from the sidebar."
    />
  );
}

export function CrashPage() {
  return (
    <EmptyState
      Icon={Bug}
      tone="error"
      title="This page stopped working"
      message="Reload it. If that does not help, tell the engineering team."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}
