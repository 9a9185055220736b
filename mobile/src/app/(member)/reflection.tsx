import { findLesson } from '@companion/core/content/lessons/course';
import { reflectionGuide } from '@companion/core/content/reflection';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeleteRecord } from '@/components/history/DeleteRecord';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ReflectionQuestions } from '@/components/reflection/ReflectionQuestions';
import { ReflectionSaved } from '@/components/reflection/ReflectionSaved';
import { Button } from '@/components/ui/Button';
import { Later } from '@/components/ui/Later';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRecord } from '@/hooks/records/useRecords';
import { useRecordWriter } from '@/hooks/records/useRecordWriter';
import { useStoredRecord } from '@/hooks/records/useStoredRecord';
import type { ReflectionTarget } from '@/hooks/reflection/useReflectionDrafts';
import { useReflectionForm } from '@/hooks/reflection/useReflectionForm';
import { goBack } from '@/lib/navigation';

export default function ReflectionRoute(): ReactElement {
  const { id, sessionId, lessonId } = useLocalSearchParams<ReflectionTarget>();
  const { record: existing, loading } = useStoredRecord('reflection', id);
  const session = useRecord('urge-session', sessionId ?? existing?.sessionId);
  const form = useReflectionForm({ id, sessionId, lessonId }, existing);
  const writer = useRecordWriter();
  const guide = reflectionGuide(session);
  const practice = lessonId ? findLesson(lessonId)?.practice : undefined;

  if (form.saved) {
    return (
      <ReflectionSaved
        moment={{ ...session, ...form.saved }}
        verdict={form.verdict}
        offersLesson={!id && !lessonId}
      />
    );
  }
  if (loading) {
    return (
      <StackScreen title="Reflect">
        <Text tone="muted">Opening…</Text>
      </StackScreen>
    );
  }
  const footer = (
    <>
      {form.problem ? (
        <Text role="alert" tone="problem">
          {form.problem}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-5">
        {sessionId ? <TextButton label="Skip" onPress={goBack} /> : null}
        <Button className="flex-1" label="Save" onPress={form.save} />
      </View>
    </>
  );
  return (
    <StackScreen title="Reflect" footer={footer}>
      <ReflectionQuestions
        form={form}
        guide={
          practice ? { ...guide, opening: practice.prompt, thoughtsPrompt: practice.prompt } : guide
        }
      />
      {existing && form.hasDraft && (
        <TextButton label="Undo my changes" onPress={form.discardDraft} />
      )}
      {(existing || form.hasDraft) && (
        <Later>
          <DeleteRecord
            noun={existing ? 'reflection' : 'draft'}
            onDelete={() => {
              goBack();
              form.discardDraft();
              if (existing) void writer.remove('reflection', existing.id);
            }}
          />
        </Later>
      )}
    </StackScreen>
  );
}
