import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

export interface TagProps {
  text: string;
  icon: LucideIcon;
}

export function Tag({ text, icon }: TagProps): ReactElement {
  return (
    <Row gap="xs" style={useStyles().tag}>
      <Icon glyph={icon} size={13} />
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </Row>
  );
}

export function Tags({ tags }: { tags: TagProps[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <Tag key={tag.text} {...tag} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.control,
    backgroundColor: palette.raised,
  },
}));
