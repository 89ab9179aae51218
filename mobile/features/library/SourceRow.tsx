import { ERROR_MESSAGES } from '@cuebook/core/errors';
import { getSourceTypeLabel, type Source } from '@cuebook/core/source';
import { formatDuration } from '@cuebook/core/time';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { SelectionMark } from '../../components/SelectionMark';
import { SourceCover } from '../../components/SourceCover';
import { Text } from '../../components/Text';
import { openSource } from '../navigation/navigation';
import { UploadStatus } from '../uploads/UploadStatus';
import { openUpload, useUpload } from '../uploads/useUploads';
import { StatusChip } from './StatusChip';
import { useRetrySource } from './useRetrySource';

function getTypeIcon({ kind, mimeType }: Source): IconName {
  if (kind === 'file') return mimeType.startsWith('video/') ? 'video' : 'headphones';
  return kind === 'link' ? 'link' : 'microphone';
}

function describeSource(source: Source, dateText: string): string {
  if (source.status === 'failed')
    return source.errorMessage ?? ERROR_MESSAGES[source.errorCode ?? 'processing_failed'].cause;
  return [
    // Beside the Ready chip there is room for a site's name only; the icon shows the other types.
    (source.kind === 'link' || source.status !== 'ready') && getSourceTypeLabel(source),
    source.durationSec > 0 && formatDuration(source.durationSec),
    dateText,
  ]
    .filter(Boolean)
    .join(' · ');
}

function RetryButton({ source }: { source: Source }): ReactElement {
  const retry = useRetrySource(source);
  return (
    <Button
      label="Retry"
      accessibilityLabel={`Retry ${source.title}`}
      icon="refresh"
      variant="tinted"
      size="small"
      isLoading={retry.isPending}
      isDisabled={retry.isDisabled}
      onPress={retry.start}
      className="mr-3"
    />
  );
}

interface SourceRowProps {
  source: Source;
  dateText: string;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle(sourceId: string): void;
}

export const SourceRow = memo(function SourceRow({
  source,
  dateText,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: SourceRowProps): ReactElement {
  const upload = useUpload(source.id);
  const isSelecting = isSelected !== undefined;
  const isReady = source.status === 'ready' && !upload;

  function handlePress(): void {
    if (isSelecting) onToggle(source.id);
    else if (upload) openUpload(upload);
    else openSource(source.id);
  }

  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
      )}
    >
      <View className="flex-row items-center">
        <Pressable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={handlePress}
          onLongPress={upload ? undefined : () => onToggle(source.id)}
          disabled={isSelecting && upload !== undefined}
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
        >
          {isSelecting && !upload && <SelectionMark isSelected={isSelected} size={24} />}
          <SourceCover source={source} />
          <View className="flex-1 gap-1">
            <Text variant="headline" numberOfLines={2}>
              {source.title}
            </Text>
            <View className="flex-row items-center justify-between gap-1.5">
              <View className="shrink flex-row items-center gap-1">
                <Icon name={getTypeIcon(source)} size={14} color="textTertiary" />
                <Text
                  variant="footnote"
                  color="textTertiary"
                  numberOfLines={source.status === 'failed' ? 3 : 1}
                  className="shrink"
                >
                  {describeSource(source, dateText)}
                </Text>
              </View>
              {isReady && <StatusChip source={source} />}
            </View>
            {upload && <UploadStatus upload={upload} />}
            {!upload && !isReady && (
              <View className="flex-row">
                <StatusChip source={source} />
              </View>
            )}
          </View>
        </Pressable>
        {source.status === 'failed' && !isSelecting && <RetryButton source={source} />}
      </View>
      {!isLast && (
        <View
          className={clsx(
            'absolute bottom-0 right-0 h-px bg-border',
            isSelecting ? 'left-[116px]' : 'left-20',
          )}
        />
      )}
    </View>
  );
});
