import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';

interface StepHeadingProps {
  heading: string;
  message: string;
  align?: 'center';
}

export function StepHeading({ heading, message, align }: StepHeadingProps) {
  const isCompact = useIsCompactScreen();
  return (
    <Column gap={4}>
      <AppText role="heading" size={24} weight={700} align={align}>
        {heading}
      </AppText>
      <AppText size={isCompact ? 14 : 16} color="textMuted" align={align}>
        {message}
      </AppText>
    </Column>
  );
}
