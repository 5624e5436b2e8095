import Newspaper from 'lucide-react-native/icons/newspaper';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import type { TabProps } from '../../navigation/routes';
import { useFeed } from '../../state/content';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { BelowStatusBar, usePullToRefresh } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { LiveStreamCard } from './LiveStreamCard';
import { PostRow } from './PostRow';

export function ResourcesScreen({ navigation }: TabProps<'Resources'>): ReactElement {
  const { t } = useWording();
  const { content: feed, isOffline, reload } = useFeed();
  const posts = feed?.posts ?? [];

  return (
    <BelowStatusBar>
      <FlatList
        data={posts}
        initialNumToRender={5}
        renderItem={({ item }) => <PostRow post={item} />}
        contentContainerStyle={{ gap: space.m, padding: space.l, paddingTop: space.s }}
        refreshControl={usePullToRefresh(reload)}
        ListHeaderComponent={
          <Column gap="m">
            <Text variant="title" role="heading">
              {t('tabs.resources')}
            </Text>
            {isOffline && (
              <Notice
                icon={WifiOff}
                title={t('resources.offline')}
                text={t(posts.length > 0 ? 'resources.showingSaved' : 'common.checkConnection')}
              />
            )}
            <LiveStreamCard onPress={() => navigation.navigate('LiveStream')} />
          </Column>
        }
        ListEmptyComponent={
          feed || isOffline ? (
            <EmptyState
              icon={Newspaper}
              title={t(isOffline ? 'resources.failed' : 'resources.none')}
              action={{ label: t('common.retry'), onPress: reload }}
            />
          ) : (
            <Loading text={t('common.loading')} />
          )
        }
      />
    </BelowStatusBar>
  );
}
