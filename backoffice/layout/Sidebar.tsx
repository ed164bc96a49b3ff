import { House } from 'lucide-react';
import { NavLink } from 'react-router';
import { CoinMark } from '../components/CoinMark';
import { useQueueCounts } from '../hooks/useQueueCounts';
import { PAGE_SECTIONS } from '../pages/sections';
import type { PageDefinition } from './pageTypes';
import styles from './Sidebar.module.css';

type SidebarLinkProps = Pick<
  PageDefinition,
  'path' | 'label' | 'Icon' | 'queue'
>;

function SidebarLink({ path, label, Icon, queue }: SidebarLinkProps) {
  const { data: queueCounts } = useQueueCounts();
  const waitingCount = queue && queueCounts ? queueCounts[queue] : 0;
  return (
    <NavLink to={path} className={styles.link} title={label} aria-label={label}>
      <Icon size={16} />
      <span className={styles.label}>{label}</span>
      {waitingCount > 0 && <span className={styles.count}>{waitingCount}</span>}
    </NavLink>
  );
}

export function Sidebar() {
  return (
    <nav className={styles.sidebar} aria-label="Pages">
      <div className={styles.brand}>
        <CoinMark size={28} />
        <span className={styles.label}>
          <strong>Naru</strong> Back office
        </span>
      </div>
      <SidebarLink path="/" label="Overview" Icon={House} />
      {PAGE_SECTIONS.map(({ title, pages }) => (
        <section key={title}>
          <h2 className={styles.label}>{title}</h2>
          {pages.map(page => (
            <SidebarLink key={page.path} {...page} />
          ))}
        </section>
      ))}
    </nav>
  );
}
