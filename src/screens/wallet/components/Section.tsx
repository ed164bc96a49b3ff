import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <Column gap={12}>
      <AppText role="heading" size={16} weight={600}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}
