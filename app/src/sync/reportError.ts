import { diagnosticSchema, type Diagnostic } from '@sighting/core';

import type { Services } from '../services/services';
import type { AppData } from '../state/appData';

const errorTypeSchema = diagnosticSchema.shape.errorType.catch('Other');

/** Sends the kind of error, if the user allows it. Its message could name a place, and never leaves. */
export function reportError(
  { settings }: AppData,
  { diagnostics, app }: Pick<Services, 'diagnostics' | 'app'>,
  area: Diagnostic['area'],
  error: unknown,
): void {
  if (!settings.getState().diagnosticsOn) return;
  const errorType = errorTypeSchema.parse(error instanceof Error && error.name);
  diagnostics
    .send({ area, errorType, platform: app.platform, appVersion: app.version })
    .catch(() => {
      // A report that cannot be sent is dropped.
    });
}
