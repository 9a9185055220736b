import type { RunningSession } from '@companion/core/rules/urge/session';

import type { SendEvent } from '@/hooks/urge/useSessionEvents';

export type ToolProps = { session: RunningSession; send: SendEvent };
