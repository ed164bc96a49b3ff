import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column } from '../../components/Layout';
import { PageHeading } from '../../components/PageHeading';
import type { Tone } from '../../components/tones';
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
  return (
    <Column align="center" gap={16}>
      {!isCompact && <IconDisc name={icon} size={72} tone={tone} />}
      <PageHeading isCentered {...text} />
    </Column>
  );
}
