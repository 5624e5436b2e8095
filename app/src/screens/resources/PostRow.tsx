import type { Post } from '@sighting/core';
import { memo, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { bylineText } from '../../model/words/post';
import { useRootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Photo } from '../../ui/Photo';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export const PostRow = memo(function PostRow({ post }: { post: Post }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Article', { postId: post.id })}>
      <Card gap="s">
        <Row gap="m" style={{ alignItems: 'flex-start' }}>
          <Column fill gap="xs">
            <Text variant="caption" color="muted">
              {bylineText(useWording(), post)}
            </Text>
            <Text variant="strong">{post.title}</Text>
          </Column>
          {post.imageUrl ? (
            <Photo url={post.imageUrl} fit="cover" style={{ width: 80, height: 64 }} />
          ) : null}
        </Row>
        <Text variant="small" color="muted" numberOfLines={2}>
          {post.summary}
        </Text>
      </Card>
    </Touchable>
  );
});
