import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Segments } from '../Segments';
import { Guidance } from './Guidance';
import { IdeaDeck } from './IdeaDeck';
import { LoopPuzzle } from './LoopPuzzle';
import type { ToolProps } from './toolProps';

const VIEWS = [
  { value: 'ideas', label: 'Things to do' },
  { value: 'puzzle', label: 'Puzzle' },
] as const;

export function Distraction({ session }: ToolProps): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('ideas');
  const drawn = useDeferredValue(view);
  return (
    <>
      <View className="grow px-5 pb-10">
        {drawn === 'ideas' ? <IdeaDeck session={session} /> : <LoopPuzzle />}
      </View>
      <Guidance session={session} quiet>
        <Segments label="Distraction" options={VIEWS} value={view} onChange={setView} />
      </Guidance>
    </>
  );
}
