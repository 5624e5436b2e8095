import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { space, usePalette } from '../../ui/theme';

export function TroubleScreen({
  resetErrorBoundary,
}: {
  resetErrorBoundary: () => void;
}): ReactElement {
  const { t } = useWording();
  return (
    <Column
      fill
      style={{
        justifyContent: 'center',
        padding: space.l,
        backgroundColor: usePalette().background,
      }}
    >
      <EmptyState
        icon={TriangleAlert}
        title={t('trouble.title')}
        text={t('trouble.text')}
        action={{ label: t('trouble.restart'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
}
