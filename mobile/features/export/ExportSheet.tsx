import { getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import { isFeatureIncluded, type ExportFormat } from '@cuebook/core/plans';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ProBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SheetScreen } from '../../components/Sheet';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { playHaptic } from '../../theme/haptics';
import { goBack } from '../navigation/navigation';
import { useIsOnline } from '../offline/useIsOnline';
import { createExportFile } from './createExportFile';
import type { ExportSubject } from './exportJob';
import { ExportProgressCard } from './ExportProgressCard';
import { useExportSettings } from './exportSettings';
import { FORMAT_LABELS, FormatPicker } from './FormatPicker';
import { NoteToolLogo } from './NoteToolLogo';
import { ObsidianSheet } from './ObsidianSheet';
import { hasCachedFiles } from './paidFiles';
import { PartSwitches } from './PartSwitches';
import { openFeaturePaywall, useActivePlan } from './proFeatures';
import { useExportJob } from './useExportJob';
import { useIncludedParts } from './useIncludedParts';

/** `render` makes a new file. Offline, a paid format can only share the `earlier` one. */
type Availability = 'render' | 'earlier' | 'none';

function useAvailability({ sources }: ExportSubject, format: ExportFormat): Availability {
  const account = useAccount();
  const isOnline = useIsOnline();
  const offlineFormat = !isOnline && (format === 'word' || format === 'html') ? format : null;
  const { data: hasEarlierFiles } = useQuery({
    queryKey: [account.userId, 'earlierExports', offlineFormat, sources.map(({ id }) => id)],
    queryFn: () => offlineFormat !== null && hasCachedFiles(account, sources, offlineFormat),
    gcTime: 0,
  });
  if (offlineFormat === null) return 'render';
  return hasEarlierFiles ? 'earlier' : 'none';
}

function getOfflineMessage(availability: Availability, formatLabel: string): string {
  if (availability === 'earlier') return `You can share the ${formatLabel} file you last exported.`;
  if (availability === 'none') return `${formatLabel} needs a connection, but PDF works.`;
  return 'PDF, Markdown and Obsidian still work.';
}

interface ExportSheetProps {
  title: string;
  subtitle?: string;
  subject: ExportSubject;
}

export function ExportSheet({ title, subtitle, subject }: ExportSheetProps): ReactElement {
  const { printer, sharing } = useServices();
  const isOnline = useIsOnline();
  const plan = useActivePlan();
  const lastFormat = useExportSettings((settings) => settings.format);
  const format = isFeatureIncluded(plan, lastFormat) ? lastFormat : 'pdf';
  const availability = useAvailability(subject, format);
  const included = useIncludedParts(subject.sources);
  const [isObsidianOpen, setIsObsidianOpen] = useState(false);

  const { progress, error, start, reset } = useExportJob(subject, included.parts, async (job) => {
    const file = await createExportFile(job, format, printer).catch((failure: unknown) => {
      if (hasErrorCode(failure, 'pro_required')) openFeaturePaywall(format);
      throw failure;
    });
    job.reportProgress({ label: 'Ready to share', fraction: 1 });
    playHaptic('success');
    await sharing.shareFile(file.uri, file.mimeType);
  });

  function selectFormat(nextFormat: ExportFormat): void {
    playHaptic('selection');
    if (!isFeatureIncluded(plan, nextFormat)) return openFeaturePaywall(nextFormat);
    useExportSettings.setState({ format: nextFormat });
    reset();
  }

  const hasNotion = isFeatureIncluded(plan, 'notion');
  function openNotion(): void {
    if (!hasNotion) return openFeaturePaywall('notion');
    router.replace({ pathname: '/notion', params: { sourceId: subject.sources[0]?.id } });
  }

  const isRunning = progress !== null;
  const hasParts = included.parts.length > 0;
  const formatLabel = FORMAT_LABELS[format];

  function renderFooter(): ReactElement {
    if (progress) return <ExportProgressCard progress={progress} onCancel={reset} />;
    const canStart = availability === 'render' ? hasParts : availability === 'earlier';
    if (error && canStart) return <InlineError message={getUserMessage(error)} onRetry={start} />;
    const label =
      availability === 'earlier' ? `Share last ${formatLabel} file` : `Export ${formatLabel}`;
    return <Button label={label} icon="share" isDisabled={!canStart} onPress={start} />;
  }

  return (
    <SheetScreen title={title} subtitle={subtitle} onClose={goBack} footer={renderFooter()}>
      <OfflineBanner message={getOfflineMessage(availability, formatLabel)} />
      <FormatPicker
        selectedFormat={format}
        plan={plan}
        isDisabled={isRunning}
        onSelect={selectFormat}
      />
      <PartSwitches {...included} isDisabled={isRunning || availability !== 'render'} />
      <GroupedList>
        {!subject.isCollection && (
          <ListRow
            leading={<NoteToolLogo tool="notion" />}
            label="Send to Notion"
            value={isOnline ? undefined : 'Offline'}
            trailing={!hasNotion && <ProBadge />}
            hasChevron
            isDisabled={isRunning || !isOnline}
            onPress={openNotion}
          />
        )}
        <ListRow
          leading={<NoteToolLogo tool="obsidian" />}
          label="Save to Obsidian"
          hasChevron
          isDisabled={isRunning || !hasParts}
          onPress={() => setIsObsidianOpen(true)}
        />
      </GroupedList>
      <ObsidianSheet
        subject={subject}
        parts={included.parts}
        isOpen={isObsidianOpen}
        onClose={() => setIsObsidianOpen(false)}
      />
    </SheetScreen>
  );
}
