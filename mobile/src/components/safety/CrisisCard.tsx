import { CRISIS_CARD, NOBODY_IS_WATCHING } from '@companion/core/content/crisis';
import type { RiskKind } from '@companion/core/model/risk';
import { firstCrisisLines } from '@companion/core/safety/crisisLines/directory';
import { useContext, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { PlanSummary } from '@/components/plan/PlanSummary';
import { Heading, Text } from '@/components/ui/Text';
import { MemberContext } from '@/context/MemberContext';
import { useCrisisCountry } from '@/hooks/safety/useCrisisCountry';

import { CountryPicker } from './CountryPicker';
import { EmergencyCall } from './EmergencyCall';
import { DirectoryLink, HelpLine } from './HelpLine';

/** Fixed words and bundled numbers, so that it works offline and signed out. */
export function CrisisCard({ kind }: { kind: RiskKind }): ReactElement {
  const [country] = useCrisisCountry();
  const signedIn = useContext(MemberContext) !== null;
  const medical = kind === 'medical';
  const { title, body } = CRISIS_CARD[medical ? 'medical' : 'life'];
  const lines = firstCrisisLines(country);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const someoneToTalkTo =
    lines.length > 0 ? (
      lines.map((line) => <HelpLine key={line.name} line={line} leads={!medical} />)
    ) : (
      <DirectoryLink />
    );

  return (
    <View
      role="alert"
      aria-label="Crisis help"
      className="gap-3 rounded-card border-2 border-warm-edge bg-warm p-4"
    >
      <Heading tone="onWarm">{title}</Heading>
      {medical ? (
        <>
          <EmergencyCall country={country} leads />
          <Text>{body}</Text>
          <Text tone="muted">
            If you have hurt yourself or feel unsafe, you can also talk to someone after that call.
          </Text>
          {someoneToTalkTo}
        </>
      ) : (
        <>
          {lines.length > 0 && someoneToTalkTo}
          <Text>{body}</Text>
          <EmergencyCall country={country} leads={false} />
          {lines.length === 0 && someoneToTalkTo}
          {signedIn && <PlanSummary hideWhenEmpty />}
        </>
      )}
      <CountryPicker />
      <Text tone="muted">{NOBODY_IS_WATCHING}</Text>
    </View>
  );
}
