import { ENERGY_NAMES, PLACE_NAMES, PLACES } from '@companion/core/content/urge/activities';
import { LIMITS } from '@companion/core/model/limits';
import type { ReactElement } from 'react';

import { RiskNotice } from '@/components/safety/RiskNotice';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDeviceValue } from '@/hooks/records/useDeviceValue';
import { useRiskScreen } from '@/hooks/safety/useRiskScreen';
import { IDEA_DRAFT } from '@/hooks/urge/slots';
import type { Ideas } from '@/hooks/urge/useIdeas';
import { plural } from '@/utils/plural';

import { Segments } from '../Segments';

const PLACE_OPTIONS = PLACES.map((value) => ({ value, label: PLACE_NAMES[value] }));
const ENERGY_OPTIONS = (['low', 'some'] as const).map((value) => ({
  value,
  label: ENERGY_NAMES[value],
}));

type IdeaOptionsProps = { ideas: Ideas; onClose: () => void };

export function IdeaOptions({ ideas, onClose }: IdeaOptionsProps): ReactElement {
  const [draft, setDraft, clearDraft] = useDeviceValue(IDEA_DRAFT);
  const { verdict, screen } = useRiskScreen(draft);
  const text = draft.trim();
  const tooLong = draft.length > LIMITS.planText;

  function add() {
    // Words that call for the crisis card must never come back as a suggestion.
    if (text === '' || tooLong || screen(text).flagged) return;
    ideas.addOwn(text);
    clearDraft();
    onClose();
  }

  return (
    <Dialog title="Ideas that fit" onClose={onClose}>
      <Text variant="lead">Where are you?</Text>
      <Segments
        label="Where are you?"
        options={PLACE_OPTIONS}
        value={ideas.surroundings.place}
        onChange={(place) => ideas.describeSurroundings({ place })}
      />
      <Text variant="lead">How’s your energy?</Text>
      <Segments
        label="How’s your energy?"
        options={ENERGY_OPTIONS}
        value={ideas.surroundings.energy}
        onChange={(energy) => ideas.describeSurroundings({ energy })}
      />
      <Field
        label="Add your own"
        hint="Something gentle that isn’t food or exercise."
        value={draft}
        limit={LIMITS.planText}
        returnKeyType="done"
        onChangeText={setDraft}
        onSubmitEditing={add}
      />
      <RiskNotice verdict={verdict} />
      {text !== '' && <Button label="Add idea" disabled={tooLong} onPress={add} />}
      {ideas.hiddenCount > 0 && (
        <TextButton
          label={`Bring back ${plural(ideas.hiddenCount, 'hidden idea')}`}
          onPress={ideas.restoreHidden}
        />
      )}
      <Button kind="plain" label="Done" onPress={onClose} />
    </Dialog>
  );
}
