import type { SourceOptions } from '@cuebook/core/api/sources';
import { formatCount } from '@cuebook/core/plurals';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SheetScreen } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../providers/AccountProvider';
import { playHaptic } from '../../theme/haptics';
import { goBack } from '../navigation/navigation';
import { useNotificationPrompt } from '../notifications/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useCapabilities } from '../source/queries';
import { FilePanel } from './FilePanel';
import { LinkPanel } from './LinkPanel';
import { findOptionsProblem, useDefaultOptions } from './sourceOptions';
import { SourceOptionsList } from './SourceOptionsList';
import { useBackButton } from './useBackButton';
import { useFileForm } from './useFileForm';
import { useIncomingShare } from './useIncomingShare';
import { useLinkForm } from './useLinkForm';

interface AddScreenProps {
  initialMode: 'link' | 'file';
  collectionId: string | null;
  /** Set when another app's share sheet opened the screen. */
  shareId: string | undefined;
}

const MODES = [
  { value: 'link', label: 'Link', icon: 'link' },
  { value: 'file', label: 'File', icon: 'file' },
  { value: 'record', label: 'Record', icon: 'microphone' },
] as const;

export function AddScreen({ initialMode, collectionId, shareId }: AddScreenProps): ReactElement {
  const { recorder } = useAccount();
  const isOnline = useIsOnline();
  const capabilities = useCapabilities();
  const promptForNotifications = useNotificationPrompt();
  const defaultOptions = useDefaultOptions();
  const [mode, setMode] = useState(initialMode);
  const [chosenOptions, setChosenOptions] = useState<SourceOptions | null>(null);
  const [pendingExit, setPendingExit] = useState<(() => void) | null>(null);
  const options = chosenOptions ?? { ...defaultOptions, collectionId };

  function finishAdding(): void {
    playHaptic('success');
    router.dismissTo('/');
    promptForNotifications();
  }

  const linkForm = useLinkForm(finishAdding);
  const fileForm = useFileForm(finishAdding);
  useIncomingShare(shareId, ({ text, files }) => {
    setMode(files.length > 0 ? 'file' : 'link');
    if (files.length > 0) fileForm.selectFiles(async () => files);
    else linkForm.pasteText(text);
  });

  function requestExit(exit: () => void): void {
    if (fileForm.isSubmitting) return;
    const hasInput =
      fileForm.acceptedFiles.length > 0 || (linkForm.isTyped && linkForm.text !== '');
    if (hasInput) setPendingExit(() => exit);
    else exit();
  }
  useBackButton(() => requestExit(goBack));

  function openRecorder(): void {
    void recorder.start(options);
    router.replace('/record');
  }

  const form = mode === 'link' ? linkForm : fileForm;
  const fileCount = fileForm.acceptedFiles.length;
  // A video may have a subtitle track, and a link captions; only the server can tell.
  const needsRecognition =
    mode === 'file' &&
    fileForm.acceptedFiles.some(
      ({ file, subtitles }) => !subtitles && file.mimeType.startsWith('audio/'),
    );
  const isComplete =
    mode === 'link'
      ? linkForm.text.trim() !== '' && !linkForm.linkError
      : fileCount > 0 && !fileForm.isReading;
  const optionsProblem = findOptionsProblem(options, capabilities, needsRecognition);
  const isSubmittable = isOnline && isComplete && !optionsProblem;
  const footerError = optionsProblem ?? form.submitError;
  const existingSourceId = mode === 'link' ? linkForm.preview.data?.existingSourceId : null;

  const footer = existingSourceId ? (
    <Button
      label="Open notes"
      onPress={() => router.replace({ pathname: '/source/[id]', params: { id: existingSourceId } })}
    />
  ) : (
    <>
      {footerError && <InlineError message={footerError} />}
      <Button
        label={
          mode === 'file' && fileForm.files.length > 1 && fileCount > 0
            ? `Create notes for ${formatCount(fileCount, 'file')}`
            : 'Create notes'
        }
        isDisabled={!isSubmittable && !form.isSubmitting}
        isLoading={form.isSubmitting}
        onPress={() => form.submit(options)}
      />
      {isOnline && (
        <Text variant="footnote" color="textTertiary" className="text-center">
          {mode === 'link'
            ? "We'll let you know when they're ready."
            : 'Keep Cuebook open while it uploads.'}
        </Text>
      )}
    </>
  );

  return (
    <SheetScreen title="Add to Library" onClose={() => requestExit(goBack)} footer={footer}>
      <OfflineBanner message="Links and files need a connection. You can still record." />
      <SegmentedControl
        options={MODES}
        value={mode}
        onChange={(nextMode) =>
          nextMode === 'record' ? requestExit(openRecorder) : setMode(nextMode)
        }
      />
      {mode === 'link' ? <LinkPanel form={linkForm} /> : <FilePanel form={fileForm} />}
      {!existingSourceId && (
        <SourceOptionsList
          options={options}
          onChange={setChosenOptions}
          needsRecognition={needsRecognition}
          hidesProblem
        />
      )}
      <ConfirmSheet
        isOpen={pendingExit !== null}
        onClose={() => setPendingExit(null)}
        title="Leave without adding?"
        message="What you entered here won't be added to your Library."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={() => pendingExit?.()}
      />
    </SheetScreen>
  );
}
