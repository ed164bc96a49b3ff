import { AppText } from './AppText';
import { Column } from './Layout';

interface PageHeadingProps {
  title: string;
  message: string;
  isCentered?: boolean;
}

export function PageHeading({ title, message, isCentered }: PageHeadingProps) {
  const align = isCentered ? 'center' : 'left';
  return (
    <Column gap={8}>
      <AppText role="heading" size={24} weight={700} align={align}>
        {title}
      </AppText>
      <AppText color="textMuted" align={align}>
        {message}
      </AppText>
    </Column>
  );
}
