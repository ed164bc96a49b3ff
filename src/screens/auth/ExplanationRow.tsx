import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  message: string;
}

export function ExplanationRow({ icon, title, message }: ExplanationRowProps) {
  return (
    <Row gap={12} align="flex-start">
      <IconDisc name={icon} shape="square" />
      <Column fill gap={2}>
        <AppText size={16} weight={600}>
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </Column>
    </Row>
  );
}
