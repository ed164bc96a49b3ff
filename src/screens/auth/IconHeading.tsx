import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column } from '../../components/Layout';
import { PageHeading } from '../../components/PageHeading';
import { TONES, type Tone } from '../../components/tones';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';

interface IconHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred heading under an icon. Short screens leave the icon out. */
export function IconHeading({
  icon,
  tone = 'warning',
  ...text
}: IconHeadingProps) {
  const isCompact = useIsCompactScreen();
  const { color, tint } = TONES[tone];
  return (
    <Column align="center" gap={16}>
      {!isCompact && (
        <IconDisc name={icon} size={72} color={color} background={tint} />
      )}
      <PageHeading isCentered {...text} />
    </Column>
  );
}
