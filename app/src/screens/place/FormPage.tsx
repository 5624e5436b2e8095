import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { Page } from '../../ui/Page';

/** Android draws edge to edge and so does not shrink for the keyboard, any more than iOS does. */
export function FormPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={{ flex: 1 }}
    >
      <Page>{children}</Page>
    </KeyboardAvoidingView>
  );
}
