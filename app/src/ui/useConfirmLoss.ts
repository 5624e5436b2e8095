import { useWording } from '../i18n/WordingContext';
import { useServices } from '../services/ServicesContext';

/** Asks, in the system's dialog, before something that cannot be undone. */
export function useConfirmLoss(): (
  title: string,
  message: string,
  confirmLabel: string,
) => Promise<boolean> {
  const { t } = useWording();
  const { systemUi } = useServices();
  return (title, message, confirmLabel) =>
    systemUi.confirm({
      title,
      message,
      confirmLabel,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
