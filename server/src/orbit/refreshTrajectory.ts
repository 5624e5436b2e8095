import { okText } from '../http/fetchText';
import type { Services } from '../services';
import { parseOem } from './parseOem';
import { saveTrajectory } from './store';

/** NASA's file is under 1 MB. */
const MAX_REPLY_BYTES = 5 * 1024 * 1024;

export async function refreshTrajectory({ config, db, fetchText, now }: Services): Promise<void> {
  const reply = await fetchText(config.upstreamUrls.trajectory, { maxBytes: MAX_REPLY_BYTES });
  await saveTrajectory(db, parseOem(okText(reply)), now());
}
