import { LogOut, Search } from 'lucide-react';
import { Form, useSearchParams } from 'react-router';
import { MAX_SEARCH_LENGTH } from '../../domain/staff/schemas';
import { Button } from '../components/Button';
import { useSignedInStaff } from '../hooks/useSignedInStaff';
import { useSignOut } from '../session/useSignOut';
import styles from './TopBar.module.css';

export function TopBar() {
  const { data: staff } = useSignedInStaff();
  const signOut = useSignOut();
  const [searchParams] = useSearchParams();
  const search = searchParams.get('search') ?? '';

  return (
    <header className={styles.topBar}>
      <Form action="/customers" role="search" className={styles.search}>
        <Search size={16} />
        <input
          key={search}
          type="search"
          name="search"
          defaultValue={search}
          maxLength={MAX_SEARCH_LENGTH}
          autoComplete="off"
          aria-label="Find a customer"
          placeholder="Find a customer by e-mail, name or user ID"
        />
      </Form>
      <div className={styles.account}>
        <span className={styles.avatar} aria-hidden>
          {staff?.email[0]}
        </span>
        <span className={styles.email}>{staff?.email}</span>
        <Button
          variant="plain"
          size="small"
          Icon={LogOut}
          isLoading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          Sign out
        </Button>
      </div>
    </header>
  );
}
