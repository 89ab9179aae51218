import { getUserMessage } from '@cuebook/core/errors';
import { SITE_NAMES } from '@cuebook/core/source';
import { formatTimestamp, SECOND_MS } from '@cuebook/core/time';
import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SkeletonList } from '../../components/Skeleton';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useSources } from '../library/SourcesProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { getRequiredMinutes } from '../uploads/upload';
import { MinutesEstimate } from './MinutesEstimate';
import type { LinkForm, LinkPreview } from './useLinkForm';

function LinkPreviewCard({ preview }: { preview: LinkPreview }): ReactElement {
  const { video, title, channel, thumbnailUrl, durationSec, existingSourceId } = preview;
  const coverKey = useSources().data.find(({ id }) => id === existingSourceId)?.coverKey;
  const origin = [channel, SITE_NAMES[video.site], video.part > 1 && `Part ${video.part}`];
  return (
    <GroupedList separatorInset={0}>
      <View accessible className="flex-row items-center gap-3 p-3.5">
        <View className="aspect-video w-2/5 max-w-[160px] items-center justify-center overflow-hidden rounded-thumbnail bg-fill">
          <Icon name="video" size={26} color="textTertiary" />
          {thumbnailUrl && (
            <Image
              source={{ uri: thumbnailUrl }}
              contentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          )}
          {coverKey && (
            <StoredImage
              thumbnailKey={coverKey}
              contentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="textTertiary" numberOfLines={1}>
            {origin.filter(Boolean).join(' · ')}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="clock" size={14} color="textTertiary" />
            <Text variant="footnote" color="textTertiary" isTabular>
              {formatTimestamp(durationSec * SECOND_MS)}
            </Text>
          </View>
        </View>
      </View>
      {existingSourceId ? (
        <ListRow
          leading={<Icon name="checkCircle" color="success" />}
          label="Already in your Library"
          description="Opening it uses no minutes."
        />
      ) : (
        <MinutesEstimate minutes={getRequiredMinutes(preview)} />
      )}
    </GroupedList>
  );
}

export function LinkPanel({ form }: { form: LinkForm }): ReactElement {
  const isOnline = useIsOnline();
  const { preview } = form;

  async function pasteLink(): Promise<void> {
    const text = await getStringAsync();
    if (text.trim() === '') showToast('Copy a video link first, then paste it here.', 'error');
    else form.pasteText(text);
  }

  return (
    <>
      <TextField
        label="Video link"
        placeholder="YouTube or Bilibili link"
        value={form.text}
        onChangeText={form.typeText}
        error={form.linkError}
        editable={isOnline && !form.isSubmitting}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          form.text === '' ? (
            <Button
              label="Paste"
              icon="paste"
              variant="tinted"
              size="medium"
              isDisabled={!isOnline}
              onPress={pasteLink}
            />
          ) : (
            <RoundButton
              icon="clear"
              label="Clear link"
              variant="plain"
              color="textTertiary"
              isDisabled={form.isSubmitting}
              onPress={() => form.pasteText('')}
            />
          )
        }
      />
      {preview.isFetching && <SkeletonList rowCount={1} hasThumbnails />}
      {preview.data && <LinkPreviewCard preview={preview.data} />}
      {preview.isError && !preview.isFetching && !form.linkError && (
        <InlineError
          message={getUserMessage(preview.error)}
          onRetry={() => void preview.refetch()}
        />
      )}
    </>
  );
}
