import type { RemainingBalance } from '../../../../domain/account/types';
import { formatAmount } from '../../../../domain/format/amounts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, InsetPanel } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Row } from '../../../components/Layout';
import type { LabelledAction } from '../../../components/Notice';

export function BalancePanel({ balances }: { balances: RemainingBalance[] }) {
  return (
    <InsetPanel>
      {balances.map(({ symbol, amount }) => (
        <KeyValueRow key={symbol} label={symbol} value={formatAmount(amount)} />
      ))}
    </InsetPanel>
  );
}

interface ObstacleCardProps {
  icon: IconName;
  message: string;
  balances?: RemainingBalance[];
  action: LabelledAction;
}

export function ObstacleCard({
  icon,
  message,
  balances,
  action,
}: ObstacleCardProps) {
  return (
    <Card>
      <Row gap={12}>
        <IconDisc
          name={icon}
          shape="square"
          color="warning"
          background="warningTint"
        />
        <AppText role="alert" weight={600}>
          {message}
        </AppText>
      </Row>
      {balances && <BalancePanel balances={balances} />}
      <Button compact variant="outline" {...action} />
    </Card>
  );
}
