import type { Block } from '@sighting/core';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { Column, Row } from '../../ui/layout';
import { Photo } from '../../ui/Photo';
import { Text } from '../../ui/Text';

export function ArticleBlock({ block }: { block: Block }): ReactElement {
  switch (block.type) {
    case 'heading':
      return (
        <Text variant="heading" role="heading">
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <Text selectable>{block.text}</Text>;
    case 'list':
      return (
        <Column gap="s">
          {block.items.map((item, index) => (
            <Row key={index} accessible style={{ alignItems: 'flex-start' }}>
              <Text color="muted">{block.ordered ? `${index + 1}.` : '•'}</Text>
              <Text style={{ flex: 1 }}>{item}</Text>
            </Row>
          ))}
        </Column>
      );
    case 'image':
      return <Figure {...block} />;
  }
}

function Figure({ url, alt, caption, credit }: Extract<Block, { type: 'image' }>): ReactElement {
  const { t } = useWording();
  return (
    <Column gap="xs">
      <Column accessible={alt !== null} role="img" aria-label={alt ?? undefined}>
        <Photo url={url} fit="contain" style={{ aspectRatio: 3 / 2 }} />
      </Column>
      {caption ? (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      ) : null}
      {credit ? (
        <Text variant="caption" color="muted">
          {t('resources.credit', { credit })}
        </Text>
      ) : null}
    </Column>
  );
}
