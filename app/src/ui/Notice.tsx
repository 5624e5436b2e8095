import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props {
  icon: LucideIcon;
  title?: string;
  text: string;
  action?: Action;
}

/** A banner about the content beside it. */
export function Notice({ icon, title, text, action }: Props): ReactElement {
  return (
    <Column gap="m" style={useStyles().notice}>
      <Row gap="m" accessible role="alert">
        <Icon glyph={icon} />
        <Column fill>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="small" color="muted">
            {text}
          </Text>
        </Column>
      </Row>
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.glass,
  },
}));
