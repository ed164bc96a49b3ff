import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Layout';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** One rule or term, explained in a few sentences beside its icon. */
export function ExplanationRow({ icon, title, text }: ExplanationRowProps) {
  return (
    <Row gap={12} align="flex-start">
      <IconDisc name={icon} shape="square" />
      <Column fill gap={2}>
        <AppText size={16} weight={600}>
          {title}
        </AppText>
        <AppText color="textMuted">{text}</AppText>
      </Column>
    </Row>
  );
}
