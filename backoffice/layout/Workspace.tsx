import { Outlet, ScrollRestoration } from 'react-router';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';
import styles from './Workspace.module.css';

export function Workspace() {
  return (
    <div className={styles.workspace}>
      <Sidebar />
      <div className={styles.content}>
        <TopBar />
        <main>
          <Outlet />
        </main>
      </div>
      <ScrollRestoration />
    </div>
  );
}
