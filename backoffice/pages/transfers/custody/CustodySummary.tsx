import {
  formatAmount,
  formatKrwAmount,
} from '../../../../domain/format/amounts';
import {
  MIN_COLD_STORAGE_PCT,
  isColdStorageLow,
  type CustodyReport,
} from '../../../../domain/transfers/custodyReport';
import { Card } from '../../../components/Card';
import { FactList } from '../../../components/FactList';
import { Columns, Inline } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { MutedText } from '../../../components/TextValues';
import styles from './CustodySummary.module.css';

function ColdShareMeter({ coldStoragePct }: { coldStoragePct: string }) {
  const isLow = isColdStorageLow(coldStoragePct);
  const tone = isLow ? 'error' : 'success';
  return (
    <>
      <Inline>
        <span className={styles.share}>{formatAmount(coldStoragePct, 2)}%</span>
        <StatusChip tone={tone} label={isLow ? 'Too low' : 'Enough'} />
      </Inline>
      <div
        className={styles.meter}
        data-tone={tone}
        role="meter"
        aria-label="Cold share"
        aria-valuenow={Number(coldStoragePct)}
      >
        <div className={styles.level} style={{ width: `${coldStoragePct}%` }} />
        <span
          className={styles.threshold}
          style={{ left: `${MIN_COLD_STORAGE_PCT}%` }}
        >
          Min. {MIN_COLD_STORAGE_PCT}%
        </span>
      </div>
    </>
  );
}

export function CustodySummary({ report }: { report: CustodyReport }) {
  const { coldStoragePct } = report;
  return (
    <Columns>
      <Card title="In cold storage">
        {coldStoragePct ? (
          <ColdShareMeter coldStoragePct={coldStoragePct} />
        ) : (
          <MutedText>The exchange holds no priced coins yet.</MutedText>
        )}
      </Card>
      <Card title="Coins at last prices">
        <FactList
          facts={{
            'Hot wallets': formatKrwAmount(report.hotValueKrw),
            'Cold wallets': formatKrwAmount(report.coldValueKrw),
            'Owed to customers': formatKrwAmount(report.liabilitiesValueKrw),
          }}
        />
      </Card>
    </Columns>
  );
}
