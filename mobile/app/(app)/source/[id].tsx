import { idSchema } from '@cuebook/core/ids';
import { SECOND_MS } from '@cuebook/core/time';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { SOURCE_TABS } from '../../../features/navigation/navigation';
import { SourceScreen } from '../../../features/source/SourceScreen';

const paramsSchema = z.object({
  id: idSchema,
  t: z.coerce.number().min(0).optional().catch(undefined),
  tab: z.enum(SOURCE_TABS).optional().catch(undefined),
});

export default function SourceRoute(): ReactElement {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (!params) return <Redirect href="/" />;
  const startMs = params.t === undefined ? undefined : Math.round(params.t * SECOND_MS);
  return (
    <SourceScreen
      key={`${params.id}:${startMs}`}
      sourceId={params.id}
      startMs={startMs}
      initialTab={params.tab}
    />
  );
}
