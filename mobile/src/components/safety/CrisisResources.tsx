import { NOBODY_IS_WATCHING, WARNING_SIGNS } from '@companion/core/content/crisis';
import type { RiskKind } from '@companion/core/model/risk';
import { linesFor } from '@companion/core/safety/crisisLines/directory';
import type { LineRole } from '@companion/core/safety/crisisLines/types';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Later } from '@/components/ui/Later';
import { Heading, Text } from '@/components/ui/Text';
import { useCrisisCountry } from '@/hooks/safety/useCrisisCountry';

import { CountryPicker } from './CountryPicker';
import { CrisisCard } from './CrisisCard';
import { EmergencyCall } from './EmergencyCall';
import { DirectoryLink, HelpLine } from './HelpLine';
import { WarningSigns } from './WarningSigns';

const SECTIONS: readonly { role: LineRole; title: string; note?: string }[] = [
  { role: 'crisis', title: 'Someone to talk to now' },
  { role: 'same-day', title: 'Medical advice today' },
  { role: 'poisons', title: 'If you have taken something' },
  { role: 'young', title: 'For young people' },
  { role: 'eating', title: 'Eating disorder support', note: 'These are not open all day.' },
];

/** With a `kind`, that kind's crisis card comes first. */
export function CrisisResources({ kind }: { kind?: RiskKind }): ReactElement {
  const [country] = useCrisisCountry();
  return (
    <>
      {kind ? (
        <CrisisCard kind={kind} />
      ) : (
        <Card className="border-2 border-warm-edge bg-warm">
          <Heading tone="onWarm">In danger, or very unwell?</Heading>
          <EmergencyCall country={country} leads />
          <CountryPicker />
        </Card>
      )}
      {SECTIONS.map(({ role, title, note }) => {
        const lines = linesFor(country, role);
        return (
          lines.length > 0 && (
            <Card key={role} className="gap-4">
              <Heading>{title}</Heading>
              {note ? <Text tone="muted">{note}</Text> : null}
              {lines.map((line) => (
                <HelpLine key={line.name} line={line} leads={role === 'crisis'} />
              ))}
            </Card>
          )
        );
      })}
      <Later>
        <DirectoryLink />
        {!kind && <Text tone="muted">{NOBODY_IS_WATCHING}</Text>}
        {WARNING_SIGNS.map((list) => (
          <WarningSigns key={list.title} list={list} />
        ))}
      </Later>
    </>
  );
}
