import { WORLD_DIRECTORY } from '@companion/core/safety/crisisLines/directory';
import type { CrisisLine } from '@companion/core/safety/crisisLines/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { callNumber, openWebsite, textNumber } from '@/lib/contact';

const NO_BREAK = '\u00a0';

function textLabel({ number, keyword }: NonNullable<CrisisLine['text']>): string {
  return keyword ? `Text ${keyword} to ${number}` : `Text ${number}`;
}

/** The number is selectable text as well as a button, since a tablet may not place calls. */
export function HelpLine({ line, leads }: { line: CrisisLine; leads?: boolean }): ReactElement {
  const { name, call, text, hours, website } = line;
  // A number is never split between lines.
  const number = (call ?? text?.number)?.replaceAll(' ', NO_BREAK);
  const kind = leads ? 'second' : 'plain';
  return (
    <View className="gap-1.5">
      <Text selectable>
        {name}
        {number ? `: ${number}` : ''}
        {hours ? <Text tone="muted">{`${NO_BREAK}· ${hours}`}</Text> : null}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {call ? (
          <Button
            kind={kind}
            className="shrink grow"
            icon="call"
            label={`Call ${call}`}
            onPress={() => callNumber(call)}
          />
        ) : null}
        {text && (
          <Button
            kind={kind}
            className="shrink grow"
            icon="chatbubble"
            label={textLabel(text)}
            onPress={() => textNumber(text.number, text.keyword)}
          />
        )}
        {website && !call && !text ? (
          <TextButton
            icon="open-outline"
            label="Open its website"
            onPress={() => openWebsite(website)}
          />
        ) : null}
      </View>
    </View>
  );
}

export function DirectoryLink(): ReactElement {
  return (
    <TextButton
      icon="open-outline"
      className="self-start"
      label="Find a helpline at findahelpline.com"
      onPress={() => openWebsite(WORLD_DIRECTORY)}
    />
  );
}
