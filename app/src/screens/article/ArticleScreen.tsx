import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { bylineText } from '../../model/words/post';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useArticle } from '../../state/content';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { ArticleBlock } from './ArticleBlock';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { systemUi } = useServices();
  const { content: article, isOffline, reload } = useArticle(route.params.postId);

  if (!article) {
    const retry = { label: t('common.retry'), onPress: reload };
    return (
      <Page>
        {isOffline ? (
          <EmptyState
            icon={WifiOff}
            title={t('resources.articleFailed')}
            text={t('common.checkConnection')}
            action={retry}
          />
        ) : (
          <Loading text={t('common.loading')} />
        )}
      </Page>
    );
  }

  return (
    <Page>
      <Column gap="xs">
        <Text variant="small" color="muted">
          {bylineText(wording, article)}
        </Text>
        <Text variant="title" role="heading">
          {article.title}
        </Text>
      </Column>
      {article.blocks.map((block, index) => (
        <ArticleBlock key={index} block={block} />
      ))}
      <Text variant="small" color="muted">
        {t('resources.source')}
      </Text>
      <Button
        icon={ExternalLink}
        label={t('resources.original')}
        onPress={() => systemUi.openUrl(article.originalUrl)}
      />
    </Page>
  );
}
