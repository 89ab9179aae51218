import { formatFileSize } from '@cuebook/core/fileSize';
import { formatCount } from '@cuebook/core/plurals';
import { formatDuration } from '@cuebook/core/time';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServices } from '../../providers/ServicesProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { MinutesEstimate } from './MinutesEstimate';
import type { SelectedFile } from './selectedFile';
import type { FileForm } from './useFileForm';

interface FileRowProps {
  selectedFile: SelectedFile;
  form: FileForm;
}

function SubtitleControl({ selectedFile, form }: FileRowProps): ReactElement {
  const { subtitles, file } = selectedFile;
  const color = subtitles ? 'success' : 'accent';
  const speakers = subtitles?.speakerCount
    ? `${formatCount(subtitles.speakerCount, 'speaker')} · `
    : '';
  return (
    <Pressable
      role="button"
      aria-label={
        subtitles ? `Remove subtitles ${subtitles.name}` : `Add subtitles to ${file.name}`
      }
      disabled={form.isSubmitting}
      hitSlop={8}
      onPress={() => (subtitles ? form.removeSubtitles : form.pickSubtitles)(selectedFile)}
      className={`min-h-7 shrink flex-row items-center gap-1.5 rounded-full px-2.5 active:opacity-70 bg-${color}Tint`}
    >
      <Icon name="captions" size={15} color={color} />
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {subtitles ? speakers + subtitles.name : 'Add subtitles'}
      </Text>
      {subtitles && <Icon name="close" size={13} color={color} />}
    </Pressable>
  );
}

function FileRow({ selectedFile, form }: FileRowProps): ReactElement {
  const { file, durationSec, problem, subtitleProblem } = selectedFile;
  const tone = problem ? 'danger' : 'accent';
  const error = problem ?? subtitleProblem;
  const details = [
    durationSec !== null && formatDuration(Math.round(durationSec)),
    formatFileSize(file.sizeBytes),
  ];
  return (
    <View className="gap-1.5 py-3 pl-3.5 pr-2">
      <View className="flex-row items-center gap-3">
        <View className={`h-11 w-11 items-center justify-center rounded-thumbnail bg-${tone}Tint`}>
          <Icon
            name={file.mimeType.startsWith('video/') ? 'video' : 'headphones'}
            size={22}
            color={tone}
          />
        </View>
        <View className="flex-1">
          <Text variant="headline" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="footnote" color="textTertiary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <RoundButton
          icon="close"
          label={`Remove ${file.name}`}
          variant="plain"
          color="textTertiary"
          iconSize={18}
          isDisabled={form.isSubmitting}
          onPress={() => form.removeFile(selectedFile)}
        />
      </View>
      {!problem && (
        <View className="flex-row pl-14 pr-1.5">
          <SubtitleControl selectedFile={selectedFile} form={form} />
        </View>
      )}
      {error && <InlineError message={error} />}
    </View>
  );
}

function FileChooser({
  onPress,
  isDisabled,
}: {
  onPress(): void;
  isDisabled: boolean;
}): ReactElement {
  const color = isDisabled ? 'textTertiary' : 'accent';
  return (
    <Pressable
      role="button"
      aria-label="Choose audio or video"
      disabled={isDisabled}
      onPress={onPress}
      className="items-center gap-1 rounded-card border-[1.5px] border-dashed border-border bg-surface px-5 py-6 active:opacity-70"
    >
      <View
        className={`mb-1.5 h-14 w-14 items-center justify-center rounded-full ${isDisabled ? 'bg-fill' : 'bg-accentTint'}`}
      >
        <Icon name="file" size={26} color={color} />
      </View>
      <Text variant="headline" color={color}>
        Choose audio or video
      </Text>
      <Text variant="footnote" color="textTertiary" className="text-center">
        One file or several, up to 2 GB and 5 hours each
      </Text>
    </Pressable>
  );
}

export function FilePanel({ form }: { form: FileForm }): ReactElement {
  const { filePicker } = useServices();
  const isOnline = useIsOnline();
  const { files, acceptedFiles } = form;
  const isDisabled = !isOnline || form.isReading || form.isSubmitting;
  const pickFiles = (): void => form.selectFiles(filePicker.pickMedia);
  return (
    <>
      {files.length === 0 && !form.isReading && (
        <FileChooser onPress={pickFiles} isDisabled={isDisabled} />
      )}
      {files.length > 0 && (
        <GroupedList separatorInset={0}>
          {files.map((selectedFile) => (
            <FileRow key={selectedFile.file.uri} selectedFile={selectedFile} form={form} />
          ))}
          <ListRow
            leading={<Icon name="addCircle" color="accent" />}
            label="Add more files"
            isDisabled={isDisabled}
            onPress={pickFiles}
          />
          {acceptedFiles.length > 0 && (
            <MinutesEstimate
              minutes={form.requiredMinutes}
              isMinimum={acceptedFiles.some(({ durationSec }) => durationSec === null)}
            />
          )}
        </GroupedList>
      )}
      {form.isReading && <SkeletonList rowCount={1} hasThumbnails />}
      {form.selectionError && <InlineError message={form.selectionError} />}
    </>
  );
}
