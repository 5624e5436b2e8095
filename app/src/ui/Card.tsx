import type { ComponentProps, ReactElement } from 'react';

import { Column } from './layout';
import { radius, space, usePalette } from './theme';

export function Card({ style, ...rest }: ComponentProps<typeof Column>): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <Column
      gap="m"
      style={[{ backgroundColor, borderRadius: radius.card, padding: space.l }, style]}
      {...rest}
    />
  );
}
