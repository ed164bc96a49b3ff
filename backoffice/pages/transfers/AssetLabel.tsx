import { formatAssetAmount } from '../../../domain/format/amounts';
import type { DecimalString } from '../../../domain/money/decimal';
import { KRW } from '../../../domain/reference/types';
import { CaptionedText } from '../../components/TextValues';
import styles from './AssetLabel.module.css';

function AssetIcon({ symbol }: { symbol: string }) {
  if (symbol === KRW) {
    return (
      <span className={styles.icon} aria-hidden>
        ₩
      </span>
    );
  }
  const fileName = symbol.toLowerCase();
  const url = new URL(`../../../assets/coins/${fileName}.png`, import.meta.url);
  return <img className={styles.icon} src={url.href} alt="" />;
}

interface AssetLabelProps {
  symbol: string;
  caption?: string;
}

export function AssetLabel({
  symbol,
  text = symbol,
  caption,
}: AssetLabelProps & { text?: string }) {
  return (
    <span className={styles.label}>
      <AssetIcon symbol={symbol} />
      <CaptionedText text={<strong>{text}</strong>} caption={caption} />
    </span>
  );
}

export function AssetAmountLabel({
  symbol,
  amount,
  caption,
}: AssetLabelProps & { amount: DecimalString }) {
  const text = formatAssetAmount(amount, symbol);
  return <AssetLabel symbol={symbol} text={text} caption={caption} />;
}
