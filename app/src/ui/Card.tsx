import type { ComponentProps, ReactElement } from 'react';

import { Column } from './layout';
import { radius, space, themedStyles } from './theme';

export function Card({ style, ...rest }: ComponentProps<typeof Column>): ReactElement {
  return <Column gap="m" style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radius.card, padding: space.l },
}));
