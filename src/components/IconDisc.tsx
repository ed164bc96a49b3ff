import type { ColorName } from '../theme/theme';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconDiscProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
  shape?: 'circle' | 'square';
}

export function IconDisc({
  name,
  size = 40,
  color = 'text',
  background = 'surface',
  shape = 'circle',
}: IconDiscProps) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? radius.pill : radius.control,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </Column>
  );
}
