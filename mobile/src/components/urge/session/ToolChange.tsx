import { TOOL_NAMES } from '@companion/core/content/urge/labels';
import { toolReason } from '@companion/core/content/urge/reasons';
import type { ToolId } from '@companion/core/model/records';
import { rankTools } from '@companion/core/rules/urge/toolOrder';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/records/useRecords';

import type { ToolProps } from '../tools/toolProps';

const ICONS: Record<ToolId, IconName> = {
  'urge-surfing': 'water-outline',
  'paced-breathing': 'flower-outline',
  'delay-distract': 'extension-puzzle-outline',
  'eat-regularly': 'sunny-outline',
};

export function ToolChange({
  session,
  send,
  onChanged,
}: ToolProps & { onChanged?: () => void }): ReactElement {
  const others = rankTools(session, useRecords('urge-session')).filter(
    ({ toolId }) => toolId !== session.toolId,
  );
  return (
    <>
      {others.map((tool) => (
        <ListRow
          key={tool.toolId}
          label={TOOL_NAMES[tool.toolId]}
          detail={toolReason(tool, session)}
          icon={ICONS[tool.toolId]}
          onPress={() => {
            send({ type: 'change-tool', toolId: tool.toolId });
            onChanged?.();
          }}
        />
      ))}
    </>
  );
}
