import type { NotionPage } from '@cuebook/core/api/notion';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function PageIcon({ page }: { page: NotionPage | null }): ReactElement {
  if (!page?.emoji) return <Icon name="document" color="textSecondary" />;
  return (
    <Text aria-hidden allowFontScaling={false} className="min-w-5 text-center">
      {page.emoji}
    </Text>
  );
}
