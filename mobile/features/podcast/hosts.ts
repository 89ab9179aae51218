import { HOST_NAMES, type Voice } from '@cuebook/core/podcast';
import type { PaletteColor } from '../../theme/tokens';

export const HOST_COLORS: Record<Voice, PaletteColor> = { A: 'magenta', B: 'teal' };

export const HOSTS_LABEL = `${HOST_NAMES.A} and ${HOST_NAMES.B}`;
