import type { SearchHit } from '@cuebook/core/search/results';
import { formatSpokenTime } from '@cuebook/core/time';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Highlights } from '../../components/Highlights';
import { Icon } from '../../components/Icon';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { KIND_DISPLAYS } from './entryKinds';

const THUMBNAIL_STYLE = { width: 104, aspectRatio: 16 / 9 };

export function SearchHitRow({ hit, onPress }: { hit: SearchHit; onPress(): void }): ReactElement {
  const { icon, name } = KIND_DISPLAYS[hit.kind];
  const caption = hit.label ? `${name} · ${hit.label}` : name;
  return (
    <Pressable
      role="button"
      aria-label={`${caption}. ${hit.snippet.text} Play from ${formatSpokenTime(hit.startMs)}`}
      onPress={onPress}
      className="gap-1 px-3.5 pb-3 pt-2 active:bg-fill"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={14} color="textTertiary" />
        <Text
          variant="caption"
          color="textTertiary"
          weight="semibold"
          numberOfLines={1}
          className="flex-1"
        >
          {caption}
        </Text>
        <TimestampChip timeMs={hit.startMs} />
      </View>
      <View className="flex-row items-center gap-3">
        {hit.thumbnailKey ? (
          <View className="overflow-hidden rounded-status border border-border bg-fill">
            <StoredImage
              thumbnailKey={hit.thumbnailKey}
              contentFit="cover"
              style={THUMBNAIL_STYLE}
            />
          </View>
        ) : null}
        <Text variant="callout" className="flex-1">
          <Highlights {...hit.snippet} />
        </Text>
      </View>
    </Pressable>
  );
}
