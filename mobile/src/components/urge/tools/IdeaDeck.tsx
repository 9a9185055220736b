import { ENERGY_NAMES, PLACE_NAMES } from '@companion/core/content/urge/activities';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextButton } from '@/components/ui/TextButton';
import { useIdeas } from '@/hooks/urge/useIdeas';
import { useIsCramped } from '@/hooks/urge/useIsCramped';

import { Firefly } from '../scenes/Firefly';
import { Spoken } from '../Spoken';
import { IdeaOptions } from './IdeaOptions';
import type { ToolProps } from './toolProps';

/** One idea at a time: a long list is one more decision, at the worst moment for deciding. */
export function IdeaDeck({ session }: Pick<ToolProps, 'session'>): ReactElement {
  const ideas = useIdeas(session);
  const [adjusting, setAdjusting] = useState(false);
  const cramped = useIsCramped();
  const { idea, isFavourite, surroundings } = ideas;
  return (
    <>
      <Firefly session={session} />
      <Spoken
        testID="idea"
        text={idea?.text ?? 'You’ve hidden every idea that fits. Bring them back, or add your own.'}
        variant={cramped ? 'lead' : 'title'}
        tone="onChrome"
        className={`text-center ${cramped ? 'min-h-14' : 'min-h-24'}`}
      />
      {idea && (
        <View className="mt-2 flex-row items-center gap-3">
          <RoundButton label="Hide this idea" icon="eye-off-outline" onPress={ideas.hide} />
          <Button className="flex-1" kind="second" label="Another idea" onPress={ideas.showNext} />
          <RoundButton
            label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
            icon={isFavourite ? 'heart' : 'heart-outline'}
            onPress={ideas.toggleFavourite}
          />
        </View>
      )}
      <TextButton
        className="-mb-3"
        label={`${PLACE_NAMES[surroundings.place]}, ${ENERGY_NAMES[surroundings.energy].toLowerCase()}`}
        icon="options-outline"
        tone="onChromeMuted"
        onPress={() => setAdjusting(true)}
      />
      {adjusting && <IdeaOptions ideas={ideas} onClose={() => setAdjusting(false)} />}
    </>
  );
}
