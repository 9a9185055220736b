import type { ToolProps } from '../tools/toolProps';

export type EndingProps = ToolProps & { onBack: () => void };
