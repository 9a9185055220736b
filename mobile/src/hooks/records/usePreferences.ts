import { PREFERENCES_ID, type Preferences } from '@companion/core/model/records';

import { useRecord } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

const NONE_SET: Preferences = {};

export function usePreferences(): [Preferences, (change: Preferences) => void] {
  const preferences = useRecord('preferences', PREFERENCES_ID) ?? NONE_SET;
  const writer = useRecordWriter();
  return [
    preferences,
    (change) => void writer.save('preferences', PREFERENCES_ID, { ...preferences, ...change }),
  ];
}
