import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { describeSchemaMessage } from '../../backoffice/errors/describeError';
import { INITIAL_ASSETS } from '../../domain/reference/initialAssets';
import { KRW } from '../../domain/reference/types';
import type { DepositOutcome } from '../../domain/transfers/transferEvent';
import { TEST_LOGINS } from '../accounts/testLogins';
import { generateAddress } from '../addresses/generateAddress';
import type { SimulatedDeposit } from '../transfers/simulatedDeposit';
import { CopyButton } from './CopyButton';
import { PanelSection } from './PanelSection';
import { requestControl } from './requestControl';
import './TransferSection.css';

type DepositReply = DepositOutcome | { errorCode: string };

const OUTCOME_TEXTS: Partial<Record<DepositOutcome['state'], string>> = {
  completed: 'Credited.',
  processing: 'Sent. It confirms within about 15 seconds.',
  rejected: 'Rejected, and queued for return.',
  unmatched: 'Waiting under Unmatched deposits in the back office.',
  ignored: 'Ignored: the amount is below the smallest unit.',
};

function DepositResult({ reply }: { reply: DepositReply }) {
  return 'errorCode' in reply ? (
    <p className="error" role="alert">
      {describeSchemaMessage(reply.errorCode)}
    </p>
  ) : (
    <p className="muted" role="status">
      {OUTCOME_TEXTS[reply.state]}
    </p>
  );
}

function ExternalAddress({ symbol }: { symbol: string }) {
  const coinSymbol = symbol === KRW ? 'BTC' : symbol;
  const coin = INITIAL_ASSETS.find(asset => asset.symbol === coinSymbol);
  return (
    coin && (
      <div className="row">
        <p className="muted">An address to withdraw {coinSymbol} to</p>
        <CopyButton
          text={generateAddress(coin.network, 'external')}
          label={`Copy an external ${coinSymbol} address`}
        />
      </div>
    )
  );
}

function CustodianSwitch() {
  const custodian = useQuery({
    queryKey: ['custodian'],
    queryFn: () =>
      requestControl<{ isEnabled: boolean }>('/transfers/custodian'),
  });
  const isEnabled = custodian.data?.isEnabled ?? true;
  const toggle = useMutation({
    mutationFn: () =>
      requestControl('/transfers/custodian', { isEnabled: !isEnabled }),
    onSuccess: () => custodian.refetch(),
  });
  return (
    <div className="row">
      <p className="muted">
        {isEnabled
          ? 'A custodian sends each payout after 20 seconds.'
          : 'Payouts wait for staff in the back office.'}
      </p>
      <button onClick={() => toggle.mutate()}>
        {isEnabled ? 'Stop custodian' : 'Start custodian'}
      </button>
    </div>
  );
}

export function TransferSection() {
  const { register, handleSubmit, watch, resetField } =
    useForm<SimulatedDeposit>({
      defaultValues: {
        email: TEST_LOGINS.trader.email,
        symbol: KRW,
        amount: '1,000,000',
        scenario: 'correct',
      },
    });
  const deposit = useMutation({
    mutationFn: (request: SimulatedDeposit) =>
      requestControl<DepositReply>('/transfers/deposits', request),
  });

  function handleAssetChange() {
    resetField('scenario');
    resetField('amount', { defaultValue: '' });
  }

  return (
    <PanelSection title="Bank and chains">
      <form
        className="deposit-form"
        onSubmit={handleSubmit(request => deposit.mutate(request))}
      >
        <label>
          E-mail of any verified user
          <input {...register('email')} />
        </label>
        <label>
          Sent
          <select {...register('scenario')}>
            <option value="correct">As instructed</option>
            {watch('symbol') === KRW && (
              <option value="wrong_account">From a wrong account</option>
            )}
            <option value="unmatched">So that it matches nobody</option>
          </select>
        </label>
        <label>
          Amount
          <input inputMode="decimal" {...register('amount')} />
        </label>
        <div className="row">
          <select
            aria-label="Asset"
            {...register('symbol', { onChange: handleAssetChange })}
          >
            {INITIAL_ASSETS.map(({ symbol }) => (
              <option key={symbol}>{symbol}</option>
            ))}
          </select>
          <button className="primary" disabled={deposit.isPending}>
            Send deposit
          </button>
        </div>
      </form>
      {deposit.data && <DepositResult reply={deposit.data} />}
      {deposit.error && <DepositResult reply={{ errorCode: 'no_response' }} />}
      <ExternalAddress symbol={watch('symbol')} />
      <CustodianSwitch />
    </PanelSection>
  );
}
