import { EXPORT_PARTS, type ExportPart } from '@cuebook/core/export/options';
import type { Source } from '@cuebook/core/source';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../providers/AccountProvider';
import { getContentQueryOptions } from '../source/contentCache';
import { useExportSettings } from './exportSettings';

export interface IncludedParts {
  /** The parts that are switched on and that the sources have. */
  parts: ExportPart[];
  unavailableParts: ExportPart[];
}

export function useIncludedParts(sources: readonly Source[]): IncludedParts {
  const excludedParts = useExportSettings((settings) => settings.excludedParts);
  // The content of several sources is not read just to disable a switch.
  const { data: cached } = useQuery({
    ...getContentQueryOptions(useAccount(), sources[0]?.id ?? ''),
    enabled: sources.length === 1,
  });
  const unavailableParts: ExportPart[] = [];
  if (sources.length === 1 && cached?.content.frames.length === 0) unavailableParts.push('visuals');
  if (sources.every(({ targetLang }) => targetLang === null)) unavailableParts.push('translation');
  const parts = EXPORT_PARTS.filter(
    (part) => !excludedParts.includes(part) && !unavailableParts.includes(part),
  );
  return { parts, unavailableParts };
}
