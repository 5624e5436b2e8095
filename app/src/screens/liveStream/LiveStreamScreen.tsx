import ExternalLink from 'lucide-react-native/icons/external-link';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { useServices } from '../../services/ServicesContext';
import type { StreamStatus } from '../../services/views';
import { useFeed } from '../../state/content';
import { useIsInView } from '../../state/moment';
import { useSetting } from '../../state/settings';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';

const GIVE_UP_MS = 20_000;

/** For when the backend has never been reached. */
const NASA_STREAMS_URL = 'https://www.youtube.com/@NASA/streams';

/** YouTube's rule for an embedded player. */
const MIN_PLAYER_HEIGHT = 200;

export function LiveStreamScreen(): ReactElement {
  const { t } = useWording();
  const { systemUi } = useServices();
  const isInView = useIsInView();
  const { content: feed, isOffline, reload } = useFeed();

  return (
    <Page>
      {!feed &&
        (isOffline ? <Unavailable onRetry={reload} /> : <Loading text={t('common.loading')} />)}
      {feed && isInView && (
        <Stream key={feed.liveStreamUrl} url={feed.liveStreamUrl} onRetry={reload} />
      )}
      <Text color="muted">{t('stream.about')}</Text>
      <Button
        icon={ExternalLink}
        label={t('stream.openOutside')}
        onPress={() => systemUi.openUrl(feed?.liveStreamUrl ?? NASA_STREAMS_URL)}
      />
    </Page>
  );
}

function Stream({ url, onRetry }: { url: string; onRetry: () => unknown }): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  const { StreamPlayer } = useServices().views;
  const [nightVisionOn] = useSetting('nightVisionOn');
  const [status, setStatus] = useState<StreamStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [status]);

  /** The stream's address may have changed, so the feed is read again too. */
  function retry(): void {
    onRetry();
    setStatus('loading');
  }

  if (status === 'failed') return <Unavailable onRetry={retry} />;
  return (
    <>
      <View style={styles.frame}>
        {/* YouTube allows nothing over its player, so at night the red ground shows through it instead. */}
        <View style={{ flex: 1, opacity: nightVisionOn ? 0.25 : 1 }}>
          <StreamPlayer url={url} onStatus={setStatus} />
        </View>
      </View>
      <Text variant="strong">{t(`stream.${status}`)}</Text>
    </>
  );
}

function Unavailable({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useWording();
  const { feedback } = useServices();
  useEffect(() => feedback.announce(t('stream.unavailable')), [feedback, t]);
  return (
    <EmptyState
      icon={VideoOff}
      title={t('stream.unavailable')}
      text={t('common.checkConnection')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    height: MIN_PLAYER_HEIGHT + space.xl,
    marginHorizontal: -space.l,
    backgroundColor: palette.sky,
  },
}));
